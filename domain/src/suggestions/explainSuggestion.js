import { uniq, uniqBy } from 'es-toolkit';
import pluralize from 'pluralize';
import { inflectFoodName } from '../foods/inflectFoodName.js';
import { getDaysLeft, getItemRisk, isExpired } from '../pantry/expiry.js';
import { resolveItemFood } from '../pantry/itemFood.js';
import { requiresThawing } from '../planner/thawNeeds.js';

/**
 * Returns { rescues, thawNames, expiredNames } for a candidate. A rescue is { name, isPlural, daysLeft }, and the
 * food that expires today is the first. expiredNames are the perishables in their grace period that the recipe uses.
 */
export function explainSuggestion({ match, itemExpiringToday }, today) {
  const rescuedItems = itemExpiringToday ? [itemExpiringToday, ...match.rescuedItems] : match.rescuedItems;
  const usedItems = match.ingredients
    .filter(({ ingredient }) => !ingredient.optional)
    .flatMap(({ stockUses }) => stockUses.map(({ item }) => item));
  const listUsedNames = (isMatch) => uniq(usedItems.filter(isMatch).map(getSentenceName));

  return {
    rescues: uniqBy(rescuedItems, getSentenceName).map((item) => describeRescue(item, today)),
    thawNames: listUsedNames(requiresThawing),
    expiredNames: listUsedNames((item) => isExpired(item, today) && getItemRisk(item) !== 'stable'),
  };
}

function describeRescue(item, today) {
  const name = getSentenceName(item);
  return { name, isPlural: !pluralize.isSingular(name), daysLeft: getDaysLeft(item.expiresOn, today) };
}

/** Returns the name of item as it is written after "your": "avocado", "eggs", "Greek yogurt". */
function getSentenceName(item) {
  const food = resolveItemFood(item);
  return food ? inflectFoodName({ foodId: food.id, unit: item.unit }, { isPluralCount: item.qty > 1 }) : item.name;
}
