import { HelpLines } from '../../Screens/Help/HelpLines.js';

/** @import { Route } from './types.js' */

/** @type {Route[]} */
export const helpRoutes = [{ name: 'Help', title: 'Get help', path: 'help', component: HelpLines }];

/** @type {Route[]} */
export const urgeRoutes = [];
