import { createContext, useContext } from 'react';

/** @import { AccountStores } from './AccountStores.js' */
/** @import { AppStores } from './AppStores.js' */

export const AppContext = createContext(/** @type {AppStores | null} */ (null));
export const AccountContext = createContext(/** @type {AccountStores | null} */ (null));

/** The stores that any screen may use, signed in or not. */
export function useAppStores() {
  return /** @type {AppStores} */ (useContext(AppContext));
}

/** The signed-in person's stores. */
export function useStores() {
  return /** @type {AccountStores} */ (useContext(AccountContext));
}
