import { MAX_PUSH_BYTES, pullQuerySchema, pushRequestSchema } from '@thyme-left/domain/sync';
import { pullRecords, pushRecords } from '../handler/syncHandler.js';
import { requireSession } from './guards.js';

const BYTES_PER_MEGABYTE = 1_000_000;

export function registerSyncRoutes(server, services, { householdStorageMegabytes }) {
  const maxStoredBytes = householdStorageMegabytes * BYTES_PER_MEGABYTE;

  server.post(
    '/sync/push',
    { preParsing: requireSession, bodyLimit: MAX_PUSH_BYTES, schema: { body: pushRequestSchema } },
    (request) => pushRecords(services, request.session, request.body, maxStoredBytes),
  );

  server.get('/sync/pull', { preParsing: requireSession, schema: { querystring: pullQuerySchema } }, (request) =>
    pullRecords(services, request.session, request.query, maxStoredBytes),
  );
}
