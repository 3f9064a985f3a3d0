import { groupBy, isEqual, omit, partition } from 'es-toolkit';

export class UndoConflictError extends Error {
  constructor({ tableName, id }) {
    super(`row ${id} of ${tableName} changed after the transaction that is being undone`);
    this.name = 'UndoConflictError';
  }
}

/** Restores the rows of a committed transaction. Throws UndoConflictError instead of overwriting a later edit. */
export async function revertChanges(repositories, changes) {
  for (const [tableName, tableChanges] of Object.entries(groupBy(changes, (change) => change.tableName))) {
    const repository = repositories[tableName];
    await assertUnchanged(repository, tableChanges);
    const [updates, insertions] = partition(tableChanges, (change) => change.before !== null);
    await repository.saveAll(updates.map((change) => change.before));
    await repository.removeAll(insertions.map((change) => change.id));
  }
}

async function assertUnchanged(repository, changes) {
  const currentRows = await repository.listByIds(changes.map((change) => change.id));
  const currentRowById = new Map(currentRows.map((row) => [row.id, row]));
  const conflict = changes.find(
    (change) => !isEqual(getContent(currentRowById.get(change.id)), getContent(change.after)),
  );
  if (conflict) {
    throw new UndoConflictError(conflict);
  }
}

function getContent(row) {
  return row ? omit(row, ['updatedAt']) : null;
}
