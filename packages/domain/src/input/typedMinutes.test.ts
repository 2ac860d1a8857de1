import { expect, test } from 'vitest';
import { readMinutes } from './typedMinutes';

test.each(['90', '90 min', '1h30', '1 H 30 mn', '1:30', '1,5 h', '1.5 hours'])(
  '"%s" is 90 minutes',
  (typed) => {
    expect(readMinutes(typed, '.')).toEqual({ value: 90 });
  },
);

test.each([
  ['h', 'notANumber'],
  ['min', 'notANumber'],
  ['1h75', 'notANumber'],
  ['-1h', 'negative'],
])('"%s" is refused as %s', (typed, problem) => {
  expect(readMinutes(typed, '.')).toEqual({ problem });
});
