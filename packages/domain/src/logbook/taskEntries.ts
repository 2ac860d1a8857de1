import { derivedId } from './derivedId';
import type { Task } from './records';

/** What a device knows of an entry. `unread` may still be in a page that it has not loaded or pulled. */
export type EntryState = 'live' | 'deleted' | 'absent' | 'unread';
export type EntryStates = (entryId: string) => EntryState;

const entryIdAfter = (id: string): string => derivedId('intervention-from-task', id);

/** The entry of the task's latest tick. A task that names none has at most that of its first. */
export function entryIdOf(task: Task): string {
  return task.entryId ?? entryIdAfter(task.id);
}

/** Each tick makes a new entry, and two phones that make the same tick make one. */
export function nextEntryId(task: Task, stateOf: EntryStates): string {
  let id = entryIdAfter(task.entryId ?? task.id);
  while (stateOf(id) === 'live' || stateOf(id) === 'deleted') id = entryIdAfter(id);
  return id;
}

/** A done task is open while its entry is gone. Nothing is written, so a restored entry makes it done again. */
export function statusOf(task: Task, stateOf: EntryStates): Task['status'] {
  if (task.status !== 'done') return task.status;
  const state = stateOf(entryIdOf(task));
  // Through the API a task can be done with no entry at all.
  return state === 'deleted' || (state === 'absent' && task.entryId) ? 'open' : 'done';
}
