import type { ApiErrorCode } from '../../src/core/api/error';
import type { Suggestions } from '../../src/core/api/translation';

/** An error whose `code`, `message` and `suggestions` are sent to the client. */
export class ApiError extends Error {
  readonly suggestions: Suggestions | undefined;

  constructor(
    readonly code: ApiErrorCode,
    message: string,
    options?: ErrorOptions & { suggestions?: Suggestions },
  ) {
    super(message, options);
    this.suggestions = options?.suggestions;
  }
}
