import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../test/server';

const server = await startTestServer();
afterAll(server.close);
const grower = await server.signIn();
const tile = async (z, x, y) => (await grower.get(`/ground?z=${z}&x=${x}&y=${y}`)).body;
const westBrittany = await tile(7, 62, 44);

test('the last level has each village where it is, the largest town first', () => {
  expect(westBrittany.towns[0][0]).toBe('Brest');
  const [, x, y] = westBrittany.towns.find(([name]) => name === 'Rostrenen');
  expect(((62 + x / 4096) / 128) * 360 - 180).toBeCloseTo(-3.315, 2);
  const radians = Math.atan(Math.sinh(Math.PI * (1 - (44 + y / 4096) / 64)));
  expect((radians * 180) / Math.PI).toBeCloseTo(48.236, 2);
});

test('a tile has its coasts and borders, and the open sea has nothing', async () => {
  expect(westBrittany.land.split(' ').length).toBeGreaterThan(100);
  expect(westBrittany.borders).toBe('');
  expect((await tile(7, 66, 44)).borders).not.toBe('');
  // Between Iceland and Norway, level with the part of Russia that crosses the date line.
  expect(await tile(7, 63, 31)).toEqual({ land: '', borders: '', towns: [] });
});

test('a tile that cannot be is refused', async () => {
  expect(Object.keys((await tile(2, 0, 0)).fields)).toEqual(['z']);
  expect(Object.keys((await tile(3, 8, 0)).fields)).toEqual(['x']);
});
