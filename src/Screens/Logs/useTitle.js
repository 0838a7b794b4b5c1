import { useLayoutEffect } from 'react';
import { useAppNavigation } from '../navigation.js';

/** @param {string | undefined} title Replaces the route's own title, when there is one. */
export function useTitle(title) {
  const navigation = useAppNavigation();
  useLayoutEffect(() => {
    if (title) navigation.setOptions({ title });
  }, [navigation, title]);
}
