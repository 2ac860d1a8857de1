import type { Page } from '@farm/domain/api';
import type { ChatMessage, NewMessage } from '@farm/domain/community/chat';
import { instant } from '@farm/domain/input/fields';
import { and, asc, desc, eq, getTableColumns, gt, lt, sql } from 'drizzle-orm';
import { z } from 'zod';
import { profiles, type Grower } from '../account/tables';
import { isoAt } from '../database/columns';
import type { Db } from '../database/database';
import { conflict, notFound, parseInput } from '../http/errors';
import { authorName } from '../posts/authorName';
import type { Services } from '../services';
import { messages } from './tables';

const positionSchema = z.object({ cursor: z.tuple([z.enum(['before', 'after']), instant]) });

export async function storeMessage(
  { db, now }: Services,
  author: Grower,
  message: NewMessage,
): Promise<ChatMessage> {
  const { id, groupId } = message;
  const stored = await db.transaction(async (tx) => {
    // One at a time in a group, each later than the last: a reader who has one has all before it.
    await tx.execute(sql`select pg_advisory_xact_lock(hashtext(${`chat ${groupId}`}))`);
    const sentAt = sql`greatest(${isoAt(now())}::timestamptz, (
      select max(sent_at) + interval '1 millisecond' from ${messages} where group_id = ${groupId}))`;
    const [made] = await tx
      .insert(messages)
      .values({ ...message, authorId: author.id, sentAt })
      .onConflictDoNothing()
      .returning();
    return made ?? (id ? (await tx.select().from(messages).where(eq(messages.id, id)))[0] : undefined);
  });
  if (stored?.authorId !== author.id || stored.groupId !== groupId) throw conflict();
  return { ...stored, authorName: author.displayName ?? '' };
}

interface HistoryQuery {
  limit: number;
  cursor?: string;
  after?: string;
}

async function startOf(db: Db, groupId: string, { cursor, after }: HistoryQuery): Promise<[string, string?]> {
  if (cursor) return parseInput(positionSchema, { cursor: cursor.split('_') }).cursor;
  if (!after) return ['before'];
  const [known] = await db
    .select({ sentAt: messages.sentAt })
    .from(messages)
    .where(and(eq(messages.id, after), eq(messages.groupId, groupId)));
  if (!known) throw notFound();
  return ['after', known.sentAt];
}

/** Always oldest first. Pages go forward from `after` or, without it, back from the latest message. */
export async function readHistory(db: Db, groupId: string, query: HistoryQuery): Promise<Page<ChatMessage>> {
  const [direction, from] = await startOf(db, groupId, query);
  const forward = direction === 'after';
  const rows = await db
    .select({ ...getTableColumns(messages), authorName })
    .from(messages)
    .innerJoin(profiles, eq(profiles.id, messages.authorId))
    .where(and(eq(messages.groupId, groupId), from ? (forward ? gt : lt)(messages.sentAt, from) : undefined))
    .orderBy((forward ? asc : desc)(messages.sentAt))
    .limit(query.limit + 1);
  const items = rows.slice(0, query.limit);
  const next = rows.length > query.limit ? `${direction}_${items.at(-1)?.sentAt}` : null;
  return { items: forward ? items : items.reverse(), next };
}
