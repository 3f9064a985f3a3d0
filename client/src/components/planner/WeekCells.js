import { memo } from 'react';
import { useLayout } from '../../hooks/useLayout';
import { DayList } from './DayList';
import { WeekGrid } from './WeekGrid';

/** Props: days (from listWeekDays), and, unless it is a preview, isCellDisabled(cell) and onPressCell(cell). */
export const WeekCells = memo(function WeekCells(props) {
  const { isLargeText } = useLayout();
  return isLargeText ? <DayList {...props} /> : <WeekGrid {...props} />;
});
