import { getFoodPicture } from '@thyme-left/domain/foods';
import { uniq } from 'es-toolkit';

const DEFAULT_EMOJIS = ['🧺'];

/** Returns the texts and the artwork of a week summary. */
export function describeWeek({ usedFoods, discardedFoods, usedValue, discardedValue, mealCount }, t) {
  const foodEmojis = uniq(usedFoods.map(getFoodPicture));

  return {
    headline: t(`progress.recap.headlines.${getOutcome({ discardedFoods, usedValue, discardedValue })}`),
    summary: t('progress.recap.summary', {
      foods: t('progress.recap.foodCount', { count: usedFoods.length }),
      meals: t('progress.recap.mealCount', { count: mealCount }),
    }),
    emojis: foodEmojis.length > 0 ? foodEmojis : DEFAULT_EMOJIS,
  };
}

function getOutcome({ discardedFoods, usedValue, discardedValue }) {
  if (discardedFoods.length === 0) {
    return 'noWaste';
  }
  return usedValue > discardedValue ? 'lowWaste' : 'highWaste';
}
