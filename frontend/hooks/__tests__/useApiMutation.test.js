import { screen } from '@testing-library/react-native';

import { pressButton } from '../../../tests/support/actions';
import { renderScreen } from '../../../tests/support/render';
import { Button } from '../../components/ui';
import { useToast } from '../../contexts/ToastContext';
import { useApiMutation } from '../useApiMutation';

function ScreenWithMutation({ route }) {
  const { showToast } = useToast();
  const mutation = useApiMutation({ mutationFn: async () => null });
  return (
    <>
      <Button title="Show toast" onPress={() => showToast('Earlier result.', route.params.tone)} />
      <Button title="Save" onPress={() => mutation.mutateAsync()} />
    </>
  );
}

async function startMutationAfterToast(tone) {
  await renderScreen(ScreenWithMutation, { params: { tone } });
  await pressButton('Show toast');
  await pressButton('Save');
}

test('a mutation dismisses the toast of an earlier error', async () => {
  await startMutationAfterToast('danger');

  expect(screen.queryByText('Earlier result.')).toBeNull();
});

test('a mutation keeps the toast of an earlier success', async () => {
  await startMutationAfterToast('success');

  expect(screen.getByText('Earlier result.')).toBeOnTheScreen();
});
