/**
 * A browser swaps screens at once, so the second half of a double tap would press whatever has
 * taken the first one's place. A phone slides them, and so has nothing to do.
 * @returns {() => void} Stops watching.
 */
export const dropStrayTaps = () => () => {};
