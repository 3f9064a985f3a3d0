import { randomUUID } from 'node:crypto';
import formBody from '@fastify/formbody';
import { codeRequestSchema, verifyRequestSchema } from '@thyme-left/domain/account';
import { deleteAccountWithCode } from '../handler/accountHandler.js';
import { sendCode } from '../handler/signInCodeHandler.js';
import { renderCodeStep, renderDeletedStep, renderEmailStep } from '../view/deletionPage.js';
import { reportError } from './errorResponses.js';
import { getClientAddress } from './getClientAddress.js';

/** Serves the web page on which an account can be deleted without the app, as Google Play requires. */
export function registerDeletionPageRoutes(server, services) {
  server.register(formBody);

  server.get('/account/delete', (request, reply) => sendPage(reply, renderEmailStep({})));

  server.post(
    '/account/delete',
    {
      schema: { body: codeRequestSchema.pick({ email: true }) },
      errorHandler: createFormErrorHandler(renderEmailStep),
    },
    async (request, reply) => {
      const form = { email: request.body.email, requestId: randomUUID() };
      await sendCode(services, { ...form, purpose: 'deleteAccount', clientAddress: getClientAddress(request) });
      return sendPage(reply, renderCodeStep(form));
    },
  );

  server.post(
    '/account/confirm-deletion',
    { schema: { body: verifyRequestSchema }, errorHandler: createFormErrorHandler(renderCodeStep) },
    async (request, reply) => {
      await deleteAccountWithCode(services, request.body);
      return sendPage(reply, renderDeletedStep());
    },
  );
}

function sendPage(reply, html) {
  return reply.type('text/html; charset=utf-8').send(html);
}

/** Renders the step again with the submitted values and the error. */
function createFormErrorHandler(renderStep) {
  return (error, request, reply) => {
    const { statusCode, code } = reportError(error, request);
    return sendPage(reply.code(statusCode), renderStep(request.body ?? {}, code));
  };
}
