import { draftsSet, type Draft, type Drafts } from '@/store/drafts';
import { store } from '@/store/store';
import { keptShelf } from '@/storage/accountStorage';

export async function restoreDrafts(email: string): Promise<void> {
  const drafts = await keptShelf(email)
    .read<Drafts>('drafts')
    .catch(() => undefined);
  store.dispatch(draftsSet(drafts ?? {}));
}

/** `undefined` drops the draft. */
export function keepDraft(email: string, name: string, draft: Draft | undefined): void {
  const { [name]: before, ...others } = store.getState().drafts;
  if (JSON.stringify(before) === JSON.stringify(draft)) return;
  // A copy, because the store freezes what it holds and the form goes on changing its values.
  const drafts = draft ? { ...others, [name]: JSON.parse(JSON.stringify(draft)) } : others;
  store.dispatch(draftsSet(drafts));
  // On a full disk the form still holds the text, and Save reports the problem.
  keptShelf(email)
    .write('drafts', drafts)
    .catch(() => undefined);
}
