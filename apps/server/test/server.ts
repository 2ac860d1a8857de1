import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { startSession } from '../src/account/sessions';
import { profiles } from '../src/account/tables';
import { buildServer } from '../src/app';
import type { Database } from '../src/database/database';
import { IN_MEMORY, readSettings } from '../src/settings';
import { openTestDatabase, snapshot } from './database';

interface Options {
  /** Settings, as environment variables. */
  env?: Record<string, string>;
  /** Replaces `clock`. */
  now?: () => number;
  /** Another test server's, to have two servers on one database. */
  database?: Database;
}

/** Follows the real clock until it is set. */
function createClock() {
  let fixed: number | undefined;
  const now = () => fixed ?? Date.now();
  return {
    now,
    iso: () => new Date(now()).toISOString(),
    set: (instant: string | number | undefined) =>
      void (fixed = instant === undefined ? instant : +new Date(instant)),
    advance: (milliseconds: number) => void (fixed = now() + milliseconds),
  };
}

/** The real server on a database of its own. Start one per file, and keep tests apart with new growers. */
export async function startTestServer(options: Options = {}) {
  const clock = createClock();
  const database = options.database ?? (await openTestDatabase());
  const settings = readSettings({ DATA_DIR: IN_MEMORY, LOG_LEVEL: 'error', ...options.env });
  const { app, services } = await buildServer(settings, database, options.now ?? clock.now);
  await app.ready();

  function clientWith(token?: string) {
    async function call(method, url: string, payload?, headers = {}) {
      const authorization = token ? { authorization: `Bearer ${token}` } : {};
      const reply = await app.inject({ method, url, payload, headers: { ...authorization, ...headers } });
      const isJson = /json/.test(String(reply.headers['content-type'])) && !reply.headers['content-encoding'];
      return {
        status: reply.statusCode,
        headers: reply.headers,
        body: isJson ? reply.json() : reply.rawPayload,
      };
    }
    return {
      call,
      get: (url: string) => call('GET', url),
      post: (url: string, body?) => call('POST', url, body),
      put: (url: string, body?) => call('PUT', url, body),
      delete: (url: string) => call('DELETE', url),
      /** Stores logbook records, and throws if one is refused. */
      async save(resource: string, ...records) {
        for (let from = 0; from < records.length; from += 1000) {
          const ops = records.slice(from, from + 1000).map((record) => ({ resource, record }));
          const { body } = await call('POST', '/sync', { ops, pull: false });
          const refused = body.results ? body.results.find(({ status }) => status !== 200) : body;
          if (refused) throw new Error(`Not saved: ${JSON.stringify(refused)}`);
        }
        return records[0];
      },
    };
  }

  /** A grower who is through Onboarding. `fields` are profile columns; the same `email` again is a second device. */
  async function signIn({
    email = `${randomUUID()}@example.org`,
    ...fields
  }: Partial<typeof profiles.$inferInsert> = {}) {
    const { token, profile } = await startSession(services, { email, language: 'en' });
    const onboarded = {
      displayName: profile.displayName ?? 'Grower',
      region: profile.region ?? 'FR-BRE',
      ...fields,
    };
    await services.db.update(profiles).set(onboarded).where(eq(profiles.id, profile.id));
    return { id: profile.id, email, token, ...clientWith(token) };
  }

  return {
    app,
    services,
    database,
    db: services.db,
    clock,
    signIn,
    clientWith,
    guest: clientWith(),
    snapshot: () => snapshot(services.db),
    /** For sockets and real HTTP. Returns the address. */
    listen: () => app.listen({ host: '127.0.0.1', port: 0 }),
    async close() {
      await app.close();
      if (!options.database) await database.close();
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
export type TestGrower = Awaited<ReturnType<TestServer['signIn']>>;
