export const MAX_AVOIDED_FOOD_COUNT = 100;
export const MAX_AVOIDED_FOOD_LENGTH = 80;

const SEPARATOR_PATTERN = /[,;\n]| and | & /;

/** Splits typed text, such as "Mushrooms, kiwi and olives", into lowercase food names. */
export function parseAvoidedFoods(text) {
  return text
    .toLowerCase()
    .split(SEPARATOR_PATTERN)
    .map((name) => name.trim())
    .filter((name) => name !== '');
}
