import { runInThisContext } from 'node:vm';

// Jest gives a test a copy of process.env, whose TZ has no effect on Date.
const { env: hostEnvironment } = runInThisContext('process');
const ORIGINAL_TIME_ZONE = Intl.DateTimeFormat().resolvedOptions().timeZone;

afterEach(() => setTimeZone(ORIGINAL_TIME_ZONE));

/** Changes the local time zone until the end of the test. */
export function setTimeZone(timeZone) {
  hostEnvironment.TZ = timeZone;
}
