import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import { REPOSITORY_DIRECTORY } from './repositoryDirectory.mjs';

/** Keeps Expo's command line from contacting Expo's servers. */
export const EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Runs Expo's command line in a workspace and throws if it fails. */
export function runExpo(workspace, commandArguments) {
  execFileSync(process.execPath, [join(REPOSITORY_DIRECTORY, 'node_modules/expo/bin/cli'), ...commandArguments], {
    cwd: join(REPOSITORY_DIRECTORY, workspace),
    env: { ...process.env, ...EXPO_ENVIRONMENT },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}
