import { useNavigation } from '@react-navigation/native';
import { explainSlot, listWeekDays } from '@thyme-left/domain/planner';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlanInput } from '../../hooks/usePlanInput';
import { openTab } from '../../navigation/openTab';
import { RowGroup } from '../common/RowGroup';
import { SectionHeading } from '../common/SectionHeading';
import { CellSheets } from './meal/CellSheets';
import { TodayMealRow } from './meal/TodayMealRow';

/** The meals that are planned for today, if any. A tap opens the same sheets as in the planner. */
export function TodayMealsCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const input = usePlanInput();
  const [openCellId, setOpenCellId] = useState(null);
  const cells = useMemo(() => listWeekDays(input).find((day) => day.date === input.today).cells, [input]);
  const plannedCells = cells.filter((cell) => cell.slot);
  const openCell = plannedCells.find((cell) => cell.id === openCellId);
  if (plannedCells.length === 0) {
    return null;
  }

  return (
    <>
      <SectionHeading
        title={t('planner.todayMeals.title')}
        actionLabel={t('planner.todayMeals.action')}
        onAction={() => openTab(navigation, 'Planner', { weekStart: undefined })}
      />
      <RowGroup>
        {plannedCells.map((cell) => (
          <TodayMealRow key={cell.id} cell={cell} onPress={() => setOpenCellId(cell.id)} />
        ))}
      </RowGroup>
      {openCell && (
        <CellSheets
          cell={{ ...openCell, explanation: explainSlot({ ...input, slotId: openCell.id }) }}
          input={input}
          onClose={() => setOpenCellId(null)}
        />
      )}
    </>
  );
}
