import { parseItemList } from '@thyme-left/domain/pantry';
import { useMemo, useState } from 'react';
import { useServices } from '../../../hooks/useRuntime';

/**
 * Parses text into rows, { key, text, draft, error }, with the user's edits and removals applied.
 * A row's key comes from its text, so an edit survives typing elsewhere in the list.
 */
export function useItemListRows(text) {
  const { locale } = useServices();
  const [editByKey, setEditByKey] = useState({});
  const { rows: parsedRows, error } = useMemo(() => parseItemList(text, locale), [text, locale]);
  const keyedRows = useMemo(() => assignKeys(parsedRows), [parsedRows]);
  const saveEdit = (row, edit) => setEditByKey({ ...editByKey, [row.key]: edit });

  return {
    rows: keyedRows.map((row) => ({ ...row, ...editByKey[row.key] })).filter((row) => !row.isRemoved),
    listError: error,
    replaceDraft: (row, draft) => saveEdit(row, { draft, error: null }),
    removeRow: (row) => saveEdit(row, { isRemoved: true }),
  };
}

function assignKeys(rows) {
  const countByText = new Map();
  return rows.map((row) => {
    countByText.set(row.text, (countByText.get(row.text) ?? 0) + 1);
    return { ...row, key: `${countByText.get(row.text)}:${row.text}` };
  });
}
