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
  private cancelTimer: (() => void) | undefined;
  private lastAskedAt: number;

  constructor(
    private readonly api: Api,
    private readonly clock: Clock,
    from: Position,
  ) {
    this.lastAskedAt = clock.now();
    this.next = { position: from };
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
    const isOnItsWay = afterNext?.answer && afterNext.position.cursor! <= cursor;
    // Two pages asked for together also arrive together, and leave the link idle afterwards.
    const delayMs = isOnItsWay ? 0 : (this.clock.now() - this.lastAskedAt) / 2;
    this.lastAskedAt = this.clock.now();
    this.next = isOnItsWay ? afterNext : { position: { epoch, cursor } };
    void this.send(this.next);
    const later = (this.afterNext = nextCursor ? { position: { epoch, cursor: nextCursor } } : undefined);
    if (later) this.cancelTimer = this.clock.after(delayMs, () => void this.send(later));
  }

  stop(): void {
    this.cancelTimer?.();
  }

  private send(request: PageRequest): Promise<Answer<Exchange>> {
    request.answer ??= this.api.exchange(request.position);
    // It is awaited later, or not at all if the pull ends first.
    request.answer.catch(() => undefined);
    return request.answer;
  }
}
