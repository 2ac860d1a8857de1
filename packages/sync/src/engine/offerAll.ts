import { RESOURCES } from '@farm/domain/logbook/resources';
import type { StoredChange } from '../logbook';
import { isPurged, photoKeysOf, type RowChange } from '../store/rows';
import { Interruption, MAX_TRIES } from './answers';
import type { OpAnswer } from './api';
import { batchSizeAfter } from './batchSize';
import type { SyncParts } from './pull';

/** Gives every record back, with its own stamp, to a server that may have lost writes. */
export class OfferAll {
  private failures = 0;
  private epoch: string | null = null;
  /** What the server has had under that epoch, so that a dropped connection does not mean starting over. */
  private offered = new WeakSet<object>();

  constructor(private readonly parts: SyncParts) {}

  /** Offers one batch. After the last, the epoch is saved and the pull starts from the beginning. */
  async step(): Promise<void> {
    const { store, api, onProgress } = this.parts;
    const left = RESOURCES.flatMap((resource) =>
      store.copy
        .rows(resource)
        .filter((record) => !this.offered.has(record))
        .map((record) => ({ resource, record })),
    );
    const batch = left.slice(0, batchSizeAfter(this.failures));
    const answer = await api.exchange({ epoch: store.copy.progress.epoch, pull: false }, batch);
    if (answer.kind !== 'ok') {
      this.failures = Math.min(this.failures + 1, MAX_TRIES);
      throw new Interruption('waiting');
    }
    this.failures = Math.max(this.failures - 1, 0);
    const { epoch, answers } = answer.value;
    const startsOver = this.epoch !== null && this.epoch !== epoch;
    if (startsOver) this.offered = new WeakSet();
    this.epoch = epoch;
    if (startsOver) return;

    await this.followUp(batch, answers);
    for (const { record } of batch) this.offered.add(record);
    if (batch.length === left.length) {
      await store.copy.commit({}, { epoch, cursor: null, serverReset: false });
      this.offered = new WeakSet();
      this.epoch = null;
    }
    onProgress();
  }

  /** Photos that the server lacks are uploaded, and a record that it would not take joins the queue. */
  private async followUp(batch: RowChange[], answers: OpAnswer[]): Promise<void> {
    const { store, intake } = this.parts;
    await intake.queueUploads(
      answers.flatMap((answer) => (answer.kind === 'ok' ? answer.value.missingPhotos : [])),
    );
    const untaken = batch
      .filter(({ record }, at) => answers[at]?.kind !== 'ok' && !isPurged(record))
      .map((change) => ({ ...(change as StoredChange), newPhotos: photoKeysOf(change.record) }));
    await store.inTurn(() => store.queue.put(untaken.filter(({ record }) => !store.queue.get(record.id))));
  }
}
