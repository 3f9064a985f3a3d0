import { useNavigation } from '@react-navigation/native';
import { explainPlan, listWeekDays } from '@thyme-left/domain/planner';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { SPACE } from '../../../constants/theme';
import { usePlanEdits } from '../../../hooks/usePlanEdits';
import { useWeekGeneration } from '../../../hooks/useWeekGeneration';
import { ActionBar } from '../../common/ActionBar';
import { Button } from '../../common/Button';
import { WeekCells } from '../grid/WeekCells';
import { CellSheets } from '../meal/CellSheets';
import { PlanMenuButton } from './PlanMenuButton';
import { WeekBanners } from './WeekBanners';
import { WeekButtons } from './WeekButtons';
import { WeekHeadline } from './WeekHeadline';

const isPastAndEmpty = (cell) => !cell.slot && !cell.isEditable;
const isAnyCell = () => true;

/** One week: its figures, its cells and its buttons. */
export function WeekPlanView({ input, onShowCurrentWeek }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { generateWeek, isGenerating, notices, dismissNotices } = useWeekGeneration(input.plan);
  const { moveMeal } = usePlanEdits();
  const [pressedCell, setPressedCell] = useState(null);
  const days = useMemo(() => listWeekDays(input, { explanations: explainPlan(input) }), [input]);
  const cells = days.flatMap((day) => day.cells);
  const editableCells = cells.filter((cell) => cell.isEditable);
  const openCell = cells.find((cell) => cell.id === pressedCell?.id);

  return (
    <>
      <ScrollView focusable contentContainerStyle={styles.content}>
        <WeekHeadline input={input} isGenerating={isGenerating} />
        <WeekBanners input={input} cells={cells} notices={notices} onDismissNotices={dismissNotices} />
        <WeekCells
          days={days}
          isCellDisabled={isGenerating ? isAnyCell : isPastAndEmpty}
          onPressCell={setPressedCell}
          onMoveCell={moveMeal}
        />
      </ScrollView>
      <ActionBar isTransparent>
        <PlanMenuButton input={input} onShowCurrentWeek={onShowCurrentWeek} />
        {editableCells.length > 0 ? (
          <WeekButtons
            input={input}
            hasPendingMeals={editableCells.some((cell) => cell.recipe)}
            isGenerating={isGenerating}
            onGenerate={generateWeek}
            onAddMeal={() => setPressedCell(editableCells.find((cell) => cell.meal === 'dinner') ?? editableCells[0])}
          />
        ) : (
          <Button
            grows
            icon="star"
            label={t('planner.buttons.rate')}
            onPress={() => navigation.navigate('RateWeek', { weekStart: input.plan.weekStart })}
          />
        )}
      </ActionBar>
      {openCell && <CellSheets cell={openCell} input={input} onClose={() => setPressedCell(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: 6, paddingHorizontal: SPACE.lg, paddingBottom: 2 },
});
