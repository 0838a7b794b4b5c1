import { LockSettingsScreen } from '../../Screens/Lock/LockSettingsScreen.js';
import { DeleteAccountScreen } from '../../Screens/Settings/DeleteAccountScreen.js';
import { DeleteSignInScreen } from '../../Screens/Settings/DeleteSignInScreen.js';
import { ExportScreen } from '../../Screens/Settings/ExportScreen.js';
import { lock } from '../../Strings/lock.js';
import { privacy } from '../../Strings/privacy.js';

/** @import { Route } from './types.js' */

/** The stores ask for this address, for people who no longer have the app. */
const deletion = { name: 'DeleteAccount', title: privacy.deletion.title, path: 'delete-account' };

/** @type {Route[]} */
export const privacyRoutes = [
  {
    name: 'AppLock',
    title: lock.settings.title,
    path: 'settings/lock',
    component: LockSettingsScreen,
  },
  { name: 'Export', title: privacy.export.title, path: 'settings/export', component: ExportScreen },
  { ...deletion, component: DeleteAccountScreen },
];

/** @type {Route[]} */
export const signedOutPrivacyRoutes = [{ ...deletion, component: DeleteSignInScreen }];
