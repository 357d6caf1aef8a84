import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';

import { createLocalFile } from '../../../../tests/support/files';
import { renderScreen } from '../../../../tests/support/render';
import { chooseSheetAction } from '../../../../tests/support/sheets';
import PhotosInput from '../PhotosInput';

function PhotosForm() {
  const [photos, setPhotos] = useState([]);
  return <PhotosInput photos={photos} onChange={setPhotos} maxCount={6} />;
}

async function pickPhotos(result, actionName = 'Choose from library') {
  const { adapters } = await renderScreen(PhotosForm);
  adapters.pickers.pickPhotos.mockResolvedValue(result);
  adapters.pickers.takePhoto.mockResolvedValue(result);
  fireEvent.press(screen.getByRole('button', { name: 'Add photo' }));
  await chooseSheetAction(actionName);
  return adapters;
}

const createPhotos = (count) =>
  Array.from({ length: count }, (_, index) => createLocalFile(`photo-${index}`));

test('a seventh photo is refused with the limit', async () => {
  await pickPhotos({ files: createPhotos(7) });

  expect(await screen.findByText(/up to 6 photos/)).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: /Open photo/ })).toHaveLength(6);
});

test('an oversized photo is refused and the others are kept', async () => {
  await pickPhotos({ files: [...createPhotos(1), createLocalFile('large', { sizeBytes: 11_000_000 })] });

  expect(await screen.findByText(/over the 10 MB limit/)).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: /Open photo/ })).toHaveLength(1);
});

test('denied camera access is explained and offers the file picker', async () => {
  const { pickers } = await pickPhotos({ isDenied: true, files: [] }, 'Take a photo');

  expect(await screen.findByText('Camera access is off')).toBeOnTheScreen();
  await chooseSheetAction('Choose a file');

  await waitFor(() =>
    expect(pickers.pickDocuments).toHaveBeenCalledWith({ mimeTypes: ['image/*'], maxCount: 6 }),
  );
});

test('the viewer moves to the next photo', async () => {
  await pickPhotos({ files: createPhotos(2) });

  fireEvent.press(await screen.findByRole('button', { name: 'Open photo 1' }));
  fireEvent.press(screen.getByRole('button', { name: 'Next photo' }));

  expect(await screen.findByRole('heading', { name: 'Photo 2 of 2' })).toBeOnTheScreen();
});
