import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { MINUTE } from '#core/time.js';
import { useAppStores } from '../Stores/context.js';

/**
 * Loads when the screen comes into view, and each minute that it stays there.
 * @param {() => Promise<void>} load The same function on every render. It must not reject.
 */
export function useRefresh(load) {
  const { lifecycle } = useAppStores().platform;
  useFocusEffect(
    useCallback(() => {
      void load();
      const timer = setInterval(() => lifecycle.isInFront() && void load(), MINUTE);
      return () => clearInterval(timer);
    }, [load, lifecycle]),
  );
}
