import { MAX_CLOCK_LEAD_MS } from '@farm/domain/logbook/syncMessages';
import { z } from 'zod';
import type { Clock } from '../ports';
import { parseJson, type AccountStorage } from './accountStorage';

const CLOCK_KEY = 'clock';
const savedSchema = z.object({ offset: z.number(), lastSyncedAt: z.number().nullable() });

/** The server's time as far as this device knows it, and the stamps made from it. */
export class ServerClock {
  /** By the device's clock. */
  lastSyncedAt: number | null = null;
  private offset = 0;

  constructor(
    private readonly storage: AccountStorage,
    private readonly device: Clock,
  ) {}

  async open(): Promise<void> {
    const saved = savedSchema.safeParse(parseJson(await this.storage.read(CLOCK_KEY))).data;
    this.offset = saved?.offset ?? 0;
    this.lastSyncedAt = saved?.lastSyncedAt ?? null;
  }

  now(): number {
    return this.device.now() + this.offset;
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
    this.offset = Math.round(Math.max(answeredAt - this.device.now(), Math.min(0, answeredAt - sentAt)));
  }

  async noteSynced(): Promise<void> {
    this.lastSyncedAt = this.device.now();
    await this.storage.write(
      CLOCK_KEY,
      JSON.stringify({ offset: this.offset, lastSyncedAt: this.lastSyncedAt }),
    );
  }
}
