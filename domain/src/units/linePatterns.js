import { createUnitPattern } from './unitWords.js';

// Regular expression sources for the parts of an ingredient line.
export const NUMBER = '(?:\\d+ \\d+/\\d+|\\d+/\\d+|\\d+(?:\\.\\d+)?|\\.\\d+)';
export const AMOUNT = `${NUMBER}(?:(?: ?- ?|-? to |-? or )${NUMBER})?`;
export const MEASURE = createUnitPattern('mass', 'volume');
export const PACK = createUnitPattern('pack');
export const UNIT = createUnitPattern('count', 'mass', 'volume', 'pack', 'portion');
export const LENGTH = `${AMOUNT}[ -]?(?:(?:inch(?:es)?|in|cm|mm)\\b\\.?|["”])(?:[ -](?:thick|long|wide))?`;

const SIZE_WORDS = [
  'extra[ -]large|small to medium|medium to large|large|medium|small|big|tiny|thin|thick|fat|whole|fresh',
  'heaped|heaping|level|rounded|scant|generous|good|heavy|packed|metric|imperial|us|uk',
];
export const SIZE_WORD = `(?:${SIZE_WORDS.join('|')})(?:[ -]sized?)?`;

export const createRule = (source, replacement, flags = 'i') => ({ pattern: new RegExp(source, flags), replacement });
