import { useTranslation } from 'react-i18next';
import { useLayout } from '../../../hooks/useLayout';
import { usePlanEdits } from '../../../hooks/usePlanEdits';
import { usePlannerText } from '../../../hooks/usePlannerText';
import { Button } from '../../common/Button';
import { Card } from '../../common/Card';
import { ListRow } from '../../common/ListRow';
import { RecipeRow } from '../../recipes/RecipeRow';

/** A liked or passed recipe, or a rated plan, with the button that makes the planner forget it. */
export function LearnedSignalRow({ recipe, plan }) {
  const { t } = useTranslation();
  const { isNarrow } = useLayout();
  const { formatWeekRange } = usePlannerText();
  const { clearFeedback, clearRating } = usePlanEdits();
  const name = recipe ? recipe.title : formatWeekRange(plan.weekStart);
  const forgetButton = (
    <Button
      isSmall
      variant="secondary"
      label={t('planner.learned.forget')}
      aria-label={t('planner.learned.forgetLabel', { name })}
      onPress={() => (recipe ? clearFeedback(recipe.id) : clearRating(plan.weekStart))}
    />
  );

  return (
    <Card isFlush>
      {recipe ? (
        <RecipeRow recipe={recipe} title={(isNarrow && recipe.shortTitle) || name} detail={forgetButton} />
      ) : (
        <ListRow
          emoji="⭐"
          title={name}
          subtitle={t('planner.rating.stars', { count: plan.rating })}
          detail={forgetButton}
        />
      )}
    </Card>
  );
}
