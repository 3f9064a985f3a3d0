const EXPIRING_TABLES = ['sessions', 'sign_in_codes', 'rate_limits', 'household_invites'];

export async function pingDatabase(database) {
  await database.query('SELECT 1');
}

export async function deleteExpiredRows(database, now) {
  for (const table of EXPIRING_TABLES) {
    await database.query(`DELETE FROM ${table} WHERE expires_at <= $1`, [now]);
  }
}
