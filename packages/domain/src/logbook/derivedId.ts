import { v5 } from 'uuid';

/** The id of a record made from another, so that making it twice, even on two phones, makes one. */
export function derivedId(
  kind: 'intervention-from-task' | 'post-from-intervention' | 'task-from-recommendation' | 'purged-work',
  sourceId: string,
): string {
  return v5(kind, sourceId);
}
