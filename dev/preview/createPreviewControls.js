import { createDatabaseService } from '@thyme-left/client/src/services/database';
import { createIdleScheduler } from '@thyme-left/client/src/services/idleScheduler';
import { readDeviceLocale } from '@thyme-left/client/src/services/locale';
import { delay } from 'es-toolkit';
import { randomUUID } from 'expo-crypto';
import { createStore } from 'zustand';
import { createFakeServices } from '../fakes';
import { createDevDatabase } from '../fakes/devDatabase';
import { createFakeClock } from '../fakes/fakeClock';
import { createFakeIdleScheduler } from '../fakes/fakeIdleScheduler';
import { getDevApiUrl } from '../getDevApiUrl';
import { seedScenario } from '../scenarios';
import { downloadTextFile, pickBrowserFile } from './browserFiles';
import { createSystemTextScale } from './createSystemTextScale';
import { openRoute } from './openRoute';

/**
 * Returns what the dev panel and Playwright use to drive the preview. In store, services is null while the app
 * is stopped, and app is the { runtime, navigation } of the running app.
 */
export function createPreviewControls() {
  // The browser gives one connection exclusive access to the database file.
  const database = createDevDatabase(createDatabaseService());
  const store = createStore(() => ({ services: createPreviewServices(database), app: null }));

  async function stopApp() {
    const { app } = store.getState();
    store.setState({ services: null, app: null });
    database.setFault(null);
    // React unmounts the app in a later task.
    await delay(50);
    await app?.runtime?.database.waitUntilIdle();
  }

  function waitForApp() {
    return new Promise((resolve) => {
      const resolveAppIfReady = ({ app }) => app && resolve(app);
      resolveAppIfReady(store.getState());
      store.subscribe(resolveAppIfReady);
    });
  }

  async function startApp(services) {
    window.history.replaceState(null, '', '/');
    store.setState({ services });
    await waitForApp();
  }

  /** Replaces all data with a scenario. options is { now?, hasPlus?, profile? }. */
  async function loadScenario(scenarioName, options = {}) {
    await waitForApp();
    await stopApp();
    await dropAllTables(await database.open());
    window.localStorage.clear();
    const services = createPreviewServices(database);
    await seedScenario(scenarioName, services, options);
    await startApp(services);
  }

  async function restartApp() {
    const { services } = store.getState();
    await stopApp();
    await startApp(services);
  }

  return {
    store,
    systemTextScale: createSystemTextScale(),
    loadScenario,
    restartApp,
    waitForApp,
    reportReady: (app) => store.setState({ app }),
    getServices: () => store.getState().services,
    getRuntime: () => store.getState().app.runtime,
    navigateToRoute: (routeName, params) => openRoute(store.getState().app.navigation, routeName, params),
  };
}

function createPreviewServices(database) {
  const storage = window.localStorage;
  const apiUrl = window.previewApiUrl ?? getDevApiUrl(window.location.hostname);
  const fakes = createFakeServices({ clock: createFakeClock({ storage }), apiUrl, storage });
  return {
    ...fakes,
    fileSystem: { ...fakes.fileSystem, pickFile: pickBrowserFile },
    sharing: { ...fakes.sharing, shareTextFile: downloadTextFile },
    createId: randomUUID,
    database,
    // Safari has no requestIdleCallback, so the optional idle work never runs there.
    idleScheduler: window.requestIdleCallback ? createIdleScheduler() : createFakeIdleScheduler(),
    // A browser reports no currency, units or first weekday.
    locale: { ...readDeviceLocale(), profileDefaults: {} },
  };
}

async function dropAllTables(connection) {
  const tables = await connection.getAllAsync(
    "SELECT name FROM sqlite_master WHERE type = 'table' AND name NOT LIKE 'sqlite_%'",
    [],
  );
  const dropStatements = tables.map(({ name }) => `DROP TABLE ${name};`);
  await connection.execAsync(
    `PRAGMA foreign_keys = OFF; BEGIN; ${dropStatements.join(' ')} PRAGMA user_version = 0; COMMIT;`,
  );
}
