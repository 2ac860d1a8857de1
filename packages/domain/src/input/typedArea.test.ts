import { expect, test } from 'vitest';
import { readArea } from './typedArea';

test.each([
  ['1.2 x 2.4', 2.88],
  ['1,2X2,4 m', 2.88],
  ['120 × 240 cm', 2.88],
  ['75cm * 30', 22.5],
  ['2.5 ha', 25_000],
  ['2,5 Hectares', 25_000],
  ['3 ares', 300],
  ['0.04 m²', 0.04],
  ['15m2', 15],
  [' ', null],
])('"%s" is %s m²', (typed, value) => {
  expect(readArea(typed, '.')).toEqual({ value });
});

test.each([
  ['1.2 x', 'notANumber'],
  ['1 x 2 x 3', 'notANumber'],
  ['ha', 'notANumber'],
  ['3 acres', 'notANumber'],
  ['12 m', 'notANumber'],
  ['2 x -3', 'negative'],
  ['1,200 x 3', 'ambiguousNumber'],
])('"%s" is refused as %s', (typed, problem) => {
  expect(readArea(typed, '.')).toMatchObject({ problem });
});
