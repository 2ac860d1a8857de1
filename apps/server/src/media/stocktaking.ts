import { and, arrayOverlaps, eq, sql } from 'drizzle-orm';
import { isAmong } from '../database/columns';
import { takeRevisions } from '../logbook/store';
import { interventions } from '../logbook/tables';
import type { Services } from '../services';
import { photos } from './tables';

export const CHECK_PHOTOS = 'check photos';

type Store = Pick<Services, 'db' | 'photoFiles'>;

/** The entries that hold them take new revisions, so the grower's phones pull them and learn what is missing. */
async function askAgainFor({ db }: Store, ownerId: string, keys: string[]): Promise<void> {
  await db.transaction(async (tx) => {
    await takeRevisions(tx, ownerId, 0);
    await tx.update(photos).set({ uploaded: false, bytes: null }).where(isAmong(photos.key, keys));
    const entries = await tx
      .select({ id: interventions.id })
      .from(interventions)
      .where(and(eq(interventions.ownerId, ownerId), arrayOverlaps(interventions.photoKeys, keys)));
    const before = await takeRevisions(tx, ownerId, entries.length);
    await tx.execute(sql`update ${interventions} set revision = ${before} + place
      from unnest(${sql.param(entries.map(({ id }) => id))}::uuid[]) with ordinality as entry(id, place)
      where ${interventions.id} = entry.id`);
  });
}

/** Makes the database agree with a grower's folder: which photos are there, and their sizes. */
export async function checkPhotosOf(store: Store, ownerId: string): Promise<void> {
  const { db, photoFiles } = store;
  // The rows come first, since a photo's file is written before its row says so.
  const known = await db.select().from(photos).where(eq(photos.ownerId, ownerId));
  const present = await photoFiles.keysOf(ownerId);
  const lost = known.filter(({ key, uploaded }) => uploaded && !present.has(key)).map(({ key }) => key);
  if (lost.length > 0) await askAgainFor(store, ownerId, lost);
  for (const photo of known.filter(({ key, bytes }) => bytes === null && present.has(key))) {
    const bytes = await photoFiles.bytesOf(photo);
    if (bytes) await db.update(photos).set({ uploaded: true, bytes }).where(eq(photos.key, photo.key));
  }
}

export async function checkPhotos(store: Store, stopping: AbortSignal): Promise<void> {
  await store.photoFiles.removeOldSpools();
  for (const { ownerId } of await store.db.selectDistinct({ ownerId: photos.ownerId }).from(photos))
    if (!stopping.aborted) await checkPhotosOf(store, ownerId);
}
