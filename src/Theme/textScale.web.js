/** @import * as Phone from './textScale.js' */

const ROOT_FONT_SIZE = 16;

export const fontFamily =
  '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Inter, system-ui, sans-serif';

/**
 * react-native-web passes CSS lengths through, though React Native's types know only numbers.
 * @param {string} length
 */
const css = (length) => /** @type {number} */ (/** @type {unknown} */ (length));

/** @type {typeof Phone.scaled} */
export const scaled = (points) => css(`${points / ROOT_FONT_SIZE}rem`);

/** @type {typeof Phone.font} */
export const font = (points, leading, widthShare) => ({
  fontFamily,
  fontSize: widthShare ? css(`min(${scaled(points)}, ${widthShare * 100}vw)`) : scaled(points),
  lineHeight: css(String(leading)),
});
