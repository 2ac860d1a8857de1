import { z } from 'zod';
import type { ReplacedChange } from '../logbook';
import type { AccountStorage } from './accountStorage';
import { Folder } from './folder';
import { Queue, storedChangeSchema } from './queue';
import type { OnRows } from './syncedCopy';

const uploadSchema = z.object({ key: z.string(), refusal: z.string().nullable() });
export type Upload = z.infer<typeof uploadSchema>;

/** What only this device has, and no pull could bring back. */
export class Unsent {
  readonly queue: Queue;
  readonly replaced: Folder<ReplacedChange>;
  readonly uploads: Folder<Upload>;
  /** By deleted plot or crop: the marks of the stranded work that the grower has let go. */
  readonly dismissed: Folder<string[]>;

  constructor(
    private readonly storage: AccountStorage,
    onRows: OnRows,
  ) {
    this.queue = new Queue(storage, onRows);
    this.replaced = new Folder(storage, 'replaced/', storedChangeSchema);
    this.uploads = new Folder(storage, 'upload/', uploadSchema);
    this.dismissed = new Folder(storage, 'dismissed/', z.array(z.string()));
  }

  /** Matches memory to storage, and resolves with all of the account's keys. */
  async refresh(): Promise<string[]> {
    const keys = await this.storage.keys();
    const parts = [this.queue, this.replaced, this.uploads, this.dismissed];
    await Promise.all(parts.map((part) => part.refresh(keys)));
    return keys;
  }
}
