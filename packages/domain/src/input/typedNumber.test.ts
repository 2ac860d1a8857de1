import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { readNumber, typedNumber, writeNumber } from './typedNumber';

const marks = ['.', ',', null];

describe('field case 1: numbers as people type them', () => {
  test.each([
    ['7,5', 7.5],
    ['7.5', 7.5],
    [' 7,50 ', 7.5],
    ['3 €', 3],
    ['€3', 3],
    ['3 EUR', 3],
    ['1 234,50', 1234.5],
    ['1\u202f234,50', 1234.5],
    ['1.234,50', 1234.5],
    ['1,234.50', 1234.5],
    ["1'234.5", 1234.5],
    ['1,234,567', 1234567],
    ['0,750', 0.75],
    [',5', 0.5],
    ['0', 0],
    ['  ', null],
  ])('%j is %j in every locale', (typed, value) => {
    for (const mark of marks) expect(readNumber(typed, mark)).toEqual({ value });
  });

  test("three decimals are decimals when they follow the locale's own mark", () => {
    expect(readNumber('1.234', '.')).toEqual({ value: 1.234 });
    expect(readNumber('1,234', ',')).toEqual({ value: 1.234 });
  });

  test('a stored number comes back unchanged through the form', () => {
    fc.assert(
      fc.property(fc.nat(1e9), fc.constantFrom(...marks), (thousandths, mark) => {
        const value = thousandths / 1000;
        expect(readNumber(writeNumber(value, mark), mark)).toEqual({ value });
      }),
      {
        seed: 1,
        examples: [
          [1234, null],
          [0, '.'],
          [100000, ','],
        ],
      },
    );
  });
});

describe('field case 2: the error names the cause', () => {
  test.each([
    ['1,2,3', '.', /misplaced/],
    ['12 5', '.', /misplaced/],
    ['-4', '.', /minus/],
    ['1e9', '.', /exponent/],
    ['€', '.', /Enter a number/],
    ['1,234', '.', /1234 or 1,2340/],
    ['1.234', ',', /1234 or 1.2340/],
    ['1.234', null, /could mean/],
  ])('%j with the mark %j', (typed, mark, message) => {
    expect(typedNumber(mark).safeParse(typed).error.issues[0].message).toMatch(message);
  });
});
