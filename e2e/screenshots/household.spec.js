import { generateEmail, signIn } from '../support/account.js';
import { captureState } from '../support/captureState.js';
import { advanceClock, getVisibleText, navigateToRoute, pressControl, saveRows, typeText } from '../support/preview.js';

const HOUSEHOLD = { scenario: 'empty', route: 'Household', hasPlus: true };
const JOIN = { route: 'JoinHousehold' };
const LONG_NAME = 'maximiliana.featherstonehaugh.von.und.zu.liechtenstein.junior';

/** Creates a household with two more members. */
async function createHousehold(page) {
  await signIn(page);
  await page.evaluate(
    async (emails) => {
      const {
        actions,
        services: { apiClient },
      } = window.previewControls.getRuntime();
      await actions.household.createHousehold();
      for (const email of emails) {
        const { token } = await apiClient.post('/dev/session', { email });
        const options = { headers: { Authorization: `Bearer ${token}` } };
        await apiClient.post('/household/membership', await actions.household.createInvite(), options);
      }
      await actions.household.refreshHousehold();
      await actions.household.synchronizeChanges();
    },
    [generateEmail('sam'), generateEmail(LONG_NAME)],
  );
}

/** Deletes url as the user's other phone would, and then syncs. */
async function syncAfterDeleting(page, url) {
  await createHousehold(page);
  await page.evaluate(async (deletedUrl) => {
    const { actions, services } = window.previewControls.getRuntime();
    await services.apiClient.delete(deletedUrl);
    await actions.household.synchronizeChanges();
  }, url);
}

/** Syncs a new pantry item while the API client answers as the server does for a household at its storage limit. */
async function syncWithFullStorage(page) {
  await createHousehold(page);
  await page.evaluate(async () => {
    const { actions, services } = window.previewControls.getRuntime();
    const { get } = services.apiClient;
    services.apiClient.get = async (...request) => ({ ...(await get(...request)), isStorageFull: true });
    services.apiClient.post = async (url, { records }) => ({
      rejected: records.map((record, index) => ({ index, code: 'storage_full' })),
    });
    await actions.pantry.addItems([{ name: 'Milk' }]);
    await actions.household.synchronizeChanges();
  });
  await getVisibleText(page, 'Your household is out of room').waitFor();
}

captureState('signed-out', HOUSEHOLD);
captureState('former-allergies', HOUSEHOLD, (page) =>
  saveRows(page, 'sharedAllergies', [{ id: 'formerHouseholds', allergies: ['sesame'], avoidedFoods: ['Kiwi'] }]),
);
captureState('setup', HOUSEHOLD, (page) => signIn(page));
captureState('create', HOUSEHOLD, async (page) => {
  await signIn(page);
  await pressControl(page, 'Turn on sync');
});
captureState('synced', { ...HOUSEHOLD, height: 1300 }, createHousehold);
captureState('settings-rows', { ...HOUSEHOLD, route: 'Settings' }, createHousehold);
captureState('invite', HOUSEHOLD, async (page) => {
  await createHousehold(page);
  await pressControl(page, 'Invite someone');
  await getVisibleText(page, 'Send invite').waitFor();
});
captureState('remove-member', HOUSEHOLD, async (page) => {
  await createHousehold(page);
  await pressControl(page, /^Remove maximiliana/);
});
captureState('close', HOUSEHOLD, async (page) => {
  await createHousehold(page);
  await pressControl(page, 'Close household');
});
captureState('paused', HOUSEHOLD, async (page) => {
  await createHousehold(page);
  await pressControl(page, 'Sync on this phone', 'switch');
});
captureState('offline', HOUSEHOLD, async (page) => {
  await createHousehold(page);
  await page.evaluate(async () => {
    const { actions, services } = window.previewControls.getRuntime();
    services.networkMonitor.setOnline(false);
    await actions.settings.updateProfile({ householdSize: 3, currency: 'EUR' });
  });
});
captureState('failed', HOUSEHOLD, async (page) => {
  await createHousehold(page);
  await page.evaluate(() => {
    window.previewControls.getServices().apiClient.get = () => Promise.reject(new Error('unreachable'));
  });
  await pressControl(page, 'Sync now');
});
captureState('storage-full', HOUSEHOLD, syncWithFullStorage);
captureState('list-storage-full', { ...HOUSEHOLD, route: 'Shopping' }, syncWithFullStorage);
captureState('plus-required', HOUSEHOLD, async (page) => {
  await syncAfterDeleting(page, '/dev/subscription');
  await page.evaluate(() => window.previewControls.getServices().billing.expireSubscription());
  await advanceClock(page, { minutes: 1 });
  await getVisibleText(page, 'Sync needs Plus').waitFor();
});
captureState('session-expired', HOUSEHOLD, (page) => syncAfterDeleting(page, '/auth/session'));
captureState('list-sync-stopped', { route: 'Shopping', hasPlus: true }, (page) =>
  syncAfterDeleting(page, '/auth/session'),
);
captureState('run-sync-stopped', { route: 'Shopping', hasPlus: true }, async (page) => {
  await pressControl(page, 'Start run');
  await syncAfterDeleting(page, '/auth/session');
});
captureState('prompt-sign-in', { ...HOUSEHOLD, route: 'Today' }, async (page) => {
  await syncAfterDeleting(page, '/auth/session');
  await getVisibleText(page, 'Please sign in again').waitFor();
});
captureState('prompt-removed', { ...HOUSEHOLD, route: 'Today' }, async (page) => {
  await syncAfterDeleting(page, '/household/membership');
  await getVisibleText(page, "You're no longer in the household").waitFor();
});

captureState('join', JOIN, (page) => signIn(page));
captureState('join-answered', { ...JOIN, height: 1700 }, async (page) => {
  await signIn(page);
  await typeText(page, 'Invite code', 'AAAA-2345');
  await pressControl(page, /^Use only/, 'radio');
  await pressControl(page, 'Yes', 'radio');
  await pressControl(page, 'Join household');
  await page.getByRole('alert').waitFor();
});
captureState('second-phone', HOUSEHOLD, async (page) => {
  await signIn(page);
  await page.evaluate(() => window.previewControls.getServices().apiClient.post('/household'));
  await getVisibleText(page, 'Your household is waiting').waitFor();
  await navigateToRoute(page, 'JoinHousehold');
});
