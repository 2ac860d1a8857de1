import { expect, test } from 'vitest';
import { LANGUAGES, translatorFor } from '../texts/translations';
import { findMeasure, measureName, MEASURES } from './measures';

test.each(LANGUAGES)('each measure is found by its own name in %s', (language) => {
  for (const count of [1, 2])
    expect(MEASURES.map((key) => findMeasure(measureName(key, count, translatorFor(language))))).toEqual(
      MEASURES,
    );
});

test.each([
  [' TETES ', 'head'],
  ['Kilos', 'kg'],
  ['litres', 'l'],
  ['m³', 'm3'],
  ['trug', undefined],
  ['constructor', undefined],
  ['', undefined],
])('"%s" names %s', (word, key) => {
  expect(findMeasure(word)).toBe(key);
});
