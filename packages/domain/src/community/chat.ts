import { z } from 'zod';
import type { ApiErrorBody } from '../api';
import { id, text } from '../input/fields';

export const MAX_MESSAGE_LENGTH = 500;

export const joinSchema = z.object({ groupId: id });

export const newMessageSchema = z.object({
  /** Sending the same id again stores nothing new. */
  id: id.optional(),
  groupId: id,
  text: text(1, MAX_MESSAGE_LENGTH),
});
export type NewMessage = z.infer<typeof newMessageSchema>;

export const messageSchema = z.object({
  id,
  groupId: id,
  authorId: id,
  authorName: z.string(),
  text: z.string(),
  /** No two messages of a group share one, so it is also their order. */
  sentAt: z.string(),
});
export type ChatMessage = z.infer<typeof messageSchema>;

/** The acknowledgement of a socket event. A refusal is what HTTP would have answered. */
export type Ack<Data> = { data: Data } | { error: ApiErrorBody & { status: number } };

/** Each message once, oldest first, whichever way and however often it came. */
export function mergeMessages(known: readonly ChatMessage[], more: readonly ChatMessage[]): ChatMessage[] {
  const byId = new Map([...known, ...more].map((message) => [message.id, message]));
  return [...byId.values()].sort((a, b) => (a.sentAt < b.sentAt ? -1 : 1));
}
