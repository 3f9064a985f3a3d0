import { formatShortList } from './formatShortList';

const MAX_RESCUE_NAME_COUNT = 2;

/** Returns the reason of the daily idea: "Rescues your avocado and spinach". rescues are those of explainSuggestion. */
export function formatShortReason({ match }, rescues, { t, format }) {
  if (rescues.length === 0) {
    return t('cooking.reason.usesPantry', { count: match.matchedItems.length });
  }
  const names = rescues.map(({ name }) => name);
  return t('cooking.reason.rescues', { names: formatShortList(names, MAX_RESCUE_NAME_COUNT, { t, format }) });
}

/** Returns the reason of a Surprise pick as a sentence, from the strongest fact that holds for it. */
export function formatReason({ recipe, match, feedback }, [rescue], { t, formatMinutes }) {
  const count = match.matchedItems.length;
  if (rescue) {
    return t('cooking.reason.rescue', { name: rescue.name, expiry: formatExpiryClause(rescue, t), count });
  }
  if (count > 0) {
    return t(match.shortages.length === 0 ? 'cooking.reason.complete' : 'cooking.reason.pantry', { count });
  }
  if (feedback.cooked > 0) {
    return t('cooking.reason.cookedBefore', { count: feedback.cooked });
  }
  return recipe.minutes
    ? t('cooking.reason.minutes', { time: formatMinutes(recipe.minutes) })
    : t('cooking.reason.untried');
}

function formatExpiryClause({ isPlural, daysLeft }, t) {
  const prefix = isPlural ? 'cooking.reason.plural' : 'cooking.reason.singular';
  return daysLeft < 0 ? t(`${prefix}.expired`) : t(`${prefix}.expires`, { count: daysLeft });
}
