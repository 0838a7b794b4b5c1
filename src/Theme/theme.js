import { StyleSheet, useColorScheme } from 'react-native';
import { darkColors, lightColors } from './colors.js';

/** @typedef {{ dark: boolean, colors: import('./colors.js').Colors }} Theme */

/** @type {Theme} */
const light = { dark: false, colors: lightColors };
/** @type {Theme} */
const dark = { dark: true, colors: darkColors };

export function useTheme() {
  return useColorScheme() === 'dark' ? dark : light;
}

/**
 * Makes a hook for styles that depend on the theme. Each theme's sheet is built once, on first use.
 * @template {StyleSheet.NamedStyles<Styles>} Styles
 * @param {(theme: Theme) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>} build
 * @returns {() => Styles}
 */
export function makeStyles(build) {
  /** @type {Map<Theme, Styles>} */
  const sheets = new Map();

  /** @param {Theme} theme */
  function sheetFor(theme) {
    const sheet = sheets.get(theme) ?? StyleSheet.create(build(theme));
    sheets.set(theme, sheet);
    return sheet;
  }

  return function useStyles() {
    return sheetFor(useTheme());
  };
}
