import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

const REPOSITORY_DIRECTORY = join(__dirname, '../../..');

export const EXPO_COMMAND_OPTIONS = {
  cwd: join(REPOSITORY_DIRECTORY, 'client'),
  env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
};

/** Runs a command of the expo package, 'cli' or 'autolinking', in workspace and returns its parsed JSON output. */
export function readExpoJson(commandName, commandArguments, workspace = 'client') {
  const commandPath = require.resolve(`expo/bin/${commandName}`);
  const options = { ...EXPO_COMMAND_OPTIONS, cwd: join(REPOSITORY_DIRECTORY, workspace) };
  return JSON.parse(execFileSync(process.execPath, [commandPath, ...commandArguments, '--json'], options));
}
