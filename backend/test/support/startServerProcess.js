import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

export const MAIN_PATH = fileURLToPath(new URL('../../src/main.js', import.meta.url));

/** Starts the production entry point on a free loopback port. stop(signal) resolves with its exit code. */
export async function startServerProcess({ databaseUrl, inbox }, environment = {}) {
  const serverProcess = spawn(process.execPath, [MAIN_PATH], {
    env: {
      ...process.env,
      DATABASE_URL: databaseUrl,
      SMTP_URL: inbox.smtpUrl,
      MAIL_FROM: 'hello@example.com',
      HOST: '127.0.0.1',
      PORT: '0',
      LOG_LEVEL: 'info',
      ...environment,
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exitEvent = once(serverProcess, 'exit');

  async function stop(signal = 'SIGTERM') {
    serverProcess.kill(signal);
    const [exitCode] = await exitEvent;
    return exitCode;
  }

  const baseUrl = await readListeningUrl(serverProcess.stdout);
  serverProcess.stdout.resume();
  return { baseUrl, pid: serverProcess.pid, stop };
}

async function readListeningUrl(logStream) {
  const lines = createInterface(logStream);
  for await (const line of lines) {
    const url = line.match(/http:\/\/[\d.:]+/)?.[0];
    if (url) {
      lines.close();
      return url;
    }
  }
  throw new Error('The server process exited before it started listening');
}
