import { parseStepLines } from '../online/parseStepLines.js';

/** Returns one step for each line of text if a paste added lines to previousText, and otherwise [text]. */
export function splitPastedSteps(text, previousText) {
  const lines = text.split('\n').map((line) => line.trim());
  const isPaste = text.length > previousText.length + 1 && lines.length > previousText.split('\n').length;
  return isPaste ? parseStepLines(lines) : [text];
}
