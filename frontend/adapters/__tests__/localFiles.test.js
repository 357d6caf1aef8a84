import { File } from 'expo-file-system';

import { getDeviceFile, localFiles } from '../localFiles';

const FILE = { area: 'cache', id: 'file-1', name: 'Gas record.pdf', mime: 'application/pdf' };
const BYTES = new Uint8Array([37, 80, 68, 70]);

beforeEach(() => localFiles.clearCache());

test('a written file has its bytes and no temporary file beside it', async () => {
  const file = await localFiles.writeFile(FILE, BYTES);

  expect(await getDeviceFile(file).bytes()).toEqual(BYTES);
  expect(getDeviceFile(file).parentDirectory.list()).toHaveLength(1);
});

test('a download becomes the file', async () => {
  await localFiles.downloadFile(FILE, { url: 'https://api.example.test/files/file-1' });

  expect(await localFiles.hasFile(FILE)).toBe(true);
});

test('an interrupted download leaves nothing behind', async () => {
  jest.spyOn(File, 'downloadFileAsync').mockImplementationOnce(async (_, target) => {
    target.write(BYTES);
    throw new Error('Connection reset');
  });

  await expect(localFiles.downloadFile(FILE, {})).rejects.toThrow('Connection reset');
  expect(getDeviceFile(FILE).parentDirectory.list()).toEqual([]);
});

test('a copy outlives the cache', async () => {
  const copy = await localFiles.copyFile(await localFiles.writeFile(FILE, BYTES));

  await localFiles.clearCache();

  expect([await localFiles.hasFile(FILE), await localFiles.hasFile(copy)]).toEqual([false, true]);
});

test('a file can be removed twice', async () => {
  await localFiles.writeFile(FILE, BYTES);

  await localFiles.removeFile(FILE);
  await localFiles.removeFile(FILE);

  expect(await localFiles.hasFile(FILE)).toBe(false);
});

test('a name with path characters stays in the directory of its file', async () => {
  const file = await localFiles.writeFile({ ...FILE, name: '../50% #1?.pdf' }, BYTES);

  expect(await localFiles.getUri(file)).toMatch(/\/files\/file-1\/50%201\.pdf$/);
});

test('a form part refers to the stored file', async () => {
  const { uri, ...part } = await localFiles.getFormPart(await localFiles.writeFile(FILE, BYTES));

  expect(new File(uri).exists).toBe(true);
  expect(part).toEqual({ name: 'Gas record.pdf', type: 'application/pdf' });
});
