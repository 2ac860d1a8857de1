import { expect, test } from 'vitest';
import { readCoordinates, writeCoordinates } from './typedCoordinates';

test.each([
  '48.11, -1.68',
  '48.11,-1.68',
  ' (48.11 −1.68) ',
  '48,11; -1,68',
  '48,11, -1,68',
  '48.11° N 1.68° W',
  '48,11n / 1,68o',
  '48.11 N, -1.68 W',
])('%s is read', (typed) => {
  expect(readCoordinates(typed)).toEqual({ lat: 48.11, lon: -1.68 });
});

test.each(['', 'Rennes', '48.11', '48,11', '48,11,1', '48.11, 1.68, 30', '1.68 W 48.11 N'])(
  '"%s" is not guessed at',
  (typed) => {
    expect(readCoordinates(typed)).toBeUndefined();
  },
);

test.each([
  [{ lat: -33.9, lon: 18 }, '-33.9, 18'],
  [{ lat: 48.123456789, lon: 1e-7 }, '48.123457, 0'],
])('%j is written so that it reads back', (place, text) => {
  expect(writeCoordinates(place)).toBe(text);
  expect(readCoordinates(text)).toEqual({
    lat: expect.closeTo(place.lat, 5),
    lon: expect.closeTo(place.lon, 5),
  });
});
