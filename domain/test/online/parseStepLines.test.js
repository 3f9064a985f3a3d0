import { parseStepLines } from '../../src/online/index.js';

const SENTENCE = 'Stir the sauce over a low heat until it thickens and coats the back of a wooden spoon.';
const repeatSentence = (count, separator = ' ') => Array(count).fill(SENTENCE).join(separator);

test('splits a method of one paragraph between sentences', () => {
  expect(parseStepLines([repeatSentence(5)])).toEqual([repeatSentence(2), repeatSentence(2), SENTENCE]);
});

test('splits paragraphs that were joined without a space', () => {
  expect(parseStepLines([repeatSentence(4, '')])).toEqual(Array(4).fill(SENTENCE));
});

test('keeps a step of several sentences in a method that has other steps', () => {
  const lines = [repeatSentence(5), 'Serve.'];

  expect(parseStepLines(lines)).toEqual(lines);
});

test.each(['For the sauce', 'For the sauce:'])('prefixes the subheading "%s" to its first step', (subheading) => {
  expect(parseStepLines([subheading, 'Melt the butter.'])).toEqual(['For the sauce: Melt the butter.']);
});

test('keeps short steps separate when no step has a period', () => {
  const lines = ['Boil the pasta', 'Drain it', 'Serve hot'];

  expect(parseStepLines(lines)).toEqual(lines);
});

test('drops a line without letters', () => {
  expect(parseStepLines(['[{', 'Serve.'])).toEqual(['Serve.']);
});
