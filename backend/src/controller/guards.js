import { assertFeature } from '../handler/entitlementHandler.js';
import { authenticateToken } from '../handler/sessionHandler.js';

/**
 * Sets request.session, or responds with 401. As a preParsing hook it runs after the rate limit and before the body is
 * read.
 */
export async function requireSession(request) {
  const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
  request.session = await authenticateToken(request.server.services, token);
}

/** Returns a hook that also responds with 403 unless the user has feature, a key of PAID_FEATURES. */
export function requireFeature(feature) {
  return async (request) => {
    await requireSession(request);
    assertFeature(request.session, feature);
  };
}
