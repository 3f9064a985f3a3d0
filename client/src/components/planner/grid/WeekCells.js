import { useLayout } from '../../../hooks/useLayout';
import { DayList } from './DayList';
import { WeekGrid } from './WeekGrid';

/**
 * Props: days (from listWeekDays), and optionally isCellDisabled(cell), onPressCell(cell) and onMoveCell(cell, target).
 */
export function WeekCells(props) {
  const { isLargeText } = useLayout();
  return isLargeText ? <DayList {...props} /> : <WeekGrid {...props} />;
}
