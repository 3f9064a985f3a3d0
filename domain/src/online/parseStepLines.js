import { stripStepMarker } from './recipeText.js';

/** A longer step is split, because cooking mode shows one step on a page in large text. */
const MAX_UNSPLIT_LENGTH = 700;
/** The limit for a method that consists of one paragraph. */
const MAX_UNSPLIT_METHOD_LENGTH = 300;
const MIN_SPLIT_STEP_LENGTH = 150;
/** Paragraphs that a publisher joined without a space: "grease the tin.Put the potatoes". */
const JOINED_PARAGRAPH_END = /([\p{Ll})][.!])(?=\p{Lu}\p{Ll})/gu;
/** Requires 3 characters before the period, so that "St. Louis" and "2 oz. Parmesan" stay whole. */
const SENTENCE_END = /([^\s.]{3}[.!]) (?=\p{Lu})/gu;
const SUBHEADING = /^\p{Lu}[\p{L}'’-]*(?: [\p{L}&'’-]+){0,4}:?$/u;
const SENTENCE = /^\p{Lu}.*[.!]\)?$/u;

function splitAfter(text, endPattern) {
  return text.replace(endPattern, '$1\n').split('\n');
}

/** Joins consecutive sentences until each step has MIN_SPLIT_STEP_LENGTH characters. */
function groupSentences(paragraph) {
  const steps = [];
  for (const sentence of splitAfter(paragraph, SENTENCE_END)) {
    const isContinuation = steps.at(-1)?.length < MIN_SPLIT_STEP_LENGTH;
    steps.push(isContinuation ? `${steps.pop()} ${sentence}` : sentence);
  }
  return steps;
}

function splitLongStep(step, maxLength) {
  if (step.length <= maxLength) {
    return [step];
  }
  return splitAfter(step, JOINED_PARAGRAPH_END).flatMap((paragraph) =>
    paragraph.length > maxLength ? groupSentences(paragraph) : paragraph,
  );
}

/** Prefixes a subheading to the sentence that follows it: "Baking: Heat the oven." */
function mergeSubheadings(lines) {
  const steps = [];
  for (const line of lines) {
    const hasSubheading = SENTENCE.test(line) && SUBHEADING.test(steps.at(-1) ?? '');
    steps.push(hasSubheading ? `${steps.pop().replace(/:$/, '')}: ${line}` : line);
  }
  return steps;
}

/** Returns the steps in the lines of a method, without list markers and numbers, each short enough for one page. */
export function parseStepLines(lines) {
  const texts = lines.map(stripStepMarker).filter((text) => /\p{L}/u.test(text));
  const maxLength = texts.length === 1 ? MAX_UNSPLIT_METHOD_LENGTH : MAX_UNSPLIT_LENGTH;
  return mergeSubheadings(texts).flatMap((step) => splitLongStep(step, maxLength));
}
