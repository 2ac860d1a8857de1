import { IN_MEMORY, type Settings } from '../settings';
import type { Database, Db } from './database';
import { openPostgres } from './postgres';

export async function openDatabase({ databaseUrl, dataDir }: Settings): Promise<Database> {
  if (databaseUrl) return openPostgres(databaseUrl);
  const { openEmbedded, openInMemory } = await import('./embedded');
  return dataDir === IN_MEMORY ? openInMemory() : openEmbedded(dataDir);
}

export async function withDatabase<Result>(
  settings: Settings,
  work: (db: Db) => Promise<Result>,
): Promise<Result> {
  const database = await openDatabase(settings);
  return work(database.db).finally(database.close);
}
