/** Increments the counter of keyHash. A missing or expired counter restarts at 1 and lasts until expiresAt. */
export async function incrementCounter(database, { keyHash, now, expiresAt }) {
  const { rows } = await database.query(
    `INSERT INTO rate_limits AS counter (key_hash, request_count, expires_at) VALUES ($1, 1, $3)
     ON CONFLICT (key_hash) DO UPDATE SET
       request_count = CASE WHEN counter.expires_at > $2 THEN counter.request_count + 1 ELSE 1 END,
       expires_at = CASE WHEN counter.expires_at > $2 THEN counter.expires_at ELSE $3 END
     RETURNING request_count AS "requestCount", expires_at AS "expiresAt"`,
    [keyHash, now, expiresAt],
  );
  return rows[0];
}
