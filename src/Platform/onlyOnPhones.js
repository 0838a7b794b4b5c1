/**
 * Fills the part of a browser twin that callers must not reach, having asked if it is available.
 * @returns {never}
 */
export function onlyOnPhones() {
  throw new Error('This is only available in the phone app.');
}
