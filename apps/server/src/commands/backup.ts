import { existsSync } from 'node:fs';
import { cp, mkdir, mkdtemp, readdir, rm } from 'node:fs/promises';
import { dirname, join, resolve } from 'node:path';
import { dumpEmbedded, hasEmbedded } from '../database/embedded';
import { dumpPostgres } from '../database/postgresDump';
import { publishFolder } from '../disk';
import { photoFolderIn } from '../media/photoFiles';
import { OperatorError } from '../operatorError';
import type { Settings } from '../settings';

export const dumpIn = (backup: string, { databaseUrl }: Settings): string =>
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
    await publishFolder(draft, folder);
  } finally {
    await rm(draft, { recursive: true, force: true });
  }
  return `Backed up the database and photos to ${folder}.`;
}
