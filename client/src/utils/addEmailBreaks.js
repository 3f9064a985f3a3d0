const ZERO_WIDTH_SPACE = '\u200b';

/** Allows a line break before the "@" of email and after each dot of its local part. Use it only for display. */
export function addEmailBreaks(email) {
  const [localPart, ...domain] = email.split('@');
  return [localPart.replaceAll('.', `.${ZERO_WIDTH_SPACE}`), ...domain].join(`${ZERO_WIDTH_SPACE}@`);
}
