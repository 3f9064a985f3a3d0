import { findMinutes, findServings } from '@thyme-left/domain/online';
import { findRecipeSections } from './findRecipeSections.js';
import { listTextLines, MAX_LINES_PER_LIST_ITEM } from './textLines.js';

/** Returns one line for each list item. An item of many lines is page layout, and its lines stay separate. */
function mergeListItems(lines) {
  const groups = [];
  for (const line of lines) {
    if (line.listItem && line.listItem === groups.at(-1)?.[0].listItem) {
      groups.at(-1).push(line);
    } else {
      groups.push([line]);
    }
  }
  return groups.flatMap((group) => {
    if (group[0].listItem && group.length <= MAX_LINES_PER_LIST_ITEM) {
      return { text: group.map((line) => line.text).join(' '), isListItem: true };
    }
    return group.map(({ text, block }) => ({ text, headingLevel: Number(/^h(\d)$/.exec(block.name)?.[1] ?? 0) }));
  });
}

/** Returns the schema.org properties of a recipe that is marked only by ingredient and method headings. */
export function readHeadedRecipe({ root }) {
  const lines = mergeListItems(listTextLines(root));
  const sections = findRecipeSections(lines);
  const text = lines.map((line) => line.text).join('\n');
  return {
    recipeIngredient: sections.ingredientLines,
    recipeInstructions: sections.stepLines,
    recipeYield: findServings(text),
    totalTime: findMinutes(text),
  };
}
