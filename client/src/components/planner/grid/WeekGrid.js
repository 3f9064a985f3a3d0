import { MEALS } from '@thyme-left/domain/recipes';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../common/AppText';
import { CellDragArea } from './CellDragArea';
import { DayLabel } from './DayLabel';
import { GridCell } from './GridCell';
import { FIRST_COLUMN_OFFSET, GRID_GAP } from './gridMetrics';
import { useTileLayout } from './useTileLayout';

/** One row a day and one column a meal. The rows grow to fill the height that the parent has left. */
export function WeekGrid({ days, isCellDisabled, onPressCell, onMoveCell }) {
  const { t } = useTranslation();
  const { minRowHeight } = useTileLayout();
  const rows = days.map(({ date, cells }) => (
    <View key={date} style={[styles.day, { height: minRowHeight }]}>
      <DayLabel date={date} />
      {cells.map((cell) => (
        <GridCell
          key={cell.id}
          cell={cell}
          isDisabled={isCellDisabled?.(cell)}
          isDraggable={Boolean(onMoveCell && cell.slot && cell.isEditable)}
          onPress={onPressCell}
        />
      ))}
    </View>
  ));

  return (
    <View style={styles.rows}>
      <View aria-hidden style={styles.header}>
        {MEALS.map((meal) => (
          <AppText key={meal} variant="badge" color="secondaryText" align="center" style={styles.mealName}>
            {t(`foods.meals.${meal}`)}
          </AppText>
        ))}
      </View>
      {onMoveCell ? (
        <CellDragArea days={days} onMoveCell={onMoveCell} style={styles.rows}>
          {rows}
        </CellDragArea>
      ) : (
        rows
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { flexGrow: 1, gap: GRID_GAP },
  header: { flexDirection: 'row', gap: GRID_GAP, paddingLeft: FIRST_COLUMN_OFFSET },
  mealName: { flex: 1 },
  day: { flexGrow: 1, flexDirection: 'row', gap: GRID_GAP },
});
