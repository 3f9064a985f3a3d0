import { once } from 'node:events';
import { createServer } from 'node:http';
import { gzipSync } from 'node:zlib';
import { createPageFetcher } from '../../src/importer/createPageFetcher.js';

// Every request in this file goes to one loopback server. The guard treats its address as private, unless a test
// exempts it to let the server simulate a public site.
const LOOPBACK_ADDRESS = '127.0.0.1';
const PUBLIC_HOST = 'public.test';

let server;
let port;
let requestedPaths;
let sendResponse;

function resolveToLoopback(_hostname, options, callback) {
  callback(null, options.all ? [{ address: LOOPBACK_ADDRESS, family: 4 }] : LOOPBACK_ADDRESS, 4);
}

function fetchAsPublicPage({ allowIPAddressList = [LOOPBACK_ADDRESS], ...limits } = {}) {
  const fetchPage = createPageFetcher({ ...limits, agentOptions: { lookup: resolveToLoopback, allowIPAddressList } });
  return fetchPage(`http://${PUBLIC_HOST}:${port}/start`);
}

beforeEach(async () => {
  requestedPaths = [];
  sendResponse = (response) => response.end('page');
  server = createServer((request, response) => {
    requestedPaths.push(request.url);
    sendResponse(response, request.url);
  }).listen(0, LOOPBACK_ADDRESS);
  await once(server, 'listening');
  ({ port } = server.address());
});

afterEach(() => {
  server.close();
  server.closeAllConnections();
});

test.each([
  'http://127.0.0.1',
  'https://127.0.0.1',
  'http://2130706433',
  'http://[::ffff:127.0.0.1]',
  'http://internal.test',
  'https://internal.test',
])('refuses to connect to %s', async (origin) => {
  const fetchPage = createPageFetcher({ agentOptions: { lookup: resolveToLoopback } });

  await expect(fetchPage(`${origin}:${port}/`)).rejects.toThrow('is not allowed');
  expect(requestedPaths).toEqual([]);
});

test.each([LOOPBACK_ADDRESS, 'internal.test'])('refuses a redirect to the private host %s', async (host) => {
  const allowIPAddressList = [LOOPBACK_ADDRESS];
  sendResponse = (response) => {
    // The exemption covers the first request only.
    allowIPAddressList.pop();
    response.writeHead(302, { location: `http://${host}:${port}/private` }).end();
  };

  await expect(fetchAsPublicPage({ allowIPAddressList })).rejects.toThrow('is not allowed');
  expect(requestedPaths).toEqual(['/start']);
});

test('refuses a data URL', async () => {
  await expect(createPageFetcher()('data:text/html,page')).rejects.toThrow('protocol must be');
});

test('refuses a redirect to a data URL', async () => {
  sendResponse = (response) => response.writeHead(302, { location: 'data:text/html,page' }).end();

  await expect(fetchAsPublicPage()).rejects.toThrow(/protocol/i);
});

test('follows a public redirect and returns the final URL', async () => {
  sendResponse = (response, path) =>
    path === '/start' ? response.writeHead(301, { location: '/end' }).end() : response.end('page');

  expect(await fetchAsPublicPage()).toEqual({ html: 'page', url: `http://${PUBLIC_HOST}:${port}/end` });
});

test('stops a redirect loop', async () => {
  sendResponse = (response) => response.writeHead(302, { location: '/start' }).end();

  await expect(fetchAsPublicPage()).rejects.toThrow('redirects');
});

test('aborts a body that never ends', async () => {
  sendResponse = (response) => response.write('<html>');

  await expect(fetchAsPublicPage({ timeoutMs: 200 })).rejects.toThrow('timeoutMs=200');
});

test('applies maxBytes to the decompressed body', async () => {
  sendResponse = (response) =>
    response.writeHead(200, { 'content-encoding': 'gzip' }).end(gzipSync('a'.repeat(50_000)));

  await expect(fetchAsPublicPage({ maxBytes: 1000 })).rejects.toThrow('maxContentLength');
});

test.each([
  ['text/html; charset=ISO-8859-1', 'latin1'],
  ['text/html', 'utf8'],
])('decodes a page of type "%s"', async (contentType, encoding) => {
  sendResponse = (response) => response.writeHead(200, { 'content-type': contentType }).end('crème', encoding);

  expect((await fetchAsPublicPage()).html).toBe('crème');
});
