import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { BackHandler, Platform, Text } from 'react-native';

import { renderScreen } from '../../../../tests/support/render';
import useStepBack from '../useStepBack';

function Wizard() {
  const [step, setStep] = useState(1);
  useStepBack(step > 1, () => setStep(step - 1));
  return <Text onPress={() => setStep(step + 1)}>Step {step}</Text>;
}

const addListenerSpy = jest.spyOn(BackHandler, 'addEventListener');

// Android calls the newest listener first.
const pressBack = () => act(async () => addListenerSpy.mock.lastCall[1]());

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
