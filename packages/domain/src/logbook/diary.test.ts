import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { anEntry } from '../../test/builders';
import { isNote, photosOf } from './diary';

const [plotId, first, second] = [randomUUID(), randomUUID(), randomUUID()];
const aNote = (fields = {}) =>
  anEntry({ plotId, type: 'upkeep', quantity: null, photoKeys: [first], ...fields });

test('upkeep with a photo and no amounts is a note', () => {
  expect([aNote(), aNote({ notes: 'First flower' })].map(isNote)).toEqual([true, true]);
});

test.each([
  { quantity: 20 },
  { labourMin: 5 },
  { costEur: 0 },
  { product: 'Twine' },
  { photoKeys: [] },
  { type: 'sowing' },
])('with %o it is work', (fields) => expect(isNote(aNote(fields))).toBe(false));

test('a photo that several entries hold is in the diary once', () => {
  const entries = [aNote(), aNote({ photoKeys: [first, second] })];
  expect(photosOf(entries)).toEqual([
    { key: first, entry: entries[0] },
    { key: second, entry: entries[1] },
  ]);
});
