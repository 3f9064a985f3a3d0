import { ApiError } from '../ApiError.js';

const CODE_BY_STATUS = { 413: 'body_too_large', 415: 'unsupported_media_type' };

export function sendError(error, request, reply) {
  const { statusCode, code, message, details } = reportError(error, request);
  if (details.retryAfterSeconds) {
    reply.header('retry-after', details.retryAfterSeconds);
  }
  return reply.code(statusCode).send({ error: { code, message, ...details } });
}

export function sendNotFound(request, reply) {
  return sendError(new ApiError(404, 'not_found', 'No route matches the method and path'), request, reply);
}

/** Converts error to an ApiError, and logs it unless the client caused it. */
export function reportError(error, request) {
  const apiError = toApiError(error);
  if (apiError.statusCode >= 500) {
    request.log.error({ err: error.cause ?? error }, 'request failed');
  }
  return apiError;
}

/** Keeps the message of Fastify's own 4xx errors, such as a schema violation, and hides that of any other error. */
function toApiError(error) {
  if (error instanceof ApiError) {
    return error;
  }
  if (error.statusCode >= 400 && error.statusCode < 500) {
    return new ApiError(error.statusCode, CODE_BY_STATUS[error.statusCode] ?? 'invalid_request', error.message);
  }
  return new ApiError(500, 'internal_error', 'Internal server error');
}
