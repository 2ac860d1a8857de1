import type { SyncRequest } from '@farm/domain/logbook/syncMessages';
import type { Clock } from '../ports';
import { Interruption, type Answer } from './answers';
import type { Api, Exchange } from './api';

type Position = Omit<SyncRequest, 'ops'>;

interface PageRequest {
  position: Position;
  answer?: Promise<Answer<Exchange>>;
}

/** Asks for pages ahead of need, so that the link stays busy while the server reads and the phone stores. */
export class PageReader {
  private next: PageRequest;
  private afterNext: PageRequest | undefined;
  private cancelAsking: (() => void) | undefined;
  private lastAskedAt: number;

  constructor(
    private readonly api: Api,
    private readonly clock: Clock,
    from: Position,
  ) {
    this.lastAskedAt = clock.now();
    this.next = { position: from };
    if (from.cursor === null) this.askForSecondPage().catch(() => undefined);
    void this.send(this.next);
  }

  async read(): Promise<Exchange> {
    const answer = await this.send(this.next);
    if (answer.kind !== 'ok') throw new Interruption('waiting');
    return answer.value;
  }

  askAfter({ epoch, cursor, nextCursor }: Exchange): void {
    this.stop();
    const { afterNext } = this;
    const isOnItsWay =
      afterNext?.answer && afterNext.position.epoch === epoch && afterNext.position.cursor! <= cursor;
    // Two pages asked for together also arrive together, and leave the link idle afterwards.
    const delayMs = isOnItsWay ? 0 : (this.clock.now() - this.lastAskedAt) / 2;
    this.lastAskedAt = this.clock.now();
    this.next = isOnItsWay ? afterNext : { position: { epoch, cursor } };
    void this.send(this.next);
    const later = (this.afterNext = nextCursor ? { position: { epoch, cursor: nextCursor } } : undefined);
    if (later) this.cancelAsking = this.clock.after(delayMs, () => void this.send(later));
  }

  stop(): void {
    this.cancelAsking?.();
  }

  /** Learns where the first page ends while the server still reads it, which spares the link a round trip of idling. */
  private async askForSecondPage(): Promise<void> {
    let isWanted = true;
    this.cancelAsking = () => (isWanted = false);
    const answer = await this.api.exchange({ ...this.next.position, cursor: 0, pull: false });
    if (!isWanted || answer.kind !== 'ok' || !answer.value.nextCursor) return;
    this.afterNext = { position: { epoch: answer.value.epoch, cursor: answer.value.nextCursor } };
    void this.send(this.afterNext);
  }

  private send(request: PageRequest): Promise<Answer<Exchange>> {
    request.answer ??= this.api.exchange(request.position);
    // It is awaited later, or not at all if the pull ends first.
    request.answer.catch(() => undefined);
    return request.answer;
  }
}
