import { api } from '../apiClient';
import { uploadFile } from '../filesService';

/**
 * Return the queue's HTTP dependency. The server refuses each of its requests with 409
 * `membershipChanged` unless `membershipId` is the session's active membership on arrival.
 */
export function createQueueHttp({ membershipId, localFiles }) {
  const headers = { 'Expected-Membership-Id': membershipId };

  return {
    async uploadFile(file, idempotencyKey) {
      const storedFile = await uploadFile(localFiles, file, { idempotencyKey, headers });
      return storedFile.id;
    },
    sendRequest: ({ method, path, body }, idempotencyKey) =>
      method === 'POST'
        ? api.post(path, body, { idempotencyKey, headers })
        : api.patch(path, body, { headers }),
  };
}
