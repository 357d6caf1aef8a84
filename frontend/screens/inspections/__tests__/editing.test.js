import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { createPage, getRequests } from '../../../../tests/support/mockApi';
import { createUser, renderScreen, renderWithProviders } from '../../../../tests/support/render';
import RatingPicker from '../../../components/inspections/editor/RatingPicker';
import ActionItemsSection from '../../../components/inspections/report/ActionItemsSection';
import InspectionDetailScreen from '../InspectionDetailScreen';
import InspectionFinaliseScreen from '../InspectionFinaliseScreen';
import InspectionRoomScreen from '../InspectionRoomScreen';

// Each render of a row renders its picker, so the picker's calls count the row's renders.
jest.mock('../../../components/inspections/editor/RatingPicker', () => {
  const { default: ActualRatingPicker } = jest.requireActual(
    '../../../components/inspections/editor/RatingPicker',
  );
  return { __esModule: true, default: jest.fn((props) => <ActualRatingPicker {...props} />) };
});

const PATCH_ROUTE = 'PATCH /inspections/inspection-1';

function createItem(index, values) {
  const names = { room: `Room ${Math.floor(index / 6)}`, item: `Item ${index}` };
  return { id: `item-${index}`, kind: 'condition', rating: null, photoFileIds: [], ...names, ...values };
}

async function renderInspection(Screen, items, options) {
  let inspection = {
    id: 'inspection-1',
    propertyId: 'property-1',
    address1: '12 Albion Street',
    type: 'midTerm',
    status: 'inProgress',
    inspectedDate: '2027-01-10',
    items,
  };
  function patchInspection({ body }) {
    const applyChange = (item) => ({ ...item, ...body.items.find(({ id }) => id === item.id) });
    inspection = { ...inspection, items: inspection.items.map(applyChange) };
    return inspection;
  }
  const result = await renderScreen(Screen, {
    params: { inspectionId: inspection.id, room: 'Room 0' },
    api: {
      'GET /inspections/inspection-1': () => inspection,
      'GET /tenancies': createPage([]),
      [PATCH_ROUTE]: patchInspection,
    },
    ...options,
  });
  await screen.findByText('12 Albion Street');
  return result;
}

async function rateItem(itemName, ratingName) {
  const getRadio = (options) => within(screen.getByLabelText(itemName)).getByRole('radio', options);
  fireEvent.press(getRadio({ name: ratingName }));
  await waitFor(() => getRadio({ name: ratingName, checked: true }));
}

const getSentItems = () => getRequests(PATCH_ROUTE).map(({ body }) => body.items);

test('rating one of 300 items renders only its row, while queued and once confirmed', async () => {
  const items = Array.from({ length: 300 }, (_, index) => createItem(index));
  const { setOnline } = await renderInspection(InspectionRoomScreen, items);
  await setOnline(false);
  await rateItem('Item 0', 'Good');
  RatingPicker.mockClear();

  await rateItem('Item 3', 'Poor');
  await setOnline(true);
  await screen.findByText('All changes sent');

  expect(RatingPicker.mock.calls.map(([{ item }]) => item.id)).toEqual(['item-3']);
});

test('marking the rest as good leaves rated items and alarms alone', async () => {
  const items = [createItem(0, { rating: 2 }), createItem(1), createItem(2, { kind: 'alarm' })];
  await renderInspection(InspectionRoomScreen, items);

  fireEvent.press(screen.getByRole('button', { name: 'Mark the rest as good' }));

  await screen.findByText('2 of 3 done');
  await screen.findByText('All changes sent');
  expect(getSentItems()).toEqual([[{ id: 'item-1', rating: 4 }]]);
});

test('a note that is still being typed is saved when the room is left', async () => {
  await renderInspection(InspectionRoomScreen, [createItem(0), createItem(6)]);
  fireEvent.press(screen.getByRole('button', { name: 'Note and photos for Item 0' }));

  fireEvent.changeText(screen.getByLabelText('Note on Item 0'), 'Chipped');
  fireEvent.press(screen.getByRole('button', { name: 'Scuffed' }));
  fireEvent.press(screen.getByRole('button', { name: 'Next: Room 1' }));

  await waitFor(() => expect(getSentItems()).toEqual([[{ id: 'item-0', note: 'Chipped. Scuffed.' }]]));
  await screen.findByText('All changes sent');
});

test('unrated items are listed before finalising', async () => {
  await renderInspection(InspectionFinaliseScreen, [
    createItem(0, { rating: 4 }),
    createItem(1),
    createItem(2),
  ]);

  expect(screen.getByText('2 items not inspected')).toBeOnTheScreen();
  expect(await screen.findByText('Item 1, Item 2')).toBeOnTheScreen();
});

test('a note that could not be stored is saved again on blur', async () => {
  await renderInspection(InspectionRoomScreen, [createItem(0)]);
  fireEvent.press(screen.getByRole('button', { name: 'Note and photos for Item 0' }));
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('SQLITE_FULL'));
  fireEvent.changeText(screen.getByLabelText('Note on Item 0'), 'Chipped');
  await act(async () => fireEvent(screen.getByLabelText('Note on Item 0'), 'blur'));
  expect(getSentItems()).toEqual([]);

  await act(async () => fireEvent(screen.getByLabelText('Note on Item 0'), 'blur'));

  expect(getSentItems()).toEqual([[{ id: 'item-0', note: 'Chipped' }]]);
});

test('Continue opens the first unfinished room', async () => {
  const items = [createItem(0, { rating: 4 }), createItem(6)];
  const { navigations } = await renderInspection(InspectionDetailScreen, items);

  fireEvent.press(screen.getByRole('button', { name: 'Continue' }));

  expect(navigations).toMatchObject([{ name: 'InspectionRoom', params: { room: 'Room 1' } }]);
});

test('the photos of the last inspection are downloaded one at a time', async () => {
  const items = [0, 1].map((index) => createItem(index, { previousPhotoFileId: `photo-${index}` }));
  const localFiles = { hasFile: jest.fn(() => new Promise(() => {})) };

  await renderInspection(InspectionDetailScreen, items, { adapters: { localFiles } });

  expect(localFiles.hasFile).toHaveBeenCalledTimes(1);
});

test('a report lists ten items that need action at a time', async () => {
  const items = Array.from({ length: 12 }, (_, index) => createItem(index, { rating: 1, needsAction: true }));
  await renderWithProviders(<ActionItemsSection inspection={{ items }} />, { user: createUser('tenant') });
  expect(screen.queryByText('Item 11')).toBeNull();

  fireEvent.press(screen.getByRole('button', { name: 'Show more (2 left)' }));

  expect(screen.getByText('Item 11')).toBeOnTheScreen();
});
