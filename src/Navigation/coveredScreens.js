/** @import { StackNavigationOptions } from '@react-navigation/stack' */

/**
 * How a screen waits under another. Phones detach it, which is the default.
 * @param {boolean} _isCovered
 * @returns {StackNavigationOptions}
 */
export const cardOptions = (_isCovered) => ({ cardStyle: { flex: 1 } });
