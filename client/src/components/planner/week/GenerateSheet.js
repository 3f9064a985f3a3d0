import { isPendingSlot } from '@thyme-left/domain/planner';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlannerText } from '../../../hooks/usePlannerText';
import { useProfileEditor } from '../../../hooks/useProfileEditor';
import { Button } from '../../common/Button';
import { SelectRow } from '../../common/SelectRow';
import { Sheet } from '../../common/Sheet';
import { ToggleRow } from '../../common/ToggleRow';
import { PlannedMealChips } from './PlannedMealChips';
import { ShoppingDayRow } from './ShoppingDayRow';
import { WeeklyBudgetRow } from './WeeklyBudgetRow';

const TIME_LIMITS = [20, 30, 45, 60, null];

/** The choices before a week is generated. All but keepsPlannedMeals are stored at once, for later weeks too. */
export function GenerateSheet({ input, onGenerate, onClose }) {
  const { t } = useTranslation();
  const { formatWeekSubtitle } = usePlannerText();
  const { profile, onChange } = useProfileEditor();
  const { plannedMeals, hasLeftoverLunches, weeknightMaxMinutes } = profile;
  const { plan, today, budget } = input;
  // The meals of a week that was never generated were chosen by hand.
  const [keepsPlannedMeals, setKeepsPlannedMeals] = useState(plan.generatedAt === null);
  const replaceableSlots = plan.slots.filter((slot) => slot.recipeId && !slot.isLocked && isPendingSlot(slot, today));
  const timeLimitOptions = TIME_LIMITS.map((minutes) => ({
    value: minutes,
    label: t(minutes ? 'planner.generate.timeLimitValue' : 'planner.generate.noTimeLimit', { minutes }),
  }));

  function submitChoices() {
    onClose();
    onGenerate({ keepsPlannedMeals });
  }

  return (
    <Sheet
      isFlush
      title={t('planner.generate.title')}
      subtitle={formatWeekSubtitle(input)}
      footer={
        <Button
          grows
          icon="sparkles"
          label={t('planner.generate.submit')}
          disabled={plannedMeals.length === 0}
          onPress={submitChoices}
        />
      }
      onClose={onClose}
    >
      <PlannedMealChips plannedMeals={plannedMeals} onChange={(meals) => onChange({ plannedMeals: meals })} />
      {plannedMeals.includes('lunch') && plannedMeals.includes('dinner') && (
        <ToggleRow
          icon="return-down-forward"
          title={t('planner.generate.leftoverLunches')}
          subtitle={t('planner.generate.leftoverLunchesSubtitle')}
          value={hasLeftoverLunches}
          onChange={(value) => onChange({ hasLeftoverLunches: value })}
        />
      )}
      {replaceableSlots.length > 0 && (
        <ToggleRow
          icon="lock-closed-outline"
          title={t('planner.generate.keepsPlanned')}
          subtitle={t(keepsPlannedMeals ? 'planner.generate.keeps' : 'planner.generate.replaces', {
            count: replaceableSlots.length,
          })}
          value={keepsPlannedMeals}
          onChange={setKeepsPlannedMeals}
        />
      )}
      <SelectRow
        icon="timer-outline"
        title={t('planner.generate.timeLimit')}
        options={timeLimitOptions}
        value={weeknightMaxMinutes}
        onChange={(minutes) => onChange({ weeknightMaxMinutes: minutes })}
      />
      <ShoppingDayRow plan={plan} />
      <WeeklyBudgetRow budget={budget} />
    </Sheet>
  );
}
