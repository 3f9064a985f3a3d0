import { randomUUID } from 'node:crypto';
import { createFakeServices } from '../../../dev/fakes';
import { createFakeClock } from '../../../dev/fakes/fakeClock';
import { createFakeIdleScheduler } from '../../../dev/fakes/fakeIdleScheduler';
import { createI18n } from '../../src/locales/createI18n';
import { createRuntime } from '../../src/runtime/createRuntime';
import { createSqlJsDatabase } from './sqlJsDatabase';

/** A Monday. The test clock starts at noon on this date and moves only when a test moves it. */
export const TODAY = '2027-01-11';

const US_LOCALE = { languageTag: 'en-US', decimalSeparator: '.', uses24HourClock: false, profileDefaults: {} };

const startedRuntimes = [];

afterEach(() => {
  startedRuntimes.splice(0).forEach((runtime) => runtime.stop());
});

/** now is a local date and time, such as '2027-01-11T12:00'. Without apiUrl, no request leaves the process. */
export function createTestServices({ now = `${TODAY}T12:00`, apiUrl } = {}) {
  const clock = createFakeClock({ readBaseTime: () => new Date(now).getTime() });
  return {
    ...createFakeServices({ clock, apiUrl }),
    database: createSqlJsDatabase(),
    createId: randomUUID,
    idleScheduler: createFakeIdleScheduler(),
    locale: US_LOCALE,
  };
}

/** Starts the actions, stores and subscribers of an onboarded user, without a user interface. */
export async function startTestRuntime({ now, services = createTestServices({ now }), profile } = {}) {
  const runtime = await createRuntime({ services, t: createI18n().t });
  startedRuntimes.push(runtime);
  await runtime.actions.settings.updateProfile({ isOnboarded: true, ...profile });
  return runtime;
}

/** Saves rowsByTable, such as { pantryItems: [...] }, in one transaction. */
export function saveRows(runtime, rowsByTable) {
  return runtime.database.runTransaction(async (repositories) => {
    for (const [tableName, rows] of Object.entries(rowsByTable)) {
      await repositories[tableName].saveAll(rows);
    }
  });
}
