import { expect, test } from 'vitest';
import { findSpecies, namesOf, SPECIES, speciesKey, speciesName } from './species';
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
  ['zucchini', 'courgette'],
  ['eggplant', 'aubergine'],
  ['beets', 'beetroot'],
  ['Fraisier', 'strawberry'],
  ['haricots verts', 'green bean'],
  ['Mâche', "lamb's lettuce"],
  ['lambs lettuce', "lamb's lettuce"],
  ['Swiss chard', 'chard'],
  ['hot peppers', 'chilli'],
  ['chillies', 'chilli'],
  ['Pommiers', 'apple'],
  ['apple trees', 'apple'],
  ['Poireaux d’hiver', 'leek'],
  ['Tomato Black Cherry', 'tomato'],
  ['Sungold cherry tomatoes', 'tomato'],
  ['Tomate cerise', 'tomato'],
  ['Lemon basil', 'basil'],
  ['Radish, Watermelon', 'radish'],
  ['Watermelon radish', 'radish'],
  ['Radis rose', 'radish'],
  ['Beans, broad', 'broad bean'],
  ['SQUASH-SUMMER', 'courgette'],
  ['Peppers (hot)', 'chilli'],
  ['Lettuce - Red Oak', 'lettuce'],
  ["Basil 'Lettuce Leaf'", 'basil'],
  ['Pomme de terre Charlotte', 'potato'],
  ['Rose d’Inde', 'marigold'],
  ['Œillets d’Inde nains', 'marigold'],
  ['Malabar spinach, red', 'malabar spinach'],
  ['Courge butternut', 'winter squash'],
])('%j is %s', (typed, key) => {
  expect(findSpecies(typed)?.key).toBe(key);
});

test('at least 200 species are known, and no name stands for two', () => {
  expect(new Set(SPECIES.map(({ key }) => key)).size).toBeGreaterThanOrEqual(200);
  const astray = SPECIES.flatMap((known) => namesOf(known).filter((name) => findSpecies(name) !== known));
  expect(astray).toEqual([]);
});

test.each(['Carrots and radishes', 'Ulluco', 'Ulluco rose', 'Pineapple', ''])(
  '%j is not guessed at',
  (typed) => {
    expect(findSpecies(typed)).toBeUndefined();
  },
);

test('a species’ own name is translated, and words that say more are shown as typed', () => {
  const shown = ['mache', 'tomatoes', 'Butternut', 'Tomate cerise', 'Ulluco'].map((text) =>
    speciesName(text, translatorFor('fr')),
  );
  expect(shown).toEqual(['Mâche', 'Tomate', 'Butternut', 'Tomate cerise', 'Ulluco']);
});

test('unknown text is compared without case or accents', () => {
  expect(speciesKey(' Épiaire')).toBe(speciesKey('epiaire'));
});
