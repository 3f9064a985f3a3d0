/** An expected failure. The response body is { error: { code, message, ...details } }; cause is only logged. */
export class ApiError extends Error {
  constructor(statusCode, code, message, { cause, ...details } = {}) {
    super(message, { cause });
    this.name = 'ApiError';
    this.statusCode = statusCode;
    this.code = code;
    this.details = details;
  }
}

export function createRateLimitError(retryAfterMs) {
  const retryAfterSeconds = Math.ceil(retryAfterMs / 1000);
  return new ApiError(429, 'rate_limited', `Rate limit exceeded, retry in ${retryAfterSeconds} s`, {
    retryAfterSeconds,
  });
}
