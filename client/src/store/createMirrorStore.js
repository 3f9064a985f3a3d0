import { groupBy, mapValues } from 'es-toolkit';
import { createStore } from 'zustand';

/** Returns a store that holds the rows of each table as an array under the table's name, and follows commits. */
export function createMirrorStore(database, tableNames) {
  // Subscribing inside the query leaves no gap in which a commit could be missed.
  return database.runQuery(async (repositories) => {
    const entries = await Promise.all(
      tableNames.map(async (tableName) => [tableName, await repositories[tableName].listAll()]),
    );
    const store = createStore(() => Object.fromEntries(entries));
    database.subscribe(({ changes }) => {
      const ownChanges = changes.filter((change) => tableNames.includes(change.tableName));
      if (ownChanges.length > 0) {
        const changesByTable = groupBy(ownChanges, (change) => change.tableName);
        store.setState((state) =>
          mapValues(changesByTable, (tableChanges, tableName) => applyChanges(state[tableName], tableChanges)),
        );
      }
    });
    return store;
  });
}

/** Unchanged rows keep their identity, so that memoized components do not render again. */
function applyChanges(rows, changes) {
  const rowById = new Map(rows.map((row) => [row.id, row]));
  for (const { id, after } of changes) {
    if (after) {
      rowById.set(id, after);
    } else {
      rowById.delete(id);
    }
  }
  return [...rowById.values()];
}
