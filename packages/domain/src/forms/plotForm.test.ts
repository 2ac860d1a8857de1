import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { aPlot } from '../../test/builders';
import { context, submit } from '../../test/forms';
import { blankPlot, plotFormSchema, typedPlot, withoutOutline } from './plotForm';
import { latestPlacedPlot } from './plotPosition';

const read = (fields, edited?) =>
  submit(plotFormSchema(context, edited), {
    ...blankPlot(randomUUID(), aPlot()),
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
  const [one, other] = [SQUARE, SQUARE.toReversed()].map((corners) => read({ corners }));
  expect(one.areaM2 / 111.2 ** 2).toBeCloseTo(1, 2);
  expect(other.areaM2).toBe(one.areaM2);
  const line = [0, 0.001, 0.002].map((lat) => ({ lat, lon: 0 }));
  expect(read({ corners: line })).toEqual({
    corners: expect.stringMatching(/encloses no area/),
  });
  expect(read({ corners: SQUARE.slice(0, 2) })).toEqual({
    corners: expect.stringMatching(/three corners/),
  });
});

test('a placement left alone is stored as it was, to its last decimal and with its holes', () => {
  const hole = [
    [2e-4, 2e-4],
    [4e-4, 2e-4],
    [4e-4, 4e-4],
    [2e-4, 2e-4],
  ];
  const { outline } = read({ corners: SQUARE });
  const holed = aPlot({ outline: { ...outline, coordinates: [...outline.coordinates, hole] } });
  for (const plot of [holed, aPlot({ centerLat: 48.123456789 })])
    expect(read({ ...typedPlot(plot, '.'), soilNotes: 'Clay' }, plot)).toEqual({
      ...plot,
      soilNotes: 'Clay',
      updatedAt: expect.any(String),
    });
});

test('a plot whose outline is removed keeps its centre and area', () => {
  const plot = read({ corners: SQUARE });
  expect(read(withoutOutline(typedPlot(plot, ','), '.'), plot)).toEqual({ ...plot, outline: null });
});

test("a first position must be chosen, and a later plot takes the latest that is not a region's centre", () => {
  expect(read({ ...blankPlot(randomUUID()), name: 'Tunnel', areaM2: '1' })).toEqual({
    centre: expect.stringMatching(/^Show where/),
  });
  const [first, second, unplaced] = [{}, {}, { centerLat: 48.19, centerLon: -2.85 }].map((fields, index) =>
    aPlot({ ...fields, createdAt: `2026-01-0${index + 1}T00:00:00Z` }),
  );
  expect(latestPlacedPlot([first, unplaced, second])).toBe(second);
  expect(latestPlacedPlot([unplaced])).toBeUndefined();
});
