import { ApiRequestError } from '../../src/services/apiClient';
import { saveItem } from '../support/householdPhones';
import { startTestRuntime } from '../support/testRuntime';

const HOUSEHOLD = { id: 'household', members: [] };

let phone;
let pullPage;
let pushBatch;

beforeEach(async () => {
  phone = await startTestRuntime();
  jest.useFakeTimers();
  const { apiClient, clock } = phone.services;
  pullPage = jest.fn(async () => ({ records: [], cursor: 0, hasMore: false, serverTime: clock.now().toISOString() }));
  pushBatch = jest.spyOn(apiClient, 'post').mockResolvedValue({ rejected: [] });
  jest
    .spyOn(apiClient, 'get')
    .mockImplementation(async (url) => (url === '/sync/pull' ? pullPage() : { household: HOUSEHOLD }));
});
afterEach(() => jest.useRealTimers());

async function enableSync() {
  await phone.actions.account.startSession({ token: 'token', user: { id: 'ada', email: 'ada@example.com' } });
  await phone.actions.household.enableSync(HOUSEHOLD, { addsOwnItems: true });
  await jest.advanceTimersByTimeAsync(0);
}

async function countPullsDuring(durationMs) {
  pullPage.mockClear();
  await jest.advanceTimersByTimeAsync(durationMs);
  return pullPage.mock.calls.length;
}

test('makes no request without an account', async () => {
  await saveItem(phone, 'milk');
  phone.services.clock.advance({ days: 1 });

  await jest.advanceTimersByTimeAsync(600_000);

  expect(phone.services.apiClient.get).not.toHaveBeenCalled();
  expect(pushBatch).not.toHaveBeenCalled();
});

test('pushes a burst of changes in one request within half a second', async () => {
  await enableSync();

  await saveItem(phone, 'milk');
  await saveItem(phone, 'rice');
  await jest.advanceTimersByTimeAsync(500);

  expect(pushBatch.mock.calls).toMatchObject([['/sync/push', { records: [{ id: 'milk' }, { id: 'rice' }] }]]);
});

test('pulls every 30 seconds', async () => {
  await enableSync();

  expect(await countPullsDuring(61_000)).toBe(2);
});

test('pulls at once and then every 2 seconds while a live screen is open', async () => {
  await enableSync();

  phone.stores.account.setState({ liveScreenCount: 1 });

  expect(await countPullsDuring(5000)).toBe(3);
});

test('doubles the delay after each failure, up to about 5 minutes', async () => {
  pullPage.mockRejectedValue(new ApiRequestError({ code: 'unreachable' }));
  await enableSync();

  // The retries come after 1, 3, 7 and 15 seconds, each up to a quarter later.
  expect(await countPullsDuring(20_000)).toBe(4);
  await jest.advanceTimersByTimeAsync(3_600_000);
  expect(await countPullsDuring(380_000)).toBeGreaterThan(0);
});

test('waits for the retry delay of a rate limit', async () => {
  pullPage.mockRejectedValue(new ApiRequestError({ code: 'rate_limited', retryAfterSeconds: 40 }));
  await enableSync();

  expect([await countPullsDuring(39_000), await countPullsDuring(2000)]).toEqual([0, 1]);
});

test('sends nothing offline and syncs at once on reconnecting', async () => {
  await enableSync();
  phone.services.networkMonitor.setOnline(false);
  await saveItem(phone, 'milk');
  expect(await countPullsDuring(60_000)).toBe(0);

  phone.services.networkMonitor.setOnline(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(pushBatch).toHaveBeenCalledTimes(1);
});
