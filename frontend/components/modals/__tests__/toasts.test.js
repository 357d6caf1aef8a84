import { screen, within } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { BottomSheet, useDisclosure } from '..';
import { pressButton } from '../../../../tests/support/actions';
import { renderScreen } from '../../../../tests/support/render';
import { useToast } from '../../../contexts/ToastContext';
import { Button } from '../../ui';

function ScreenWithSheet() {
  const { showToast } = useToast();
  const sheet = useDisclosure();
  return (
    <>
      <Button title="Open" onPress={sheet.open} />
      <BottomSheet {...sheet.sheetProps} title="Options">
        <Button title="Save" onPress={() => showToast('Saved.')} />
      </BottomSheet>
    </>
  );
}

async function showToastFromSheet() {
  await renderScreen(ScreenWithSheet);
  await pressButton('Open');
  await pressButton('Save');
}

test('a toast is drawn once, inside the Modal of an open sheet', async () => {
  await showToastFromSheet();

  expect(screen.getAllByText('Saved.')).toEqual([within(screen.UNSAFE_getByType(Modal)).getByText('Saved.')]);
});

test('a toast outlives the sheet in which it was drawn', async () => {
  await showToastFromSheet();

  await pressButton('Close');

  expect(within(screen.UNSAFE_getByType(Modal)).queryByText('Saved.')).toBeNull();
  expect(screen.getByText('Saved.')).toBeOnTheScreen();
});
