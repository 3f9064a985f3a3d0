import { union } from 'es-toolkit';
import { FORMER_ALLERGIES_ID } from '../../constants/household';

export function createAllergySharingActions({ database, stores }) {
  /** Adds this phone's allergies to those that the user shared from another phone. */
  async function shareOwnAllergies({ sharedAllergies }, userId) {
    const { allergies, avoidedFoods } = stores.profile.getState().ownProfile;
    const sharedRow = await sharedAllergies.getById(userId);
    await sharedAllergies.save({
      id: userId,
      allergies: union(sharedRow?.allergies ?? [], allergies),
      avoidedFoods: union(sharedRow?.avoidedFoods ?? [], avoidedFoods),
    });
  }

  function setAllergySharing(isShared) {
    const { userId } = stores.device.getState().syncLink;
    return database.runTransaction((repositories) =>
      isShared ? shareOwnAllergies(repositories, userId) : repositories.sharedAllergies.remove(userId),
    );
  }

  function removeFormerAllergies() {
    return database.runTransaction(({ sharedAllergies }) => sharedAllergies.remove(FORMER_ALLERGIES_ID));
  }

  return { setAllergySharing, removeFormerAllergies };
}
