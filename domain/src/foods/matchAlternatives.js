import { COLORS, hasOnlyAdjectives, separateDescriptors } from './descriptors.js';
import { matchFoodName } from './matchFoodName.js';

const ALTERNATIVE_SEPARATOR = / (?:and\/)?or |\/(?!\d)/;
const LEADING_DIGIT = /^\d/;
/** Nouns that both alternatives share: "walnut or olive oil" does not offer walnuts. */
export const SHARED_NOUNS = `oil stock broth juice nectar vinegar flour extract milk jam jelly preserves marmalade
  chutney sauce paste puree powder seeds syrup liqueur brandy suet fat miso gelatin bones liver livers roe beans squash
  soup`.split(/\s+/);
const SHARED_NOUN = new RegExp(` (?:${SHARED_NOUNS.join('|')})$`);
/** Options that are complete even before a shared noun: "butter or olive oil". */
const STANDALONE_WORDS = `butter ghee lard margarine water milk buttermilk cream honey sugar wine beer vinegar salt
  [a-z]*nuts pecans chickpeas lentils pumpkin`.split(/\s+/);
const STANDALONE_OPTION = new RegExp(`\\b(?:${STANDALONE_WORDS.join('|')})$`);
/** A form that applies to every option: "dried cremini or portobello mushrooms". */
const SHARED_FORM = /^(?:dried|canned|tinned|pickled) /;
/** In "orange or red icing", orange is not the fruit. */
const ORANGE_AS_COLOR = new RegExp(`\\borange or (?=(?:${COLORS.replaceAll(' ', '|')}) )`);

const hasModifiedNoun = (option) => option.includes(' ') && !hasOnlyAdjectives(option);

/** Matches the first known alternative: "chicken or vegetable stock" is chicken stock. */
export function matchAlternatives(text) {
  if (!ALTERNATIVE_SEPARATOR.test(text)) {
    return null;
  }

  const options = text.replace(ORANGE_AS_COLOR, '').split(ALTERNATIVE_SEPARATOR);
  const [firstOption, ...otherOptions] = options;
  // The nearest option with a noun of its own ends the list: "chicken or veal stock or broth".
  const nounOption = (otherOptions.find(hasModifiedNoun) ?? options.at(-1)).trim();
  const sharedWords = nounOption.split(' ').slice(1);
  const completedOptions = sharedWords.map((_, index) => [firstOption, ...sharedWords.slice(index)].join(' '));
  // An option with its own amount shares no noun: "ketchup or 3 tbsp tomato sauce".
  const hasOwnAmount = LEADING_DIGIT.test(otherOptions[0]);
  const isFirstComplete =
    STANDALONE_OPTION.test(firstOption) || SHARED_NOUN.test(firstOption) || !SHARED_NOUN.test(nounOption);
  // An option of several words rarely borrows a noun: "onion bagel or English muffin".
  const isFirstSpecific = isFirstComplete && separateDescriptors(firstOption).coreWords.length > 1;
  const sharedForm = SHARED_FORM.exec(firstOption)?.[0] ?? '';

  const candidates = [
    (hasOwnAmount || isFirstSpecific) && firstOption,
    ...completedOptions,
    isFirstComplete ? firstOption : nounOption,
    ...otherOptions.map((option) => sharedForm + option),
  ];
  return candidates.filter(Boolean).map(matchFoodName).find(Boolean) ?? null;
}
