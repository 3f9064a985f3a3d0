import { createErrorMonitor } from '../../src/services/errorMonitor';

test("finishes the listener before it calls React Native's handler", async () => {
  const calls = [];
  ErrorUtils.setGlobalHandler(() => calls.push('default handler'));
  createErrorMonitor().subscribe(async () => {
    await Promise.resolve();
    calls.push('listener');
  });

  await ErrorUtils.getGlobalHandler()(new Error('uncaught'), true);

  expect(calls).toEqual(['listener', 'default handler']);
});
