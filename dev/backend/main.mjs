import cors from '@fastify/cors';
import { runCommand } from '@thyme-left/backend/src/commands/runCommand.js';
import { readServerConfig } from '@thyme-left/backend/src/config.js';
import { createConfiguredServer, startServer } from '@thyme-left/backend/src/serverLifecycle.js';
import { registerDevRoutes } from './devRoutes.mjs';
import { createTemporaryDatabase, prepareDatabase } from './localDatabase.mjs';
import { seedCatalog } from './seedCatalog.mjs';
import { startSmtpInbox } from './smtpInbox.mjs';
import { SUBSCRIBER_EMAIL, seedTestLogins } from './testLogins.mjs';

const PREVIEW_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;
// A phone on the LAN must reach the API, so it listens on all interfaces.
const DEFAULT_ENVIRONMENT = { HOST: '0.0.0.0', LOG_LEVEL: 'warn', MAIL_FROM: 'hello@example.com' };

const DATABASE_NAME = process.env.DATABASE_NAME ?? 'thyme_left_dev';
const IS_DATABASE_TEMPORARY = process.env.TEMPORARY_DATABASE === '1';
const SMTP_PORT = Number(process.env.SMTP_PORT ?? 0);

async function prepareTemporaryDatabase() {
  const { databaseUrl, dropTemporaryDatabase } = await createTemporaryDatabase();
  process.once('beforeExit', dropTemporaryDatabase);
  return databaseUrl;
}

await runCommand(async () => {
  const databaseUrl = await (IS_DATABASE_TEMPORARY ? prepareTemporaryDatabase() : prepareDatabase(DATABASE_NAME));
  const inbox = await startSmtpInbox({
    port: SMTP_PORT,
    onMessage: ({ to, code }) => console.log(`Code for ${to}: ${code}`),
  });
  const config = readServerConfig({
    ...DEFAULT_ENVIRONMENT,
    ...process.env,
    DATABASE_URL: databaseUrl,
    SMTP_URL: inbox.smtpUrl,
  });

  const server = await createConfiguredServer(config);
  server.register(cors, { origin: PREVIEW_ORIGIN, methods: ['GET', 'POST', 'PUT', 'DELETE'] });
  server.register(async (scope) => registerDevRoutes(scope, server.services, inbox));
  server.addHook('onClose', () => inbox.close());
  await seedTestLogins(server.services);
  await seedCatalog(server.services);

  await startServer(server, config);
  const [{ port }] = server.addresses();
  console.log(`Backend on http://localhost:${port}. Any email signs in, and ${SUBSCRIBER_EMAIL} has Plus.`);
});
