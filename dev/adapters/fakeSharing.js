import { fakeLocalFiles } from './fakeLocalFiles';

/** Sharing a file downloads it. */
export const fakeSharing = {
  async shareFile(file) {
    const href = await fakeLocalFiles.getUri(file);
    Object.assign(document.createElement('a'), { href, download: file.name }).click();
  },
};
