import { SIGN_IN_CODE_MINUTES } from '@thyme-left/domain/account';

const INSTRUCTION_BY_PURPOSE = {
  signIn: 'Enter this code in Thyme Left to sign in:',
  deleteAccount: 'Enter this code to delete your Thyme Left account for good:',
};

export function renderCodeEmail(purpose, code) {
  return {
    subject: `${code} is your Thyme Left code`,
    text: [
      INSTRUCTION_BY_PURPOSE[purpose],
      code,
      `It works once, for the next ${SIGN_IN_CODE_MINUTES} minutes. Don't share it with anyone.`,
      "If you didn't ask for it, you can ignore this email.",
    ].join('\n\n'),
  };
}
