const COVERED = /** @type {import('react-native').ViewStyle} */ ({ flex: 1, visibility: 'hidden' });

/**
 * Hidden, it is out of the tab order but keeps its layout, so going back need not measure it again.
 * @type {typeof import('./coveredScreens.js').cardOptions}
 */
export const cardOptions = (isCovered) => ({
  detachPreviousScreen: false,
  cardStyle: isCovered ? COVERED : { flex: 1 },
});
