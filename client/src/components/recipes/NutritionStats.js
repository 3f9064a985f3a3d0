import { MACROS } from '@thyme-left/domain/recipes';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { StatGroup } from '../common/StatGroup';
import { TONE_BY_MACRO } from './macroTones';

/** The calories and macros of one serving. A macro that nutrition does not state is left out. */
export function NutritionStats({ nutrition }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const caloriesStat = { value: formatNumber(nutrition.kcal), label: t('recipes.nutrition.kcal'), color: 'text' };
  const macroStats = MACROS.filter((macro) => Number.isFinite(nutrition[macro])).map((macro) => ({
    value: t('recipes.grams', { grams: formatNumber(nutrition[macro]) }),
    label: t(`recipes.nutrition.${macro}`),
    color: TONE_BY_MACRO[macro],
  }));

  return <StatGroup stats={[caloriesStat, ...macroStats]} />;
}
