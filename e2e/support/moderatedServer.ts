import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { ROOT } from '../../scripts/steps.mjs';
import { test as base } from './fixtures';
import { startServer } from './server';

export const MODERATOR_EMAIL = 'moderator@example.org';

/** Adds a server with a moderator. The operator's command needs a database on disk, and the server stopped. */
export const test = base.extend({
  moderatedServer: [
    // eslint-disable-next-line no-empty-pattern
    async ({}, use) => {
      const DATA_DIR = await mkdtemp(join(tmpdir(), 'moderated-'));
      const command = ['--import', 'tsx', 'apps/server/src/main.ts', 'moderator', MODERATOR_EMAIL];
      await promisify(execFile)(process.execPath, command, { cwd: ROOT, env: { DATA_DIR } });
      const server = await startServer({ DATA_DIR });
      await use(server);
      await server.stop();
      await rm(DATA_DIR, { recursive: true });
    },
    { scope: 'worker', timeout: 180_000 },
  ],
});
