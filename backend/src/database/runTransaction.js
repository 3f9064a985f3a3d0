import { noop } from 'es-toolkit';

/** Calls operation(connection) in a transaction, and rolls back if it rejects. */
export async function runTransaction(pool, operation) {
  const connection = await pool.connect();
  // A lost connection rejects its queries and also emits an error event, which would terminate the process.
  connection.on('error', noop);
  try {
    await connection.query('BEGIN');
    const result = await operation(connection);
    await connection.query('COMMIT');
    return result;
  } catch (error) {
    await connection.query('ROLLBACK');
    throw error;
  } finally {
    connection.off('error', noop);
    connection.release();
  }
}
