import { getFoodPicture } from '@thyme-left/domain/foods';
import { getPluralName } from '@thyme-left/domain/shopping';
import { upperFirst } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRunAction } from '../../../hooks/useRunAction';
import { toggleValue } from '../../../utils/toggleValue';
import { Button } from '../../common/Button';
import { ChipGroup } from '../../common/ChipGroup';
import { Sheet } from '../../common/Sheet';

/** Moves the lines that the user selects from the list to the pantry, without recording a purchase. */
export function BasicsSheet({ lines, onClose }) {
  const { t } = useTranslation();
  const runAction = useRunAction();
  const [selectedIds, setSelectedIds] = useState([]);
  const options = lines.map(({ id, item }) => ({
    value: id,
    label: upperFirst(getPluralName(item)),
    emoji: getFoodPicture(item),
  }));
  const selectedLines = lines.filter((line) => selectedIds.includes(line.id));
  const areAllSelected = selectedLines.length === lines.length;

  async function moveToPantry() {
    const toast = { message: t('shopping.line.moved'), canUndo: true };
    if (await runAction((actions) => actions.shopping.markLinesOwned(selectedLines), toast)) {
      onClose();
    }
  }

  const footer = (
    <>
      <Button
        grows
        variant="secondary"
        label={t(areAllSelected ? 'shopping.basics.selectNone' : 'shopping.basics.selectAll')}
        onPress={() => setSelectedIds(areAllSelected ? [] : lines.map((line) => line.id))}
      />
      <Button
        grows
        label={t('shopping.basics.confirm', { count: selectedLines.length })}
        disabled={selectedLines.length === 0}
        onPress={moveToPantry}
      />
    </>
  );

  return (
    <Sheet
      title={t('shopping.basics.title')}
      subtitle={t('shopping.basics.subtitle')}
      footer={footer}
      onClose={onClose}
    >
      <ChipGroup
        options={options}
        selectedValues={selectedIds}
        onToggle={(id) => setSelectedIds((ids) => toggleValue(ids, id))}
      />
    </Sheet>
  );
}
