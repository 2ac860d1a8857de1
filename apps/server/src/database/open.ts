import { IN_MEMORY, type Settings } from '../settings';
import type { Database } from './database';
import { openPostgres } from './postgres';

export async function openDatabase({ databaseUrl, dataDir }: Settings): Promise<Database> {
  if (databaseUrl) return openPostgres(databaseUrl);
  const { openEmbedded, openInMemory } = await import('./embedded');
  return dataDir === IN_MEMORY ? openInMemory() : openEmbedded(dataDir);
}
