export async function upsertCode(database, { requestHash, codeHash, expiresAt }) {
  await database.query(
    `INSERT INTO sign_in_codes (request_hash, code_hash, expires_at) VALUES ($1, $2, $3)
     ON CONFLICT (request_hash) DO UPDATE SET code_hash = $2, expires_at = $3, attempt_count = 0`,
    [requestHash, codeHash, expiresAt],
  );
}

/** Counts an attempt atomically. Returns null if the code is unknown, has expired or has no attempts left. */
export async function recordCodeAttempt(database, { requestHash, now, maxAttempts }) {
  const { rows } = await database.query(
    `UPDATE sign_in_codes SET attempt_count = attempt_count + 1
     WHERE request_hash = $1 AND expires_at > $2 AND attempt_count < $3
     RETURNING code_hash AS "codeHash", attempt_count AS "attemptCount"`,
    [requestHash, now, maxAttempts],
  );
  return rows[0] ?? null;
}

/** Returns false if a concurrent request deleted the code first. */
export async function deleteCode(database, requestHash) {
  const { rowCount } = await database.query('DELETE FROM sign_in_codes WHERE request_hash = $1', [requestHash]);
  return rowCount > 0;
}
