import rateLimit from '@fastify/rate-limit';

/** Returns the client's IPv4 address or its IPv6 /64 prefix, since one client can use any address of that prefix. */
export function getClientAddress(request) {
  return rateLimit.normalizeIP(request.ip);
}
