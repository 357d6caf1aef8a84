/** A failed request. `status` is null if no response arrived; `code` is then `timeout` or `networkError`. */
export class ApiError extends Error {
  constructor({ status, code, message, details }) {
    super(message);
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
    this.details = details ?? {};
  }

  /** Whether sending the same request again may succeed. */
  get isTransient() {
    return this.status === null || this.status >= 500;
  }
}
