import { getFoodPicture } from '@thyme-left/domain/foods';
import { uniq } from 'es-toolkit';

const DEFAULT_EMOJIS = ['🧺'];

/** Returns the texts and the artwork of a week summary. */
export function describeWeek(weekSummary, t) {
  const { usedFoods, mealCount } = weekSummary;
  const foodEmojis = uniq(usedFoods.map(getFoodPicture));

  return {
    headline: t(`progress.recap.headlines.${getOutcome(weekSummary)}`),
    summary: t('progress.recap.summary', {
      foods: t('progress.recap.foodCount', { count: usedFoods.length }),
      meals: t('progress.recap.mealCount', { count: mealCount }),
    }),
    emojis: foodEmojis.length > 0 ? foodEmojis : DEFAULT_EMOJIS,
  };
}

function getOutcome({ discardedFoods, expiredFoods, usedValue, discardedValue }) {
  if (discardedFoods.length === 0) {
    return expiredFoods.length > 0 ? 'expired' : 'noWaste';
  }
  return usedValue > discardedValue ? 'lowWaste' : 'highWaste';
}
