import { codeRequestSchema, verifyRequestSchema } from '@thyme-left/domain/account';
import { revokeSession, signIn } from '../handler/sessionHandler.js';
import { sendCode } from '../handler/signInCodeHandler.js';
import { getClientAddress } from './getClientAddress.js';
import { requireSession } from './guards.js';

export function registerAuthRoutes(server, services) {
  server.post('/auth/code', { schema: { body: codeRequestSchema } }, async (request, reply) => {
    await sendCode(services, { ...request.body, purpose: 'signIn', clientAddress: getClientAddress(request) });
    return reply.code(204).send();
  });

  server.post('/auth/verify', { schema: { body: verifyRequestSchema } }, (request) => signIn(services, request.body));

  server.delete('/auth/session', { preParsing: requireSession }, async (request, reply) => {
    await revokeSession(services, request.session);
    return reply.code(204).send();
  });
}
