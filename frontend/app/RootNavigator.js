import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import * as Linking from 'expo-linking';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import LiveUpdates from '../components/notifications/LiveUpdates';
import { useAuth } from '../contexts/AuthContext';
import { usePendingLink } from '../contexts/PendingLinkContext';
import { navigationTheme } from '../styles/navigationTheme';
import { getLinkPath } from '../utils/links';
import { getRoutingRole } from '../utils/roles';
import { TABS_ROUTE_NAME, createInitialState, createLinkingOptions, getRoutesForRole } from './linking';
import { SessionProviders } from './SessionProviders';
import { TabNavigator } from './TabNavigator';
import { TABS_BY_ROLE } from './tabs';

const Stack = createNativeStackNavigator();

/** Mounts only the active role's routes, and opens the pending link if that role has its route. */
export function RootNavigator() {
  const { user } = useAuth();
  const { pendingPath, setPendingPath } = usePendingLink();
  const role = getRoutingRole(user);
  const isSignedIn = user !== null;
  const linking = createLinkingOptions(role);
  const [initialState] = useState(() => createInitialState(pendingPath, linking));

  useEffect(() => {
    if (isSignedIn) {
      setPendingPath(null);
      return undefined;
    }
    const subscription = Linking.addEventListener('url', ({ url }) => setPendingPath(getLinkPath(url)));
    return () => subscription.remove();
  }, [isSignedIn, setPendingPath]);

  const navigator = (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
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
