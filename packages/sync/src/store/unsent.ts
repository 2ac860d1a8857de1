import { RESOURCES } from '@farm/domain/logbook/resources';
import { z } from 'zod';
import type { ReplacedChange } from '../logbook';
import type { Clock } from '../ports';
import type { AccountStorage } from './accountStorage';
import { Folder } from './folder';
import { Queue } from './queue';
import { QueueParts } from './queueParts';
import type { OnRows } from './syncedCopy';

const changeShape = z.object({
  resource: z.enum(RESOURCES),
  record: z.object({ id: z.string(), updatedAt: z.string() }),
});
const replacedSchema = z.custom<ReplacedChange>((value) => changeShape.safeParse(value).success);
const uploadSchema = z.object({ key: z.string(), refusal: z.string().nullable() });
export type Upload = z.infer<typeof uploadSchema>;

/** What only this device has, and no pull could bring back. */
export class Unsent {
  readonly parts: QueueParts;
  readonly queue: Queue;
  readonly replaced: Folder<ReplacedChange>;
  readonly uploads: Folder<Upload>;
  /** By deleted plot or crop: the marks of the stranded work that the grower has let go. */
  readonly dismissed: Folder<string[]>;

  constructor(
    private readonly storage: AccountStorage,
    clock: Clock,
    onRows: OnRows,
  ) {
    this.parts = new QueueParts(storage, clock);
    this.queue = new Queue(this.parts, onRows);
    this.replaced = new Folder(storage, 'replaced/', replacedSchema);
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
