import type { PendingPhoto } from '../logbook';
import type { PhotoFiles } from '../ports';
import { keepingLastResult } from '../store/lastResult';
import type { Store } from '../store/store';
import type { Upload } from '../store/unsent';
import { MAX_TRIES } from './answers';
import type { Api } from './api';

/** Uploads the photos of acknowledged entries. It has a lane of its own, so no entry waits for it. */
export class PhotoSync {
  private readonly errors = new WeakMap<Upload, { tries: number; gaveUp: boolean; message: string | null }>();
  private errorChanges = 0;
  private readonly list = keepingLastResult(
    (uploads: readonly Upload[], queued: readonly string[], _errorChanges: number) => {
      const photos = new Map(uploads.map((upload) => [upload.key, this.describe(upload)]));
      for (const key of queued) if (!photos.has(key)) photos.set(key, { key, state: 'local', message: null });
      return [...photos.values()];
    },
  );

  constructor(
    private readonly store: Store,
    private readonly api: Api,
    private readonly files: PhotoFiles,
    private readonly onChange: () => void,
  ) {}

  /** Those of entries that are still queued come last. */
  pending(): readonly PendingPhoto[] {
    const { uploads, queue } = this.store;
    return this.list(uploads.list(), queue.newPhotos(), this.errorChanges);
  }

  hasWork(): boolean {
    return this.sendable().length > 0;
  }

  retryServerErrors(): void {
    for (const upload of this.store.uploads.list()) {
      const error = this.errors.get(upload);
      if (!error?.gaveUp) continue;
      error.gaveUp = false;
      this.errorChanges += 1;
    }
  }

  async run(): Promise<'idle' | 'waiting'> {
    for (const upload of this.sendable()) {
      await this.send(upload);
      this.onChange();
    }
    return this.hasWork() ? 'waiting' : 'idle';
  }

  private sendable(): Upload[] {
    return this.store.uploads.list().filter((upload) => this.describe(upload).state === 'local');
  }

  private describe(upload: Upload): PendingPhoto {
    const error = this.errors.get(upload);
    const state = upload.refusal !== null || error?.gaveUp ? 'failed' : 'local';
    return { key: upload.key, state, message: upload.refusal || error?.message || null };
  }

  private async send(upload: Upload): Promise<void> {
    const { uploads } = this.store;
    const { key } = upload;
    const answer = (await this.files.has(key)) ? await this.api.upload(key) : undefined;
    if (answer?.kind === 'server_error' || answer?.kind === 'timed_out') {
      const tries = (this.errors.get(upload)?.tries ?? 0) + 1;
      this.errors.set(upload, { tries, gaveUp: tries >= MAX_TRIES, message: answer.message });
      this.errorChanges += 1;
      return;
    }
    await this.store.inTurn(async () => {
      // A server that lost the file meanwhile has asked for it again.
      if (uploads.get(key) !== upload) return;
      if (answer?.kind === 'refused') await uploads.put(key, { key, refusal: answer.message ?? '' });
      else await uploads.remove(key);
    });
  }
}
