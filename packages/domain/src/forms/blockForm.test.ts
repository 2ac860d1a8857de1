import { expect, test } from 'vitest';
import { aPlot } from '../../test/builders';
import { context, submit } from '../../test/forms';
import { blockFormSchema, typedBlock } from './blockForm';

const plots = [
  aPlot({ name: 'A', block: 'North' }),
  aPlot({ name: 'B', block: 'North' }),
  aPlot({ name: 'Old', block: 'North', archivedOn: '2026-01-01' }),
  aPlot({ name: 'C', block: 'South' }),
];
const read = (fields) =>
  submit(blockFormSchema(context, 'North', plots), { ...typedBlock('North', plots), ...fields });
const changes = (fields) => read(fields).map(({ name, block, areaM2 }) => `${name} ${block} ${areaM2}`);

test('a block left as it is changes no plot', () => expect(changes({})).toEqual([]));

test("a new name reaches archived plots too, and another block's name joins the two", () => {
  expect(changes({ name: 'NORTH' })).toEqual(['A NORTH 100', 'B NORTH 100', 'Old NORTH 100']);
  expect(changes({ name: 'south' })).toEqual(['A South 100', 'B South 100', 'Old South 100']);
});

test('plots join and leave, and an area goes to those that are then in it', () => {
  expect(changes({ plotIds: [plots[0].id, plots[3].id], areaM2: '0,8 x 20' })).toEqual([
    'A North 16',
    'B null 100',
    'C North 16',
  ]);
});

test('it needs a name, and an area above nothing', () => {
  expect(read({ name: ' ', areaM2: '0' })).toEqual({
    name: 'This is required.',
    areaM2: 'Enter more than 0.',
  });
});
