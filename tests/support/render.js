import AsyncStorage from '@react-native-async-storage/async-storage';
import { NavigationContainer, createNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { notifyManager, timeoutManager } from '@tanstack/react-query';
import { act, configure, render } from '@testing-library/react-native';

import { AppProviders } from '../../frontend/app/AppProviders';
import { SessionProviders } from '../../frontend/app/SessionProviders';
import { useAuth } from '../../frontend/contexts/AuthContext';
import { setApiSession } from '../../frontend/services/apiClient';
import { createTestAdapters } from './createTestAdapters';
import { mockApi } from './mockApi';

const Stack = createNativeStackNavigator();

// With a cold cache, React Native transforms its components during the first `findBy` query.
configure({ asyncUtilTimeout: 120_000 });

// By default a query notifies its components from a timer, which can fire after the `act` that caused it.
notifyManager.setScheduler(queueMicrotask);

// The cache's garbage-collection timers would keep the Jest process alive.
timeoutManager.setTimeoutProvider({
  setTimeout(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    timer.unref?.();
    return timer;
  },
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs),
  clearInterval: (timer) => clearInterval(timer),
});

afterEach(() => setApiSession(null));

/** Return a `GET /me` body. */
export function createUser(role = 'landlord', overrides = {}) {
  const agencyId = role?.startsWith('agent') ? 'agency-1' : null;
  const membership = { id: `membership-${role}`, role, agencyName: agencyId && 'Harbour Lettings' };
  return {
    id: 'user-1',
    name: 'Lena Marsh',
    email: 'lena@example.test',
    address: null,
    role,
    agencyId,
    supplierId: role === 'supplier' ? 'supplier-1' : null,
    membershipId: role ? membership.id : null,
    memberships: role ? [membership] : [],
    ...overrides,
  };
}

/** Render `element` inside the app's providers, signed in as `user` unless it is null. */
export async function renderWithProviders(element, options = {}) {
  const { user = createUser(), api, isOnline, adapters: adapterOverrides } = options;
  const adapters = { ...createTestAdapters({ isOnline }), ...adapterOverrides };
  mockApi({ 'GET /me': user, ...api });
  if (user) {
    await adapters.secureStorage.setItem('sessionToken', 'test-token');
    await AsyncStorage.setItem('currentUser', JSON.stringify(user));
  }
  render(<AppProviders adapters={adapters}>{element}</AppProviders>);
  // Flush the asynchronous restoration of the session and the query cache.
  await act(async () => {});
  return { adapters, setOnline: (isNowOnline) => act(async () => adapters.network.setOnline(isNowOnline)) };
}

function TestNavigator({ Component, params, ...containerProps }) {
  const { user } = useAuth();
  const initialState = { routes: [{ name: 'Previous' }, { name: 'Subject', params }] };
  const navigator = (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Previous">{() => null}</Stack.Screen>
      <Stack.Screen name="Subject" component={Component} />
    </Stack.Navigator>
  );
  return (
    <NavigationContainer initialState={initialState} linking={{ enabled: false }} {...containerProps}>
      {user ? <SessionProviders>{navigator}</SessionProviders> : navigator}
    </NavigationContainer>
  );
}

/**
 * Render `Component` as a screen above an empty one named `Previous`. `navigations` collects the
 * `{name, params}` of every attempt to open another route.
 */
export async function renderScreen(Component, { params, ...options } = {}) {
  const navigations = [];
  const navigationRef = createNavigationContainerRef();
  const result = await renderWithProviders(
    <TestNavigator
      Component={Component}
      params={params}
      ref={navigationRef}
      onUnhandledAction={({ payload }) => navigations.push({ name: payload?.name, params: payload?.params })}
    />,
    options,
  );
  return { ...result, navigations, navigationRef };
}
