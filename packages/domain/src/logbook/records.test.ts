import { describe, expect, test } from 'vitest';
import { aCrop, anEntry, aPlot } from '../../test/builders';
import { fieldProblems } from '../input/problems';
import { speciesKey } from '../species';
import { outlineThrough } from './outline';
import { writeSchemas } from './resources';

const schemas = writeSchemas(() => Date.parse('2026-05-01T08:00:00Z'));
const plot = aPlot();
const entry = anEntry({ plotId: plot.id });
const problemsOf = (resource, record) => {
  const { error } = schemas[resource].safeParse(record);
  return error ? fieldProblems(error) : {};
};
const through = (...points) =>
  outlineThrough(points.map(([lat, lon]) => ({ lat: 48 + lat / 1e4, lon: 2 + lon / 1e4 })));

describe('entries', () => {
  test.each([
    [{ type: 'harvest', unit: 'kg', quantity: null }, { quantity: 'A harvest needs its weight in kg.' }],
    [{ quantity: 0 }, { quantity: 'A watering needs its litres.' }],
    [{ unit: 'kg' }, { unit: 'This unit does not fit this type of entry.' }],
    [{ costEur: 1_000_000 }, {}],
    [{ costEur: 1_000_000.01 }, { costEur: 'Enter at most 1,000,000.' }],
    [{ costEur: 1.005 }, { costEur: 'Use at most two decimals.' }],
    [{ at: '2026-05-02T08:00:00Z' }, {}],
    [{ at: '2026-05-02T08:00:01Z' }, { at: 'The date cannot be more than 1 day in the future.' }],
    [{ at: 'yesterday' }, { at: 'Enter a valid date.' }],
    [{ notes: 'a\0b' }, { notes: 'This text holds a character that cannot be stored.' }],
    [{ notes: '🍅' }, {}],
    [{ plotId: undefined }, { plotId: 'This is required.' }],
  ])('%j gives %j', (fields, expected) => {
    expect(problemsOf('interventions', { ...entry, ...fields })).toEqual(expected);
  });

  test('instants take one spelling, and blank text is null', () => {
    expect(anEntry({ plotId: plot.id, at: '2026-05-01T23:45:00+02:00', product: ' ' })).toMatchObject({
      at: '2026-05-01T21:45:00.000Z',
      product: null,
    });
  });
});

test('only a planned crop may be sown in the future', () => {
  const crop = aCrop({ plotId: plot.id, sownOn: '2026-06-01' });
  expect(problemsOf('crops', crop)).toHaveProperty('sownOn');
  expect(problemsOf('crops', { ...crop, status: 'planned' })).toEqual({});
});

test('a species is the same however it is typed', () => {
  expect(['tomato', ' Tomatoes ', 'TOMATO'].map(speciesKey)).toEqual(['tomato', 'tomato', 'tomato']);
  expect(speciesKey('Mâche ')).toBe(speciesKey('mache'));
});

describe('field case 14: outlines', () => {
  test('both directions give the same area, whatever area was sent', () => {
    const clockwise = aPlot({ outline: through([0, 0], [1, 0], [1, 1], [0, 1]), areaM2: 1 });
    const anticlockwise = aPlot({ outline: through([0, 0], [0, 1], [1, 1], [1, 0]) });
    expect(clockwise.areaM2).toBeCloseTo(82.7, 1);
    expect(anticlockwise.areaM2).toBe(clockwise.areaM2);
  });

  test.each([
    [through([0, 0], [10, 10], [200, 200]), /no area/],
    [through([0, 0], [0, 0], [0, 0]), /no area/],
    [through([0, 0], [1, 1]), /three corners/],
    [through([0, 0], [1, 1], [0, 1], [1, 0]), /crosses itself/],
  ])('a bad outline is a field error (%#)', (outline, message) => {
    expect(problemsOf('plots', { ...plot, outline }).outline).toMatch(message);
  });
});
