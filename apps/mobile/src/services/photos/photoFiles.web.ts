import { createStore, del, delMany, get, keys, set } from 'idb-keyval';
import { bearer, http } from '@/store/http';
import type { PhotoFiles } from './photoFiles';
import { untilStalled } from './untilStalled';

const blobs = createStore('photos', 'photos');
const nameOf = (email: string, key: string): string => `${email}|${key}`;
const read = (email: string, key: string): Promise<Blob | undefined> => get<Blob>(nameOf(email, key), blobs);
const objectUrls = new Map<string, string>();

async function download(key: string, token: string | null): Promise<Blob> {
  const options = {
    headers: bearer(token),
    responseType: 'blob',
    validateStatus: (status: number) => status === 200,
  } as const;
  return (await http.get<Blob>(`/media/${key}`, options)).data;
}

export const photoFiles: PhotoFiles = {
  keep: async (email, key, uri) => set(nameOf(email, key), await (await fetch(uri)).blob(), blobs),
  has: async (email, key) => (await read(email, key)) !== undefined,
  open: async (email, key, token) => {
    const url =
      objectUrls.get(nameOf(email, key)) ??
      URL.createObjectURL((await read(email, key)) ?? (await download(key, token)));
    objectUrls.set(nameOf(email, key), url);
    return url;
  },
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
  remove: (email, key) => del(nameOf(email, key), blobs),
  wipe: async (email, spared = []) => {
    const names = new Set(spared.map((key) => nameOf(email, key)));
    const held = (await keys<string>(blobs)).filter((name) => name.startsWith(nameOf(email, '')));
    await delMany(
      held.filter((name) => !names.has(name)),
      blobs,
    );
  },
};
