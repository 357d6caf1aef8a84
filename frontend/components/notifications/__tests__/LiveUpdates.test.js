import { focusManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '../../../../tests/support/actions';
import { getLastSocket } from '../../../../tests/support/fakeSocketClient';
import { createPage, failWith, getRequests, mockApi } from '../../../../tests/support/mockApi';
import { renderScreen } from '../../../../tests/support/render';
import { useAuth } from '../../../contexts/AuthContext';
import { BottomSheet, useDisclosure } from '../../modals';
import { Button } from '../../ui';
import LiveUpdates from '../LiveUpdates';

const NOTIFICATION = {
  id: 'notification-1',
  membershipId: 'membership-landlord',
  category: 'maintenance',
  title: 'New repair',
  body: 'The kitchen tap is leaking.',
  path: '/maintenance-requests/request-1',
  shouldPush: true,
  readAt: null,
};

const ORDER_MESSAGE_VALUES = { category: 'messages', path: '/threads/order-1' };

const READ_ROUTE = 'POST /notifications/notification-1/read';

function SignedInLiveUpdates() {
  return useAuth().user && <LiveUpdates />;
}

function LiveUpdatesWithSheet() {
  const sheet = useDisclosure();
  return (
    <>
      <Button title="Open" onPress={sheet.open} />
      <BottomSheet {...sheet.sheetProps} title="Options" />
      <SignedInLiveUpdates />
    </>
  );
}

function renderLiveUpdates(values, params, Component = SignedInLiveUpdates) {
  const notification = { ...NOTIFICATION, ...values };
  const api = {
    'GET /notifications': createPage([notification]),
    'GET /notifications/notification-1': notification,
    [READ_ROUTE]: notification,
    'PATCH /me': {},
  };
  return renderScreen(Component, { api, params });
}

const receiveNotification = () =>
  act(async () => getLastSocket().receiveEvent('notification.new', { id: NOTIFICATION.id }));

afterEach(() => act(() => focusManager.setFocused(undefined)));

test('the push token is registered with the server', async () => {
  const { adapters } = await renderLiveUpdates();

  await waitFor(() => expect(getRequests('PATCH /me')).toHaveLength(1));
  expect(getRequests('PATCH /me')[0].body).toEqual({ pushToken: adapters.push.registrations[0].token });
});

test('a push in the foreground shows the banner', async () => {
  const { adapters } = await renderLiveUpdates();

  await act(async () => adapters.push.emitEvent({ notificationId: NOTIFICATION.id }));

  expect(await screen.findByText('New repair')).toBeOnTheScreen();
});

test('a socket event in the background is displayed by the phone', async () => {
  const { adapters } = await renderLiveUpdates();
  act(() => focusManager.setFocused(false));

  await receiveNotification();

  expect(adapters.push.displayedNotifications).toMatchObject([{ title: 'New repair' }]);
});

test.each([
  ['its category is switched off', { shouldPush: false }, undefined],
  ['its record is on screen', {}, { requestId: 'request-1' }],
  ['its chat is on screen', ORDER_MESSAGE_VALUES, { threadId: 'order-1' }],
])('a notification has no banner if %s', async (_, values, params) => {
  await renderLiveUpdates(values, params);

  await receiveNotification();

  expect(getRequests('GET /notifications/notification-1')).toHaveLength(1);
  expect(screen.queryByText('New repair')).toBeNull();
});

test('a message about the order on screen has a banner', async () => {
  await renderLiveUpdates(ORDER_MESSAGE_VALUES, { orderId: 'order-1' });

  await receiveNotification();

  expect(await screen.findByText('New repair')).toBeOnTheScreen();
});

test('opening the chat of an order leaves the notification of the order unread', async () => {
  const { navigationRef } = await renderLiveUpdates({ category: 'orders', path: '/orders/order-1' });

  await act(async () => navigationRef.setParams({ threadId: 'order-1' }));

  expect(getRequests(READ_ROUTE)).toEqual([]);
});

describe('a notification that arrives while a sheet is open', () => {
  beforeEach(async () => {
    await renderLiveUpdates({}, undefined, LiveUpdatesWithSheet);
    await pressButton('Open');
    await receiveNotification();
  });

  test('has no banner behind the sheet', () => {
    expect(screen.queryByText('New repair', { includeHiddenElements: true })).toBeNull();
  });

  test('has a banner once the sheet is closed', async () => {
    await pressButton('Close');

    expect(await screen.findByText('New repair')).toBeOnTheScreen();
  });
});

test('pressing a push of another role switches to that role', async () => {
  const { adapters } = await renderLiveUpdates({ membershipId: 'membership-tenant' });

  await act(async () => adapters.push.emitEvent({ notificationId: NOTIFICATION.id, isPressed: true }));

  await waitFor(() => expect(getRequests('POST /me/memberships/membership-tenant/activate')).toHaveLength(1));
});

test('a revoked session clears the notifications on the phone', async () => {
  const { adapters } = await renderLiveUpdates();
  await adapters.push.display(NOTIFICATION);
  const socket = getLastSocket();
  mockApi({ 'GET /me': failWith(401) });

  await act(async () => socket.receiveDisconnection());

  await waitFor(() => expect(adapters.push.displayedNotifications).toEqual([]));
});

describe('opening a record', () => {
  const openRecord = (navigationRef) => act(async () => navigationRef.setParams({ requestId: 'request-1' }));

  test.each([
    ['marks its notification as read', {}, 1],
    ['leaves the notification of its thread unread', { category: 'messages' }, 0],
    ['leaves the notification of another role unread', { membershipId: 'membership-tenant' }, 0],
    ['leaves the notification of another record unread', { path: '/orders/order-1' }, 0],
  ])('%s', async (_, values, expectedRequestCount) => {
    const { navigationRef } = await renderLiveUpdates(values);

    await openRecord(navigationRef);

    expect(getRequests(READ_ROUTE)).toHaveLength(expectedRequestCount);
  });

  test('dismisses its banner', async () => {
    const { navigationRef } = await renderLiveUpdates();
    await receiveNotification();
    await screen.findByText('New repair');

    await openRecord(navigationRef);

    expect(screen.queryByText('New repair')).toBeNull();
  });
});
