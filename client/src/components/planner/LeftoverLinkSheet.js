import { getLeftoverDays, keepsWell } from '@thyme-left/domain/planner';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePlanEdits } from '../../hooks/usePlanEdits';
import { usePlannerText } from '../../hooks/usePlannerText';
import { Badge } from '../common/Badge';
import { Column } from '../common/Column';
import { SegmentedControl } from '../common/SegmentedControl';
import { Sheet } from '../common/Sheet';
import { CellRow } from './CellRow';

const DIRECTIONS = ['targetCells', 'sourceCells'];

/** Links cell to one of options, from listLeftoverOptions, as the source or as the target of leftovers. */
export function LeftoverLinkSheet({ cell, options, onClose }) {
  const { t } = useTranslation();
  const { formatCellHeading } = usePlannerText();
  const { planLeftovers } = usePlanEdits();
  const directions = DIRECTIONS.filter((name) => options[name].length > 0);
  const [direction, setDirection] = useState(directions[0]);
  const isChoosingSource = direction === 'sourceCells';

  function linkCell(otherCell) {
    const [targetCell, sourceCell] = isChoosingSource ? [cell, otherCell] : [otherCell, cell];
    onClose();
    planLeftovers(targetCell, sourceCell);
  }

  return (
    <Sheet
      title={t('planner.leftovers.title')}
      subtitle={t(`planner.leftovers.${direction}.subtitle`, { count: getLeftoverDays() })}
      onClose={onClose}
    >
      {directions.length > 1 && (
        <SegmentedControl
          label={t('planner.leftovers.title')}
          options={directions.map((value) => ({ value, label: t(`planner.leftovers.${value}.label`) }))}
          value={direction}
          onChange={setDirection}
        />
      )}
      <Column>
        {options[direction].map((otherCell) => (
          <CellRow
            key={otherCell.id}
            cell={otherCell}
            subtitle={formatCellHeading(otherCell)}
            detail={
              isChoosingSource && !keepsWell(otherCell.recipe) && <Badge label={t('planner.leftovers.bestFresh')} />
            }
            onPress={() => linkCell(otherCell)}
            style={styles.row}
          />
        ))}
      </Column>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 0 },
});
