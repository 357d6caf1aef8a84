import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { z } from 'zod';

import { createFileMetadata, createLocalFile } from '../../../../tests/support/files';
import { failWith, failWithNetworkError, getRequests, mockApi } from '../../../../tests/support/mockApi';
import { renderScreen } from '../../../../tests/support/render';
import { useZodForm } from '../../forms';
import { Button } from '../../ui';
import FileField from '../FileField';

const SCHEMA = z.object({ fileId: z.string().nullable() });

async function pickPdf(uploadHandler) {
  const onSubmit = jest.fn();
  function FileForm() {
    const form = useZodForm(SCHEMA, { fileId: null });
    return (
      <>
        <FileField control={form.control} name="fileId" kind="pdf" />
        <Button title="Save" onPress={form.createSubmitHandler(onSubmit)} />
      </>
    );
  }
  const api = { 'POST /files': uploadHandler, 'GET /files/file-1/metadata': createFileMetadata() };
  const { adapters } = await renderScreen(FileForm, { api });
  adapters.pickers.pickDocuments.mockResolvedValue({
    files: [createLocalFile('scan', { mime: 'application/pdf' })],
  });
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Choose a PDF' })));
  return onSubmit;
}

test('Retry sends the same upload and gives the form its id', async () => {
  const onSubmit = await pickPdf(failWithNetworkError);
  const retryButton = await screen.findByRole('button', { name: 'Retry' });

  mockApi({ 'POST /files': createFileMetadata() });
  fireEvent.press(retryButton);
  await screen.findByText('Gas record.pdf');
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  await waitFor(() => expect(onSubmit).toHaveBeenCalledWith({ fileId: 'file-1' }));
  expect(getRequests('POST /files').map(({ headers }) => headers['Idempotency-Key'])).toEqual([
    'scan',
    'scan',
  ]);
});

test('a form is not sent while its optional file has not uploaded', async () => {
  const onSubmit = await pickPdf(failWithNetworkError);
  await screen.findByText('Upload failed');

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByText('This file hasn’t uploaded yet.')).toBeOnTheScreen();
  expect(onSubmit).not.toHaveBeenCalled();
});

test('a refused file shows the cause', async () => {
  await pickPdf(failWith(415, 'pdfEncrypted'));

  expect(await screen.findByText(/needs a password/)).toBeOnTheScreen();
});
