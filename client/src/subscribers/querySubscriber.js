/** Invalidates each cached database query that reads a changed table. */
export function startQuerySubscriber({ database, queryClient }) {
  return database.subscribe(({ changes }) => {
    const changedTableNames = new Set(changes.map((change) => change.tableName));
    queryClient.invalidateQueries({
      queryKey: ['database'],
      predicate: (query) => query.meta.tableNames.some((tableName) => changedTableNames.has(tableName)),
    });
  });
}
