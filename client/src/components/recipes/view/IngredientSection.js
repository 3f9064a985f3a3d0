import { MAX_SERVINGS } from '@thyme-left/domain/recipes';
import { useTranslation } from 'react-i18next';
import { useRecipeFormat } from '../../../hooks/useRecipeFormat';
import { SectionHeading } from '../../common/SectionHeading';
import { Stepper } from '../../common/Stepper';
import { IngredientStockList } from './IngredientStockList';

export function IngredientSection({ recipe, match, servings, onChangeServings }) {
  const { t } = useTranslation();
  const { formatServings } = useRecipeFormat();

  return (
    <>
      <SectionHeading title={t('recipes.ingredients')}>
        <Stepper
          label={t('recipes.view.servingsLabel')}
          value={servings}
          valueText={formatServings(servings)}
          min={recipe.minimumServings ?? 1}
          max={MAX_SERVINGS}
          onChange={onChangeServings}
        />
      </SectionHeading>
      <IngredientStockList recipe={recipe} match={match} />
    </>
  );
}
