import { create } from 'axios';
import { decodeBuffer } from 'encoding-sniffer';
import { RequestFilteringHttpAgent, RequestFilteringHttpsAgent } from 'request-filtering-agent';
import { RecipeImportError } from './RecipeImportError.js';

const TIMEOUT_MS = 10_000;
const MAX_BYTES = 10 * 1024 * 1024;
const MAX_REDIRECT_COUNT = 5;
const ALLOWED_PROTOCOLS = ['http:', 'https:'];
const REQUEST_HEADERS = {
  Accept: 'text/html,application/xhtml+xml',
  'User-Agent': 'Mozilla/5.0 (compatible; ThymeLeft/1.0; recipe import)',
};

/**
 * Returns fetchPage(url), which resolves to { html, url } with the URL after redirects, or rejects with
 * RecipeImportError. The agents check the address of each connection after DNS resolution, so neither a redirect nor a
 * host name can lead to a private address. agentOptions are those of request-filtering-agent and http.Agent.
 */
export function createPageFetcher({ timeoutMs = TIMEOUT_MS, maxBytes = MAX_BYTES, agentOptions = {} } = {}) {
  const httpClient = create({
    httpAgent: new RequestFilteringHttpAgent(agentOptions),
    httpsAgent: new RequestFilteringHttpsAgent(agentOptions),
    proxy: false,
    headers: REQUEST_HEADERS,
    maxContentLength: maxBytes,
    maxRedirects: MAX_REDIRECT_COUNT,
    responseType: 'arraybuffer',
  });

  return async function fetchPage(url) {
    const { protocol } = new URL(url);
    if (!ALLOWED_PROTOCOLS.includes(protocol)) {
      throw new RecipeImportError(`protocol must be http: or https:, received ${protocol}`);
    }
    // The timeout option of axios does not bound a slow response body.
    const signal = AbortSignal.timeout(timeoutMs);
    try {
      const { data, headers, request } = await httpClient.get(url, { signal });
      const charset = /charset="?([\w-]+)/i.exec(headers['content-type'])?.[1];
      const html = decodeBuffer(data, { transportLayerEncodingLabel: charset, defaultEncoding: 'utf-8' });
      return { html, url: request.res.responseUrl };
    } catch (error) {
      const message = signal.aborted ? `response exceeds timeoutMs=${timeoutMs}` : error.message;
      throw new RecipeImportError(message, { cause: error });
    }
  };
}
