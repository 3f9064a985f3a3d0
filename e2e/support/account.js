import { randomUUID } from 'node:crypto';

export function generateEmail(name = 'ada') {
  return `${name}.${randomUUID().slice(0, 6)}@example.com`;
}

/** Returns the code of the latest email that the dev backend's SMTP inbox received for email. */
export function readEmailedCode(page, email) {
  return page.evaluate(
    (recipient) =>
      window.previewControls
        .getServices()
        .apiClient.inboxStore.getState()
        .messages.find(({ to }) => to === recipient).code,
    email,
  );
}

/** Signs in with a test login, which needs no code and so does not count against the sign-in limits. */
export function signIn(page, email = generateEmail()) {
  return page.evaluate(
    async (body) => {
      const { actions, services } = window.previewControls.getRuntime();
      await actions.account.startSession(await services.apiClient.post('/dev/session', body));
      await actions.account.refreshEntitlement();
      await actions.household.refreshHousehold();
    },
    { email },
  );
}
