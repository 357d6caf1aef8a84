import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import * as SplashScreen from 'expo-splash-screen';
import { useState } from 'react';

import LiveUpdates from '../components/notifications/LiveUpdates';
import { useAuth } from '../contexts/AuthContext';
import { usePendingLink } from '../contexts/PendingLinkContext';
import { useIncomingLinks } from '../hooks/useIncomingLinks';
import { navigationTheme } from '../styles/navigationTheme';
import { findLinkMembership } from '../utils/links';
import { getRoutingRole } from '../utils/roles';
import { TABS_ROUTE_NAME, createInitialState, createLinkingOptions, getRoutesForRole } from './linking';
import { SessionProviders } from './SessionProviders';
import { TabNavigator } from './TabNavigator';
import { TABS_BY_ROLE } from './tabs';

const Stack = createNativeStackNavigator();

// iOS 26 otherwise starts its back swipe anywhere on a screen, including on a signature pad or a zoomed photo.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

/** Mounts only the active role's routes, and opens the pending link if that role has its route. */
export function RootNavigator() {
  const { user } = useAuth();
  const { pendingPath } = usePendingLink();
  const role = getRoutingRole(user);
  const isSignedIn = user !== null;
  const isForActiveRole = (link) => !findLinkMembership(link, user);
  const linking = { ...createLinkingOptions(role), filter: isForActiveRole };
  const [initialState] = useState(() =>
    createInitialState(isForActiveRole(pendingPath) ? pendingPath : null, linking),
  );
  useIncomingLinks();

  const navigator = (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      {TABS_BY_ROLE[role] && <Stack.Screen name={TABS_ROUTE_NAME} component={TabNavigator} />}
      {getRoutesForRole(role).map(({ name, component, options }) => (
        <Stack.Screen key={name} name={name} component={component} options={options} />
      ))}
    </Stack.Navigator>
  );

  return (
    <NavigationContainer
      theme={navigationTheme}
      linking={linking}
      initialState={initialState}
      onReady={() => SplashScreen.hide()}
    >
      {isSignedIn ? (
        <SessionProviders>
          {navigator}
          <LiveUpdates />
        </SessionProviders>
      ) : (
        navigator
      )}
    </NavigationContainer>
  );
}
