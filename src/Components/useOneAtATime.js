import { useRef, useState } from 'react';

/**
 * Ignores further calls while an earlier one's promise is unsettled. The guard is a ref because a
 * second tap can arrive before React has rendered the first.
 * @param {() => unknown} action
 * @returns {[run: () => void, busy: boolean]}
 */
export function useOneAtATime(action) {
  const running = useRef(false);
  const [busy, setBusy] = useState(false);

  function run() {
    if (running.current) return;
    const result = action();
    if (!(result instanceof Promise)) return;
    running.current = true;
    setBusy(true);
    void result.finally(() => {
      running.current = false;
      setBusy(false);
    });
  }

  return [run, busy];
}
