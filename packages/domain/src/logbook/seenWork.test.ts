import { expect, test } from 'vitest';
import { aPlot } from '../../test/builders';
import { noteSeenWork, seenBy } from './seenWork';

const workAt = (minute: number) => ({
  id: `record ${minute}`,
  updatedAt: new Date(1.8e12 + minute * 6e4).toISOString(),
  lineage: 'phone1',
});

test('the note of a plot with 50,000 records is valid, and tells unseen work among the latest 2,000', () => {
  const work = Array.from({ length: 50_000 }, (_, at) => workAt(at));
  const saw = seenBy('plots', aPlot({ deleted: true, seenWork: noteSeenWork('plots', work) }));
  expect(work.every(saw)).toBe(true);
  const edited = { ...work[49_000], lineage: 'phone2.a1b2 phone1' };
  expect([edited, workAt(48_000.5), workAt(60_000)].map(saw)).toEqual([false, false, false]);
});

test('a deletion with no note has seen what came before it', () => {
  const saw = seenBy('plots', workAt(10));
  expect([workAt(9), workAt(11)].map(saw)).toEqual([true, false]);
});
