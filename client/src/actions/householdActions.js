import { attemptAsync, pick } from 'es-toolkit';
import { selectIsSignedIn } from '../store/accountSelectors';
import { saveDeviceValue } from './deviceValues';
import { createSyncActions } from './sync/syncActions';
import { linkPhone, recordRemoval, unlinkPhone } from './sync/syncLink';

export function createHouseholdActions(context) {
  const { database, stores, services } = context;
  const { apiClient } = services;

  /** Starts to sync this phone with household. */
  async function enableSync(household, { addsOwnItems, sharesAllergies = false }) {
    const userId = stores.device.getState().account.user.id;
    stores.account.setState({ lastSyncedAt: null, syncError: null });
    await database.runTransaction(
      async (repositories) => {
        await saveDeviceValue(repositories, 'household', household);
        await repositories.deviceState.remove('accountPrompt');
        await linkPhone(repositories, { linkId: services.createId(), householdId: household.id, userId, addsOwnItems });
      },
      { origin: 'sync' },
    );
    if (sharesAllergies) {
      await setAllergySharing(true);
    }
  }

  async function createHousehold() {
    const { household } = await apiClient.post('/household');
    await enableSync(household, { addsOwnItems: true });
  }

  async function joinHousehold(code, choices) {
    const { household } = await apiClient.post('/household/membership', { code });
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
    await database.runTransaction((repositories) => saveDeviceValue(repositories, 'household', household));
  }

  async function leaveHousehold() {
    await apiClient.delete('/household/membership');
    await database.runTransaction(async (repositories) => {
      await unlinkPhone(repositories);
      await repositories.deviceState.remove('household');
    });
  }

  function setAllergySharing(isShared) {
    const { userId } = stores.device.getState().syncLink;
    const fields = pick(stores.profile.getState().ownProfile, ['allergies', 'avoidedFoods']);
    return database.runTransaction(({ sharedAllergies }) =>
      isShared ? sharedAllergies.save({ id: userId, ...fields }) : sharedAllergies.remove(userId),
    );
  }

  /** The allergies of a former household stay in force until the user removes them. */
  function removeFormerAllergies() {
    const ids = stores.profile.getState().sharedAllergies.map((row) => row.id);
    return database.runTransaction(({ sharedAllergies }) => sharedAllergies.removeAll(ids));
  }

  return {
    ...createSyncActions(context),
    createHousehold,
    joinHousehold,
    enableSync,
    refreshHousehold,
    createInvite: () => apiClient.post('/household/invites'),
    removeMember,
    leaveHousehold,
    setAllergySharing,
    removeFormerAllergies,
  };
}
