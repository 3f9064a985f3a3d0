export async function insertInvite(database, { codeHash, householdId, expiresAt }) {
  await database.query('INSERT INTO household_invites (code_hash, household_id, expires_at) VALUES ($1, $2, $3)', [
    codeHash,
    householdId,
    expiresAt,
  ]);
}

/** Deletes an invite that has not expired and returns its household's id, or null. */
export async function consumeInvite(database, codeHash, now) {
  const { rows } = await database.query(
    'DELETE FROM household_invites WHERE code_hash = $1 AND expires_at > $2 RETURNING household_id',
    [codeHash, now],
  );
  return rows[0]?.household_id ?? null;
}

export async function deleteInvites(database, householdId) {
  await database.query('DELETE FROM household_invites WHERE household_id = $1', [householdId]);
}
