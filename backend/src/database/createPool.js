import pg from 'pg';

const CONNECTION_TIMEOUT_MS = 10_000;

export function createPool(databaseUrl) {
  const pool = new pg.Pool({ connectionString: databaseUrl, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });
  // Without a listener, a PostgreSQL restart would terminate the process. The pool reconnects on the next query.
  pool.on('error', (error) => console.error(`Idle PostgreSQL connection closed: code=${error.code}`));
  return pool;
}
