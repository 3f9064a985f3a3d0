import { uniqBy } from 'es-toolkit';

/** Resolves to countReadRows(tableName), which counts the distinct rows that queries have selected since this call. */
export async function spyOnRowReads(services) {
  const { mock } = jest.spyOn(await services.database.open(), 'getAllAsync').mockClear();

  return async function countReadRows(tableName) {
    const selectPattern = new RegExp(`^\\s*SELECT .*\\bFROM ${tableName}\\b`, 's');
    const results = mock.results.filter((_, index) => selectPattern.test(mock.calls[index][0]));
    const resultSets = await Promise.all(results.map((result) => result.value));
    return uniqBy(resultSets.flat(), (row) => row.id).length;
  };
}
