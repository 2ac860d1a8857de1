import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { aTask } from '../../test/builders';
import { derivedId } from './derivedId';
import { nextEntryId, statusOf } from './taskEntries';

test.each([
  ['live', 'done', 'done'],
  ['unread', 'done', 'done'],
  ['deleted', 'open', 'open'],
  ['absent', 'open', 'done'],
])('with its entry %s, a done task is %s, or %s if it names none', (state, named, unnamed) => {
  const statuses = [randomUUID(), null].map((entryId) =>
    statusOf(aTask({ status: 'done', entryId }), () => state),
  );
  expect(statuses).toEqual([named, unnamed]);
});

test('a tick never takes the id of an earlier entry, and is the same on every phone', () => {
  const task = aTask();
  const first = nextEntryId(task, () => 'absent');
  expect(first).toBe(derivedId('intervention-from-task', task.id));
  const second = nextEntryId({ ...task, entryId: first }, () => 'unread');
  expect(second).not.toBe(first);
  for (const state of ['live', 'deleted'])
    expect(nextEntryId(task, (id) => (id === first ? state : 'absent'))).toBe(second);
});
