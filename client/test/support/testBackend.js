import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';

// The preset selects the phone's build of axios, whose XMLHttpRequest does not exist in Node.
jest.mock('axios', () => jest.requireActual('axios/dist/node/axios.cjs'));

const DEV_BACKEND_PATH = require.resolve('../../../dev/backend/main.mjs');

export function generateEmail() {
  return `${randomUUID().slice(0, 8)}@example.com`;
}

/**
 * Runs the dev backend on a temporary database for the tests of one file. Import this module before the app's.
 * environment adds to its environment variables. Returns { apiUrl, signIn(runtime, email) }.
 */
export function setUpTestBackend(environment) {
  const backend = { apiUrl: null, signIn };
  let backendProcess;
  let exitEvent;

  beforeAll(async () => {
    backendProcess = spawn(process.execPath, [DEV_BACKEND_PATH], {
      env: {
        ...process.env,
        TEMPORARY_DATABASE: '1',
        HOST: '127.0.0.1',
        PORT: '0',
        REQUESTS_PER_MINUTE: '1000000',
        ...environment,
      },
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    exitEvent = once(backendProcess, 'exit');
    const [output] = await Promise.race([once(backendProcess.stdout, 'data'), exitEvent]);
    const port = String(output).match(/localhost:(\d+)/)?.[1];
    if (!port) {
      throw new Error('The dev backend did not start. Its message is printed above.');
    }
    backend.apiUrl = `http://127.0.0.1:${port}`;
  });

  afterAll(async () => {
    backendProcess.kill();
    await exitEvent;
  });

  return backend;
}

export function getLatestCode({ services }) {
  return services.apiClient.inboxStore.getState().messages[0].code;
}

async function signIn(runtime, email = generateEmail()) {
  await runtime.actions.account.startSession(await runtime.services.apiClient.post('/dev/session', { email }));
  await runtime.actions.account.refreshEntitlement();
  await runtime.actions.household.refreshHousehold();
}
