import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Modal } from 'react-native';

/** Press the action `name` of an open ActionSheet, and wait until the sheet has closed and run it. */
export async function chooseSheetAction(name) {
  const button = await screen.findByRole('button', { name });
  const modal = screen.UNSAFE_getAllByType(Modal).findLast(({ props }) => props.visible);
  fireEvent.press(button);
  await waitFor(() => expect(button).not.toBeOnTheScreen());
  // iOS emits this event natively, and Jest's Modal mock does not.
  await act(async () => modal.props.onDismiss?.());
}
