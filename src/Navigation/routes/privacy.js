/** @import { Route } from './types.js' */

/** @type {Route[]} */
export const privacyRoutes = [];

/** @type {Route[]} */
export const signedOutPrivacyRoutes = [];
