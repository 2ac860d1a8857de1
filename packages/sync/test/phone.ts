import { setImmediate as nextTurn } from 'node:timers/promises';
import { unpackOps } from '@farm/domain/logbook/opTables';
import {
  keepOnlyUnsent,
  openLogbook,
  type HttpOutcome,
  type HttpRequest,
  type Logbook,
  type LogbookOptions,
} from '../src';
import { memoryStorage } from './memoryStorage';

export type Deliver = (request: HttpRequest) => Promise<HttpOutcome>;

export const never = <T>() => new Promise<T>(() => {});

export const json = (status: number, body: unknown, headers = {}) => ({
  status,
  headers,
  text: JSON.stringify(body),
});

/** With a batch's tables as plain `ops`. */
export function bodyOf({ body = '{}' }: HttpRequest) {
  const { tables, ...rest } = JSON.parse(body);
  return tables ? { ...rest, ops: unpackOps(tables) } : rest;
}

/** The real engine on a device whose storage, network and timers a test controls. */
export class Phone {
  logbook: Logbook;
  values = new Map<string, string>();
  photoFiles = new Set<string>();
  /** Photo uploads are listed as `POST /media`, with the key for a body. */
  requests: HttpRequest[] = [];
  namespace = 'https://farm.test grower@example.org';
  /** How far this device's clock is ahead. */
  skewMs = 0;
  network: (request: HttpRequest, deliver: Deliver) => Promise<HttpOutcome> = (request, deliver) =>
    deliver(request);
  /** How long a request takes to reach the network, in the time of this phone's timers. */
  latencyMs: (request: HttpRequest) => number = () => 0;
  beforeWrite: (key: string, value?: string) => void | Promise<void> = () => {};
  freeSpace = async () => {};
  engine = { openLogbook, keepOnlyUnsent };

  /** The time that its timers have been through. */
  elapsedMs = 0;

  private timers = new Set<{ dueAt: number; task: () => void }>();
  private inFlight = new Set<Promise<unknown>>();
  private life = { ended: false };

  constructor(
    public deliver: Deliver,
    private readonly now: () => number = Date.now,
  ) {}

  /** Starts the app. One that was running is killed first. */
  async start() {
    this.kill();
    this.life = { ended: false };
    this.logbook = await this.engine.openLogbook(this.ports(this.life));
    return this;
  }

  /** Signs out as the app does, and in again. */
  async signOut() {
    this.kill();
    this.life = { ended: false };
    const kept = await this.engine.keepOnlyUnsent(this.ports(this.life));
    for (const key of this.photoFiles) if (kept !== 'all' && !kept.has(key)) this.photoFiles.delete(key);
    return this.start();
  }

  /** Nothing that the running app has begun will finish, apart from requests already on their way. */
  kill() {
    this.life.ended = true;
    this.timers.clear();
  }

  get isKilled() {
    return this.life.ended;
  }

  get entries() {
    return this.logbook.view().interventions;
  }

  get status() {
    return this.logbook.status();
  }

  goOffline() {
    this.network = async () => 'unreachable';
  }

  goOnline() {
    this.network = (request, deliver) => deliver(request);
  }

  save(resource, ...records) {
    return this.logbook.save(...records.map((record) => ({ resource, record })));
  }

  setDeleted(resource, id: string, deleted: boolean) {
    return this.logbook.setDeleted([{ resource, record: { id } }], deleted);
  }

  async sync() {
    void this.logbook.sync();
    await this.settle();
  }

  /** Lets the engine do all that it can in this many milliseconds of its timers. */
  async settle(ms = 0) {
    const until = this.elapsedMs + ms;
    for (;;) {
      await nextTurn();
      if (this.inFlight.size > 0) await Promise.race(this.inFlight);
      else {
        const [timer] = [...this.timers].sort((a, b) => a.dueAt - b.dueAt);
        if (!timer || timer.dueAt > until) break;
        this.timers.delete(timer);
        this.elapsedMs = timer.dueAt;
        timer.task();
      }
    }
    this.elapsedMs = until;
  }

  private ports(life: { ended: boolean }): LogbookOptions {
    const after = (ms: number, task: () => void) => {
      const timer = { dueAt: this.elapsedMs + ms, task };
      if (!life.ended) this.timers.add(timer);
      return () => this.timers.delete(timer);
    };
    const http = async (request: HttpRequest) => {
      if (life.ended) return never<HttpOutcome>();
      this.requests.push(request);
      const latencyMs = this.latencyMs(request);
      if (latencyMs > 0) await new Promise<void>((arrive) => after(latencyMs, arrive));
      const call = this.network(request, this.deliver).finally(() => this.inFlight.delete(call));
      this.inFlight.add(call);
      const outcome = await call;
      return life.ended ? never<HttpOutcome>() : outcome;
    };
    return {
      namespace: this.namespace,
      storage: memoryStorage(this.values, async (key, value) => {
        if (!life.ended) await this.beforeWrite(key, value);
        if (life.ended) await never();
      }),
      http,
      photos: {
        has: async (key) => this.photoFiles.has(key),
        upload: (key) => http({ method: 'POST', path: '/media', headers: {}, body: key } as HttpRequest),
        remove: async (key) => void this.photoFiles.delete(key),
      },
      freeSpace: () => this.freeSpace(),
      clock: {
        now: () => this.now() + this.skewMs,
        after,
      },
    };
  }
}
