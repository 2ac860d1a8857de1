import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { context, submit } from '../../test/forms';
import { blankPlot, plotFormSchema, typedPlot } from './plotForm';

const read = (fields) =>
  submit(plotFormSchema(context), {
    ...blankPlot(randomUUID(), { lat: 48.11, lon: -1.68 }),
    name: 'Tunnel',
    ...fields,
  });

// A thousandth of a degree each way at the equator: 111 m by 111 m.
const SQUARE = [
  { lat: 0, lon: 0 },
  { lat: 0, lon: 0.001 },
  { lat: 0.001, lon: 0.001 },
  { lat: 0.001, lon: 0 },
];

test('a plot by its centre takes the typed area and place', () => {
  expect(read({ areaM2: '7,5', centre: '47,2; 2,5' })).toMatchObject({
    areaM2: 7.5,
    centerLat: 47.2,
    centerLon: 2.5,
    outline: null,
  });
  expect(read({ areaM2: '1', centre: '95, 2' })).toEqual({ centre: 'Enter at most 90.' });
  expect(Object.keys(read({ name: '', areaM2: '0', centre: 'here' })).sort()).toEqual([
    'areaM2',
    'centre',
    'name',
  ]);
});

test('field case 14: an outline has one area either way round, and one with none is refused', () => {
  const [one, other] = [SQUARE, SQUARE.toReversed()].map((corners) => read({ shape: 'outline', corners }));
  expect(one.areaM2 / 111.2 ** 2).toBeCloseTo(1, 2);
  expect(other.areaM2).toBe(one.areaM2);
  const line = [0, 0.001, 0.002].map((lat) => ({ lat, lon: 0 }));
  expect(read({ shape: 'outline', corners: line })).toEqual({
    corners: expect.stringMatching(/encloses no area/),
  });
  expect(read({ shape: 'outline', corners: [] })).toEqual({
    corners: expect.stringMatching(/three corners/),
  });
});

test('a plot opened and saved is unchanged, and loses its outline when placed by its centre', () => {
  const plot = read({ shape: 'outline', corners: SQUARE, soilNotes: 'Clay' });
  expect(read(typedPlot(plot, '.'))).toEqual(plot);
  expect(read({ ...typedPlot(plot, '.'), shape: 'centre' })).toMatchObject({
    outline: null,
    areaM2: plot.areaM2,
  });
});
