import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from '../dev/scripts/chromium.mjs';
import { API_PORT, PREVIEW_PORT, SMTP_PORT } from './support/ports.js';

// PREVIEW_URL selects a running `npm run dev`. Without it, the tests build and start their own servers.
const PREVIEW_URL = process.env.PREVIEW_URL;

const OWN_SERVERS = [
  {
    command: 'node support/servePreview.js',
    port: PREVIEW_PORT,
    timeout: 900_000,
  },
  {
    command: 'node ../dev/backend/main.mjs',
    env: { PORT: String(API_PORT), SMTP_PORT: String(SMTP_PORT), HOST: '127.0.0.1', TEMPORARY_DATABASE: '1' },
    gracefulShutdown: { signal: 'SIGTERM', timeout: 30_000 },
    port: API_PORT,
    timeout: 300_000,
  },
];

export default defineConfig({
  outputDir: '../test-results',
  reporter: 'list',
  workers: 3,
  timeout: 240_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: PREVIEW_URL ?? `http://localhost:${PREVIEW_PORT}`,
    launchOptions: getChromiumLaunchOptions(),
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'flows', testDir: 'flows' },
    { name: 'screenshots', testDir: 'screenshots' },
  ],
  webServer: PREVIEW_URL ? [] : OWN_SERVERS,
});
