import { runCommand } from './commands/runCommand.js';
import { readServerConfig } from './config.js';
import { createConfiguredServer, startServer } from './serverLifecycle.js';

await runCommand(async () => {
  const config = readServerConfig(process.env);
  await startServer(await createConfiguredServer(config), config);
});
