import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';
import { createPool } from '@thyme-left/backend/src/database/createPool.js';
import { migrateDatabase } from '@thyme-left/backend/src/database/migrateDatabase.js';
import pg from 'pg';

const SOCKET_DIRECTORY = process.platform === 'darwin' ? '/tmp' : '/var/run/postgresql';
// SQLSTATE codes.
const UNKNOWN_ROLE = '28000';
const INSUFFICIENT_PRIVILEGE = '42501';

/** Returns DATABASE_URL, by default the local socket as the OS user. */
function getServerUrl() {
  const localUrl = `postgresql://${encodeURIComponent(userInfo().username)}@${encodeURIComponent(SOCKET_DIRECTORY)}/postgres`;
  return process.env.DATABASE_URL || localUrl;
}

function describeFailure(error, roleName) {
  // An AggregateError holds one socket error for each address of the host.
  const socketError = error.errors?.[0] ?? error;
  if (socketError.syscall) {
    return `PostgreSQL is unreachable: ${socketError.message}.\nStart it, or set DATABASE_URL to a running server.`;
  }
  const remedyBySqlState = {
    [UNKNOWN_ROLE]: `Run: sudo -u postgres createuser --createdb ${roleName}`,
    [INSUFFICIENT_PRIVILEGE]: `Run: sudo -u postgres psql -c 'ALTER ROLE ${pg.escapeIdentifier(roleName)} CREATEDB'`,
  };
  const remedy = remedyBySqlState[error.code] ?? 'Check the password and the database name in DATABASE_URL.';
  return [
    `PostgreSQL refused the request: ${error.message}.`,
    remedy,
    'Or set DATABASE_URL=postgresql://role:password@host/postgres, with a role that may create databases.',
  ].join('\n');
}

async function queryServer(text, values) {
  const client = new pg.Client(getServerUrl());
  try {
    await client.connect();
    return await client.query(text, values);
  } catch (error) {
    throw new Error(describeFailure(error, client.user), { cause: error });
  } finally {
    await client.end();
  }
}

/** Creates the database if it does not exist, migrates it and returns its URL. */
export async function prepareDatabase(databaseName, migrationCount) {
  const { rowCount } = await queryServer('SELECT FROM pg_database WHERE datname = $1', [databaseName]);
  if (rowCount === 0) {
    await queryServer(`CREATE DATABASE ${pg.escapeIdentifier(databaseName)} TEMPLATE template0 ENCODING 'UTF8'`);
  }
  const databaseUrl = new URL(getServerUrl());
  databaseUrl.pathname = databaseName;
  await migrateDatabase(databaseUrl.href, migrationCount);
  return databaseUrl.href;
}

async function dropDatabase(databaseName) {
  await queryServer(`DROP DATABASE IF EXISTS ${pg.escapeIdentifier(databaseName)}`);
}

/** Returns { databaseUrl, pool, dropTemporaryDatabase } for a new, migrated database with a random name. */
export async function createTemporaryDatabase({ migrationCount } = {}) {
  const databaseName = `thyme_left_test_${randomBytes(6).toString('hex')}`;
  const databaseUrl = await prepareDatabase(databaseName, migrationCount);
  const pool = createPool(databaseUrl);
  async function dropTemporaryDatabase() {
    await pool.end();
    await dropDatabase(databaseName);
  }
  return { databaseUrl, pool, dropTemporaryDatabase };
}
