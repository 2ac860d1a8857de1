import { z } from 'zod';

// The deletion of a plot or crop notes the work on it that the deleting device held: `<instant> 1x9k2a 0fq77c`.
// Each mark stands for one record. Work up to the instant counts as seen without a mark, which bounds the text.

const MAX_MARKS = 2000;
const NEVER = '0';

export const seenWorkSchema = z
  .string()
  .max(24 + 8 * MAX_MARKS)
  .regex(/^[\w:. -]+$/);

export type ParentResource = 'plots' | 'crops';

export interface Work {
  id: string;
  createdAt?: string;
  updatedAt: string;
  lineage?: string | null;
}

/** 32-bit FNV-1a. */
function hash(text: string): string {
  let state = 0x811c9dc5;
  for (let at = 0; at < text.length; at++) state = Math.imul(state ^ text.charCodeAt(at), 0x01000193);
  return (state >>> 0).toString(36);
}

/** A deleted plot hides any edit of its work. A deleted crop's work stays, so only new records matter. */
export function markOf(parent: ParentResource, { id, lineage, updatedAt }: Work): string {
  return hash(parent === 'plots' ? id + (lineage ?? updatedAt) : id);
}

const timeOf = (parent: ParentResource, { createdAt, updatedAt }: Work): string =>
  parent === 'plots' ? updatedAt : (createdAt ?? updatedAt);

/** The `seenWork` of a deletion made with this live work in view. */
export function noteSeenWork(parent: ParentResource, work: readonly Work[]): string {
  const times = work.map((record) => timeOf(parent, record)).sort();
  const since = times[times.length - 1 - MAX_MARKS] ?? NEVER;
  const marks = work
    .filter((record) => timeOf(parent, record) > since)
    .map((record) => markOf(parent, record));
  return [since, ...marks].join(' ');
}

/** Tells the work that a deletion had seen. One with no note is taken to have seen whatever came before it. */
export function seenBy(
  parent: ParentResource,
  deletion: { updatedAt: string; seenWork?: string | null },
): (work: Work) => boolean {
  const [since = deletion.updatedAt, ...listed] = deletion.seenWork?.split(' ') ?? [];
  const marks = new Set(listed);
  return (work) => timeOf(parent, work) <= since || marks.has(markOf(parent, work));
}
