import { listWeekDates } from '@thyme-left/domain/dates';
import { View } from 'react-native';
import { RADII, SPACE } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';
import { useToday } from '../../hooks/useStoreValue';
import { createStylesHook } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Card } from './Card';
import { Touchable } from './Touchable';

// Seven columns must fit 320 points at any text size.
const MAX_TEXT_SCALE = 1.25;

/** The seven days of a week. Each date of markedDates has a dot, which screen readers announce as markLabel. */
export function DayStrip({ weekStart, selectedDate, onSelect, markedDates = [], markLabel }) {
  const styles = useStyles();
  const today = useToday();
  const { formatDate } = useFormat();

  return (
    <Card role="radiogroup" style={styles.strip}>
      {listWeekDates(weekStart).map((date) => {
        const isSelected = date === selectedDate;
        const isMarked = markedDates.includes(date);
        const dateText = formatDate(date, 'long');
        return (
          <Touchable
            key={date}
            role="radio"
            aria-checked={isSelected}
            aria-label={isMarked ? `${dateText}, ${markLabel}` : dateText}
            onPress={() => onSelect(date)}
            style={[styles.day, date === today && styles.today, isSelected && styles.selected]}
          >
            <AppText variant="micro" color={isSelected ? 'onPrimary' : 'secondaryText'} maxScale={MAX_TEXT_SCALE}>
              {formatDate(date, 'weekday')}
            </AppText>
            <AppText variant="row" color={isSelected ? 'onPrimary' : 'text'} maxScale={MAX_TEXT_SCALE}>
              {formatDate(date, 'day')}
            </AppText>
            <View style={[styles.dot, isMarked && (isSelected ? styles.selectedMark : styles.mark)]} />
          </Touchable>
        );
      })}
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  strip: { flexDirection: 'row', gap: 0, padding: 6 },
  day: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: SPACE.sm, borderRadius: 18 },
  today: { backgroundColor: colors.successFill },
  selected: { backgroundColor: colors.primary },
  dot: { width: 6, height: 6, borderRadius: RADII.pill },
  mark: { backgroundColor: colors.accent },
  selectedMark: { backgroundColor: colors.onPrimary },
}));
