export async function upsertSubscription(database, { userId, plan, trialEndsAt, expiresAt }) {
  await database.query(
    `INSERT INTO subscriptions (user_id, plan, trial_ends_at, expires_at) VALUES ($1, $2, $3, $4)
     ON CONFLICT (user_id) DO UPDATE SET plan = $2, trial_ends_at = $3, expires_at = $4`,
    [userId, plan, trialEndsAt, expiresAt],
  );
}

/** Returns false if email has no subscription. */
export async function deleteSubscription(database, email) {
  const { rowCount } = await database.query(
    'DELETE FROM subscriptions USING users WHERE users.id = user_id AND users.email = $1',
    [email],
  );
  return rowCount > 0;
}
