import { COLORS, separateDescriptors } from './descriptors.js';
import { matchFoodName } from './matchFoodName.js';

const ALTERNATIVE_SEPARATOR = / (?:and\/)?or |\/(?!\d)/;
const LEADING_DIGIT = /^\d/;
/** Nouns that both alternatives share: "walnut or olive oil" does not offer walnuts. */
const SHARED_NOUN =
  / (?:oil|stock|broth|juice|vinegar|flour|extract|milk|jam|jelly|preserves|sauce|paste|powder|seeds|syrup|liqueur|suet|fat)$/;
const STANDALONE_OPTION =
  /\b(?:butter|ghee|lard|margarine|water|milk|cream|honey|sugar|wine|beer|vinegar|salt|\w*nuts|pecans)$/;
/** In "orange or red icing", orange is not the fruit. */
const ORANGE_AS_COLOR = new RegExp(`\\borange or (?=(?:${COLORS.replaceAll(' ', '|')}) )`);

/** Matches the first known alternative: "chicken or vegetable stock" is chicken stock. */
export function matchAlternatives(text) {
  if (!ALTERNATIVE_SEPARATOR.test(text)) {
    return null;
  }

  const options = text.replace(ORANGE_AS_COLOR, '').split(ALTERNATIVE_SEPARATOR);
  const [firstOption, ...otherOptions] = options;
  const lastOption = options.at(-1).trim();
  const sharedWords = lastOption.split(' ').slice(1);
  const completedOptions = sharedWords.map((_, index) => [firstOption, ...sharedWords.slice(index)].join(' '));
  // An option with its own amount shares no noun: "ketchup or 3 tbsp tomato sauce".
  const hasOwnAmount = LEADING_DIGIT.test(otherOptions[0]);
  const isFirstComplete =
    STANDALONE_OPTION.test(firstOption) || SHARED_NOUN.test(firstOption) || !SHARED_NOUN.test(lastOption);
  // An option of several words rarely borrows a noun: "onion bagel or English muffin".
  const isFirstSpecific = isFirstComplete && separateDescriptors(firstOption).coreWords.length > 1;

  const candidates = [
    (hasOwnAmount || isFirstSpecific) && firstOption,
    ...completedOptions,
    isFirstComplete && firstOption,
    ...otherOptions,
  ];
  return candidates.filter(Boolean).map(matchFoodName).find(Boolean) ?? null;
}
