import { createTestServices, saveRows, startTestRuntime } from '../support/testRuntime';

function getProfile(runtime) {
  return runtime.stores.profile.getState().profile;
}

test('keeps the profile after a restart', async () => {
  const firstRun = await startTestRuntime({ profile: { householdSize: 5, theme: 'dark' } });
  firstRun.stop();
  await firstRun.database.waitUntilIdle();

  const secondRun = await startTestRuntime({ services: firstRun.services });

  expect(getProfile(secondRun)).toMatchObject({ householdSize: 5, theme: 'dark' });
});

test("takes the currency from the device's locale until the user sets one", async () => {
  const services = createTestServices();
  services.locale = { ...services.locale, profileDefaults: { currency: 'EUR' } };

  const runtime = await startTestRuntime({ services });

  expect(getProfile(runtime).currency).toBe('EUR');
});

test("adds a household member's shared allergies to the user's own", async () => {
  const runtime = await startTestRuntime({ profile: { allergies: ['peanuts'] } });

  await saveRows(runtime, { sharedAllergies: [{ id: 'member', allergies: ['milk'], avoidedFoods: [] }] });

  expect(getProfile(runtime).allergies).toEqual(['peanuts', 'milk']);
});
