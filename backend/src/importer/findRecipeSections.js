import { getSectionType, hasLeadingAmount, isInstructionLine } from '@thyme-left/domain/online';
import { getUnitKind, parseIngredientLine } from '@thyme-left/domain/units';
import { maxBy, partition, takeWhile } from 'es-toolkit';

const MAX_SECTION_LINE_COUNT = 100;
const MAX_CANDIDATE_COUNT = 50;
const MAX_LIST_GAP = 2;
const MIN_MEASURE_COUNT_WITHOUT_HEADING = 2;

function listIndexes(lines, predicate) {
  return [...lines.keys()].filter((index) => predicate(lines[index], lines[index - 1])).slice(0, MAX_CANDIDATE_COUNT);
}

function countAmounts(lines) {
  return lines.filter((line) => line.hasAmount).length;
}

/** Returns whether a line has a mass or volume, which distinguishes "2 cups rice" from "10 best films". */
function hasMeasure(line) {
  return ['mass', 'volume'].includes(getUnitKind(parseIngredientLine(line.text).unit));
}

/** Returns the lines from startIndex to the next heading of another section type. */
function takeSection(lines, startIndex, sectionType) {
  const followingLines = lines.slice(startIndex, startIndex + MAX_SECTION_LINE_COUNT);
  return takeWhile(followingLines, (line) => !line.sectionType || line.sectionType === sectionType);
}

/** Returns the items of the first list in lines. The list continues across subheadings. */
function takeListItems(lines) {
  const listLines = lines.slice(lines.findIndex((line) => line.isListItem));
  const isListContinued = (_, index) =>
    listLines.slice(index, index + MAX_LIST_GAP + 1).some((line) => line.isListItem);
  return takeWhile(listLines, isListContinued).filter((line) => line.isListItem && !line.sectionType);
}

function isBodyText(line) {
  return !line.headingLevel && !line.sectionType;
}

/** Returns the ingredient lines from startIndex. A sentence ends them, unless it is in the middle of a list. */
function takeIngredientLines(lines, startIndex) {
  const sectionLines = takeWhile(
    takeSection(lines, startIndex, 'ingredients'),
    (line) => !isInstructionLine(line.text) || (line.isListItem && lines[line.index - 1]?.isListItem),
  );
  const [listItems, paragraphs] = partition(sectionLines.filter(isBodyText), (line) => line.isListItem);
  const isList = listItems.length > 0 && countAmounts(listItems) >= countAmounts(paragraphs);
  return isList ? takeListItems(sectionLines) : paragraphs;
}

/** Returns the ingredient section with the most amounts or, without such a heading, the list with the most amounts. */
function findIngredientLines(lines) {
  const selectBestLines = (indexes) =>
    maxBy(
      indexes.map((index) => takeIngredientLines(lines, index)),
      countAmounts,
    ) ?? [];
  const headedLines = selectBestLines(listIndexes(lines, (line) => line.sectionType === 'ingredients'));
  if (headedLines.some((line) => /\d/.test(line.text))) {
    return headedLines;
  }
  const isListStart = (line, previousLine) =>
    line.isListItem ? !previousLine?.isListItem : line.hasAmount && !previousLine?.hasAmount;
  const listLines = selectBestLines(listIndexes(lines, isListStart));
  return listLines.filter(hasMeasure).length >= MIN_MEASURE_COUNT_WITHOUT_HEADING ? listLines : headedLines;
}

function takeHeadedStepLines(lines, headingIndex) {
  const { headingLevel = 0 } = lines[headingIndex];
  const sectionLines = takeWhile(
    takeSection(lines, headingIndex + 1, 'steps'),
    (line) => !line.headingLevel || line.headingLevel > headingLevel,
  );
  const isList = sectionLines.slice(0, MAX_LIST_GAP + 1).some((line) => line.isListItem);
  return isList ? takeListItems(sectionLines) : sectionLines.filter(isBodyText);
}

/** Returns the first method section that contains a sentence or, without one, the sentences after the ingredients. */
function findStepLines(lines, ingredientEndIndex) {
  const [laterIndexes, earlierIndexes] = partition(
    listIndexes(lines, (line) => line.sectionType === 'steps'),
    (index) => index >= ingredientEndIndex,
  );
  const isSentence = (line) => isBodyText(line) && isInstructionLine(line.text);
  const candidates = [...laterIndexes, ...earlierIndexes].map((index) => takeHeadedStepLines(lines, index));
  const followingSentences = takeSection(lines, ingredientEndIndex, 'steps').filter(isSentence);
  return [...candidates, followingSentences].find((stepLines) => stepLines.some(isSentence)) ?? candidates[0] ?? [];
}

/** Finds the texts of a recipe's ingredients and steps in lines of { text, isListItem?, headingLevel? }. */
export function findRecipeSections(textLines) {
  const lines = textLines.map((line, index) => ({
    ...line,
    index,
    sectionType: getSectionType(line.text),
    hasAmount: hasLeadingAmount(line.text),
  }));
  const ingredientLines = findIngredientLines(lines);
  const stepLines = findStepLines(lines, (ingredientLines.at(-1)?.index ?? lines.length) + 1);
  return { ingredientLines: ingredientLines.map((line) => line.text), stepLines: stepLines.map((line) => line.text) };
}
