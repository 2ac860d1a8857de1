import type { SpeciesKey } from '@farm/domain/species';
import { GROUNDS, INKS } from './palette';
import { around, discs, fan, leaf, oval, type Layer, type Picture } from './shapes';

const {
  green,
  grass,
  sage,
  red,
  ruby,
  wine,
  pink,
  orange,
  rust,
  yellow,
  gold,
  violet,
  blue,
  night,
  brown,
  white,
  shade,
} = INKS;

const onStem = (ground: string, ...bloom: Layer[]): Picture => [
  ground,
  [green, 'M24 44V24', 2],
  [grass, fan(leaf, 24, 43, 13, 5, [-62, 62])],
  ...bloom,
];

const daisy = (ground: string, petals: string, heart: string, count: number, width: number): Picture =>
  onStem(ground, [petals, fan(oval, 24, 19, 15, width, around(count))], [heart, discs(4.5, 24, 19)]);

const pompon = (ground: string, outer: string, inner: string, petal: typeof leaf): Picture =>
  onStem(
    ground,
    [outer, fan(petal, 24, 19, 15.5, 7, around(12))],
    [inner, fan(petal, 24, 19, 10, 4.5, around(9))],
    [outer, discs(3, 24, 19)],
  );

/** Two stalks, each with pairs of grains or florets. */
const ears = (ground: string, color: string, stalks: string, ...behind: Layer[]): Picture => {
  const ear = (x: number, top: number): string =>
    oval(x, top + 8, x, top, 4) +
    [11, 16.5, 22].map((down) => fan(oval, x, top + down, 8, 4, [-42, 42])).join('');
  return [ground, ...behind, [stalks, 'M16 44V18M32 44V14', 1.6], [color, ear(16, 11) + ear(32, 6)]];
};

export const FLOWERS_AND_GRAIN = {
  sunflower: onStem(
    GROUNDS.blue,
    [yellow, fan(leaf, 24, 19, 17, 7, around(14))],
    [brown, discs(7.5, 24, 19)],
  ),
  dahlia: pompon(GROUNDS.red, wine, pink, leaf),
  zinnia: pompon(GROUNDS.yellow, ruby, pink, oval),
  marigold: pompon(GROUNDS.yellow, rust, yellow, oval),
  calendula: daisy(GROUNDS.orange, orange, brown, 13, 4),
  cosmos: daisy(GROUNDS.purple, pink, yellow, 8, 7),
  cornflower: pompon(GROUNDS.blue, blue, night, leaf),
  chamomile: daisy(GROUNDS.blue, white, yellow, 12, 4),
  poppy: daisy(GROUNDS.red, red, night, 4, 17),
  tulip: onStem(
    GROUNDS.red,
    [ruby, leaf(24, 28, 24, 4, 14)],
    [red, 'M13 8q8 2 11 10q3-8 11-10c3 29-25 29-22 0z'],
  ),
  rose: onStem(
    GROUNDS.red,
    [ruby, fan(oval, 24, 19, 14, 15, around(5))],
    [pink, 'M24 19q3-2 3 1t-5 3t-2-7t10-1t1 11', 1.5],
  ),
  lavender: ears(GROUNDS.purple, violet, sage),
  'winter wheat': ears(GROUNDS.yellow, gold, gold),
  'winter barley': ears(GROUNDS.orange, gold, gold, [
    shade,
    'M12 18L8 6M20 18l3-12M16 12V3M28 13L26 3M36 13l4-10M11 24L6 14M37 19l6-10',
    1,
  ]),
  rapeseed: onStem(
    GROUNDS.green,
    [
      yellow,
      fan(oval, 24, 11, 7, 5, around(4)) +
        fan(oval, 15, 22, 7, 5, around(4, 30)) +
        fan(oval, 32, 23, 7, 5, around(4, 60)),
    ],
    [green, discs(1.5, 24, 11, 15, 22, 32, 23)],
  ),
} satisfies Partial<Record<SpeciesKey, Picture>>;

export const FLOWER: Picture = daisy(GROUNDS.purple, violet, yellow, 5, 11);
export const GRASS: Picture = [
  GROUNDS.green,
  [grass, fan(leaf, 24, 43, 30, 5, [-38, 38])],
  [green, fan(leaf, 24, 43, 38, 5, [-17, 0, 17])],
];
