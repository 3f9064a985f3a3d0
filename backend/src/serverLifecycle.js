import { createMailer } from './createMailer.js';
import { createServer } from './createServer.js';
import { createPool } from './database/createPool.js';
import { migrateDatabase } from './database/migrateDatabase.js';
import { purgeExpiredData } from './handler/maintenanceHandler.js';
import { createPageFetcher } from './importer/createPageFetcher.js';
import { systemClock } from './systemClock.js';

const PURGE_INTERVAL_MS = 15 * 60_000;
const SHUTDOWN_SIGNALS = ['SIGINT', 'SIGTERM'];

/** Migrates the database and returns a server with the real services, which it releases when it closes. */
export async function createConfiguredServer(config) {
  await migrateDatabase(config.databaseUrl);
  const services = {
    pool: createPool(config.databaseUrl),
    mailer: createMailer(config),
    clock: systemClock,
    fetchPage: createPageFetcher(),
  };
  const server = createServer(services, config);
  const purgeTimer = setInterval(() => {
    purgeExpiredData(services).catch((error) => server.log.error({ err: error }, 'purge failed'));
  }, PURGE_INTERVAL_MS);

  server.addHook('onClose', async () => {
    clearInterval(purgeTimer);
    await services.pool.end();
  });
  return server;
}

/** Listens until a shutdown signal arrives, then finishes the requests in progress and closes. */
export async function startServer(server, { host, port }) {
  for (const signal of SHUTDOWN_SIGNALS) {
    process.once(signal, () => server.close());
  }
  try {
    await server.listen({ host, port });
  } catch (error) {
    await server.close();
    throw error;
  }
}
