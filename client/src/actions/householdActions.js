import { HOUSEHOLD_PROFILE_FIELDS } from '@thyme-left/domain/profile';
import { attemptAsync, pick } from 'es-toolkit';
import { selectIsSignedIn } from '../store/accountSelectors';
import { toKeyValueRows } from '../utils/keyValueRows';
import { saveDeviceValue } from './deviceValues';
import { createAllergySharingActions } from './sync/allergySharingActions';
import { fetchPullPage } from './sync/pullChanges';
import { createSyncActions } from './sync/syncActions';
import { linkPhone, recordRemoval, unlinkPhone } from './sync/syncLink';

export function createHouseholdActions(context) {
  const { database, stores, services } = context;
  const { apiClient } = services;
  const syncActions = createSyncActions(context);
  const allergySharingActions = createAllergySharingActions(context);

  function saveHousehold(household) {
    return database.runTransaction((repositories) => saveDeviceValue(repositories, 'household', household));
  }

  async function linkToHousehold(household, addsOwnItems) {
    const userId = stores.device.getState().account.user.id;
    if (!addsOwnItems) {
      // Rejects before the phone's rows are deleted if the household's rows cannot be pulled.
      await fetchPullPage(apiClient, { householdId: household.id, cursor: 0 });
    }
    stores.account.setState({ lastSyncedAt: null, syncError: null });
    await database.runTransaction(
      async (repositories) => {
        await saveDeviceValue(repositories, 'household', household);
        await linkPhone(repositories, { linkId: services.createId(), householdId: household.id, userId, addsOwnItems });
      },
      { origin: 'sync' },
    );
  }

  /** Starts to sync this phone with household. A phone that is already linked to it keeps its rows and its queue. */
  async function enableSync(household, { addsOwnItems, sharesAllergies = false }) {
    if (stores.device.getState().syncLink?.householdId !== household.id) {
      await linkToHousehold(household, addsOwnItems);
    }
    if (sharesAllergies) {
      // Pulls the allergies that the user shared from another phone, which would otherwise be overwritten.
      await syncActions.synchronizeChanges();
      await allergySharingActions.setAllergySharing(true);
    }
  }

  async function createHousehold() {
    const { household } = await apiClient.post('/household');
    // A setting that still has its default has no row, so the first member to join would overwrite it.
    const settingRows = toKeyValueRows(pick(stores.profile.getState().ownProfile, HOUSEHOLD_PROFILE_FIELDS));
    await database.runTransaction(({ householdSettings }) => householdSettings.saveAll(settingRows));
    await enableSync(household, { addsOwnItems: true });
  }

  async function joinHousehold(code, choices) {
    const { household } = await apiClient.post('/household/membership', { code });
    // The invite is consumed, so the membership is stored even if enableSync fails.
    await saveHousehold(household);
    await enableSync(household, choices);
  }

  /** Keeps the stored members if the server does not answer. */
  async function refreshHousehold() {
    const previousState = stores.device.getState();
    if (!selectIsSignedIn(previousState)) {
      return;
    }
    await attemptAsync(async () => {
      const { household } = await apiClient.get('/household');
      await database.runTransaction((repositories) => saveRefreshedHousehold(repositories, household, previousState));
    });
  }

  async function saveRefreshedHousehold(repositories, household, previousState) {
    const { account, household: storedHousehold, syncLink } = stores.device.getState();
    const isResponseStale = account !== previousState.account || storedHousehold !== previousState.household;
    if (isResponseStale) {
      return;
    }
    if (syncLink && syncLink.householdId !== household?.id) {
      await recordRemoval(repositories);
    }
    await saveDeviceValue(repositories, 'household', household);
  }

  async function removeMember(userId) {
    const { household } = await apiClient.delete(`/household/members/${userId}`);
    await saveHousehold(household);
  }

  async function leaveHousehold() {
    await apiClient.delete('/household/membership');
    await database.runTransaction(async (repositories) => {
      await unlinkPhone(repositories);
      await repositories.deviceState.remove('household');
    });
  }

  return {
    ...syncActions,
    ...allergySharingActions,
    createHousehold,
    joinHousehold,
    enableSync,
    refreshHousehold,
    createInvite: () => apiClient.post('/household/invites'),
    removeMember,
    leaveHousehold,
  };
}
