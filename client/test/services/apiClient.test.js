import { AxiosError, create } from 'axios';
import { createFakeTokenStore } from '../../../dev/fakes/fakeTokenStore';
import { createApiClient } from '../../src/services/apiClient';

const API_URL = 'https://api.example.com';
const UNAUTHORIZED = { status: 401, data: '{"error":{"code":"unauthorized","message":"Expired"}}' };

/** The adapter replaces the network, and answers each request with response. */
async function setUpClient(response = { status: 200, data: '{"ok":true}' }, apiUrl = API_URL) {
  const tokenStore = createFakeTokenStore();
  await tokenStore.setToken('secret');
  const adapter = jest.fn(async (config) => {
    if (response.status >= 400) {
      throw new AxiosError('Request failed', 'ERR_BAD_RESPONSE', config, null, { ...response });
    }
    return { ...response };
  });
  const apiClient = createApiClient({ apiUrl, tokenStore, httpClient: create({ adapter }) });
  const onError = jest.fn();
  apiClient.subscribe(onError);
  return { apiClient, adapter, tokenStore, onError };
}

test('sends the bearer token and resolves to the body', async () => {
  const { apiClient, adapter } = await setUpClient();

  expect(await apiClient.post('/import', { url: 'page' })).toEqual({ ok: true });
  expect(adapter.mock.calls[0][0]).toMatchObject({
    baseURL: API_URL,
    url: '/import',
    data: '{"url":"page"}',
    headers: { Authorization: 'Bearer secret' },
  });
});

test('omits the token from an anonymous request', async () => {
  const { apiClient, adapter } = await setUpClient();

  await apiClient.get('/barcode/12345670', { isAnonymous: true });

  expect(adapter.mock.calls[0][0].headers).not.toHaveProperty('Authorization');
});

test("rejects with the server's error code and reports it to subscribers", async () => {
  const { apiClient, onError } = await setUpClient(UNAUTHORIZED);

  await expect(apiClient.get('/entitlement')).rejects.toMatchObject({ code: 'unauthorized', status: 401 });
  expect(onError).toHaveBeenCalledTimes(1);
});

test('does not report the refusal of a token that was replaced meanwhile', async () => {
  const { apiClient, tokenStore, onError } = await setUpClient(UNAUTHORIZED);

  const request = apiClient.get('/entitlement');
  await tokenStore.setToken('new secret');

  await expect(request).rejects.toMatchObject({ status: 401 });
  expect(onError).not.toHaveBeenCalled();
});

test.each([200, 502])('treats an HTML page with status %i as an unreachable server', async (status) => {
  const { apiClient } = await setUpClient({ status, data: '<html>' });

  await expect(apiClient.get('/entitlement')).rejects.toMatchObject({ code: 'unreachable' });
});

test('sends nothing when the build has no API address', async () => {
  const { apiClient, adapter } = await setUpClient(undefined, '');

  await expect(apiClient.get('/entitlement')).rejects.toMatchObject({ code: 'not_configured' });
  expect(adapter).not.toHaveBeenCalled();
});
