export async function insertSession(database, { tokenHash, userId, expiresAt }) {
  await database.query('INSERT INTO sessions (token_hash, user_id, expires_at) VALUES ($1, $2, $3)', [
    tokenHash,
    userId,
    expiresAt,
  ]);
}

/** Returns the session's user with their household, their subscription and the expiry of the owner's, or null. */
export async function findSession(database, tokenHash, now) {
  const { rows } = await database.query({
    // Every authenticated request runs this join. A named statement is planned once for each connection.
    name: 'findSession',
    text: `SELECT users.id AS "userId", users.email, households.id AS "householdId", households.owner_id AS "ownerId",
             own.plan, own.trial_ends_at AS "trialEndsAt", own.expires_at AS "expiresAt",
             owners.expires_at AS "ownerExpiresAt", households.stored_bytes AS "storedBytes"
           FROM sessions
           JOIN users ON users.id = sessions.user_id
           LEFT JOIN subscriptions own ON own.user_id = users.id
           LEFT JOIN household_members members ON members.user_id = users.id
           LEFT JOIN households ON households.id = members.household_id
           LEFT JOIN subscriptions owners ON owners.user_id = households.owner_id
           WHERE sessions.token_hash = $1 AND sessions.expires_at > $2`,
    values: [tokenHash, now],
  });
  return rows[0] ?? null;
}

export async function deleteSession(database, tokenHash) {
  await database.query('DELETE FROM sessions WHERE token_hash = $1', [tokenHash]);
}
