import { PixelRatio } from 'react-native';

/** @import { TextStyle } from 'react-native' */

/** @type {string | undefined} Phones use their own. */
export const fontFamily = undefined;

/**
 * A length that grows with the person's text size.
 * @param {number} points
 */
export function scaled(points) {
  return points * PixelRatio.getFontScale();
}

/**
 * @param {number} points
 * @param {number} leading Line height as a multiple of the size.
 * @param {number} [_widthShare] Browsers only; phones shrink such text to fit instead.
 * @returns {Pick<TextStyle, 'fontFamily' | 'fontSize' | 'lineHeight'>}
 */
export function font(points, leading, _widthShare) {
  return { fontSize: points, lineHeight: Math.round(points * leading) };
}
