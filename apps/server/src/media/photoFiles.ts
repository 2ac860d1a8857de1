import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { mkdir, readdir, readFile, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { HOUR_MS } from '@farm/domain/durations';
import { copyName, PHOTO_SIZES, type PhotoSize } from '@farm/domain/photoSizes';
import { draftOf, ifAbsent, writeWhole } from '../disk';
import { IN_MEMORY } from '../settings';

export interface PhotoName {
  ownerId: string;
  key: string;
}

export const photoFolderIn = (dataDir: string): string => join(dataDir, 'photos');
export const photoPathIn = (folder: string, { ownerId, key }: PhotoName): string =>
  join(folder, ownerId, `${key}.jpg`);

/** One folder per grower, so that an account's photos go together, whatever the database remembers of them. */
export class PhotoFiles {
  private readonly folder: string;

  constructor(private readonly dataDir: string) {
    this.folder =
      dataDir === IN_MEMORY ? mkdtempSync(join(tmpdir(), 'farm-photos-')) : photoFolderIn(dataDir);
    mkdirSync(this.folder, { recursive: true, mode: 0o700 });
  }

  pathOf({ ownerId, key }: PhotoName, size: PhotoSize = 'full'): string {
    return photoPathIn(this.folder, { ownerId, key: copyName(key, size) });
  }

  async read(photo: PhotoName, size?: PhotoSize): Promise<Buffer | undefined> {
    return readFile(this.pathOf(photo, size)).catch(ifAbsent);
  }

  async bytesOf(photo: PhotoName): Promise<number | undefined> {
    return (await stat(this.pathOf(photo)).catch(ifAbsent))?.size;
  }

  write(photo: PhotoName, jpeg: Buffer, size?: PhotoSize): Promise<void> {
    return writeWhole(this.pathOf(photo, size), jpeg);
  }

  /** Lends a path for an upload as it was sent. */
  async withSpool<Result>(work: (spool: string) => Promise<Result>): Promise<Result> {
    await mkdir(this.folder, { recursive: true, mode: 0o700 });
    const spool = draftOf(join(this.folder, 'upload'));
    return work(spool).finally(() => rm(spool, { force: true }));
  }

  /** Those that a kill left behind. A newer one may be another server's. */
  async removeOldSpools(): Promise<void> {
    for (const name of (await this.owners()).filter((name) => name.endsWith('.draft'))) {
      const path = join(this.folder, name);
      const written = (await stat(path).catch(ifAbsent))?.mtimeMs;
      if (written && written < Date.now() - HOUR_MS) await rm(path, { force: true });
    }
  }

  /** With its small copies. */
  async remove(photo: PhotoName): Promise<void> {
    for (const size of PHOTO_SIZES) await rm(this.pathOf(photo, size), { force: true });
  }

  async owners(): Promise<string[]> {
    return (await readdir(this.folder).catch(ifAbsent)) ?? [];
  }

  async keysOf(ownerId: string): Promise<Set<string>> {
    const names = await readdir(join(this.folder, ownerId)).catch(ifAbsent);
    return new Set(names?.map((name) => basename(name, '.jpg')));
  }

  removeAllOf(ownerId: string): Promise<void> {
    return rm(join(this.folder, ownerId), { recursive: true, force: true, maxRetries: 3 });
  }

  close(): void {
    if (this.dataDir === IN_MEMORY) rmSync(this.folder, { recursive: true, force: true });
  }
}
