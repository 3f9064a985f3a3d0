import { groupBy, mapValues } from 'es-toolkit';

const LIST_COLUMNS_SQL = `
  SELECT tables.name AS tableName, columns.name, columns.type, columns.dflt_value AS defaultValue
  FROM sqlite_master AS tables, pragma_table_info(tables.name) AS columns
  WHERE tables.type = 'table'
`;

/**
 * Reads each table's columns from SQLite, so that the migrations are their only declaration.
 * A BOOLEAN column holds 0 or 1, and a JSON_TEXT column holds serialized JSON.
 */
export async function readTableSchemas(connection) {
  const allColumns = await connection.getAllAsync(LIST_COLUMNS_SQL, []);
  return mapValues(
    groupBy(allColumns, (column) => column.tableName),
    (columns, tableName) => ({
      columnNames: columns.map((column) => column.name),
      booleanColumnNames: listColumnNames(columns, 'BOOLEAN'),
      jsonColumnNames: listColumnNames(columns, 'JSON_TEXT'),
      isShared: columns.some((column) => column.name === 'deletedAt'),
      upsertSql: buildUpsertSql(tableName, columns),
    }),
  );
}

export function decodeRow(storedRow, tableSchema) {
  const row = { ...storedRow };
  for (const name of tableSchema.booleanColumnNames) {
    row[name] = row[name] === 1;
  }
  for (const name of tableSchema.jsonColumnNames) {
    row[name] = JSON.parse(row[name]);
  }
  return row;
}

function listColumnNames(columns, type) {
  return columns.filter((column) => column.type === type).map((column) => column.name);
}

/** The statement takes one parameter, a JSON array of rows, so that any number of rows is one call to SQLite. */
function buildUpsertSql(tableName, columns) {
  return `
    INSERT INTO ${tableName} (${columns.map(({ name }) => `"${name}"`).join(', ')})
    SELECT ${columns.map(buildValueSql).join(', ')} FROM json_each(?) AS entry WHERE true
    ON CONFLICT (id) DO UPDATE SET ${columns.map(({ name }) => `"${name}" = excluded."${name}"`).join(', ')}
    RETURNING *
  `;
}

function buildValueSql({ name, type, defaultValue }) {
  const valueSql = type === 'JSON_TEXT' ? `NULLIF(entry.value -> '${name}', 'null')` : `entry.value ->> '${name}'`;
  return defaultValue === null ? valueSql : `COALESCE(${valueSql}, ${defaultValue})`;
}
