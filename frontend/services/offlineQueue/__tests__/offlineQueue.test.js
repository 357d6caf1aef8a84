import { createFakeDevice, createHttpError, FAULTS } from './createFakeDevice';
import { buildEdit, buildPhoto, buildReport, MERGE_FIELDS } from './requestBuilders';

const REPORT = buildReport('Leak', ['a.jpg', 'b.jpg']);
const EXPECTED_BODY = { description: 'Leak', photoFileIds: ['id-of-a.jpg', 'id-of-b.jpg'] };

let device;
let server;
let queue;

const getCommittedBodies = () => server.requests.map(({ body }) => body);
const flushPromises = () => jest.advanceTimersByTimeAsync(0);

/** Go online until nothing more can be sent without waiting. */
async function connect(faults = []) {
  server.faults = faults;
  queue.resume();
  await flushPromises();
}

function expectOneCompleteReport() {
  expect(getCommittedBodies()).toEqual([EXPECTED_BODY]);
  expect(server.files).toEqual(['a.jpg', 'b.jpg']);
  expect(queue.getEntries()).toEqual([]);
}

beforeEach(async () => {
  jest.useFakeTimers();
  device = createFakeDevice();
  server = device.server;
  queue = await device.startQueue();
});

afterEach(() => {
  queue.pause();
  jest.useRealTimers();
});

describe('delivery', () => {
  test('an entry stays pending while offline', async () => {
    await queue.enqueue(REPORT);
    await jest.runAllTimersAsync();

    expect(queue.getEntries()).toMatchObject([{ status: 'pending' }]);
    expect(server.files).toEqual([]);
  });

  test('a confirmed entry leaves no stored key and no copied file', async () => {
    await queue.enqueue(REPORT);
    await connect();

    expect(device.storage.items.size).toBe(0);
    expect(device.copiedUris.size).toBe(0);
  });

  test('an entry stays listed until onConfirmed has resolved', async () => {
    device.onConfirmed.mockReturnValue(new Promise(() => {}));
    const entry = await queue.enqueue(REPORT);
    await connect();

    expect(device.onConfirmed.mock.calls).toMatchObject([[{ id: entry.id }, EXPECTED_BODY]]);
    expect(queue.getEntries()).toHaveLength(1);
  });

  test('the entries of one record keep their order across a restart', async () => {
    await Promise.all([1, 2, 3].map((rating) => queue.enqueue(buildEdit({ rating }))));
    queue = await device.startQueue();
    await connect();

    expect(getCommittedBodies()).toEqual([{ rating: 1 }, { rating: 2 }, { rating: 3 }]);
  });

  test('a request that hangs does not delay another record', async () => {
    await queue.enqueue(buildEdit({ rating: 1 }));
    await queue.enqueue(REPORT);
    await connect([() => new Promise(() => {})]);

    expect(getCommittedBodies()).toEqual([EXPECTED_BODY]);
  });
});

describe('faults that end with exactly one complete record', () => {
  beforeEach(() => queue.enqueue(REPORT));

  test('a restart while offline', async () => {
    queue = await device.startQueue();
    await connect();

    expectOneCompleteReport();
  });

  test.each([
    ['a connection lost between two photos', [FAULTS.none, FAULTS.requestLost]],
    ['a reply lost after a photo was stored', [FAULTS.replyLost]],
    ['a reply lost after the server committed', [FAULTS.none, FAULTS.none, FAULTS.replyLost]],
    ['a long outage', Array(20).fill(FAULTS.unavailable)],
    ['a role switch in flight', [() => Promise.reject(createHttpError(409, 'membershipChanged'))]],
  ])('%s', async (_title, faults) => {
    await connect([...faults]);
    await jest.runAllTimersAsync();

    expectOneCompleteReport();
  });

  test('an expired sign-in', async () => {
    await connect([FAULTS.none, FAULTS.sessionExpired]);
    queue = await device.startQueue();
    await connect();

    expectOneCompleteReport();
  });
});

describe('ownership', () => {
  test.each(['alex/tenant', 'sam/landlord'])(
    '%s does not send the entries of sam/tenant',
    async (ownerKey) => {
      await queue.enqueue(REPORT);
      queue = await device.startQueue(ownerKey);
      await connect();

      expect(queue.getEntries()).toEqual([]);
      expect(server.files).toEqual([]);
    },
  );

  test('a sign-out during an upload stops the remaining requests', async () => {
    await queue.enqueue(REPORT);
    await connect([
      (commit) => {
        queue.pause();
        return commit();
      },
    ]);

    expect(server.files).toEqual(['a.jpg']);
    expect(server.requests).toEqual([]);
  });
});

