import { copyName, PHOTO_SIZES, photoPath, type PhotoSize } from '@farm/domain/photoSizes';
import type { HttpReply } from '@farm/sync';
import { Directory, File, Paths, UploadType } from 'expo-file-system';
import { v5 } from 'uuid';
import { SERVER_URL } from '@/config/server';
import { accountPrefix } from '@/storage/accountStorage';
import { bearer } from '@/store/http';
import { newId } from '../ids';
import { untilStalled } from './untilStalled';

/** The photos that this device holds, by account and key. */
export interface PhotoFiles {
  keep(email: string, key: string, uri: string): Promise<void>;
  has(email: string, key: string): Promise<boolean>;
  /** An address that `Image` can show, if the device holds that size. A photo taken here serves for every size. */
  open(email: string, key: string, size: PhotoSize): Promise<string | undefined>;
  /** The same from the server. Thumbnails are kept until sign-out; nothing is kept once `signal` has aborted. */
  download(
    email: string,
    key: string,
    size: PhotoSize,
    request: { token: string | null; signal: AbortSignal },
  ): Promise<string>;
  /** Frees the memory behind an address. */
  close(uri: string): void;
  /** Rejects when there is no network. */
  upload(email: string, key: string, token: string | null): Promise<HttpReply | 'timed_out'>;
  remove(email: string, key: string): Promise<void>;
  /** Removes the account's photos, but for those that this device took under the `spared` keys. */
  wipe(email: string, spared?: readonly string[]): Promise<void>;
}

// Paths are worked out on each use, because iOS moves the documents folder when the app is updated.
const folder = (root: Directory, email: string): Directory =>
  new Directory(root, 'photos', v5(accountPrefix(email), v5.URL));
const own = (email: string, key: string): File => new File(folder(Paths.document, email), `${key}.jpg`);
// The phone may empty its cache at any time, and thumbnails must still show offline.
const fetched = (email: string, key: string, size: PhotoSize): File =>
  new File(folder(size === 'thumbnail' ? Paths.document : Paths.cache, email), `${copyName(key, size)}.jpg`);

function withFolder(file: File): File {
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

function removeAll(entries: (File | Directory)[]): void {
  for (const entry of entries) if (entry.exists) entry.delete();
}

export const photoFiles: PhotoFiles = {
  keep: async (email, key, uri) => new File(uri).copy(withFolder(own(email, key))),
  has: async (email, key) => own(email, key).exists,
  open: async (email, key, size) =>
    [own(email, key), fetched(email, key, size)].find((file) => file.exists)?.uri,
  download: async (email, key, size, { token, signal }) => {
    // A download that is cut leaves part of a file on Android, so it gets its real name only when whole.
    const partial = withFolder(fetched(email, newId(), 'full'));
    try {
      await File.downloadFileAsync(SERVER_URL + photoPath(key, size), partial, {
        headers: bearer(token),
        signal,
      });
      if (signal.aborted) throw new Error('The photo is no longer wanted.');
    } catch (error) {
      removeAll([partial]);
      throw error;
    }
    const whole = withFolder(fetched(email, key, size));
    await partial.move(whole, { overwrite: true });
    return whole.uri;
  },
  close: () => undefined,
  upload: (email, key, token) =>
    untilStalled(async (signal, onProgress) => {
      const { status, headers, body } = await own(email, key).upload(`${SERVER_URL}/media`, {
        uploadType: UploadType.MULTIPART,
        fieldName: 'file',
        mimeType: 'image/jpeg',
        parameters: { key },
        headers: bearer(token),
        // iOS's background session waits for a network, where this one fails at once.
        sessionType: 'foreground',
        signal,
        onProgress,
      });
      const lowerCased = Object.entries(headers).map(([name, value]) => [name.toLowerCase(), value]);
      return { status, headers: Object.fromEntries(lowerCased), text: body };
    }),
  remove: async (email, key) =>
    removeAll([own(email, key), ...PHOTO_SIZES.map((size) => fetched(email, key, size))]),
  wipe: async (email, spared = []) => {
    const taken = folder(Paths.document, email);
    const names = new Set(spared.map((key) => own(email, key).name));
    const unwanted =
      names.size > 0 && taken.exists ? taken.list().filter(({ name }) => !names.has(name)) : [taken];
    removeAll([...unwanted, folder(Paths.cache, email)]);
  },
};
