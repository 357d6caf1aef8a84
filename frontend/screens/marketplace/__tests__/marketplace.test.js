import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Linking from 'expo-linking';

import { pressButton } from '../../../../tests/support/actions';
import { createPage, failWith, getRequests } from '../../../../tests/support/mockApi';
import { createUser, renderScreen } from '../../../../tests/support/render';
import TenantVisitsSection from '../../../components/marketplace/TenantVisitsSection';
import OrderCompletionScreen from '../OrderCompletionScreen';
import OrderDetailScreen from '../OrderDetailScreen';
import ServicesScreen from '../ServicesScreen';

const OFFERING = {
  id: 'offering-1',
  serviceType: 'gasSafety',
  supplierName: 'Riding Safety',
  pricePence: 7500,
  coverageAreas: ['LS'],
};
const ORDER = {
  ...OFFERING,
  id: 'order-1',
  status: 'dateProposed',
  customerName: 'Northgate Lettings',
  address1: '14 Albion Terrace',
  address: { address1: '14 Albion Terrace', town: 'Leeds', postcode: 'LS6 2AB' },
  requestedDate: '2099-03-10',
  proposedDate: '2099-03-12',
  deliverableFileIds: [],
  timeline: [],
  allowedActions: ['acceptProposal', 'reschedule', 'cancel'],
};
const ACCEPT_ROUTE = 'POST /orders/order-1/accept-proposal';

function renderMarketplace(role, offerings) {
  return renderScreen(ServicesScreen, {
    user: createUser(role),
    api: { 'GET /offerings': createPage(offerings) },
  });
}

function renderOrder(Component, role, api) {
  return renderScreen(Component, {
    user: createUser(role),
    params: { orderId: ORDER.id },
    api: { 'GET /orders/order-1': ORDER, 'GET /threads/order-1': { unreadCount: 0 }, ...api },
  });
}

test('the marketplace search tolerates a typo', async () => {
  const cleaning = { ...OFFERING, id: 'offering-2', serviceType: 'cleaning', pricePence: 18_000 };
  await renderMarketplace('landlord', [OFFERING, cleaning]);
  await screen.findByText('£75.00');
  fireEvent.changeText(screen.getByLabelText('Search services'), 'claening');

  expect(screen.getByText('£180.00')).toBeOnTheScreen();
  await waitFor(() => expect(screen.queryByText('£75.00')).toBeNull());
});

test('an empty marketplace offers an invite', async () => {
  await renderMarketplace('landlord', []);

  expect(await screen.findByRole('button', { name: 'Invite your supplier' })).toBeOnTheScreen();
});

test('staff are told who can invite a supplier', async () => {
  await renderMarketplace('agentStaff', []);

  expect(await screen.findByText(/Ask an admin/)).toBeOnTheScreen();
});

test('accepting a proposal sends the date that was shown', async () => {
  await renderOrder(OrderDetailScreen, 'landlord', { [ACCEPT_ROUTE]: failWith(409, 'orderProposalChanged') });
  await pressButton('Accept proposal');

  expect(await screen.findByText(/just proposed a different date/)).toBeOnTheScreen();
  expect(getRequests(ACCEPT_ROUTE)[0].body).toEqual({ proposedDate: '2099-03-12' });
});

test('an order cannot be answered offline', async () => {
  const { setOnline } = await renderOrder(OrderDetailScreen, 'landlord');
  const acceptButton = await screen.findByRole('button', { name: 'Accept proposal' });
  await setOnline(false);

  expect(acceptButton).toBeDisabled();
});

test('a safety check needs a result and a certificate', async () => {
  await renderOrder(OrderCompletionScreen, 'supplier');
  await pressButton('Send and complete');

  expect(await screen.findByText('Choose the result.')).toBeOnTheScreen();
  expect(screen.getByText('Add the certificate.')).toBeOnTheScreen();
});

test('a supplier gets directions to a booked visit', async () => {
  const order = { ...ORDER, status: 'accepted', propertyType: 'house', bedrooms: 3, allowedActions: [] };
  await renderOrder(OrderDetailScreen, 'supplier', { 'GET /orders/order-1': order });

  await pressButton('Directions');

  expect(decodeURIComponent(Linking.openURL.mock.lastCall[0])).toMatch(/=14 Albion Terrace, Leeds, LS6 2AB$/);
});

test('a visit opens the tenant’s thread for that home', async () => {
  const threads = [
    { id: 'thread-1', address1: '2 Ash Grove' },
    { id: 'thread-2', address1: ORDER.address1 },
  ];
  const { navigations } = await renderScreen(TenantVisitsSection, {
    user: createUser('tenant'),
    api: { 'GET /visits': createPage([ORDER]), 'GET /threads': createPage(threads) },
  });

  fireEvent.press(await screen.findByText(/Doesn’t suit/));

  expect(navigations).toEqual([{ name: 'Chat', params: { threadId: 'thread-2' } }]);
});
