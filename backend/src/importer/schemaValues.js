import { MINUTES_PER_DAY, MINUTES_PER_HOUR, SECONDS_PER_MINUTE } from '@thyme-left/domain/dates';
import { MAX_URL_LENGTH, parseDurationText } from '@thyme-left/domain/online';
import { attempt } from 'es-toolkit';
import { parse as parseIsoDuration } from 'tinyduration';
import { splitPlainLines } from './textLines.js';

const MAX_LIST_DEPTH = 5;
const MAX_DURATION_LENGTH = 60;

/** Returns the values of a schema.org property, which may be absent, single or repeated. */
export function toArray(value) {
  return (Array.isArray(value) ? value : [value]).filter((entry) => entry !== null && entry !== undefined);
}

/** Returns whether node has the type, written as a term, a prefixed name or a URL. */
export function hasSchemaType(node, type) {
  return toArray(node['@type']).some(
    (name) => typeof name === 'string' && name.trim().split(/[/:]/).at(-1).toLowerCase() === type.toLowerCase(),
  );
}

/** Returns the plain lines of a property: text, an ItemList, HowToSections, HowToSteps or any mix of them. */
export function readLines(value, depth = 0) {
  if (depth > MAX_LIST_DEPTH) {
    return [];
  }
  return toArray(value).flatMap((entry) => {
    if (typeof entry !== 'object') {
      return splitPlainLines(String(entry));
    }
    const content = entry.itemListElement || entry.item || entry.text || entry['@value'] || entry.name;
    return readLines(Array.isArray(entry) ? entry : content, depth + 1);
  });
}

/** Returns the first value of a property as one line of text, or null. A node is represented by its name. */
export function readText(value) {
  const [entry] = toArray(value);
  return readLines(entry?.name ?? entry).join(' ') || null;
}

/** Returns the first number in a property such as "1,200 kcal" or "4,5 g", or null. */
export function readNumber(value) {
  const digits = /\d+(?:,\d{3}(?!\d))*(?:[.,]\d+)?/.exec(readText(value) ?? '')?.[0];
  return digits ? Number(digits.replace(/,(?=\d{3}(?!\d))/g, '').replace(',', '.')) : null;
}

/** Returns the minutes of an ISO 8601 duration, a number of minutes or text such as "1 hour", or null. */
export function readMinutes(value) {
  const text = readText(value)?.slice(0, MAX_DURATION_LENGTH) ?? '';
  const [, duration] = text.startsWith('P') ? attempt(() => parseIsoDuration(text)) : [];
  if (!duration) {
    return parseDurationText(/^\d+$/.test(text) ? `${text} min` : text);
  }
  const { days = 0, hours = 0, minutes = 0, seconds = 0 } = duration;
  const total = Math.round(days * MINUTES_PER_DAY + hours * MINUTES_PER_HOUR + minutes + seconds / SECONDS_PER_MINUTE);
  return total > 0 ? total : null;
}

/** Returns the first HTTP(S) URL of a property, resolved against baseUrl, or null. */
export function readUrl(value, baseUrl) {
  const urls = toArray(value)
    .flatMap((entry) => toArray(entry.url ?? entry.contentUrl ?? entry))
    .filter((entry) => typeof entry === 'string' && entry.trim() && URL.canParse(entry, baseUrl))
    .map((entry) => new URL(entry, baseUrl).href);
  return urls.find((url) => /^https?:/.test(url) && url.length <= MAX_URL_LENGTH) ?? null;
}
