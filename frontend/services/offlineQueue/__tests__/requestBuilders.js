import { createUploadReference } from '../uploadReferences';

export const buildPhoto = (name) => createUploadReference({ uri: `cache/${name}`, name });

export function buildReport(description, photoNames = []) {
  return {
    recordKey: `repair:${description}`,
    method: 'POST',
    path: '/maintenance-requests',
    body: { description, photoFileIds: photoNames.map(buildPhoto) },
  };
}

export function buildEdit(body, recordKey = 'inspection:1') {
  return { recordKey, method: 'PATCH', path: `/${recordKey}`, body };
}

export const MERGE_FIELDS = { mergeBodies: (earlier, later) => ({ ...earlier, ...later }) };
