import { getStateFromPath } from '@react-navigation/native';
import * as Linking from 'expo-linking';

import { routes } from './routes';
import { TABS_BY_ROLE } from './tabs';

export const TABS_ROUTE_NAME = 'Tabs';

export function getRoutesForRole(role) {
  return routes.filter((route) => route.roles.includes(role));
}

/** Return the bottom route of the stack: the tabs, or the first route of a role that has none. */
function getRootRouteName(role) {
  return TABS_BY_ROLE[role] ? TABS_ROUTE_NAME : getRoutesForRole(role)[0].name;
}

function getPathsByName(screens) {
  return Object.fromEntries(screens.filter(({ path }) => path).map(({ name, path }) => [name, path]));
}

export function createLinkingOptions(role) {
  const screens = getPathsByName(getRoutesForRole(role));
  if (TABS_BY_ROLE[role]) screens[TABS_ROUTE_NAME] = { screens: getPathsByName(TABS_BY_ROLE[role]) };
  return {
    prefixes: [Linking.createURL('/'), 'fanlight://'],
    config: { initialRouteName: getRootRouteName(role), screens },
    // PendingLinkProvider reads the launch URL once; the container would reopen it after every remount.
    getInitialURL: () => null,
  };
}

/** Return the state that shows `path`, or the root route if `path` is null or names no route of this role. */
export function createInitialState(path, { config }) {
  return (path && getStateFromPath(`/${path}`, config)) || { routes: [{ name: config.initialRouteName }] };
}
