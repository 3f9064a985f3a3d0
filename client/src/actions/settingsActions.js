import { HOUSEHOLD_PROFILE_FIELDS } from '@thyme-left/domain/profile';
import { omit, pick } from 'es-toolkit';
import { toKeyValueRows } from '../utils/keyValueRows';

export function createSettingsActions({ database, services }) {
  function updateProfile(fields) {
    return database.runTransaction(async (repositories) => {
      await repositories.settings.saveAll(toKeyValueRows(omit(fields, HOUSEHOLD_PROFILE_FIELDS)));
      await repositories.householdSettings.saveAll(toKeyValueRows(pick(fields, HOUSEHOLD_PROFILE_FIELDS)));
    });
  }

  /** Stores the locale's defaults too, so that a later change of region does not relabel prices or move weeks. */
  function completeOnboarding() {
    return updateProfile({ ...services.locale.profileDefaults, isOnboarded: true });
  }

  return { updateProfile, completeOnboarding };
}
