// Android may stop the app while the camera or the library is open, and hand the photos over at its next start.
import { MAX_PHOTOS } from '@farm/domain/logbook/records';
import { keptShelf } from '@/storage/accountStorage';
import type { Draft } from '@/store/drafts';
import { store } from '@/store/store';
import { keepDraft } from '../drafts';
import { takeInterruptedPhotos } from './takePhotos';

const NOTE = 'awaitsPhotos';

/** A form in which nothing was typed has no draft yet, so the note holds one. */
interface Note {
  draftName: string;
  draft: Draft;
}

/** Notes whom the photos are for, as long as `take` runs. */
export async function whileDraftAwaitsPhotos<Taken>(
  email: string,
  note: Note,
  take: () => Promise<Taken>,
): Promise<Taken> {
  const shelf = keptShelf(email);
  // Not awaited: a browser opens its file dialog only in answer to the tap. A full disk shows as a refused photo.
  const noted = shelf.write(NOTE, note);
  noted.catch(() => undefined);
  const taken = await take();
  noted.then(() => shelf.remove(NOTE)).catch(() => undefined);
  return taken;
}

async function joinDraft(email: string): Promise<void> {
  const shelf = keptShelf(email);
  const note = await shelf.read<Note>(NOTE);
  if (!note) return;
  const draft = store.getState().drafts[note.draftName] ?? note.draft;
  const values = draft.values as { photoKeys: string[] };
  const { keys } = await takeInterruptedPhotos(email, MAX_PHOTOS - values.photoKeys.length);
  const photoKeys = [...values.photoKeys, ...keys];
  if (keys.length > 0) keepDraft(email, note.draftName, { ...draft, values: { ...values, photoKeys } });
  await shelf.remove(NOTE);
}

/** Runs once the drafts are restored. It never keeps the logbook from opening. */
export function recoverPhotos(email: string): Promise<void> {
  return joinDraft(email).catch(() => undefined);
}
