import { screen } from '@testing-library/react-native';

import { createPage } from '../../../../tests/support/mockApi';
import { createUser, renderScreen } from '../../../../tests/support/render';
import TenancyDetailScreen from '../TenancyDetailScreen';
import TenantHomeScreen from '../TenantHomeScreen';
import TenantNoticeScreen from '../TenantNoticeScreen';
import { createTenancy } from './createTenancy';

function renderAsTenant(Screen, values) {
  const tenancy = createTenancy(values);
  return renderScreen(Screen, {
    user: createUser('tenant'),
    params: { tenancyId: tenancy.id },
    api: { 'GET /tenancies': createPage([tenancy]), 'GET /tenancies/tenancy-1': tenancy },
  });
}

test.each([
  ['an active tenancy', {}, '10 February 2027'],
  [
    'a signed tenancy before its start',
    { status: 'awaitingSignature', signedAt: '2027-01-10T12:00:00Z', startDate: '2027-03-01' },
    'You can move in on 1 March 2027.',
  ],
  ['an ending tenancy', { endDate: '2027-03-10' }, 'Your tenancy ends on 10 March 2027'],
  ['an ended tenancy', { status: 'ended', endDate: '2026-12-09' }, 'Your tenancy has ended'],
])('Tenant Home describes %s', async (_description, values, expectedText) => {
  await renderAsTenant(TenantHomeScreen, values);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('a tenant is offered notice and no manager’s action', async () => {
  await renderAsTenant(TenancyDetailScreen);

  expect(await screen.findByText('Give notice')).toBeOnTheScreen();
  expect(screen.queryByText('End tenancy')).toBeNull();
});

test('notice cannot be given offline', async () => {
  const { setOnline } = await renderAsTenant(TenantNoticeScreen);
  await screen.findByText('Earliest last day');

  await setOnline(false);

  expect(screen.getByRole('button', { name: 'Give notice' })).toBeDisabled();
});
