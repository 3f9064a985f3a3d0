import { useNavigation } from '@react-navigation/native';
import { listWeekDays, putSlot, resolveSavedPlan } from '@thyme-left/domain/planner';
import { groupBy } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlanEdits } from '../../../hooks/usePlanEdits';
import { usePlanInput } from '../../../hooks/usePlanInput';
import { usePlannerText } from '../../../hooks/usePlannerText';
import { openTab } from '../../../navigation/openTab';
import { Button } from '../../common/Button';
import { Notice } from '../../common/Notice';
import { Sheet } from '../../common/Sheet';
import { WeekCells } from '../grid/WeekCells';
import { PlanWeekPager } from '../PlanWeekPager';

/** Previews savedPlan in a week of the user's choice, with what it leaves out, and applies it. */
export function ApplyPlanSheet({ savedPlan, initialWeekStart, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatNames } = usePlannerText();
  const { applySavedPlan } = usePlanEdits();
  const [weekStart, setWeekStart] = useState(initialWeekStart);
  const input = usePlanInput(weekStart);
  const { slots, exclusions, keptCount } = resolveSavedPlan({ ...input, savedSlots: savedPlan.savedSlots });
  const previewPlan = { ...input.plan, slots: slots.reduce(putSlot, input.plan.slots) };
  const exclusionsByReason = groupBy(exclusions, (exclusion) => exclusion.reason);
  const findTitle = ({ recipeId }) => input.recipes.find((recipe) => recipe.id === recipeId)?.title;

  async function applyPlan() {
    if (await applySavedPlan(savedPlan, weekStart)) {
      openTab(navigation, 'Planner', { weekStart });
    }
  }

  return (
    <Sheet
      title={savedPlan.name}
      subtitle={t('planner.saved.chooseWeek')}
      footer={
        <Button
          grows
          label={t('planner.saved.apply', { count: slots.length })}
          disabled={slots.length === 0}
          onPress={applyPlan}
        />
      }
      onClose={onClose}
    >
      <PlanWeekPager isFutureOnly weekStart={weekStart} onChange={setWeekStart} />
      {Object.entries(exclusionsByReason).map(([reason, reasonExclusions]) => (
        <Notice
          key={reason}
          tone="warning"
          message={t(`planner.saved.exclusions.${reason}`, {
            count: reasonExclusions.length,
            titles: formatNames(reasonExclusions.map(findTitle)),
          })}
        />
      ))}
      {keptCount > 0 && <Notice tone="neutral" message={t('planner.saved.kept', { count: keptCount })} />}
      <WeekCells days={listWeekDays({ ...input, plan: previewPlan })} />
    </Sheet>
  );
}
