const COVERED = /** @type {import('react-native').ViewStyle} */ ({
  flex: 1,
  contentVisibility: 'hidden',
});

/**
 * Hidden, it is out of the tab order but keeps its styles and layout, so going back is quick.
 * @type {typeof import('./coveredScreens.js').cardOptions}
 */
export const cardOptions = (isCovered) => ({
  detachPreviousScreen: false,
  cardStyle: isCovered ? COVERED : { flex: 1 },
});
