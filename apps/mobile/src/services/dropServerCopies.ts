import { dropAccountCaches, keptShelf } from '@/storage/accountStorage';
import type { Drafts } from '@/store/drafts';
import { shrinkLogbook } from './logbook';
import { photoFiles } from './photos/photoFiles';

async function draftPhotos(email: string): Promise<string[]> {
  const drafts = (await keptShelf(email).read<Drafts>('drafts')) ?? {};
  return Object.values(drafts).flatMap(({ values }) => (values as { photoKeys?: string[] }).photoKeys ?? []);
}

/** Removes from the device all that the server can give back. Drafts, waiting shares and settings stay. */
export async function dropServerCopies(email: string): Promise<void> {
  const unsentPhotos = await shrinkLogbook(email);
  await dropAccountCaches(email);
  if (unsentPhotos !== 'all') await photoFiles.wipe(email, [...unsentPhotos, ...(await draftPhotos(email))]);
}
