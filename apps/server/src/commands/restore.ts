import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { id as idSchema } from '@farm/domain/input/fields';
import { profiles } from '../account/tables';
import type { Db } from '../database/database';
import { loadEmbedded } from '../database/embedded';
import { readEpoch } from '../database/epoch';
import { loadPostgres } from '../database/postgresDump';
import { ifAbsent } from '../disk';
import { PhotoFiles, photoFolderIn, photoPathIn } from '../media/photoFiles';
import { photos } from '../media/tables';
import { OperatorError } from '../operatorError';
import type { Settings } from '../settings';
import { dumpIn } from './backup';
import { areWhole, readLaterChoices } from './laterChoices';
import { readRestoreNote, withDatabase, writeRestoreNote, type RestoreNote } from './opening';

async function readReplaced(settings: Settings, replace: boolean): Promise<RestoreNote> {
  try {
    return await withDatabase(settings, async (db) => {
      if (!replace && (await db.$count(profiles)) > 0)
        throw new OperatorError('The database already holds accounts. Add --replace to overwrite it.');
      return { epoch: await readEpoch(db), choices: await readLaterChoices(db) };
    });
  } catch (error) {
    if (error instanceof OperatorError || !replace) throw error;
    // A database too damaged to read is what a restore is for.
    return (await readRestoreNote(settings.dataDir)) ?? { choices: {} };
  }
}

/** A deleted account's, or those of a grower who joined after the backup and will get a new profile. */
async function removeOwnerlessPhotos(db: Db, files: PhotoFiles): Promise<void> {
  const known = new Set((await db.select({ id: profiles.id }).from(profiles)).map(({ id }) => id));
  for (const folder of await files.owners())
    if (idSchema.safeParse(folder).success && !known.has(folder)) await files.removeAllOf(folder);
}

async function copyPhotosBack(db: Db, files: PhotoFiles, backup: string): Promise<void> {
  for (const photo of await db.select().from(photos)) {
    const jpeg = await readFile(photoPathIn(photoFolderIn(backup), photo)).catch(ifAbsent);
    if (jpeg && !(await files.read(photo))?.equals(jpeg)) await files.write(photo, jpeg);
  }
}

/** It can be stopped at any point and run again. */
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

  const note = await readReplaced(settings, replace);
  await writeRestoreNote(dataDir, note);
  await (databaseUrl ? loadPostgres(databaseUrl, dump) : loadEmbedded(dataDir, dump));
  await withDatabase(settings, async (db) => {
    const files = new PhotoFiles(dataDir);
    await removeOwnerlessPhotos(db, files);
    await copyPhotosBack(db, files, folder);
  });
  const restored = `Restored ${folder}. Growers sign in again, and their phones send back what it lacks.`;
  return areWhole(note.choices)
    ? restored
    : `${restored}\nThe replaced database could not be read whole, so deletions, privacy choices and moderators' decisions since the backup may be undone.`;
}
