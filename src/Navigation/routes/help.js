import { HelpRegionScreen } from '../../Screens/Help/HelpRegionScreen.js';
import { HelpScreen } from '../../Screens/Help/HelpScreen.js';
import { UrgeScreen } from '../../Screens/Help/UrgeScreen.js';
import { help, urge } from '../../Strings/help.js';

/** @import { Route } from './types.js' */

/** @type {Route[]} */
export const helpRoutes = [
  { name: 'Help', title: help.title, path: 'help', component: HelpScreen },
  {
    name: 'HelpRegion',
    title: help.region.title,
    path: 'help/region',
    component: HelpRegionScreen,
  },
];

/** @type {Route[]} */
export const urgeRoutes = [
  { name: 'Urge', title: urge.title, path: 'urge', component: UrgeScreen },
];
