import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

const DEV_BACKEND_PATH = fileURLToPath(new URL('../../dev/backend/main.mjs', import.meta.url));

let socketDirectory;
beforeAll(async () => {
  socketDirectory = await mkdtemp(join(tmpdir(), 'thyme-left-'));
});
afterAll(() => rm(socketDirectory, { recursive: true }));

test('the dev backend exits and says what to do when PostgreSQL is not running', async () => {
  const env = { DATABASE_URL: `postgresql://ada@${encodeURIComponent(socketDirectory)}/postgres` };

  await expect(promisify(execFile)(process.execPath, [DEV_BACKEND_PATH], { env })).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringMatching(/^PostgreSQL is unreachable: .+\nStart it, or set DATABASE_URL/),
  });
});
