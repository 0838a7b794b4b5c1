import { PaywallScreen } from '../../Screens/Paywall/PaywallScreen.js';
import { premium } from '../../Strings/premium.js';

/** @import { Route } from './types.js' */

/** @type {Route[]} */
export const premiumRoutes = [
  { name: 'Paywall', title: premium.title, path: 'premium', component: PaywallScreen },
];
