import { z } from 'zod';
import { parsePastedRecipe } from './parsePastedRecipe.js';

export const MAX_URL_LENGTH = 2000;

const MAX_PASTED_TEXT_LENGTH = 20_000;

/** Returns the link in text that was typed without a scheme or shared with a message around it. */
function extractLink(text) {
  const link = /https?:\/\/[^\s<>"]*[^\s<>".,;!]/i.exec(text)?.[0];
  return link ?? (/^[a-z]+:(?!\d)/i.test(text) ? text : `https://${text}`);
}

/** The import form and the body of POST /import. */
export const importRequestSchema = z.object({
  url: z
    .string()
    .trim()
    .min(1, 'online.import.errors.urlRequired')
    .max(MAX_URL_LENGTH, 'online.import.errors.urlTooLong')
    .transform(extractLink)
    .pipe(z.url({ protocol: /^https?$/, hostname: /^[^%\s]+\.[^%\s]+$/, error: 'online.import.errors.urlInvalid' })),
});

/** The form for pasted text. Its output is { draft }. */
export const pastedRecipeSchema = z
  .object({
    text: z
      .string()
      .trim()
      .min(1, 'online.import.errors.textRequired')
      .max(MAX_PASTED_TEXT_LENGTH, 'online.import.errors.textTooLong')
      .transform(parsePastedRecipe)
      .refine((draft) => draft !== null, 'online.import.errors.noIngredients'),
  })
  .transform(({ text: draft }) => ({ draft }));
