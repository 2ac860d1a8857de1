import { copyName, PHOTO_SIZES, photoPath } from '@farm/domain/photoSizes';
import { createStore, delMany, get, keys, set } from 'idb-keyval';
import { bearer, http } from '@/store/http';
import type { PhotoFiles } from './photoFiles';
import { untilStalled } from './untilStalled';

const blobs = createStore('photos', 'photos');
const nameOf = (email: string, key: string): string => `${email}|${key}`;
const read = (email: string, key: string): Promise<Blob | undefined> => get<Blob>(nameOf(email, key), blobs);

export const photoFiles: PhotoFiles = {
  keep: async (email, key, uri) => set(nameOf(email, key), await (await fetch(uri)).blob(), blobs),
  has: async (email, key) => (await read(email, key)) !== undefined,
  open: async (email, key, size) => {
    const held = (await read(email, copyName(key, size))) ?? (await read(email, key));
    return held && URL.createObjectURL(held);
  },
  download: async (email, key, size, { token, signal }) => {
    const { data } = await http.get<Blob>(photoPath(key, size), {
      headers: bearer(token),
      responseType: 'blob',
      signal,
    });
    // Refusals are JSON, and a Wi-Fi portal answers with a page.
    if (data.type !== 'image/jpeg') throw new Error('The answer is not a photo.');
    // Full pictures are left to the browser's cache. On a full disk a small one shows all the same.
    if (size !== 'full') await set(nameOf(email, copyName(key, size)), data, blobs).catch(() => undefined);
    return URL.createObjectURL(data);
  },
  close: (uri) => URL.revokeObjectURL(uri),
  upload: async (email, key, token) => {
    const form = new FormData();
    form.append('key', key);
    form.append('file', (await read(email, key)) as Blob, `${key}.jpg`);
    return untilStalled(async (signal, onUploadProgress) => {
      const options = { responseType: 'text', timeout: 0, signal, onUploadProgress } as const;
      const { status, headers, data } = await http.post('/media', form, {
        ...options,
        headers: bearer(token),
      });
      return { status, headers: { ...headers } as Record<string, string>, text: data };
    });
  },
  remove: (email, key) =>
    delMany(
      PHOTO_SIZES.map((size) => nameOf(email, copyName(key, size))),
      blobs,
    ),
  wipe: async (email, spared = []) => {
    const names = new Set(spared.map((key) => nameOf(email, key)));
    const held = (await keys<string>(blobs)).filter((name) => name.startsWith(nameOf(email, '')));
    await delMany(
      held.filter((name) => !names.has(name)),
      blobs,
    );
  },
};
