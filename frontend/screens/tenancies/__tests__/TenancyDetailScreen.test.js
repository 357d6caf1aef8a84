import * as Linking from 'expo-linking';

import { pressButton } from '../../../../tests/support/actions';
import { renderScreen } from '../../../../tests/support/render';
import { chooseSheetAction } from '../../../../tests/support/sheets';
import TenancyDetailScreen from '../TenancyDetailScreen';
import { createTenancy } from './createTenancy';

function renderTenancy(values) {
  return renderScreen(TenancyDetailScreen, {
    params: { tenancyId: 'tenancy-1' },
    api: { 'GET /tenancies/tenancy-1': createTenancy(values) },
  });
}

test('an ending tenancy offers to book a check-out', async () => {
  const { navigations } = await renderTenancy({ endDate: '2027-03-10' });

  await pressButton(/^Book a check-out/);

  expect(navigations).toMatchObject([{ name: 'BookService', params: { serviceType: 'checkOut' } }]);
});

test('a manager calls a tenant from their row', async () => {
  await renderTenancy({ tenants: [{ id: 'contact-1', name: 'Sam Reed', phone: '+44 (0)7700 900123' }] });

  await pressButton(/Sam Reed/);
  await chooseSheetAction(/^Call/);

  expect(Linking.openURL).toHaveBeenCalledWith('tel:+447700900123');
});
