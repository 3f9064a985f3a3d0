/** Returns the user { id, email }, which is created if necessary. */
export async function upsertUser(database, email) {
  const { rows } = await database.query(
    'INSERT INTO users (email) VALUES ($1) ON CONFLICT (email) DO UPDATE SET email = $1 RETURNING id, email',
    [email],
  );
  return rows[0];
}

/** Returns { id, householdId }, or null. */
export async function findUserByEmail(database, email) {
  const { rows } = await database.query(
    `SELECT id, household_id AS "householdId" FROM users LEFT JOIN household_members ON user_id = id WHERE email = $1`,
    [email],
  );
  return rows[0] ?? null;
}

/** Cascades to the user's sessions, subscription and membership, and to a household that they own with its records. */
export async function deleteUser(database, userId) {
  await database.query('DELETE FROM users WHERE id = $1', [userId]);
}
