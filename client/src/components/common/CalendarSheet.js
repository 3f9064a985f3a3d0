import { toCalendarDate, toLocalInstant } from '@thyme-left/domain/dates';
import DateTimePicker from 'react-native-ui-datepicker';
import { FONT_FAMILIES, MIN_TOUCH_SIZE, RADII } from '../../constants/theme';
import { useProfile, useToday } from '../../hooks/useStoreValue';
import { createStylesHook } from '../../hooks/useTheme';
import { Icon } from './Icon';
import { Sheet } from './Sheet';

const ARROW_ICONS = { IconPrev: <Icon name="chevron-back" />, IconNext: <Icon name="chevron-forward" /> };

/** Chooses a calendar date and closes. value, minDate and maxDate are calendar dates or absent. */
export function CalendarSheet({ title, subtitle, value, minDate, maxDate, onSelect, onClose }) {
  const styles = useStyles();
  const today = useToday();
  const weekStartsOn = useProfile((profile) => profile.weekStartsOn);

  function selectDate({ date }) {
    onClose();
    onSelect(toCalendarDate(date));
  }

  return (
    <Sheet title={title} subtitle={subtitle} onClose={onClose}>
      <DateTimePicker
        mode="single"
        date={toLocalInstant(value ?? today)}
        minDate={minDate ? toLocalInstant(minDate) : undefined}
        maxDate={maxDate ? toLocalInstant(maxDate) : undefined}
        firstDayOfWeek={weekStartsOn}
        components={ARROW_ICONS}
        styles={styles}
        onChange={selectDate}
      />
    </Sheet>
  );
}

const useStyles = createStylesHook((colors) => {
  const label = { fontFamily: FONT_FAMILIES.bold, fontSize: 15, color: colors.text };
  const headerLabel = { ...label, fontFamily: FONT_FAMILIES.extraBold, fontSize: 17 };
  const arrowButton = { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' };
  const selectedCell = { borderRadius: RADII.control, backgroundColor: colors.primary };
  const selectedLabel = { color: colors.onPrimary };
  // The keys are those of react-native-ui-datepicker.
  return {
    day_label: label,
    month_label: label,
    year_label: label,
    month_selector_label: headerLabel,
    year_selector_label: headerLabel,
    weekday_label: { ...label, fontSize: 12, color: colors.secondaryText },
    button_prev: arrowButton,
    button_next: arrowButton,
    today: { borderRadius: RADII.control, backgroundColor: colors.successFill },
    selected: selectedCell,
    selected_month: selectedCell,
    selected_year: selectedCell,
    selected_label: selectedLabel,
    selected_month_label: selectedLabel,
    selected_year_label: selectedLabel,
    disabled: { opacity: 0.3 },
  };
});
