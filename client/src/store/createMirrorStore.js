import { groupBy, mapValues, zipObject } from 'es-toolkit';
import { createStore } from 'zustand';

/**
 * Returns a store that holds the rows of each table as an array under the table's name, and follows commits.
 * initialQueries[tableName](repository) limits the rows that a table loads at start.
 */
export async function createMirrorStore({ database, repositories }, tableNames, initialQueries = {}) {
  const rowLists = await Promise.all(
    tableNames.map((tableName) => {
      const listRows = initialQueries[tableName] ?? ((repository) => repository.listAll());
      return listRows(repositories[tableName]);
    }),
  );
  const store = createStore(() => zipObject(tableNames, rowLists));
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
