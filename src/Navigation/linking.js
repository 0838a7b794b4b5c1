/** @import { LinkingOptions, ParamListBase } from '@react-navigation/native' */
/** @import { Route } from './routes/types.js' */

/** @param {Route[]} routes */
export function pathsOf(routes) {
  return Object.fromEntries(
    routes.map(({ name, path, screens }) => [name, screens ? { path, screens } : path]),
  );
}

/**
 * A link to any route opens it above the first, so that Back has somewhere to go.
 * @param {Route[]} routes
 * @returns {LinkingOptions<ParamListBase>}
 */
export function linkingFor(routes) {
  return {
    prefixes: ['sobriety://'],
    config: { initialRouteName: routes[0].name, screens: pathsOf(routes) },
  };
}
