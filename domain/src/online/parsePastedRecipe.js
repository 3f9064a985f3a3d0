import { classifyMeals } from './classifyMeals.js';
import { parseStepLines } from './parseStepLines.js';
import { findMinutes, findServings, parseDurationText } from './recipeFacts.js';
import { hasLeadingAmount, isInstructionLine, parseIngredientLines, stripListMarker } from './recipeText.js';
import { getSectionType } from './sectionHeadings.js';

const MAX_FACT_LINE_LENGTH = 80;
const MARKDOWN_EMPHASIS = /^#+ |\*\*/g;
const FACT_LABEL =
  /^\W*(?:serves|servings?|portions?|yields?|makes|total|ready|takes|time|prep|cook|\d+ (?:servings|portions))/i;

function isFactLine(line) {
  return (
    line.length <= MAX_FACT_LINE_LENGTH && FACT_LABEL.test(line) && Boolean(findServings(line) ?? findMinutes(line))
  );
}

/**
 * Returns the section of a line that is not a heading. A section without a heading starts at its first typical line.
 */
function inferSection(line, section, headedSections) {
  const isListed = hasLeadingAmount(line) || stripListMarker(line) !== line;
  if (section === 'introduction' && !headedSections.has('ingredients') && isListed) {
    return 'ingredients';
  }
  if (section === 'ingredients' && !headedSections.has('steps') && isInstructionLine(line)) {
    return 'steps';
  }
  return section;
}

function groupLinesBySection(lines) {
  const headedSections = new Set(lines.map(getSectionType));
  const linesBySection = { introduction: [], ingredients: [], steps: [], closing: [] };
  let section = 'introduction';
  for (const line of lines) {
    const headedSection = getSectionType(line);
    section = headedSection ?? inferSection(line, section, headedSections);
    if (!headedSection) {
      linesBySection[section].push(line);
    }
  }
  return linesBySection;
}

/** Returns the Recipe draft in text copied from a page, message or note, or null when it lists no ingredients. */
export function parsePastedRecipe(text) {
  const lines = text
    .split(/[\r\n]+/)
    .map((line) => line.replace(/\s+/g, ' ').trim().replace(MARKDOWN_EMPHASIS, ''))
    .filter(Boolean);
  const facts = lines.filter(isFactLine).join('\n');
  const { introduction, ingredients, steps } = groupLinesBySection(lines.filter((line) => !isFactLine(line)));
  const draft = {
    source: 'imported',
    title: introduction[0] ?? '',
    minutes: findMinutes(facts) ?? parseDurationText(facts),
    servings: findServings(facts),
    ingredients: parseIngredientLines(ingredients),
    steps: parseStepLines(steps),
  };
  return draft.ingredients.length > 0 ? { ...draft, meals: classifyMeals(draft) } : null;
}
