import { useOptimisticValue } from '../../hooks/useOptimisticValue';
import { useRecipeMatch } from '../../hooks/useRecipes';
import { Sheet } from '../common/Sheet';
import { ConflictNotice } from '../recipes/ConflictNotice';
import { IngredientSection } from '../recipes/view/IngredientSection';
import { StepSection } from '../recipes/view/StepSection';

/** The whole recipe during a cook, with its servings stepper. */
export function CookOverviewSheet({ recipe, servings, onChangeServings, onClose }) {
  const match = useRecipeMatch(recipe, servings);
  const [stepperValue, showDuringWrite] = useOptimisticValue(servings);
  const changeServings = (newServings) => showDuringWrite(newServings, onChangeServings(newServings));

  return (
    <Sheet title={recipe.title} onClose={onClose}>
      <ConflictNotice recipe={recipe} />
      <IngredientSection recipe={recipe} match={match} servings={stepperValue} onChangeServings={changeServings} />
      <StepSection steps={recipe.steps} />
    </Sheet>
  );
}
