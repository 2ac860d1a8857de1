import { randomUUID } from 'node:crypto';
import { mkdir, open, readdir, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

/** Windows flushes only what is open for writing, which a folder never is. */
export const FLUSHES_FOLDERS = process.platform !== 'win32';

/** Puts a file's contents, or the names in a folder, safe from a power cut. */
export async function flush(path: string): Promise<void> {
  if (!FLUSHES_FOLDERS) return;
  const file = await open(path);
  await file.sync().finally(() => file.close());
}

/** Gives a folder its name once all that it holds is on the disk. */
export async function publishFolder(draft: string, folder: string): Promise<void> {
  for (const name of ['.', ...(await readdir(draft, { recursive: true }))]) await flush(join(draft, name));
  await rename(draft, folder);
  await flush(dirname(folder));
}

export const draftOf = (path: string): string => `${path}.${randomUUID()}.draft`;

/** The file gets its name only when it is whole and on the disk. */
export async function writeWhole(path: string, contents: Buffer | string): Promise<void> {
  const [draft, folder] = [draftOf(path), dirname(path)];
  if (await mkdir(folder, { recursive: true, mode: 0o700 })) await flush(dirname(folder));
  try {
    await writeFile(draft, contents, { flush: true });
    await rename(draft, path);
    await flush(folder);
  } finally {
    await rm(draft, { force: true });
  }
}

export function ifAbsent(error: NodeJS.ErrnoException): undefined {
  if (error.code !== 'ENOENT') throw error;
  return undefined;
}

export const isDiskError = (error: unknown): boolean =>
  ['open', 'write', 'mkdir', 'fsync'].includes((error as NodeJS.ErrnoException).syscall ?? '');
