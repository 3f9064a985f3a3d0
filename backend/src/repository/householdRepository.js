/** Returns the new household's id, or null if ownerId already owns one. */
export async function insertHousehold(database, ownerId) {
  const { rows } = await database.query(
    'INSERT INTO households (owner_id) VALUES ($1) ON CONFLICT DO NOTHING RETURNING id',
    [ownerId],
  );
  return rows[0]?.id ?? null;
}

/** Blocks other writers of the household until the transaction ends. */
export async function lockHousehold(connection, householdId) {
  await connection.query('SELECT FROM households WHERE id = $1 FOR UPDATE', [householdId]);
}

/** Cascades to the household's members, invites and records. */
export async function deleteHousehold(database, householdId) {
  await database.query('DELETE FROM households WHERE id = $1', [householdId]);
}

/** Returns false if the user is already a member of a household. */
export async function insertMember(database, { householdId, userId, joinedAt }) {
  const { rowCount } = await database.query(
    'INSERT INTO household_members (household_id, user_id, joined_at) VALUES ($1, $2, $3) ON CONFLICT DO NOTHING',
    [householdId, userId, joinedAt],
  );
  return rowCount > 0;
}

/** Returns { id, email, isOwner } for each member, the owner first. */
export async function listMembers(database, householdId) {
  const { rows } = await database.query(
    `SELECT users.id, email, users.id = owner_id AS "isOwner"
     FROM household_members JOIN users ON users.id = user_id JOIN households ON households.id = household_id
     WHERE household_id = $1 ORDER BY "isOwner" DESC, joined_at, email`,
    [householdId],
  );
  return rows;
}

/** Returns false if the user is not a member of the household. */
export async function deleteMember(database, { householdId, userId }) {
  const { rowCount } = await database.query('DELETE FROM household_members WHERE household_id = $1 AND user_id = $2', [
    householdId,
    userId,
  ]);
  return rowCount > 0;
}
