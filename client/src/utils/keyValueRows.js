export function toKeyValueRows(values) {
  return Object.entries(values).map(([id, value]) => ({ id, value }));
}

export function fromKeyValueRows(rows) {
  return Object.fromEntries(rows.map((row) => [row.id, row.value]));
}
