import { DomUtils } from 'htmlparser2';
import { listTextLines, normalizeWhitespace } from './textLines.js';

const MAX_HEADING_COUNT = 20;
const SITE_NAME_SEPARATOR = / [|–—•·»-] /;

function readMetaContent(elements, property) {
  return elements.find(({ name, attribs }) => name === 'meta' && (attribs.property ?? attribs.name) === property)
    ?.attribs.content;
}

/** Returns the heading that the document's title starts with, or else that title without the site's name. */
function readTitle(elements) {
  const titleElement = elements.find(({ name }) => name === 'title');
  const documentTitle = normalizeWhitespace(
    readMetaContent(elements, 'og:title') || DomUtils.textContent(titleElement ?? []),
  );
  const siteName = readMetaContent(elements, 'og:site_name');
  const headings = elements
    .filter(({ name }) => name === 'h1')
    .slice(0, MAX_HEADING_COUNT)
    .map((heading) => listTextLines(heading)[0]?.text)
    .filter((heading) => heading && heading !== siteName);
  const matchingHeading = headings.find((heading) => documentTitle.toLowerCase().includes(heading.toLowerCase()));
  return matchingHeading || documentTitle.split(SITE_NAME_SEPARATOR)[0] || headings[0];
}

/** Returns the schema.org properties that any page has: its title, preview image and publisher. */
export function readPageMetadata({ elements }) {
  return {
    name: readTitle(elements),
    image: readMetaContent(elements, 'og:image'),
    publisher: readMetaContent(elements, 'og:site_name'),
  };
}
