import { fireEvent, screen } from '@testing-library/react-native';

import { createTestAdapters } from '../../../../tests/support/createTestAdapters';
import { createFileMetadata } from '../../../../tests/support/files';
import { failWith, getRequests } from '../../../../tests/support/mockApi';
import { renderScreen, renderWithProviders } from '../../../../tests/support/render';
import FileViewerScreen from '../FileViewerScreen';

function renderViewer(metadata = createFileMetadata(), adapters) {
  return renderScreen(FileViewerScreen, {
    params: { fileId: 'file-1' },
    api: { 'GET /files/file-1/metadata': metadata },
    adapters,
  });
}

test('a file that is on the phone is not downloaded again', async () => {
  await renderViewer();

  expect(await screen.findByTestId('pdf-view')).toBeOnTheScreen();
  expect(getRequests('GET /files/file-1')).toEqual([]);
});

test('a large file is streamed to disk with the session’s token', async () => {
  const localFiles = { ...createTestAdapters().localFiles, hasFile: async () => false };
  await renderViewer(createFileMetadata({ sizeBytes: 200_000_000 }), { localFiles });
  await screen.findByTestId('pdf-view');

  expect(localFiles.downloadFile.mock.lastCall[1]).toEqual({
    url: 'https://api.example.test/files/file-1',
    headers: { Authorization: 'Bearer test-token' },
  });
});

test('a cached file is not shown once access has ended', async () => {
  await renderViewer(failWith(403, 'forbidden'));

  expect(await screen.findByText('No access')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Share' })).toBeNull();
});

test('a PDF that cannot be drawn offers Retry', async () => {
  await renderViewer();

  fireEvent(await screen.findByTestId('pdf-view'), 'error', 'pdfViewerFailed');
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(screen.getByTestId('pdf-view')).toBeOnTheScreen();
});

test('downloads are removed when nobody is signed in', async () => {
  const { adapters } = await renderWithProviders(null, { user: null });

  expect(adapters.localFiles.clearCache).toHaveBeenCalled();
});
