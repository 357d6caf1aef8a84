import { screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '../../../../tests/support/actions';
import { renderWithProviders } from '../../../../tests/support/render';
import ShareWithTenantsSheet from '../ShareWithTenantsSheet';

async function pressShare(tenancyIds) {
  const onShare = jest.fn(async () => {});
  const options = tenancyIds.map((value) => ({ value, label: value }));
  await renderWithProviders(
    <ShareWithTenantsSheet isVisible options={options} onShare={onShare} onClose={() => {}} />,
  );
  await pressButton('Share');
  return onShare;
}

test('the only tenancy is preselected', async () => {
  const onShare = await pressShare(['tenancy-1']);

  await waitFor(() => expect(onShare).toHaveBeenCalledWith({ tenancyId: 'tenancy-1' }));
});

test('one of several tenancies must be chosen', async () => {
  const onShare = await pressShare(['tenancy-1', 'tenancy-2']);

  expect(await screen.findByText('Choose who can see this.')).toBeOnTheScreen();
  expect(onShare).not.toHaveBeenCalled();
});
