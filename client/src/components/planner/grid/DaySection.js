import { listCellMarks } from '@thyme-left/domain/planner';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../../hooks/useFormat';
import { usePlannerText } from '../../../hooks/usePlannerText';
import { useToday } from '../../../hooks/useStoreValue';
import { Badge } from '../../common/Badge';
import { Column } from '../../common/Column';
import { RowGroup } from '../../common/RowGroup';
import { SectionHeading } from '../../common/SectionHeading';
import { CellRow } from '../CellRow';
import { MarkBadges } from '../MarkBadges';

export function DaySection({ day: { date, cells }, isCellDisabled, onPressCell }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { formatCellLabel } = usePlannerText();
  const today = useToday();

  return (
    <Column gap="sm">
      <SectionHeading title={formatDate(date, 'weekdayMonthDay')}>
        {date === today && <Badge tone="success" label={t('planner.today')} />}
      </SectionHeading>
      <RowGroup>
        {cells.map((cell) => (
          <CellRow
            key={cell.id}
            cell={cell}
            subtitle={t(`foods.meals.${cell.meal}`)}
            detail={<MarkBadges marks={listCellMarks(cell)} style={styles.marks} />}
            trailing={null}
            aria-label={onPressCell && formatCellLabel(cell)}
            disabled={isCellDisabled?.(cell)}
            onPress={onPressCell && (() => onPressCell(cell))}
          />
        ))}
      </RowGroup>
    </Column>
  );
}

const styles = StyleSheet.create({
  marks: { alignSelf: 'stretch' },
});
