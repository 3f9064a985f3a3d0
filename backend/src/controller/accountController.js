import { deleteAccount } from '../handler/accountHandler.js';
import { requireSession } from './guards.js';

export function registerAccountRoutes(server, services) {
  server.get('/entitlement', { preParsing: requireSession }, ({ session }) => session.entitlement);

  server.delete('/account', { preParsing: requireSession }, async ({ session }, reply) => {
    await deleteAccount(services, session.user.email);
    return reply.code(204).send();
  });
}
