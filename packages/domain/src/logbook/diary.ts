import type { Intervention } from './records';

/** A photo with its words. It is stored as upkeep with no amounts, so that there are still six types. */
export function isNote(entry: Intervention): boolean {
  const { type, photoKeys, quantity, count, costEur, product, labourMin } = entry;
  return (
    type === 'upkeep' &&
    photoKeys.length > 0 &&
    labourMin === 0 &&
    [quantity, count, costEur, product].every((amount) => amount === null)
  );
}

export interface DiaryPhoto {
  key: string;
  entry: Intervention;
}

/** In the entries' order. A photo that the entries of a job share comes once. */
export function photosOf(entries: readonly Intervention[]): DiaryPhoto[] {
  const photos = new Map<string, DiaryPhoto>();
  for (const entry of entries)
    for (const key of entry.photoKeys) if (!photos.has(key)) photos.set(key, { key, entry });
  return [...photos.values()];
}
