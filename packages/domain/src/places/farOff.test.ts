import { expect, test } from 'vitest';
import { findRegion } from '../regions';
import { isFarOff } from './farOff';

test.for([
  ['Ushant', 'FR-BRE', 48.46, -5.09, false],
  ['Utsjoki', 'FI-10', 69.91, 27.03, false],
  ['Flores', 'PT-20', 39.45, -31.19, false],
  ['Aschaffenburg', 'DE-BY', 49.97, 9.15, false],
  ['Rennes, swapped', 'FR-BRE', -1.68, 48.11, true],
  ['Rennes, with no minus', 'FR-BRE', 48.11, 1.68, true],
  ['0, 0', 'ES-CN', 0, 0, true],
])('%s in %s', ([, code, lat, lon, expected]) => {
  expect(isFarOff({ lat, lon }, findRegion(code))).toBe(expected);
});
