import { SPECIES } from '@farm/domain/species';
import { pictureOf } from './pictureOf';

const COMMONEST =
  `tomato, potato, lettuce, carrot, onion, garlic, leek, courgette, cucumber, pepper, chilli, aubergine,
  pumpkin, winter squash, green bean, pea, broad bean, sweet corn, radish, beetroot, turnip, parsnip, spinach, chard,
  cabbage, kale, broccoli, cauliflower, celery, rocket, basil, parsley, mint, thyme, chives, strawberry, raspberry,
  apple, pear, cherry, plum, grape, melon, winter wheat, sunflower`.split(/,\s+/);

const distinct = (names) => new Set(names.map((name) => JSON.stringify(pictureOf(name).slice(1)))).size;

test('the commonest species each have a drawing of their own', () => {
  expect(distinct([...COMMONEST, 'Something new'])).toBe(46);
});

test("a grower's own words find the picture, and a rarer species has its family's or its kind's", () => {
  expect(pictureOf('Mâche verte de Cambrai')).toBe(pictureOf("lamb's lettuce"));
  expect(pictureOf('spelt')).toBe(pictureOf('winter wheat'));
  expect(distinct(['medlar', 'hyssop', 'freesia', 'Something new'])).toBe(4);
});

test('every path can be read, since a phone throws on one that cannot', () => {
  for (const { key } of SPECIES)
    for (const [, path] of pictureOf(key).slice(1)) expect(path).toMatch(/^M[\d\s.MLHVCSQTAZ-]+$/i);
});
