import { tokenizeFoodText } from '../foods/normalizeFoodName.js';

/** Singular words that mark a name which the catalog does not recognize as something other than food. */
const NON_FOOD_WORDS = new Set(
  `paper towel tissue napkin toilet foil plastic cling clingfilm parchment trash garbage bin liner bag filter soap
  detergent bleach cleaner cleaning disinfectant softener laundry dishwasher washing sponge cloth glove wipe freshener
  shampoo conditioner toothpaste toothbrush floss mouthwash deodorant razor shaving lotion sunscreen cotton tampon pad
  diaper nappy bandage aspirin ibuprofen paracetamol battery lightbulb candle match stamp tape glue flower litter cat
  dog pet birdseed`.split(/\s+/),
);

/** Returns true for a list item that neither the catalog nor a recipe identifies as food. */
export function isUnrecognizedItem(item) {
  return item.foodId === null && item.sourceRecipeIds.length === 0;
}

/** Returns true for a list item, such as paper towels, that stays out of the pantry by default. */
export function isNonFoodItem(item) {
  return isUnrecognizedItem(item) && tokenizeFoodText(item.name).some((word) => NON_FOOD_WORDS.has(word));
}

export function listNonFoodItemIds(lines) {
  return lines.filter((line) => isNonFoodItem(line.item)).map((line) => line.item.id);
}
