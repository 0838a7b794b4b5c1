export { column, opacity, radius, size, space } from './sizes.js';
export { font, fontFamily, scaled } from './textScale';
export { makeStyles, useTheme } from './theme.js';
export { typography } from './typography.js';
export { useNavigationTheme } from './useNavigationTheme.js';
export { useReducedMotion } from './useReducedMotion.js';

/** @typedef {import('./theme.js').Theme} Theme */
/** @typedef {import('./colors.js').Colors} Colors */
