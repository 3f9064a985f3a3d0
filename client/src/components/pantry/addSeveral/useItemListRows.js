import { assignPackUnit, parseItemList } from '@thyme-left/domain/pantry';
import { pick } from 'es-toolkit';
import { useState } from 'react';
import { useServices } from '../../../hooks/useRuntime';

/**
 * Holds a typed list and its rows, { key, text, draft, error }, with the user's edits and removals applied.
 * A row's key comes from its text, so an edit survives typing elsewhere and is dropped with its own text.
 */
export function useItemListRows() {
  const { locale } = useServices();
  const [list, setList] = useState({ text: '', rows: [], error: null });
  const [editByKey, setEditByKey] = useState({});
  const saveEdit = (row, edit) => setEditByKey({ ...editByKey, [row.key]: edit });

  function setText(text) {
    const { rows, error } = parseItemList(text, locale);
    const keyedRows = assignKeys(rows.map((row) => ({ ...row, draft: assignPackUnit(row.draft) })));
    setList({ text, rows: keyedRows, error });
    if (!error) {
      const rowKeys = keyedRows.map((row) => row.key);
      setEditByKey(pick(editByKey, rowKeys));
    }
  }

  return {
    text: list.text,
    listError: list.error,
    rows: list.rows.map((row) => ({ ...row, ...editByKey[row.key] })).filter((row) => !row.isRemoved),
    setText,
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
