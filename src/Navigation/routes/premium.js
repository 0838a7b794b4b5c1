/** @import { Route } from './types.js' */

/** @type {Route[]} */
export const premiumRoutes = [];
