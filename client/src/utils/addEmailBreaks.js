import { addUrlBreaks } from './addUrlBreaks';

/** Allows a line break between the words of email. Use it only for display. */
export function addEmailBreaks(email) {
  const [localPart, ...domain] = email.split('@');
  const wrappableLocalPart = localPart.replace(/[._+]|[a-z]{4}(?=\d)/gi, '$&\u200b');
  return [wrappableLocalPart, ...domain.map(addUrlBreaks)].join('\u200b@');
}
