import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createUser, renderScreen } from '../../../../tests/support/render';
import IntroductionCard from '../../../components/help/IntroductionCard';
import { readIsIntroductionSeen } from '../../../services/introductionStore';
import HelpScreen from '../HelpScreen';

test('a misspelt search finds its question', async () => {
  await renderScreen(HelpScreen, { user: createUser('landlord') });

  fireEvent.changeText(screen.getByLabelText('Search help'), 'depost');

  expect(screen.getByText('How much deposit can I take?')).toBeOnTheScreen();
  expect(screen.queryByText('Is this legal advice?')).toBeNull();
});

test('a tenant is not shown a manager’s questions', async () => {
  await renderScreen(HelpScreen, { user: createUser('tenant') });

  expect(screen.queryByText('How do I increase the rent?')).toBeNull();
});

test('pressing a question shows its answer', async () => {
  await renderScreen(HelpScreen, { user: createUser('tenant') });

  fireEvent.press(screen.getByText('What should I do in an emergency?'));

  expect(screen.getByText(/0800 111 999/)).toBeOnTheScreen();
});

test('dismissing the introduction is stored', async () => {
  await renderScreen(IntroductionCard, { user: createUser('tenant') });

  fireEvent.press(await screen.findByRole('button', { name: 'Dismiss the tour' }));

  await waitFor(async () => expect(await readIsIntroductionSeen('tenant')).toBe(true));
});
