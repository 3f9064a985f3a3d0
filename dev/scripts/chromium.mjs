import which from 'which';

/** Returns Playwright's launch options for the browser at CHROMIUM_PATH, or else the Chromium on PATH. */
export function getChromiumLaunchOptions() {
  const executablePath = process.env.CHROMIUM_PATH ?? which.sync('chromium', { nothrow: true });
  if (!executablePath) {
    throw new Error('"chromium" is not on PATH: install Chromium, or set CHROMIUM_PATH to its executable');
  }
  return { executablePath, args: ['--disable-quic'] };
}
