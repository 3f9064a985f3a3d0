import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import Fastify from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import { createRateLimitError } from './ApiError.js';
import { DEFAULT_HOUSEHOLD_STORAGE_MEGABYTES, DEFAULT_REQUESTS_PER_MINUTE } from './config.js';
import { sendError, sendNotFound } from './controller/errorResponses.js';
import { CONTROLLERS } from './controller/index.js';
import { LOG_SERIALIZERS } from './logSerializers.js';

const DEFAULT_BODY_LIMIT_BYTES = 16 * 1024;
const REQUEST_TIMEOUT_MS = 30_000;

/** Returns a Fastify instance that is not listening yet. services is { pool, mailer, clock, fetchPage }. */
export function createServer(
  services,
  {
    logLevel = 'silent',
    logStream,
    trustedProxies = false,
    requestsPerMinute = DEFAULT_REQUESTS_PER_MINUTE,
    householdStorageMegabytes = DEFAULT_HOUSEHOLD_STORAGE_MEGABYTES,
  } = {},
) {
  const server = Fastify({
    logger: { level: logLevel, stream: logStream, serializers: LOG_SERIALIZERS },
    trustProxy: trustedProxies,
    bodyLimit: DEFAULT_BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: sendError,
  });

  server.decorate('services', services);
  server.decorateRequest('session', null);
  server.setValidatorCompiler(validatorCompiler);
  server.setErrorHandler(sendError);
  server.setNotFoundHandler(sendNotFound);

  // Keeps a phone's HTTP cache from writing emails and synced rows to disk.
  server.addHook('onRequest', async (request, reply) => {
    reply.header('cache-control', 'no-store');
  });
  server.register(helmet);
  server.register(rateLimit, {
    max: requestsPerMinute,
    timeWindow: '1 minute',
    errorResponseBuilder: (request, { ttl }) => createRateLimitError(ttl),
  });
  for (const registerRoutes of CONTROLLERS) {
    server.register(async (scope) => registerRoutes(scope, services, { householdStorageMegabytes }));
  }
  return server;
}
