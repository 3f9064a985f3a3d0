import { SIGN_IN_CODE_LENGTH } from '@thyme-left/domain/account';
import { escape, isString } from 'es-toolkit';
import { renderPage } from './pageLayout.js';

const DEFAULT_ERROR = 'Something went wrong on our side. Please try again.';
const EMAIL_ERRORS = {
  invalid_request: 'Enter an email address, like name@example.com.',
  rate_limited: "That's too many codes for now. Please try again later.",
  mail_failed: "We couldn't send the email. Check the address and try again.",
};
const CODE_ERRORS = {
  invalid_request: `Enter the ${SIGN_IN_CODE_LENGTH} digits from the email.`,
  code_incorrect: "That code isn't right. Check the email and try again.",
  code_expired: 'That code has expired. Start again to get a new one.',
};

export function renderEmailStep({ email }, errorCode) {
  return renderPage(
    'Delete your account',
    `<p>This removes your email address, your sign-ins and any allergies you shared from our server. If you own a household,
       it closes and its synced pantry, lists, plans and recipes are removed too. What's on your phone stays there.</p>
     <p>It doesn't cancel a subscription. Do that in the App Store or Google Play.</p>
     <form method="post" action="delete">
       <label>Email <input name="email" type="email" autocomplete="email" value="${escapeField(email)}" required></label>
       ${renderError(EMAIL_ERRORS, errorCode)}
       <button>Email me a code</button>
     </form>`,
  );
}

export function renderCodeStep({ email, requestId }, errorCode) {
  return renderPage(
    'Check your email',
    `<p>We sent a code to ${escapeField(email)}. Deleting your account can't be undone.</p>
     <form method="post" action="confirm-deletion">
       <input name="email" type="hidden" value="${escapeField(email)}">
       <input name="requestId" type="hidden" value="${escapeField(requestId)}">
       <label>Code <input name="code" inputmode="numeric" autocomplete="one-time-code" required></label>
       ${renderError(CODE_ERRORS, errorCode)}
       <button class="danger">Delete my account</button>
     </form>
     <p><a href="delete">Start again</a></p>`,
  );
}

export function renderDeletedStep() {
  return renderPage('Your account is deleted', '<p>We no longer hold an account for that email address.</p>');
}

/** A form that failed validation can hold any type. */
function escapeField(value) {
  return isString(value) ? escape(value) : '';
}

function renderError(messages, errorCode) {
  return errorCode ? `<p role="alert">${messages[errorCode] ?? DEFAULT_ERROR}</p>` : '';
}
