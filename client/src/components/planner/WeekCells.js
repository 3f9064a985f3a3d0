import { useLayout } from '../../hooks/useLayout';
import { DayList } from './DayList';
import { WeekGrid } from './WeekGrid';

/** Props: days (from listWeekDays), isCellDisabled(cell) and onPressCell(cell). */
export function WeekCells(props) {
  const { isLargeText } = useLayout();
  return isLargeText ? <DayList {...props} /> : <WeekGrid {...props} />;
}
