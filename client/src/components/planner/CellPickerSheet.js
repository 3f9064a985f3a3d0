import { listWeekDays } from '@thyme-left/domain/planner';
import { useState } from 'react';
import { useCurrentWeekStart } from '../../hooks/useCurrentWeekStart';
import { usePlanInput } from '../../hooks/usePlanInput';
import { Sheet } from '../common/Sheet';
import { WeekCells } from './grid/WeekCells';
import { PlanWeekPager } from './PlanWeekPager';

/** Chooses an editable cell of this or a later week, other than that of excludedCellId, and closes. */
export function CellPickerSheet({ title, subtitle, initialWeekStart, excludedCellId, onSelect, onClose }) {
  const currentWeekStart = useCurrentWeekStart();
  const [weekStart, setWeekStart] = useState(initialWeekStart ?? currentWeekStart);
  const input = usePlanInput(weekStart);

  function selectCell(cell) {
    onClose();
    onSelect(cell);
  }

  return (
    <Sheet title={title} subtitle={subtitle} onClose={onClose}>
      <PlanWeekPager isFutureOnly weekStart={weekStart} onChange={setWeekStart} />
      <WeekCells
        days={listWeekDays(input).filter((day) => day.date >= input.today)}
        isCellDisabled={(cell) => !cell.isEditable || cell.id === excludedCellId}
        onPressCell={selectCell}
      />
    </Sheet>
  );
}
