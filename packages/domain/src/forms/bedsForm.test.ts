import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { aPlot } from '../../test/builders';
import { context, submit } from '../../test/forms';
import { bedsFormSchema } from './bedsForm';
import { blankPlot } from './plotForm';

const THIRTY = { name: 'Bed', count: '30', areaM2: '1.2 x 2.4', block: 'North', centre: '48, 2' };
const read = (fields, plots = []) =>
  submit(bedsFormSchema(context, plots, randomUUID), { ...blankPlot(randomUUID()), ...THIRTY, ...fields });

test('30 beds are numbered, and share their size, block and position', () => {
  const beds = read({});
  expect(beds).toMatchObject(
    Array.from({ length: 30 }, (_, index) => ({
      name: `Bed ${index + 1}`,
      areaM2: 2.88,
      block: 'North',
      centerLat: 48,
    })),
  );
  expect(new Set(beds.map(({ id }) => id)).size).toBe(30);
  expect(read({ count: '1', areaM2: '2.5 ha', block: ' ' })).toMatchObject([{ areaM2: 25_000, block: null }]);
});

test("more beds go on from the highest number, and take their block's spelling", () => {
  const plots = [
    aPlot({ name: 'bed 12', block: 'Pré', archivedOn: '2026-01-01' }),
    aPlot({ name: 'Hotbed 40' }),
  ];
  expect(read({ count: '2', block: 'pre' }, plots)).toMatchObject([
    { name: 'Bed 13', block: 'Pré' },
    { name: 'Bed 14' },
  ]);
});

test.each([
  [{ count: '' }, { count: 'This is required.' }],
  [{ count: '0' }, { count: 'Enter 1 or more.' }],
  [{ count: '2.5' }, { count: 'Enter a whole number.' }],
  [{ count: '5000000000' }, { count: 'Enter at most 500.' }],
  [
    { name: ' ', areaM2: '' },
    { name: 'This is required.', areaM2: 'This is required.' },
  ],
  [{ name: 'x'.repeat(78) }, { name: 'Use at most 80 characters.' }],
  [{ centre: '' }, { centre: expect.stringMatching(/^Show where/) }],
])('%o is refused beside its field', (fields, problems) => expect(read(fields)).toEqual(problems));
