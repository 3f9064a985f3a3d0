import { DEFAULT_PROFILE } from '@thyme-left/domain/profile';
import { union } from 'es-toolkit';
import { fromKeyValueRows } from '../utils/keyValueRows';
import { createDerivedStore } from './createDerivedStore';
import { createMirrorStore } from './createMirrorStore';

/** ownProfile is what this user set. profile adds the allergies that household members share. */
export async function createProfileStore(context) {
  const tableStore = await createMirrorStore(context, ['settings', 'householdSettings', 'sharedAllergies']);

  return createDerivedStore(tableStore, ({ settings, householdSettings, sharedAllergies }) => {
    const ownProfile = {
      ...DEFAULT_PROFILE,
      ...context.services.locale.profileDefaults,
      ...fromKeyValueRows(settings),
      ...fromKeyValueRows(householdSettings),
    };
    const profile = {
      ...ownProfile,
      allergies: union(
        ownProfile.allergies,
        sharedAllergies.flatMap((member) => member.allergies),
      ),
      avoidedFoods: union(
        ownProfile.avoidedFoods,
        sharedAllergies.flatMap((member) => member.avoidedFoods),
      ),
    };
    return { profile, ownProfile, sharedAllergies };
  });
}
