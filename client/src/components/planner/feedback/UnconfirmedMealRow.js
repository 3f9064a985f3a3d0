import { useTranslation } from 'react-i18next';
import { useCookCommands } from '../../../hooks/useCookCommands';
import { usePlanEdits } from '../../../hooks/usePlanEdits';
import { useRecipe } from '../../../hooks/useRecipes';
import { Button } from '../../common/Button';
import { Row } from '../../common/Row';
import { MealQuestionRow } from './MealQuestionRow';

export function UnconfirmedMealRow({ slot }) {
  const { t } = useTranslation();
  const { markSlotMade } = useCookCommands();
  const { skipMeal } = usePlanEdits();
  const recipe = useRecipe(slot.recipeId);
  const answers = [
    { label: t(`planner.meal.confirm.${slot.kind}`), variant: 'tonal', submit: markSlotMade },
    { label: t('planner.review.no'), variant: 'secondary', submit: skipMeal },
  ];

  return (
    recipe && (
      <MealQuestionRow slot={slot} recipe={recipe}>
        <Row wraps>
          {answers.map(({ label, variant, submit }) => (
            <Button
              key={label}
              isSmall
              grows
              variant={variant}
              label={label}
              aria-label={t('planner.meal.actionLabel', { action: label, title: recipe.title })}
              onPress={() => submit(slot)}
            />
          ))}
        </Row>
      </MealQuestionRow>
    )
  );
}
