import { createTableRepository } from '../createTableRepository';

export function createSettingsRepository(session) {
  return {
    settings: createTableRepository(session, 'settings'),
    householdSettings: createTableRepository(session, 'householdSettings'),
    sharedAllergies: createTableRepository(session, 'sharedAllergies'),
    deviceState: createTableRepository(session, 'deviceState'),
    errorReports: createTableRepository(session, 'errorReports'),
  };
}
