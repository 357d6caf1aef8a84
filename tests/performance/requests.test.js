import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import DashboardScreen from '../../frontend/screens/dashboard/DashboardScreen';
import { getRequestedRoutes } from '../support/mockApi';
import { renderScreen } from '../support/render';

const CACHE_KEY = 'queryCache/user-1/membership-landlord';
const DASHBOARD = {
  propertyCount: 3,
  compliantPropertyCount: 2,
  activeTenancyCount: 2,
  monthlyRentRollPence: 260_000,
  openMaintenanceCount: 1,
  ordersAwaitingReplyCount: 0,
  agreementsAwaitingSignatureCount: 0,
  tasks: [
    {
      kind: 'gasSafetyExpired',
      priority: 1,
      refId: 'p1',
      propertyId: 'p1',
      propertyAddress: '14 Albion Terrace',
      dueDate: '2027-01-04',
    },
  ],
  hasMoreTasks: false,
};

const createPendingResponse = () => new Promise(() => {});

test('the dashboard paints from one request', async () => {
  await renderScreen(DashboardScreen, {
    api: {
      'GET /dashboard': DASHBOARD,
      'GET /me': createPendingResponse,
      'GET /notifications/unread-count': createPendingResponse,
    },
  });

  expect(await screen.findByText('14 Albion Terrace')).toBeOnTheScreen();
  // The other two refresh the stored session and the bell, and are still pending.
  expect(getRequestedRoutes().sort()).toEqual([
    'GET /dashboard',
    'GET /me',
    'GET /notifications/unread-count',
  ]);
});

test('a screen seen before a restart paints while every request is pending', async () => {
  await renderScreen(DashboardScreen, { api: { 'GET /dashboard': DASHBOARD } });
  await waitFor(async () => expect(await AsyncStorage.getItem(CACHE_KEY)).toContain('Albion Terrace'));
  screen.unmount();

  await renderScreen(DashboardScreen, {
    api: {
      'GET /dashboard': createPendingResponse,
      'GET /me': createPendingResponse,
      'GET /notifications/unread-count': createPendingResponse,
    },
  });

  // The introduction is read from storage after the first paint.
  await screen.findByText('Welcome to Fanlight');
  expect(screen.getByText('£2,600.00')).toBeOnTheScreen();
});
