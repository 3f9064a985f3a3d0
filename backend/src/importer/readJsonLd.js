import { attempt } from 'es-toolkit';
import { DomUtils } from 'htmlparser2';
import { jsonrepair } from 'jsonrepair';
import { hasSchemaType, toArray } from './schemaValues.js';

const MAX_REPAIRED_LENGTH = 200_000;

/** Parses a script's JSON, repairing raw line breaks, trailing commas and the like. Returns null when that fails. */
function parseScript(script) {
  const text = DomUtils.textContent(script);
  const [syntaxError, value] = attempt(() => JSON.parse(text));
  if (!syntaxError || text.length > MAX_REPAIRED_LENGTH) {
    return value;
  }
  // The slice drops CDATA markers and trailing semicolons; the brackets allow several top-level objects.
  const objects = text.slice(text.indexOf('{'), text.lastIndexOf('}') + 1);
  const [, repairedValue] = attempt(() => JSON.parse(jsonrepair(`[${objects}]`)));
  return repairedValue;
}

/** Returns every object and array nested in value, breadth first. */
function listNodes(value) {
  const nodes = [value];
  for (const node of nodes) {
    for (const child of Object.values(node)) {
      if (typeof child === 'object' && child !== null) {
        nodes.push(child);
      }
    }
  }
  return nodes;
}

/** Returns the schema.org Recipes in a page's JSON-LD, with their references to graph nodes resolved. */
export function readJsonLdRecipes({ elements }) {
  const scripts = elements.filter(({ name, attribs }) => name === 'script' && /ld\+json/i.test(attribs.type));
  const nodes = listNodes(scripts.map(parseScript));
  const definitions = nodes.filter((node) => node['@id'] && node['@type']);
  const definitionsById = new Map(definitions.map((node) => [node['@id'], node]));
  const resolveReferences = (value) => toArray(value).map((node) => definitionsById.get(node['@id']) ?? node);

  return nodes
    .filter((node) => hasSchemaType(node, 'Recipe'))
    .map((recipe) => ({ ...recipe, image: resolveReferences(recipe.image), author: resolveReferences(recipe.author) }));
}
