import * as fc from 'fast-check';

import { createFakeDevice, FAULTS } from './createFakeDevice';
import { buildEdit, buildPhoto } from './requestBuilders';

const RECORD_KEYS = ['inspection:1', 'inspection:2'];
const RESPONSE_DELAY_MS = 500;
const APPEND_ITEMS = {
  mergeBodies: (earlier, later) => ({ items: [...earlier.items, ...later.items] }),
};
const RANDOM_FAULTS = {
  ...FAULTS,
  slowReply: (commit) => {
    const result = commit();
    return new Promise((resolve) => setTimeout(resolve, RESPONSE_DELAY_MS, result));
  },
};

const stepArbitrary = fc.record({
  action: fc.constantFrom('edit', 'edit', 'edit', 'connect', 'disconnect', 'restart', 'fillDisk'),
  recordKey: fc.constantFrom(...RECORD_KEYS),
  photoCount: fc.nat(2),
  elapsedMs: fc.constantFrom(0, RESPONSE_DELAY_MS, 5000),
});
const faultNamesArbitrary = fc.array(fc.constantFrom(...Object.keys(RANDOM_FAULTS)), {
  maxLength: 30,
  size: 'max',
});

/** Run `steps` and return the items that `enqueue` accepted, as the server should receive them. */
async function runSteps(device, steps) {
  const expectedItems = [];
  let queue = await device.startQueue();
  for (const [index, { action, recordKey, photoCount, elapsedMs }] of steps.entries()) {
    const names = Array.from({ length: photoCount }, (_, photoIndex) => `${index}-${photoIndex}`);
    const actions = {
      connect: () => queue.resume(),
      disconnect: () => queue.pause(),
      restart: async () => (queue = await device.startQueue()),
      fillDisk: () => (device.storage.isFull = !device.storage.isFull),
      edit: () =>
        queue
          .enqueue(
            buildEdit({ items: [{ recordKey, index, photos: names.map(buildPhoto) }] }, recordKey),
            APPEND_ITEMS,
          )
          .then(
            () => expectedItems.push({ recordKey, index, photos: names.map((name) => `id-of-${name}`) }),
            (error) => expect(error.code).toBe('storageFailed'),
          ),
    };
    await actions[action]();
    await jest.advanceTimersByTimeAsync(elapsedMs);
  }
  return expectedItems;
}

/** End the faults, restart, and retry whatever has failed. */
async function recoverQueue(device) {
  device.server.faults = [];
  device.storage.isFull = false;
  const queue = await device.startQueue();
  await Promise.all(queue.getEntries().map(({ id }) => queue.retryEntry(id)));
  queue.resume();
  await jest.runAllTimersAsync();
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('under any faults, every accepted edit arrives once, in order, with its photos', async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { maxLength: 25, size: 'max' }),
    faultNamesArbitrary,
    async (steps, faultNames) => {
      const device = createFakeDevice();
      const { server } = device;
      server.faults = faultNames.map((name) => RANDOM_FAULTS[name]);

      const expectedItems = await runSteps(device, steps);
      await recoverQueue(device);

      const committedItems = server.requests.flatMap(({ body }) => body.items);
      for (const recordKey of RECORD_KEYS) {
        const isOfRecord = (item) => item.recordKey === recordKey;
        expect(committedItems.filter(isOfRecord)).toEqual(expectedItems.filter(isOfRecord));
      }
      expect(server.files).toHaveLength(expectedItems.flatMap(({ photos }) => photos).length);
      expect([...server.sentBodies.values()].filter((bodies) => bodies.size > 1)).toEqual([]);
      expect(device.storage.items.size + device.copiedUris.size).toBe(0);
    },
  );

  await fc.assert(property, { seed: 4, numRuns: 100 });
});
