import { decodeHTML } from 'entities';
import { parseHtml } from './parseHtml.js';

/** An ingredient's amount, name and note may each be a block. An element with more lines holds several items. */
export const MAX_LINES_PER_LIST_ITEM = 3;

const IGNORED_TAGS = new Set(
  'head script style noscript template svg nav button select textarea figcaption'.split(' '),
);
const BLOCK_TAGS = new Set(
  'article aside blockquote dd div dl dt footer form h1 h2 h3 h4 h5 h6 header li main ol p section summary table tr ul'.split(
    ' ',
  ),
);
const LIST_ITEM_TAGS = new Set(['li', 'tr']);
const LINE_BREAKS_OUTSIDE_TAG = /\n+(?![^<>]{0,500}>)/g;
/** The extra character in "Â½" and "Â°", which a publisher encoded as UTF-8 twice. */
const DOUBLE_ENCODING_PREFIX = /Â(?=[°®¼-¾])/g;
const HTML_TAG = /<\/?[a-z][^<>]*>/i;

/** Collapses white space and removes the characters that PostgreSQL cannot store: NUL and lone surrogates. */
export function normalizeWhitespace(text) {
  return text
    .replace(/[\s\0\u200b]{2,}|[^\S ]|[\0\u200b]/g, ' ')
    .trim()
    .toWellFormed();
}

/**
 * Returns the visible text under node as the lines that a browser would draw.
 * Each line is { text, block, listItem }: its nearest block element, and its nearest <li> or <tr>, if any.
 */
export function listTextLines(node) {
  const lines = [];
  let pendingText = '';

  function endLine(context) {
    const text = normalizeWhitespace(pendingText);
    pendingText = '';
    if (text) {
      lines.push({ text, ...context });
    }
  }

  function visitChildren(parent, context) {
    for (const child of parent.children) {
      if (child.type === 'text') {
        pendingText += child.data;
      } else if (child.name === 'br') {
        endLine(context);
      } else if (BLOCK_TAGS.has(child.name)) {
        endLine(context);
        visitBlock(child, context.listItem);
      } else if (child.children && !IGNORED_TAGS.has(child.name)) {
        pendingText += child.name === 'td' ? ' ' : '';
        visitChildren(child, context);
      }
    }
  }

  function visitBlock(block, outerListItem) {
    const context = { block, listItem: LIST_ITEM_TAGS.has(block.name) ? block : outerListItem };
    visitChildren(block, context);
    endLine(context);
  }

  visitBlock(node, null);
  return lines;
}

/** Returns the plain lines of a string that may contain tags and entities, which publishers often escape twice. */
export function splitPlainLines(markup) {
  const text = decodeHTML(decodeHTML(markup)).replace(DOUBLE_ENCODING_PREFIX, '');
  if (HTML_TAG.test(text)) {
    return listTextLines(parseHtml(text.replaceAll(LINE_BREAKS_OUTSIDE_TAG, '<br>')).root).map((line) => line.text);
  }
  return text.split('\n').map(normalizeWhitespace).filter(Boolean);
}
