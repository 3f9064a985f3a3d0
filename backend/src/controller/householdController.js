import { joinRequestSchema } from '@thyme-left/domain/account';
import { createHousehold, getHousehold, leaveHousehold, removeMember } from '../handler/householdHandler.js';
import { createInvite, joinHousehold } from '../handler/inviteHandler.js';
import { memberParamsSchema } from '../validation/householdSchemas.js';
import { requireFeature, requireSession } from './guards.js';

export function registerHouseholdRoutes(server, services) {
  server.get('/household', { preParsing: requireSession }, async ({ session }) => ({
    household: await getHousehold(services, session),
  }));

  server.post('/household', { preParsing: requireFeature('householdSync') }, async ({ session }) => ({
    household: await createHousehold(services, session),
  }));

  server.post('/household/invites', { preParsing: requireFeature('householdSync') }, ({ session }) =>
    createInvite(services, session),
  );

  server.post(
    '/household/membership',
    { preParsing: requireSession, schema: { body: joinRequestSchema } },
    async ({ session, body }) => ({ household: await joinHousehold(services, session, body.code) }),
  );

  server.delete('/household/membership', { preParsing: requireSession }, async ({ session }, reply) => {
    await leaveHousehold(services, session);
    return reply.code(204).send();
  });

  server.delete(
    '/household/members/:userId',
    { preParsing: requireSession, schema: { params: memberParamsSchema } },
    async ({ session, params }) => ({ household: await removeMember(services, session, params.userId) }),
  );
}
