import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { z } from 'zod';

import { pressButton } from '../../../../tests/support/actions';
import { failWith, getRequests, mockApi } from '../../../../tests/support/mockApi';
import { createUser, renderScreen } from '../../../../tests/support/render';
import { useFormDraft } from '../../../hooks/useFormDraft';
import { useConfirmSignOut, useOfflineQueue, useQueueEntries } from '../../../hooks/useOfflineQueue';
import { FormErrorBanner, TextField, useZodForm } from '../../forms';
import { Button, Screen } from '../../ui';
import QueueEntryStatus from '../QueueEntryStatus';

const REQUEST = { kind: 'note', recordKey: 'note:1', title: 'Note', method: 'POST', path: '/notes' };

function NoteScreen() {
  const form = useZodForm(z.object({ text: z.string() }), { text: '' });
  const { enqueue } = useOfflineQueue();
  const entries = useQueueEntries({ kind: 'note' });
  const confirmSignOut = useConfirmSignOut();
  useFormDraft('note', form);
  const submitForm = form.createSubmitHandler(async (body) => {
    await enqueue({ ...REQUEST, body });
    form.reset();
  });

  return (
    <Screen title="Note" footer={<Button title="Send" onPress={submitForm} />}>
      <FormErrorBanner control={form.control} />
      <TextField control={form.control} name="text" label="Text" />
      {entries.map((entry) => (
        <QueueEntryStatus key={entry.id} entry={entry} />
      ))}
      <Button title="Leave" onPress={confirmSignOut} />
    </Screen>
  );
}

const typeNote = () => fireEvent.changeText(screen.getByLabelText('Text'), 'Leak');

async function sendNote(options) {
  const result = await renderScreen(NoteScreen, { api: { 'POST /notes': {} }, ...options });
  typeNote();
  await pressButton('Send');
  return result;
}

async function restartApp(options) {
  screen.unmount();
  await renderScreen(NoteScreen, options);
}

test('a pending entry is sent on reconnect, as the membership that queued it', async () => {
  const { setOnline } = await sendNote({ isOnline: false });
  await screen.findByText('Pending');
  await setOnline(true);

  await waitFor(() => expect(screen.queryByText('Pending')).toBeNull());
  expect(getRequests('POST /notes')).toMatchObject([
    { body: { text: 'Leak' }, headers: { 'Expected-Membership-Id': 'membership-landlord' } },
  ]);
});

test('Retry resends a failed entry with the same idempotency key', async () => {
  await sendNote({ api: { 'POST /notes': failWith(403) } });
  await screen.findByText('Not sent');
  mockApi({ 'POST /notes': {} });
  await pressButton('Retry');

  await waitFor(() => expect(getRequests('POST /notes')).toHaveLength(2));
  const [firstKey, secondKey] = getRequests('POST /notes').map(({ headers }) => headers['Idempotency-Key']);
  expect(secondKey).toBe(firstKey);
});

test('Discard removes a failed entry after confirmation', async () => {
  await sendNote({ api: { 'POST /notes': failWith(403) } });
  await pressButton('Discard');
  await pressButton('Discard it');

  await waitFor(() => expect(screen.queryByText('Not sent')).toBeNull());
});

test('a storage failure is shown and the text stays in the form', async () => {
  await renderScreen(NoteScreen);
  typeNote();
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('SQLITE_FULL'));
  await pressButton('Send');

  expect(await screen.findByText(/couldn’t save this on your phone/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Leak')).toBeOnTheScreen();
});

test('signing out with an unsent entry warns', async () => {
  await sendNote({ isOnline: false });
  await screen.findByText('Pending');
  await pressButton('Leave');

  expect(await screen.findByText('1 item hasn’t been sent')).toBeOnTheScreen();
});

test('a draft survives a restart', async () => {
  await renderScreen(NoteScreen);
  typeNote();
  await restartApp();

  expect(await screen.findByDisplayValue('Leak')).toBeOnTheScreen();
});

test('a draft is not restored for another role', async () => {
  await renderScreen(NoteScreen);
  typeNote();
  await restartApp({ user: createUser('tenant') });

  expect(screen.getByLabelText('Text')).toHaveDisplayValue('');
});

test('a sent draft is not restored', async () => {
  await sendNote({ isOnline: false });
  await screen.findByText('Pending');
  await restartApp({ isOnline: false });

  expect(screen.getByLabelText('Text')).toHaveDisplayValue('');
});
