const HIDDEN = /** @type {import('react-native').ViewStyle} */ ({ contentVisibility: 'hidden' });
const INSTANT = /** @type {const} */ ({ animation: 'timing', config: { duration: 0 } });

/**
 * The stack switches `pointer-events` on a covered screen unless it is animated, and that restyles
 * everything in it. The first screen never opens or closes, so this animation is never seen.
 * @type {import('@react-navigation/stack').StackNavigationOptions}
 */
const LEFT_ALONE = { animation: 'fade', transitionSpec: { open: INSTANT, close: INSTANT } };

/**
 * Hidden, a screen is out of reach but keeps its styles and layout, so going back is quick. Under a
 * transparent modal it stays in the page and keeps its own options.
 * @type {typeof import('./coveredScreens.js').cardOptions}
 */
export const cardOptions = ({ isCovered, isFirst, backgroundColor }) => ({
  presentation: 'transparentModal',
  cardStyle: [{ flex: 1, backgroundColor }, isCovered && HIDDEN],
  ...(isFirst && LEFT_ALONE),
});
