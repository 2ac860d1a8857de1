import { sql } from 'drizzle-orm';
import { isAmong } from '../database/columns';
import type { Db } from '../database/database';
import { photos } from './tables';

export interface PhotoKeys {
  /** Keys that belong to somebody else. */
  foreign: Set<string>;
  /** The owner's keys whose files the server lacks. */
  missing: Set<string>;
}

/** Makes the free keys the owner's, so that a record can name a photo before it is uploaded. */
export async function reservePhotoKeys(
  db: Db,
  ownerId: string,
  keys: readonly string[],
  at: string,
): Promise<PhotoKeys> {
  const found: PhotoKeys = { foreign: new Set(), missing: new Set() };
  if (keys.length === 0) return found;
  await db.execute(sql`
    insert into ${photos} (key, owner_id, created_at)
    select unnest(${sql.param(keys)}::uuid[]), ${ownerId}::uuid, ${at}::timestamptz
    on conflict do nothing`);
  for (const photo of await db.select().from(photos).where(isAmong(photos.key, keys))) {
    if (photo.ownerId !== ownerId) found.foreign.add(photo.key);
    else if (!photo.uploaded) found.missing.add(photo.key);
  }
  return found;
}
