/** @type {typeof import('./biometrics.js').biometrics} */
export const biometrics = {
  isAvailable: async () => false,
  recognise: async () => false,
};
