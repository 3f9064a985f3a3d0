/** Keeps emails, tokens, addresses, URLs and bodies out of the log. */
export const LOG_SERIALIZERS = {
  req: (request) => ({ method: request.method, route: request.routeOptions?.url }),
  res: (reply) => ({ statusCode: reply.statusCode }),
  // The messages of PostgreSQL and SMTP errors quote their input, so only the code and the stack frames are logged.
  err: (error) => ({ type: error.name, code: error.code, frames: listStackFrames(error) }),
};

function listStackFrames({ stack = '', message }) {
  return stack.replace(message, '').match(/(?<=^ +at ).+/gm);
}
