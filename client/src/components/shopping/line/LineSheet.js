import { isNonFoodItem } from '@thyme-left/domain/shopping';
import { useEffect, useState } from 'react';
import { useRunAction } from '../../../hooks/useRunAction';
import { useTextContext } from '../../../hooks/useShoppingLists';
import { formatLineTitle } from '../../../utils/shoppingText';
import { Button } from '../../common/Button';
import { Sheet } from '../../common/Sheet';
import { AmountSheet } from './AmountSheet';
import { LineAmount } from './LineAmount';
import { LineMeals } from './LineMeals';
import { LineSettings } from './LineSettings';
import { NoteSheet } from './NoteSheet';
import { PackSheet } from './PackSheet';
import { StorageNotice } from './StorageNotice';

const EDITOR_BY_NAME = { amount: AmountSheet, note: NoteSheet, pack: PackSheet };

/** The details of the line with lineId, and the sheets that edit it. It closes once the line is removed. */
export function LineSheet({ lines, lineId, shoppingDate, onClose }) {
  const { t, format } = useTextContext();
  const runAction = useRunAction();
  const [editorName, setEditorName] = useState(null);
  const line = lines.find(({ id }) => id === lineId);

  useEffect(() => {
    if (!line) {
      onClose();
    }
  }, [line, onClose]);

  if (!line) {
    return null;
  }
  if (editorName) {
    const Editor = EDITOR_BY_NAME[editorName];
    return <Editor line={line} onClose={() => setEditorName(null)} />;
  }

  function deleteLine() {
    return runAction((actions) => actions.shopping.deleteLine(line), {
      message: t('shopping.line.removed'),
      canUndo: true,
    });
  }

  function moveToPantry() {
    return runAction((actions) => actions.shopping.markLinesOwned([line]), {
      message: t('shopping.line.moved'),
      canUndo: true,
    });
  }

  const footer = (
    <>
      <Button grows variant="danger" label={t('shopping.line.remove')} onPress={deleteLine} />
      {!isNonFoodItem(line.item) && (
        <Button grows variant="tonal" label={t('shopping.line.have')} onPress={moveToPantry} />
      )}
    </>
  );

  return (
    <Sheet title={formatLineTitle(line, format)} footer={footer} onClose={onClose}>
      <LineAmount line={line} onEdit={() => setEditorName('amount')} />
      <StorageNotice line={line} shoppingDate={shoppingDate} />
      <LineMeals item={line.item} />
      <LineSettings item={line.item} onEdit={setEditorName} />
    </Sheet>
  );
}
