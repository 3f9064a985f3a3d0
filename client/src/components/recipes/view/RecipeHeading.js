import { MEALS } from '@thyme-left/domain/recipes';
import { useTranslation } from 'react-i18next';
import { useRecipeFormat } from '../../../hooks/useRecipeFormat';
import { AppText } from '../../common/AppText';
import { Column } from '../../common/Column';

/** Only the first of these that a recipe meets is named. */
const HEADLINE_DIETS = ['vegan', 'vegetarian', 'gluten_free', 'dairy_free'];
/** The word joiner (U+2060) prevents a line break after the hyphen. */
const NO_BREAK_HYPHEN = '-\u2060';

export function RecipeHeading({ recipe }) {
  const { t } = useTranslation();
  const { formatMinutes } = useRecipeFormat();
  const headlineDiet = HEADLINE_DIETS.find((diet) => recipe.diets.includes(diet));
  const facts = [
    formatMinutes(recipe.minutes),
    formatMeals(recipe.meals ?? [], t),
    recipe.cuisine && t(`foods.cuisines.${recipe.cuisine}`, { defaultValue: recipe.cuisine }),
    headlineDiet && t(`foods.diets.${headlineDiet}.label`).replace('-', NO_BREAK_HYPHEN),
  ].filter(Boolean);

  return (
    <Column gap="xs">
      <AppText role="heading" variant="title">
        {recipe.title}
      </AppText>
      {facts.length > 0 && (
        <AppText variant="caption" color="secondaryText">
          {facts.join(' · ')}
        </AppText>
      )}
    </Column>
  );
}

function formatMeals(meals, t) {
  if (meals.length === MEALS.length) {
    return t('recipes.view.anyMeal');
  }
  const [first, last] = MEALS.filter((meal) => meals.includes(meal)).map((meal) => t(`foods.meals.${meal}`));
  return last ? t('recipes.view.mealChoice', { first, last: last.toLowerCase() }) : first;
}
