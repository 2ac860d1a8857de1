import { existsSync } from 'node:fs';
import { cp, mkdir, mkdtemp, readdir, rename, rm } from 'node:fs/promises';
import { dirname, join, resolve } from 'node:path';
import { id as idSchema } from '@farm/domain/input/fields';
import { eq } from 'drizzle-orm';
import { eraseAccount } from '../account/deletion';
import { deletedAccounts, profiles } from '../account/tables';
import { isAmong } from '../database/columns';
import type { Db } from '../database/database';
import { dumpEmbedded, hasEmbedded, loadEmbedded } from '../database/embedded';
import { withDatabase } from '../database/open';
import { dumpPostgres, loadPostgres } from '../database/postgresDump';
import { PhotoFiles, photoFolderIn } from '../media/photoFiles';
import { photos } from '../media/tables';
import { OperatorError } from '../operatorError';
import type { Settings } from '../settings';

const dumpIn = (backup: string, { databaseUrl }: Settings): string =>
  join(backup, databaseUrl ? 'database.sql' : 'database');

async function copyPhotos(from: string, to: string): Promise<void> {
  const filter = (path: string): boolean => !path.endsWith('.draft');
  if (existsSync(photoFolderIn(from)))
    await cp(photoFolderIn(from), photoFolderIn(to), { recursive: true, filter });
}

/** The database comes first, so every photo that it calls uploaded is there to be copied. */
export async function backUp(settings: Settings, folder: string): Promise<string> {
  const { databaseUrl, dataDir } = settings;
  if (existsSync(folder) && (await readdir(folder)).length > 0)
    throw new OperatorError(`${folder} is not empty. Name a new folder.`);
  // A server always makes the photo folder, so its absence means that DATA_DIR points elsewhere.
  if (!(databaseUrl ? existsSync(photoFolderIn(dataDir)) : hasEmbedded(dataDir)))
    throw new OperatorError(`${dataDir} holds no server's data. Set DATA_DIR as the server has it.`);

  await mkdir(dirname(resolve(folder)), { recursive: true });
  const draft = await mkdtemp(`${resolve(folder)}.unfinished-`);
  try {
    const dump = dumpIn(draft, settings);
    await (databaseUrl ? dumpPostgres(databaseUrl, dump) : dumpEmbedded(dataDir, dump));
    await copyPhotos(dataDir, draft);
    await rename(draft, folder);
  } finally {
    await rm(draft, { recursive: true, force: true });
  }
  return `Backed up the database and photos to ${folder}.`;
}

/** Phones upload again the photos that the server says it lacks. */
async function markLostPhotos(db: Db, files: PhotoFiles): Promise<void> {
  const uploaded = await db.select().from(photos).where(eq(photos.uploaded, true));
  const lost = uploaded.filter((photo) => !existsSync(files.pathOf(photo))).map(({ key }) => key);
  await db.update(photos).set({ uploaded: false, bytes: null }).where(isAmong(photos.key, lost));
}

/** A grower who joined after the backup gets a new profile, so nobody could reach or delete these photos again. */
async function removeOwnerlessPhotos(db: Db, files: PhotoFiles): Promise<void> {
  const known = new Set((await db.select({ id: profiles.id }).from(profiles)).map(({ id }) => id));
  for (const folder of await files.owners())
    if (idSchema.safeParse(folder).success && !known.has(folder)) await files.removeAllOf(folder);
}

export async function restore(
  settings: Settings,
  folder: string,
  { replace }: { replace: boolean },
): Promise<string> {
  const { databaseUrl, dataDir } = settings;
  const dump = dumpIn(folder, settings);
  if (!existsSync(dump))
    throw new OperatorError(
      `${folder} holds no backup of ${databaseUrl ? 'a PostgreSQL' : 'an embedded'} database.`,
    );

  const deletedSince = await withDatabase(settings, async (db) => {
    if (!replace && (await db.$count(profiles)) > 0)
      throw new OperatorError('The database already holds accounts. Add --replace to overwrite it.');
    return db.select().from(deletedAccounts);
  }).catch((error: unknown) => {
    // A database too damaged to read is what a restore is for.
    if (error instanceof OperatorError || !replace) throw error;
    return [];
  });

  await (databaseUrl ? loadPostgres(databaseUrl, dump) : loadEmbedded(dataDir, dump));
  const photoFiles = new PhotoFiles(dataDir);
  await copyPhotos(folder, dataDir);
  await withDatabase(settings, async (db) => {
    for (const { id } of deletedSince) await eraseAccount({ db, photoFiles }, id);
    await removeOwnerlessPhotos(db, photoFiles);
    await markLostPhotos(db, photoFiles);
  });
  return `Restored ${folder}. Phones will send back what it lacks.`;
}
