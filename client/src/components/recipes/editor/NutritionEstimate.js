import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/useFormat';
import { Notice } from '../../common/Notice';
import { NutritionStats } from '../NutritionStats';

/** Shows the nutrition of analysis, which is null without valid ingredients, or why it is unknown. */
export function NutritionEstimate({ analysis }) {
  const { t } = useTranslation();
  const { formatList } = useFormat();

  if (!analysis) {
    return <Notice message={t('recipes.editor.nutrition.empty')} />;
  }
  if (analysis.nutritionPerServing) {
    return <NutritionStats nutrition={analysis.nutritionPerServing} />;
  }
  const names = formatList(analysis.unrecognizedIngredients);
  return <Notice message={t(`recipes.editor.nutrition.${names ? 'unrecognized' : 'unweighed'}`, { names })} />;
}
