import { readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';
import type { Database, Db } from '../database/database';
import { readEpoch } from '../database/epoch';
import { openDatabase } from '../database/open';
import { flush, ifAbsent, writeWhole } from '../disk';
import type { Settings } from '../settings';
import { repeatLaterChoices, type LaterChoices } from './laterChoices';

/** Written before a restore replaces the database, so that whichever command opens it next can finish the job. */
export interface RestoreNote {
  /** Of the database being replaced, if it could be read. */
  epoch?: string;
  choices: LaterChoices;
}

const noteIn = (dataDir: string): string => join(dataDir, 'unfinished-restore.json');

export async function readRestoreNote(dataDir: string): Promise<RestoreNote | undefined> {
  const text = await readFile(noteIn(dataDir), 'utf8').catch(ifAbsent);
  return text === undefined ? undefined : JSON.parse(text);
}

export function writeRestoreNote(dataDir: string, note: RestoreNote): Promise<void> {
  return writeWhole(noteIn(dataDir), JSON.stringify(note));
}

async function finishRestore(db: Db, dataDir: string): Promise<void> {
  const note = await readRestoreNote(dataDir);
  if (!note) return;
  // With the same epoch, the restore never got as far as replacing anything.
  if (note.epoch !== (await readEpoch(db)))
    await db.transaction((tx) => repeatLaterChoices(tx, note.choices));
  await rm(noteIn(dataDir), { force: true });
  await flush(dataDir);
}

/** How every command opens the database. */
export async function openSite(settings: Settings): Promise<Database> {
  const database = await openDatabase(settings);
  try {
    await finishRestore(database.db, settings.dataDir);
    return database;
  } catch (error) {
    await database.close();
    throw error;
  }
}

export async function withDatabase<Result>(
  settings: Settings,
  work: (db: Db) => Promise<Result>,
): Promise<Result> {
  const database = await openSite(settings);
  return work(database.db).finally(database.close);
}
