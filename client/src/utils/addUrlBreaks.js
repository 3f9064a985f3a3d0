// A short host such as "example.com" fits a line at every text size, so only a label of 10 characters allows a break.
const BREAK_PATTERN = /[/_=&]+(?=\w)|[a-z\d]{10}(?=\.\w)/gi;

/** Adds a zero-width space after each separator and long host label of the URLs in text. Use it only for display. */
export function addUrlBreaks(text) {
  return text.replace(BREAK_PATTERN, '$&\u200b');
}
