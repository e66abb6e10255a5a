import type { ApiErrorCode } from '../../src/core/api/error';

/** An error whose `code` and `message` are sent to the client. */
export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}
