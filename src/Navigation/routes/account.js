import { NameScreen } from '../../Screens/Settings/NameScreen.js';
import { SettingsScreen } from '../../Screens/Settings/SettingsScreen.js';
import { SetupScreen } from '../../Screens/Setup/SetupScreen.js';
import { FirstSyncScreen } from '../../Screens/Sync/FirstSyncScreen.js';
import { UnsentScreen } from '../../Screens/Sync/UnsentScreen.js';
import { CodeScreen } from '../../Screens/Welcome/CodeScreen.js';
import { RoleScreen } from '../../Screens/Welcome/RoleScreen.js';
import { WelcomeScreen } from '../../Screens/Welcome/WelcomeScreen.js';
import { settings } from '../../Strings/settings.js';
import { setup } from '../../Strings/setup.js';
import { sync } from '../../Strings/sync.js';
import { welcome } from '../../Strings/welcome.js';

/** @import { Route } from './types.js' */

/** @type {Route[]} */
export const welcomeRoutes = [
  { name: 'Welcome', title: welcome.title, path: '', component: WelcomeScreen },
  { name: 'Code', title: welcome.code.title, path: 'code', component: CodeScreen },
];

/** @type {Route} */
export const roleRoute = {
  name: 'Role',
  title: welcome.role.title,
  path: '',
  component: RoleScreen,
};

/** @type {Route} */
export const setupRoute = { name: 'Setup', title: setup.title, path: '', component: SetupScreen };

/** @type {Route} */
export const firstSyncRoute = {
  name: 'FirstSync',
  title: sync.first.title,
  path: '',
  component: FirstSyncScreen,
};

/** @type {Route[]} */
export const accountRoutes = [
  { name: 'Settings', title: settings.title, path: 'settings', component: SettingsScreen },
  { name: 'Name', title: settings.name.title, path: 'settings/name', component: NameScreen },
  { name: 'Unsent', title: sync.unsent.title, path: 'unsent', component: UnsentScreen },
];
