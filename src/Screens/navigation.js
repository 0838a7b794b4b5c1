import { useNavigation } from '@react-navigation/native';

/** @import { ParamListBase } from '@react-navigation/native' */
/** @import { StackNavigationProp } from '@react-navigation/stack' */

/** @typedef {StackNavigationProp<ParamListBase>} Navigation */

/**
 * What a screen is given. In a browser its params are in the address, so they hold no user text.
 * @template [Params=undefined]
 * @typedef {{ navigation: Navigation, route: { params: Params } }} ScreenProps
 */

/** @returns {Navigation} */
export function useAppNavigation() {
  return useNavigation();
}
