import { z } from 'zod';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_MINUTES = 10;
export const INVITE_CODE_LENGTH = 8;
export const INVITE_CODE_HOURS = 48;
/** Omits 0, 1, I, L and O, which are easy to misread. */
export const INVITE_CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

const MAX_EMAIL_LENGTH = 254;

function createCodeSchema(alphabet, length, message) {
  return z
    .string(message)
    .overwrite((text) => text.replace(/[\s\-–]/g, '').toUpperCase())
    .regex(new RegExp(`^[${alphabet}]{${length}}$`), message);
}

export const emailSchema = z
  .string('account.errors.emailInvalid')
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH, 'account.errors.emailInvalid')
  .pipe(z.email('account.errors.emailInvalid'));

/** requestId is random and known only to the phone that requested the code. */
export const codeRequestSchema = z.object({ email: emailSchema, requestId: z.uuid() });

export const verifyRequestSchema = codeRequestSchema.extend({
  code: createCodeSchema('0-9', SIGN_IN_CODE_LENGTH, 'account.errors.codeFormat'),
});

export const joinRequestSchema = z.object({
  code: createCodeSchema(INVITE_CODE_ALPHABET, INVITE_CODE_LENGTH, 'account.errors.inviteFormat'),
});
