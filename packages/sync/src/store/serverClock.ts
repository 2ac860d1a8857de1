import { DAY_MS } from '@farm/domain/durations';
import { MAX_CLOCK_LEAD_MS } from '@farm/domain/logbook/syncMessages';
import { z } from 'zod';
import type { Clock } from '../ports';
import { parseJson, type AccountStorage } from './accountStorage';

export const CLOCK_KEY = 'clock';
const savedSchema = z.object({ offset: z.number(), lastSyncedAt: z.number().nullable() });

/** The server's time as far as this device knows it, and the stamps made from it. */
export class ServerClock {
  /** By the device's clock. */
  lastSyncedAt: number | null = null;
  private offset = 0;
  /** The server's time when the offset was learnt. It cannot be earlier now. */
  private learntAt = 0;

  constructor(
    private readonly storage: AccountStorage,
    private readonly device: Clock,
  ) {}

  async open(): Promise<void> {
    const saved = savedSchema.safeParse(parseJson(await this.storage.read(CLOCK_KEY))).data;
    this.offset = saved?.offset ?? 0;
    this.lastSyncedAt = saved?.lastSyncedAt ?? null;
    this.learntAt = this.lastSyncedAt === null ? 0 : this.lastSyncedAt + this.offset;
  }

  /**
   * The offset no longer holds once the grower has put the device's clock right. A clock that was ahead then gives a
   * time before `learntAt`, and one that was days behind has caught up with it.
   */
  now(): number {
    const { offset, learntAt } = this;
    const own = this.device.now();
    const wasPutRight = own + offset < learntAt || (offset >= DAY_MS && own >= learntAt);
    return wasPutRight ? Math.max(own, learntAt) : own + offset;
  }

  /** Now, or just after the latest of the given stamps. */
  stampAfter(...stamps: (string | null | undefined)[]): string {
    const floors = stamps.map((stamp) => (stamp ? Date.parse(stamp) + 1 : 0));
    return new Date(Math.max(this.now(), ...floors)).toISOString();
  }

  isTooFarAhead(stamp: string): boolean {
    return Date.parse(stamp) > this.now() + MAX_CLOCK_LEAD_MS;
  }

  /** Takes the smallest offset that explains a reply just received, so a slow link never skews a right clock. */
  learn(serverTime: string, sentAt: number): void {
    const answeredAt = Date.parse(serverTime);
    const own = this.device.now();
    this.offset = Math.round(Math.max(answeredAt - own, Math.min(0, answeredAt - sentAt)));
    this.learntAt = own + this.offset;
  }

  async noteSynced(): Promise<void> {
    this.lastSyncedAt = this.device.now();
    await this.storage.write(
      CLOCK_KEY,
      JSON.stringify({ offset: this.offset, lastSyncedAt: this.lastSyncedAt }),
    );
  }
}
