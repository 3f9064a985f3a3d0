const SMALL_NUMBERS = `one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen
  seventeen eighteen nineteen`
  .split(/\s+/)
  .map((word, index) => [word, index + 1]);

const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety'
  .split(' ')
  .map((word, index) => [word, (index + 2) * 10]);

const COMPOUND_NUMBERS = TENS.flatMap(([tensWord, tens]) =>
  SMALL_NUMBERS.slice(0, 9).map(([onesWord, ones]) => [`${tensWord} ${onesWord}`, tens + ones]),
);

/** The amounts that a step can write in words. A phrase precedes every phrase that it starts with. */
export const AMOUNT_BY_PHRASE = new Map([
  ['three quarters of an', 0.75],
  ['a quarter of an', 0.25],
  ['quarter of an', 0.25],
  ['half an', 0.5],
  ['half a', 0.5],
  ['a half', 0.5],
  ['half', 0.5],
  ['a couple of', 2],
  ['a couple', 2],
  ...COMPOUND_NUMBERS,
  ...TENS,
  ...SMALL_NUMBERS,
  ['another', 1],
  ['an', 1],
  ['a', 1],
]);
