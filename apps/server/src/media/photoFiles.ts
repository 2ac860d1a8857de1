import { randomUUID } from 'node:crypto';
import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { mkdir, readdir, readFile, rename, rm, stat, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { IN_MEMORY } from '../settings';

export interface PhotoName {
  ownerId: string;
  key: string;
}

export const photoFolderIn = (dataDir: string): string => join(dataDir, 'photos');

function ifAbsent(error: NodeJS.ErrnoException): undefined {
  if (error.code !== 'ENOENT') throw error;
  return undefined;
}

/** One folder per grower, so that an account's photos go together, whatever the database remembers of them. */
export class PhotoFiles {
  private readonly folder: string;

  constructor(private readonly dataDir: string) {
    this.folder =
      dataDir === IN_MEMORY ? mkdtempSync(join(tmpdir(), 'farm-photos-')) : photoFolderIn(dataDir);
    mkdirSync(this.folder, { recursive: true, mode: 0o700 });
  }

  pathOf({ ownerId, key }: PhotoName): string {
    return join(this.folder, ownerId, `${key}.jpg`);
  }

  async read(photo: PhotoName): Promise<Buffer | undefined> {
    return readFile(this.pathOf(photo)).catch(ifAbsent);
  }

  async bytesOf(photo: PhotoName): Promise<number | undefined> {
    return (await stat(this.pathOf(photo)).catch(ifAbsent))?.size;
  }

  /** The file gets its name only when it is whole and on the disk. */
  async write(photo: PhotoName, jpeg: Buffer): Promise<void> {
    const path = this.pathOf(photo);
    const draft = `${path}.${randomUUID()}.draft`;
    await mkdir(dirname(path), { recursive: true });
    try {
      await writeFile(draft, jpeg, { flush: true });
      await rename(draft, path);
    } finally {
      await rm(draft, { force: true });
    }
  }

  remove(photo: PhotoName): Promise<void> {
    return rm(this.pathOf(photo), { force: true });
  }

  owners(): Promise<string[]> {
    return readdir(this.folder);
  }

  removeAllOf(ownerId: string): Promise<void> {
    return rm(join(this.folder, ownerId), { recursive: true, force: true, maxRetries: 3 });
  }

  close(): void {
    if (this.dataDir === IN_MEMORY) rmSync(this.folder, { recursive: true, force: true });
  }
}
