import { applyChanges, mergeChanges } from '../../../utils/inspectionChanges';
import { MAX_ITEM_COUNT, MAX_PHOTO_COUNT, groupByRoom } from '../../../utils/inspections';
import { createFakeDevice, FAULTS } from './createFakeDevice';
import { buildEdit, buildPhoto } from './requestBuilders';

const SERVER_MAX_BODY_BYTES = 1_000_000;

const createItems = (createPhoto) =>
  Array.from({ length: MAX_ITEM_COUNT }, (_, index) => ({
    id: `item-${index}`,
    room: `Room ${Math.floor(index / 20)}`,
    note: '€'.repeat(400),
    photoFileIds: index < MAX_PHOTO_COUNT ? [createPhoto(`${index}.jpg`)] : [],
  }));

let device;
let largestRowBytes;

// Edit every room offline, lose a reply halfway through the uploads, restart, and send the rest.
beforeAll(async () => {
  jest.useFakeTimers();
  device = createFakeDevice();
  const queue = await device.startQueue();
  for (const { items } of groupByRoom(createItems(buildPhoto))) {
    await queue.enqueue(buildEdit({ items }), { mergeBodies: mergeChanges });
  }
  largestRowBytes = Math.max(...[...device.storage.items.values()].map((row) => new Blob([row]).size));
  device.server.faults = [...Array(MAX_PHOTO_COUNT / 2).fill(FAULTS.none), FAULTS.replyLost];
  queue.resume();
  await jest.advanceTimersByTimeAsync(0);
  (await device.startQueue()).resume();
  await jest.runAllTimersAsync();
});

afterAll(() => jest.useRealTimers());

test('every item of the largest inspection arrives with its photo', () => {
  const receivedItems = device.server.requests.reduce((items, { body }) => applyChanges(items, body), []);

  expect(receivedItems).toMatchObject(createItems((name) => `id-of-${name}`));
});

test('each photo of the largest inspection is stored once', () => {
  expect(device.server.files).toHaveLength(MAX_PHOTO_COUNT);
});

test('no entry of the largest inspection exceeds the body limit of the server', () => {
  expect(largestRowBytes).toBeLessThan(SERVER_MAX_BODY_BYTES);
});

test('the largest inspection leaves nothing on the phone', () => {
  expect([...device.storage.items.keys(), ...device.copiedUris]).toEqual([]);
});
