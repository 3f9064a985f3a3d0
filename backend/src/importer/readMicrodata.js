import { hasSchemaType } from './schemaValues.js';
import { listTextLines, MAX_LINES_PER_LIST_ITEM } from './textLines.js';

const MAX_RECIPE_COUNT = 5;
const MAX_PROPERTY_DEPTH = 4;
const URL_PROPERTIES = new Set(['image', 'url', 'contentUrl', 'license']);
const INGREDIENT_PROPERTIES = new Set(['recipeIngredient', 'ingredients']);

function isItem(element) {
  return 'itemscope' in element.attribs || 'itemtype' in element.attribs;
}

function readText(element, property) {
  const lines = listTextLines(element);
  const isList =
    lines.length > MAX_LINES_PER_LIST_ITEM || lines.some((line) => line.listItem && line.listItem !== element);
  const separator = INGREDIENT_PROPERTIES.has(property) && !isList ? ' ' : '\n';
  return lines.map((line) => line.text).join(separator);
}

function readValue(element, property, depth) {
  if (isItem(element)) {
    return { text: readText(element, property), ...readItem(element, depth) };
  }
  const { content, datetime, src, href } = element.attribs;
  const url = URL_PROPERTIES.has(property) ? (src ?? href) : null;
  return content || datetime || url || readText(element, property);
}

/** Adds the properties under parent to properties. depth counts the enclosing property elements. */
function collectProperties(parent, properties, depth) {
  const children = depth < MAX_PROPERTY_DEPTH ? parent.children.filter((child) => child.attribs) : [];
  for (const child of children) {
    const names = child.attribs.itemprop?.trim().split(/\s+/) ?? [];
    const value = names.length > 0 ? readValue(child, names[0], depth + 1) : null;
    for (const name of names) {
      properties[name] ??= [];
      properties[name].push(value);
    }
    if (!isItem(child)) {
      collectProperties(child, properties, names.length > 0 ? depth + 1 : depth);
    }
  }
}

function readItem(element, depth) {
  const properties = Object.create(null);
  collectProperties(element, properties, depth);
  return properties;
}

/** Returns the schema.org Recipes in a page's microdata, in the shape of their JSON-LD. */
export function readMicrodataRecipes({ elements }) {
  return elements
    .filter(({ attribs }) => attribs.itemtype && hasSchemaType({ '@type': attribs.itemtype }, 'Recipe'))
    .slice(0, MAX_RECIPE_COUNT)
    .map((element) => readItem(element, 0));
}
