import { Linking, Platform } from 'react-native';
import { createBilling } from '../../src/services/billing';

test.each(['getEntitlement', 'restore'])('%s reports no purchase', async (method) => {
  expect((await createBilling()[method]()).active).toBe(false);
});

test('refuses a purchase', async () => {
  await expect(createBilling().purchase('yearly')).rejects.toMatchObject({ code: 'store_unavailable' });
});

test.each([
  ['ios', 'https://apps.apple.com/account/subscriptions'],
  ['android', 'https://play.google.com/store/account/subscriptions'],
])("opens the store's subscriptions on %s", async (platform, expectedUrl) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await createBilling().manage();

  expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
});
