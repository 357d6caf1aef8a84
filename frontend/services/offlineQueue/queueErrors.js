/** A failure on the phone itself. Like an API error, it has a `code` that maps to user text. */
export class QueueError extends Error {
  constructor(code, message, options) {
    super(message, options);
    this.name = 'QueueError';
    this.code = code;
    this.details = {};
  }
}

const MAX_SERVER_ERROR_COUNT = 5;
// 401: the entry waits for its owner to sign in again.
const TRANSIENT_STATUSES = new Set([401, 408, 429, 502, 503, 504]);

export const isServerError = (error) => error.status === 500;

/** Return whether a request that failed with `error`, after `serverErrorCount` 500s in all, may succeed later. */
export function isTransientError(error, serverErrorCount) {
  if (error instanceof QueueError) {
    return false;
  }
  if (isServerError(error)) {
    return serverErrorCount < MAX_SERVER_ERROR_COUNT;
  }
  const hasResponse = Boolean(error.status);
  return !hasResponse || TRANSIENT_STATUSES.has(error.status) || error.code === 'membershipChanged';
}

const REFUSED_FILE_STATUSES = new Set([413, 415]);

/** Return whether `entry` failed on its next upload, which no retry can repair. */
export function hasUnusableFile({ error, isSealed }) {
  return !isSealed && (error?.code === 'localFileMissing' || REFUSED_FILE_STATUSES.has(error?.status));
}
