/**
 * Shift and Enter starts a new line, and the Enter that confirms an input method's word is left to it.
 * @type {typeof import('./messageKeys.js').sendOnEnter}
 */
export const sendOnEnter = (send) => ({
  onKeyPress(event) {
    const { key, shiftKey, isComposing } = /** @type {KeyboardEvent} */ (
      /** @type {unknown} */ (event.nativeEvent)
    );
    if (key !== 'Enter' || shiftKey || isComposing) return;
    event.preventDefault();
    send();
  },
});

/**
 * How far up each key scrolls, in heights of the list.
 * @type {Record<string, number | undefined>}
 */
const SCROLL_UP = { ArrowUp: 0.1, ArrowDown: -0.1, PageUp: 0.9, PageDown: -0.9 };

/**
 * An inverted list is drawn upside down. react-native-web turns the wheel round, but not the keys.
 * @type {typeof import('./messageKeys.js').invertedScrollKeys}
 */
export const invertedScrollKeys = {
  /** @param {import('react').KeyboardEvent<HTMLElement>} event */
  onKeyDown(event) {
    const list = event.currentTarget;
    const distance = SCROLL_UP[event.key];
    // A dialog opened from a row sends its keys here too.
    if (!distance || !list.contains(/** @type {Node} */ (event.target))) return;
    event.preventDefault();
    list.scrollTop += distance * list.clientHeight;
  },
};
