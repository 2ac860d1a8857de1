import { unpackChanges, type Changes } from '@farm/domain/logbook/changePages';
import { packOps } from '@farm/domain/logbook/opTables';
import type { Resource } from '@farm/domain/logbook/resources';
import { readServerRecord } from '@farm/domain/logbook/storedRecords';
import {
  syncReplySchema,
  type SyncReply,
  type SyncRequest,
  type SyncResult,
} from '@farm/domain/logbook/syncMessages';
import { z } from 'zod';
import { LogbookClosedError } from '../errors';
import type { Clock, LogbookOptions } from '../ports';
import { isPurged, sameFields, type Row, type RowChange } from '../store/rows';
import type { ServerClock } from '../store/serverClock';
import { failureOf, interpret, Interruption, type Answer } from './answers';
import { Link, type Message } from './link';

const JSON_BODY = { 'content-type': 'application/json' };

export interface Acknowledgement {
  stored: Row;
  missingPhotos: readonly string[];
}
export type OpAnswer = Answer<Acknowledgement>;

export interface Exchange extends Omit<SyncReply, 'results' | 'changes'> {
  /** One for each op. */
  answers: OpAnswer[];
  changes: Changes;
}

const listSchema = z.object({ items: z.array(z.unknown()) });

/** The server's version of a sent record. It can be no older than the one sent. */
function storedVersion({ resource, record }: RowChange, body: unknown): Row | undefined {
  const stored = readServerRecord(resource, body);
  if (stored?.id !== record.id) return undefined;
  if (isPurged(stored) || stored.updatedAt > record.updatedAt) return stored;
  if (stored.updatedAt < record.updatedAt) return undefined;
  // Keeping the very object that was sent spares the screens a redraw.
  return sameFields(stored, record) ? record : stored;
}

function answerTo(op: RowChange, result: SyncResult | undefined): OpAnswer | undefined {
  if (!result) return undefined;
  if (result.status >= 400) return failureOf(result.status, result);
  const stored = result.record === undefined ? op.record : storedVersion(op, result.record);
  return stored && { kind: 'ok', value: { stored, missingPhotos: result.missingPhotos ?? [] } };
}

/** The logbook's routes. Each call resolves with an answer that was checked, or throws an `Interruption`. */
export class Api {
  /** Whether `POST /sync` has been answered since the logbook was opened or sign-in was asked for. */
  hasExchanged = false;
  private readonly link: Link;
  private closed = false;

  constructor(
    private readonly options: Pick<LogbookOptions, 'http' | 'photos'>,
    private readonly clock: Clock,
    private readonly serverClock: ServerClock,
  ) {
    this.link = new Link(options, clock);
  }

  put(op: RowChange): Promise<OpAnswer> {
    const path = `/${op.resource}/${op.record.id}`;
    return this.call({ method: 'PUT', path, headers: JSON_BODY, body: JSON.stringify(op.record) }, (body) => {
      const stored = storedVersion(op, body);
      return stored && { stored, missingPhotos: [] };
    });
  }

  newest(resource: Resource, limit: number): Promise<Answer<Row[]>> {
    return this.call({ method: 'GET', path: `/${resource}?limit=${limit}`, headers: {} }, (body) =>
      listSchema.safeParse(body).data?.items.flatMap((item) => readServerRecord(resource, item) ?? []),
    );
  }

  exchange(position: Omit<SyncRequest, 'ops'>, ops: readonly RowChange[] = []): Promise<Answer<Exchange>> {
    const text = JSON.stringify({ ...position, tables: packOps(ops) });
    const headers = ops.length === 0 ? JSON_BODY : { ...JSON_BODY, 'content-encoding': 'gzip' };
    const sentAt = this.clock.now();
    return this.call({ method: 'POST', path: '/sync', headers, body: text }, (body) => {
      const reply = syncReplySchema.safeParse(body).data;
      if (!reply) return undefined;
      const answers = ops.flatMap((op, at) => answerTo(op, reply.results[at]) ?? []);
      const changes = unpackChanges(reply.changes);
      if (!changes || answers.length !== ops.length) return undefined;
      this.hasExchanged = true;
      this.serverClock.learn(reply.serverTime, sentAt);
      return { ...reply, answers, changes };
    });
  }

  upload(key: string): Promise<Answer<string>> {
    this.assertOpen();
    const read = (body: unknown): string | undefined =>
      z.object({ key: z.literal(key) }).safeParse(body).data?.key;
    return interpret(this.options.photos.upload(key), read, () => this.serverClock.now());
  }

  close(): void {
    this.closed = true;
    this.link.close();
  }

  private async call<Value>(
    message: Message,
    read: (body: unknown) => Value | undefined,
  ): Promise<Answer<Value>> {
    this.assertOpen();
    return interpret(this.link.send(message), read, () => this.serverClock.now()).catch((error: unknown) => {
      if (error instanceof Interruption && error.reason === 'needs_sign_in') this.hasExchanged = false;
      throw error;
    });
  }

  private assertOpen(): void {
    if (this.closed) throw new LogbookClosedError('The logbook is closed.');
  }
}
