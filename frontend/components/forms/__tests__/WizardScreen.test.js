import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { BackHandler, Platform, Text } from 'react-native';

import { pressButton } from '../../../../tests/support/actions';
import { renderScreen } from '../../../../tests/support/render';
import WizardScreen from '../WizardScreen';

function Wizard() {
  const [step, setStep] = useState(1);
  return (
    <WizardScreen step={step} stepCount={2} stepName="Details" onStepBack={() => setStep(step - 1)}>
      <Text onPress={() => setStep(step + 1)}>Step {step}</Text>
    </WizardScreen>
  );
}

const addListenerSpy = jest.spyOn(BackHandler, 'addEventListener');

// Android calls the newest listener first.
const pressBack = () => act(async () => addListenerSpy.mock.lastCall[1]());

test('Back shows the previous step', async () => {
  await renderScreen(Wizard);
  fireEvent.press(screen.getByText('Step 1'));

  await pressButton('Back');

  expect(screen.getByText('Step 1')).toBeOnTheScreen();
});

test('Exit leaves a later step', async () => {
  const { navigationRef } = await renderScreen(Wizard);
  fireEvent.press(screen.getByText('Step 1'));

  await pressButton('Exit');

  expect(navigationRef.getCurrentRoute().name).toBe('Previous');
});

test('the system’s back action does not leave a later step', async () => {
  const { navigationRef } = await renderScreen(Wizard);

  fireEvent.press(screen.getByText('Step 1'));

  if (Platform.OS === 'ios') {
    expect(navigationRef.getCurrentOptions().gestureEnabled).toBe(false);
  } else {
    await pressBack();
    expect(screen.getByText('Step 1')).toBeOnTheScreen();
  }
});

test('the system’s back action leaves the first step', async () => {
  const { navigationRef } = await renderScreen(Wizard);

  if (Platform.OS === 'ios') {
    expect(navigationRef.getCurrentOptions().gestureEnabled).toBe(true);
  } else {
    await pressBack();
    expect(navigationRef.getCurrentRoute().name).toBe('Previous');
  }
});
