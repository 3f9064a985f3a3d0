/** Returns what repositories need during one query or transaction, and collects the rows that they change. */
export function createSession({ connection, tableSchemas, now }) {
  const changeByKey = new Map();

  /** Several writes to one row become one change, from its first state to its last. */
  function recordChange(change) {
    const key = getChangeKey(change);
    const { before } = changeByKey.get(key) ?? change;
    changeByKey.set(key, { ...change, before });
  }

  return {
    tableSchemas,
    now,
    recordChange,
    runSql: (sql, parameters = []) => connection.getAllAsync(sql, parameters),
    listChanges: () => [...changeByKey.values()].filter((change) => change.before || change.after),
  };
}

export function getChangeKey(change) {
  return `${change.tableName}/${change.id}`;
}
