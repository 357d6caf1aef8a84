import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getRequests } from '../../../../tests/support/mockApi';
import { createUser, renderScreen } from '../../../../tests/support/render';
import AgencyBrandingScreen from '../AgencyBrandingScreen';
import AgencyDetailsScreen from '../AgencyDetailsScreen';

const AGENCY = {
  id: 'agency-1',
  name: 'Harbour',
  address: null,
  outOfHoursPhone: null,
  logoFileId: null,
  reportFooter: '',
};

async function saveField(Screen, label, text) {
  await renderScreen(Screen, {
    user: createUser('agentAdmin'),
    api: { 'GET /agency': AGENCY, 'PATCH /agency': AGENCY },
  });
  fireEvent.changeText(await screen.findByLabelText(label), text);
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
}

test('an agency can be renamed without an address', async () => {
  await saveField(AgencyDetailsScreen, 'Agency name', 'Quay Homes');

  await screen.findByText('Agency details saved.');
  await waitFor(() =>
    expect(getRequests('PATCH /agency')[0].body).toEqual({
      name: 'Quay Homes',
      address: null,
      outOfHoursPhone: null,
    }),
  );
});

test('a partly typed address is refused beside its missing line', async () => {
  await saveField(AgencyDetailsScreen, 'Address line 1', '41 Otley Road');

  expect(await screen.findByText('Enter the town or city.')).toBeOnTheScreen();
});

test('a footer over 300 characters is refused', async () => {
  await saveField(AgencyBrandingScreen, 'Footer', 'x'.repeat(301));

  expect(await screen.findByText('Use 300 characters or fewer.')).toBeOnTheScreen();
  expect(getRequests('PATCH /agency')).toEqual([]);
});