describe('failed entries', () => {
  test('a refused entry keeps its cause across a restart', async () => {
    await queue.enqueue(REPORT);
    await connect([FAULTS.refused]);
    queue = await device.startQueue();

    expect(queue.getEntries()).toMatchObject([{ status: 'failed', error: { code: 'forbidden' } }]);
  });

  test('a failed entry blocks only its own record', async () => {
    await queue.enqueue(buildEdit({ rating: 1 }));
    await queue.enqueue(buildEdit({ rating: 2 }));
    await connect([FAULTS.refused]);
    await queue.enqueue(REPORT);
    await flushPromises();

    expect(getCommittedBodies()).toEqual([EXPECTED_BODY]);
  });

  test('repeated server errors fail the entry', async () => {
    await queue.enqueue(REPORT);
    await connect(Array(5).fill(FAULTS.serverError));
    await jest.runAllTimersAsync();

    expect(queue.getEntries()).toMatchObject([{ status: 'failed', error: { status: 500 } }]);
  });

  test('network errors do not count towards the limit on server errors', async () => {
    await queue.enqueue(REPORT);
    await connect([...Array(5).fill(FAULTS.requestLost), FAULTS.serverError]);
    await jest.runAllTimersAsync();

    expectOneCompleteReport();
  });

  test('a missing copy fails the entry', async () => {
    await queue.enqueue(REPORT);
    device.copiedUris.clear();
    await connect();

    expect(queue.getEntries()).toMatchObject([{ error: { code: 'localFileMissing' } }]);
  });

  test('retryEntry sends a failed entry', async () => {
    const entry = await queue.enqueue(REPORT);
    await connect([FAULTS.none, FAULTS.refused]);
    await queue.retryEntry(entry.id);
    await flushPromises();

    expectOneCompleteReport();
  });

  test('skipUnusableFile sends the entry without the refused photo', async () => {
    const entry = await queue.enqueue(buildReport('Leak', ['a.jpg', 'damaged.jpg', 'b.jpg']));
    await connect([FAULTS.none, () => Promise.reject(createHttpError(415, 'fileCorrupt'))]);
    await queue.skipUnusableFile(entry.id);
    await flushPromises();

    expectOneCompleteReport();
  });

  test('discardEntry unblocks the record', async () => {
    const entry = await queue.enqueue(buildEdit({ rating: 1 }));
    await queue.enqueue(buildEdit({ rating: 2 }));
    await connect([FAULTS.refused]);
    await queue.discardEntry(entry.id);
    await flushPromises();

    expect(getCommittedBodies()).toEqual([{ rating: 2 }]);
  });

  test('discardEntry deletes the copied files', async () => {
    const entry = await queue.enqueue(REPORT);
    await connect([FAULTS.refused]);
    await queue.discardEntry(entry.id);

    expect(device.copiedUris.size).toBe(0);
  });
});

describe('storage faults', () => {
  test('enqueue rejects and keeps nothing when the write fails', async () => {
    device.storage.isFull = true;

    await expect(queue.enqueue(REPORT)).rejects.toMatchObject({ code: 'storageFailed' });
    expect(queue.getEntries()).toEqual([]);
    expect(device.copiedUris.size).toBe(0);
  });

  test('a request whose seal cannot be stored is shown as failed and is not sent', async () => {
    await queue.enqueue(buildEdit({ rating: 1 }));
    device.storage.isFull = true;
    await connect();

    expect(queue.getEntries()).toMatchObject([{ error: { code: 'storageFailed' } }]);
    expect(server.requests).toEqual([]);
  });

  test.each(['{"version":2,"entry":{}}', '{"vers'])('%s is listed as unreadable', async (text) => {
    device.storage.items.set('offlineQueue/sam/tenant/id-0', text);
    queue = await device.startQueue();

    expect(queue.getEntries()).toMatchObject([{ error: { code: 'queueEntryUnreadable' } }]);
  });
});

describe('merging', () => {
  test('consecutive edits become one request', async () => {
    await queue.enqueue(buildEdit({ rating: 1, note: 'Damp' }), MERGE_FIELDS);
    await queue.enqueue(buildEdit({ rating: 2 }), MERGE_FIELDS);
    await connect();

    expect(getCommittedBodies()).toEqual([{ rating: 2, note: 'Damp' }]);
  });

  test('nothing is merged into a request that may have reached the server', async () => {
    await queue.enqueue(buildEdit({ rating: 1 }), MERGE_FIELDS);
    await connect([FAULTS.replyLost]);
    queue = await device.startQueue();
    await queue.enqueue(buildEdit({ rating: 2 }), MERGE_FIELDS);
    await connect();

    expect(getCommittedBodies()).toEqual([{ rating: 1 }, { rating: 2 }]);
  });

  test('a merge that would exceed the size limit starts a new entry', async () => {
    await queue.enqueue(buildEdit({ first: 'x'.repeat(60_000) }), MERGE_FIELDS);
    await queue.enqueue(buildEdit({ second: 'x'.repeat(60_000) }), MERGE_FIELDS);

    expect(queue.getEntries()).toHaveLength(2);
  });

  test('a photo that a merge removes is deleted', async () => {
    await queue.enqueue(buildEdit({ photos: [buildPhoto('a.jpg')] }), MERGE_FIELDS);
    await queue.enqueue(buildEdit({ photos: [] }), MERGE_FIELDS);

    expect(device.copiedUris.size).toBe(0);
  });

  test('a reference from a confirmed entry resolves to its uploaded file', async () => {
    const { body } = await queue.enqueue(buildEdit({ photos: [buildPhoto('a.jpg')] }));
    await connect();
    await queue.enqueue(buildEdit({ photos: [...body.photos, buildPhoto('b.jpg')] }));
    await flushPromises();

    expect(getCommittedBodies().at(-1)).toEqual({ photos: ['id-of-a.jpg', 'id-of-b.jpg'] });
    expect(server.files).toEqual(['a.jpg', 'b.jpg']);
  });
});
