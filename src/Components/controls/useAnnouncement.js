import { useEffect } from 'react';
import { announce } from './access';

/** @param {string | null | undefined} message */
export function useAnnouncement(message) {
  useEffect(() => {
    if (message) announce(message);
  }, [message]);
}
