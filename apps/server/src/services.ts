import type { EventEmitter } from 'node:events';
import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { Pool } from 'pg';
import type { Db } from './database/database';
import type { Jobs } from './jobs/jobs';
import type { PhotoHolder } from './media/holders';
import type { PhotoFiles } from './media/photoFiles';
import type { Settings } from './settings';

export type App = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

/** Heard only on the server that took the request. */
export interface ServerEvents {
  /** With no `sessionId` the account was deleted, and all its sessions are over. */
  sessionEnded: [{ profileId: string; sessionId?: string }];
}

export interface Services {
  db: Db;
  /** Only on PostgreSQL, where other servers may share the database. */
  pool?: Pool;
  settings: Settings;
  /** The clock, in milliseconds. Tests set it, so SQL's `now()` is never used. */
  now: () => number;
  jobs: Jobs;
  events: EventEmitter<ServerEvents>;
  photoFiles: PhotoFiles;
  photoHolders: PhotoHolder[];
  /** What subjects tell in the body of `GET /health`, each under its name. */
  health: Record<string, () => unknown>;
}

/** A subject's plugin. Its routes need a signed-in grower unless they say `config: { guest: true }`. */
export type Subject = (app: App, services: Services) => void | Promise<void>;
