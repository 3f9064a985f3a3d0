import { DomHandler, Parser } from 'htmlparser2';
import { RecipeImportError } from './RecipeImportError.js';

export const MAX_NESTING_DEPTH = 512;
export const MAX_ELEMENT_COUNT = 100_000;

/** Builds the DOM, lists its elements in document order, and stops the parser at a limit. */
class BoundedDomHandler extends DomHandler {
  elements = [];

  onopentag(name, attributes) {
    if (this.tagStack.length > MAX_NESTING_DEPTH) {
      throw new RecipeImportError(`HTML exceeds maxNestingDepth=${MAX_NESTING_DEPTH}`);
    }
    if (this.elements.length >= MAX_ELEMENT_COUNT) {
      throw new RecipeImportError(`HTML exceeds maxElementCount=${MAX_ELEMENT_COUNT}`);
    }
    super.onopentag(name, attributes);
    this.elements.push(this.tagStack.at(-1));
  }
}

/** Returns the root node of html and all of its elements in document order. */
export function parseHtml(html) {
  const handler = new BoundedDomHandler();
  new Parser(handler).end(html);
  return { root: handler.root, elements: handler.elements };
}
