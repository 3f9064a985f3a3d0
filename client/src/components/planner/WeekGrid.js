import { MEALS } from '@thyme-left/domain/recipes';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../common/AppText';
import { DAY_LABEL_WIDTH, DayLabel } from './DayLabel';
import { GridCell } from './GridCell';

const GRID_GAP = 5;

/** One row a day and one column a meal. The rows grow to fill the height that the parent has left. */
export function WeekGrid({ days, isCellDisabled, onPressCell }) {
  const { t } = useTranslation();

  return (
    <View style={styles.grid}>
      <View aria-hidden style={styles.header}>
        {MEALS.map((meal) => (
          <AppText key={meal} variant="badge" color="secondaryText" align="center" style={styles.mealName}>
            {t(`foods.meals.${meal}`)}
          </AppText>
        ))}
      </View>
      {days.map(({ date, cells }) => (
        <View key={date} style={styles.day}>
          <DayLabel date={date} />
          {cells.map((cell) => (
            <GridCell key={cell.id} cell={cell} isDisabled={isCellDisabled?.(cell)} onPress={onPressCell} />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexGrow: 1, gap: GRID_GAP },
  header: { flexDirection: 'row', gap: GRID_GAP, paddingLeft: DAY_LABEL_WIDTH + GRID_GAP },
  mealName: { flex: 1 },
  day: { flexGrow: 1, flexDirection: 'row', gap: GRID_GAP, minHeight: 50 },
});
