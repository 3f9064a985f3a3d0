/** Calls operation(connection) in a transaction, and rolls back if it rejects. */
export async function runTransaction(pool, operation) {
  const connection = await pool.connect();
  try {
    await connection.query('BEGIN');
    const result = await operation(connection);
    await connection.query('COMMIT');
    return result;
  } catch (error) {
    await connection.query('ROLLBACK');
    throw error;
  } finally {
    connection.release();
  }
}
