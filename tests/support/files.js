/** Return a LocalFile, as a picker gives it. */
export function createLocalFile(id, overrides = {}) {
  return { area: 'cache', id, name: `${id}.jpg`, mime: 'image/jpeg', sizeBytes: 2048, ...overrides };
}

/** Return a `GET /files/{id}/metadata` body. */
export function createFileMetadata(overrides = {}) {
  return {
    id: 'file-1',
    name: 'Gas record.pdf',
    mime: 'application/pdf',
    sizeBytes: 2048,
    sha256: 'a1',
    ...overrides,
  };
}
