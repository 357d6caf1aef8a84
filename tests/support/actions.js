import { act, fireEvent, screen } from '@testing-library/react-native';

// The asynchronous `act` also covers the validation and the mocked requests that the event starts.

export async function pressButton(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

export async function fillField(label, text) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}
