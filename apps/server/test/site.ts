import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { createPostgresDatabase } from './database';
import { launch } from './process';

/** An operator's machine for one test: a data folder and, with `TEST_DATABASE_URL`, a database. */
export async function createSite({ embedded = !process.env.TEST_DATABASE_URL } = {}) {
  const folder = await mkdtemp(join(tmpdir(), 'farm-site-'));
  const database = embedded ? undefined : await createPostgresDatabase(process.env.TEST_DATABASE_URL);
  const env = { DATA_DIR: join(folder, 'data'), DATABASE_URL: database?.url ?? '' };
  const launched: ReturnType<typeof launch>[] = [];
  onTestFinished(async () => {
    await Promise.all(launched.map((process) => process.stop('SIGKILL')));
    await database?.drop();
    await rm(folder, { recursive: true, force: true });
  });

  function begin(args: string[], settings = {}) {
    launched.push(launch({ ...env, ...settings }, args));
    return launched.at(-1);
  }
  return {
    folder,
    env,
    begin,
    command: (...args: string[]) => begin(args).ended,
    async serve(settings = {}) {
      const server = begin([], settings);
      return { ...server, url: await server.listening() };
    },
  };
}
