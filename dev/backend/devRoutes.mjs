import { requireSession } from '@thyme-left/backend/src/controller/guards.js';
import { grantSubscription, revokeSubscription } from '@thyme-left/backend/src/handler/entitlementHandler.js';
import { createSession } from '@thyme-left/backend/src/handler/sessionHandler.js';
import { PLANS } from '@thyme-left/domain/account';
import { z } from 'zod';
import { TEST_EMAIL_SUFFIX } from './testLogins.mjs';

const LOOPBACK_ADDRESSES = ['127.0.0.1', '::1'];
const MAX_LISTED_MESSAGES = 50;

const testLoginSchema = z.object({ email: z.email().endsWith(TEST_EMAIL_SUFFIX) });

const subscriptionSchema = z.object({
  plan: z.enum(PLANS),
  trialEndsAt: z.iso.datetime().nullable(),
  expiresAt: z.iso.datetime(),
});

export function registerDevRoutes(server, services, inbox) {
  // Other machines on the LAN see only the codes of test logins.
  server.get('/dev/inbox', (request) => ({
    messages: inbox.messages
      .filter(({ to }) => LOOPBACK_ADDRESSES.includes(request.ip) || to.endsWith(TEST_EMAIL_SUFFIX))
      .slice(0, MAX_LISTED_MESSAGES),
  }));

  server.post('/dev/session', { schema: { body: testLoginSchema } }, ({ body }) => createSession(services, body.email));

  // The fake Billing reports here what a store's server notifications would report.
  server.put(
    '/dev/subscription',
    { onRequest: requireSession, schema: { body: subscriptionSchema } },
    async ({ session, body }, reply) => {
      await grantSubscription(services, { ...body, email: session.user.email });
      return reply.code(204).send();
    },
  );

  server.delete('/dev/subscription', { onRequest: requireSession }, async ({ session }, reply) => {
    await revokeSubscription(services, session.user.email);
    return reply.code(204).send();
  });
}
