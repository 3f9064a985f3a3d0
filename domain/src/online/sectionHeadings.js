const MAX_HEADING_LENGTH = 60;

// English, French, Spanish, Portuguese, Italian, German, Dutch, the Nordic languages, Polish, Czech, Hungarian,
// Turkish, Greek, Russian, Chinese, Japanese and Korean.
const INGREDIENT_HEADINGS = [
  'ingr[eé]di[eë]n\\p{L}*|you(?:.ll| will)? need|what you(?:.ll| will)? need|zutaten|benodigdheden|ainekset|składniki',
  'suroviny|hozzávalók|malzemeler|υλικά|ингредиенты|продукты|材料|用料|食材|재료',
];
const STEP_HEADINGS = [
  '(?:cooking |recipe )?(?:method|directions?|instructions?|steps)|procedure|pr[eé]paration|how to make(?: it)?',
  'what to do|étapes|preparación|elaboración|instrucciones|modo de preparo|preparação|preparazione|procedimento',
  'zubereitung|anleitung|bereiding(?:swijze)?|fremgangsmåde|fremgangsmåte|gör så här|przygotowanie|postup',
  'elkészítés|hazırlanışı|yapılışı|εκτέλεση|приготовление|做法|步骤|作り方|만드는 법',
];
const CLOSING_HEADINGS = [
  '(?:recipe |cook.s )?(?:notes?|tips?)(?:(?:,| and| &) [^.]*)?|nutrition\\p{L}*(?: \\p{L}+){0,2}|(?:\\d+ )?comments?',
  'reviews?|related \\p{L}+|share(?: this.*)?|leave a (?:comment|reply|review).*|more recipes|you (?:may|might) also.*',
  'did you make.*|video|(?:special )?equipment|commentaires|comentarios|kommentare',
];

/** Matches a line that starts with one of the headings and has at most a short qualifier, such as "(serves 4)". */
function createHeadingPattern(headings, qualifier) {
  return new RegExp(`^[^\\p{L}\\d]*(?:the |les )?(?:${headings.join('|')})(?!\\p{L})${qualifier}$`, 'iu');
}

const SECTION_PATTERNS = [
  ['ingredients', createHeadingPattern(INGREDIENT_HEADINGS, '[^.]*')],
  ['steps', createHeadingPattern(STEP_HEADINGS, '(?: (?:for|de|du|van|method|steps)\\b[^.\\d]*)?[^\\p{L}\\d]*')],
  ['closing', createHeadingPattern(CLOSING_HEADINGS, '[^\\p{L}\\d.]*')],
];

/** Returns the section that a line opens ('ingredients', 'steps' or 'closing'), or null for any other line. */
export function getSectionType(line) {
  if (line.length > MAX_HEADING_LENGTH) {
    return null;
  }
  return SECTION_PATTERNS.find(([, pattern]) => pattern.test(line))?.[0] ?? null;
}

/** Returns whether a line of an ingredient list names a group, such as "For the sauce:", instead of an ingredient. */
export function isIngredientGroupHeading(line) {
  return line.length <= MAX_HEADING_LENGTH && /^(?:\D+:|for the [^\d:,]+|to serve|to garnish|for serving)$/i.test(line);
}
