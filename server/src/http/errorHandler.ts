import { errorCodes, type FastifyReply, type FastifyRequest } from 'fastify';
import type { Logger } from 'pino';

import type { ApiErrorCode, ErrorResponse } from '../../../src/core/api/error';
import { ApiError } from '../apiError';

const STATUS_BY_CODE: Readonly<Record<ApiErrorCode, number>> = {
  invalidRequest: 400,
  notFound: 404,
  bodyTooLarge: 413,
  unsupportedMediaType: 415,
  unsupportedLanguage: 422,
  unsupportedText: 422,
  rateLimited: 429,
  internalError: 500,
  translationFailed: 502,
  usageUnavailable: 503,
  translationTimedOut: 504,
};

function convertToApiError(error: unknown, request: FastifyRequest): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof errorCodes.FST_ERR_CTP_BODY_TOO_LARGE) {
    return new ApiError('bodyTooLarge', `The body exceeds ${request.routeOptions.bodyLimit} bytes`);
  }
  if (error instanceof errorCodes.FST_ERR_CTP_INVALID_MEDIA_TYPE) {
    return new ApiError('unsupportedMediaType', 'Content-Type must be application/json');
  }
  if (error instanceof Error && 'statusCode' in error && error.statusCode === 400) {
    return new ApiError('invalidRequest', 'The URL or the JSON body is malformed');
  }
  return new ApiError('internalError', 'The server failed unexpectedly', { cause: error });
}

/** Creates a handler that sends any error as an `ErrorResponse` and logs server-side failures. */
export function createErrorHandler(logger: Logger) {
  return (error: unknown, request: FastifyRequest, reply: FastifyReply): void => {
    const { code, message, cause, suggestions } = convertToApiError(error, request);
    const status = STATUS_BY_CODE[code];
    if (status >= 500) logger.error({ requestId: request.id, code, err: cause }, message);
    const body: ErrorResponse = { error: { code, message }, suggestions };
    reply.code(status).send(body);
  };
}
