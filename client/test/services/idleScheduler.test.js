import { createIdleScheduler } from '../../src/services/idleScheduler';

const HANDLE = 7;

beforeEach(() => {
  globalThis.requestIdleCallback = jest.fn(() => HANDLE);
  globalThis.cancelIdleCallback = jest.fn();
});

test('runs a callback, without the idle deadline, when the thread is idle', () => {
  const callback = jest.fn();
  createIdleScheduler().schedule(callback);

  const [reportIdle] = requestIdleCallback.mock.calls[0];
  reportIdle({ didTimeout: false });

  expect(callback.mock.calls).toEqual([[]]);
});

test('cancels a callback by its handle', () => {
  const cancelCallback = createIdleScheduler().schedule(jest.fn());

  cancelCallback();

  expect(cancelIdleCallback).toHaveBeenCalledWith(HANDLE);
});
