import { expect, test } from 'vitest';
import { findSpecies, SPECIES, speciesKey, speciesName } from './species';
import { LANGUAGES, translatorFor } from './texts/translations';

test.each(LANGUAGES)('every name in %s leads back to its own species', (language) => {
  const names = SPECIES.map(({ key }) => speciesName(key, translatorFor(language)));
  expect(names.map(speciesKey)).toEqual(SPECIES.map(({ key }) => key));
});

test.each([
  [' TOMATOES ', 'tomato'],
  ['Strawberries', 'strawberry'],
  ['radishes', 'radish'],
  ['tomates', 'tomato'],
  ['pommes de terre', 'potato'],
  ['petits pois', 'pea'],
  ['choux fleurs', 'cauliflower'],
  ['Choux de Bruxelles', 'brussels sprout'],
  ["ble d'hiver", 'winter wheat'],
])('%j is %s', (typed, key) => {
  expect(findSpecies(typed)?.key).toBe(key);
});

test('free text is shown as typed and compared without case or accents', () => {
  expect(speciesName('Mâche', translatorFor('fr'))).toBe('Mâche');
  expect(speciesKey(' Mâche')).toBe(speciesKey('mache'));
});
