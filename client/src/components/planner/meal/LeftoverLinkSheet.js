import { getLeftoverDays } from '@thyme-left/domain/planner';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePlanEdits } from '../../../hooks/usePlanEdits';
import { usePlannerText } from '../../../hooks/usePlannerText';
import { Column } from '../../common/Column';
import { SegmentedControl } from '../../common/SegmentedControl';
import { Sheet } from '../../common/Sheet';
import { CellRow } from '../CellRow';
import { LeftoverSourceList } from './LeftoverSourceList';

const DIRECTIONS = ['targets', 'sources'];

/** Links cell to one of options, from listLeftoverOptions, as the source or as the target of leftovers. */
export function LeftoverLinkSheet({ cell, options, hasSources, onClose }) {
  const { t } = useTranslation();
  const { formatCellHeading } = usePlannerText();
  const { planLeftovers, planPantryLeftovers } = usePlanEdits();
  const hasTargets = options.targetCells.length > 0;
  const [direction, setDirection] = useState(
    hasTargets && options.pantryLeftovers.length === 0 ? 'targets' : 'sources',
  );

  function linkCells(targetCell, sourceCell) {
    onClose();
    planLeftovers(targetCell, sourceCell);
  }

  function selectLeftovers(leftovers) {
    onClose();
    planPantryLeftovers(cell, leftovers);
  }

  return (
    <Sheet
      title={t('planner.leftovers.title')}
      subtitle={t(`planner.leftovers.${direction}.subtitle`, { count: getLeftoverDays() })}
      onClose={onClose}
    >
      {hasSources && hasTargets && (
        <SegmentedControl
          label={t('planner.leftovers.title')}
          options={DIRECTIONS.map((value) => ({ value, label: t(`planner.leftovers.${value}.label`) }))}
          value={direction}
          onChange={setDirection}
        />
      )}
      {direction === 'sources' ? (
        <LeftoverSourceList
          options={options}
          onSelectLeftovers={selectLeftovers}
          onSelectCell={(sourceCell) => linkCells(cell, sourceCell)}
        />
      ) : (
        <Column>
          {options.targetCells.map((targetCell) => (
            <CellRow
              key={targetCell.id}
              cell={targetCell}
              subtitle={formatCellHeading(targetCell)}
              onPress={() => linkCells(targetCell, cell)}
              style={styles.row}
            />
          ))}
        </Column>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 0 },
});
