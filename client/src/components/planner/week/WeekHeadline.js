import { isPendingSlot } from '@thyme-left/domain/planner';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useHasFeature } from '../../../hooks/useAccount';
import { useTheme } from '../../../hooks/useTheme';
import { HeadlineCard } from '../HeadlineCard';
import { HistoryFigures } from './HistoryFigures';
import { PlanFigures } from './PlanFigures';

/** The card above the grid: progress, a prompt to plan, or the week's figures. */
export function WeekHeadline({ input, isGenerating }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const canGenerate = useHasFeature('learningPlanner');
  const mealSlots = input.plan.slots.filter((slot) => slot.recipeId !== null);
  const pendingMealCount = mealSlots.filter((slot) => isPendingSlot(slot, input.today)).length;

  if (isGenerating) {
    const title = t('planner.generate.progressTitle');
    return (
      <HeadlineCard
        accessible
        role="progressbar"
        aria-label={title}
        emoji="✨"
        title={title}
        message={t('planner.generate.progressMessage')}
      >
        <ActivityIndicator aria-hidden color={colors.primary} />
      </HeadlineCard>
    );
  }
  if (mealSlots.length === 0) {
    const message = t(canGenerate ? 'planner.empty.plus' : 'planner.empty.free');
    return <HeadlineCard emoji="🥘" title={t('planner.empty.title')} message={message} />;
  }
  if (pendingMealCount === 0) {
    return <HistoryFigures plan={input.plan} />;
  }
  return <PlanFigures input={input} pendingMealCount={pendingMealCount} />;
}
