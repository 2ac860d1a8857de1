import type { SpeciesKey } from '@farm/domain/species';
import { GROUNDS, INKS } from './palette';
import { discs, fan, leaf, oval, stalk, type Picture } from './shapes';

const {
  pine,
  green,
  grass,
  lime,
  pale,
  sage,
  red,
  ruby,
  wine,
  orange,
  rust,
  gold,
  violet,
  tan,
  brown,
  cream,
  white,
  shine,
  shade,
} = INKS;

const taproot = (ground: string, color: string): Picture => [
  ground,
  [grass, fan(leaf, 30, 18, 16, 6, [5, 85])],
  [green, leaf(30, 18, 43, 5, 6.5)],
  [color, 'M22 16c6-6 16 4 10 10Q20 37 8 42q-3 1-2-2Q11 28 22 16z'],
  [shade, 'M19 21l4 4M23 32l-3-3M13 31l2 2', 1.5],
];

const roundRoot = (ground: string, top: string, bottom: string, stalks = lime): Picture => [
  ground,
  [green, oval(21, 17, 11, 6, 8) + oval(27, 17, 37, 6, 8)],
  [grass, oval(24, 17, 24, 3, 8)],
  [stalks, fan(stalk, 24, 21, 13, 0, [-40, 0, 40]), 1.6],
  [bottom, 'M13 30h22c0 8-8 9-11 16c-3-7-11-8-11-16z'],
  [top, 'M13 30a11 10.5 0 0 1 22 0q0 2-1 4q-10 3-20 0q-1-2-1-4z'],
  [shine, 'M17 29q0-4 3-5', 1.8],
];

const bulb = (ground: string, color: string, shoot: string): Picture => [
  ground,
  [shoot, fan(leaf, 24, 17, 14, 3.5, [-16, 14])],
  [tan, fan(stalk, 24, 39, 6, 0, [140, 180, 220]), 1.5],
  [color, 'M22 11h4c1 7 13 8 13 18c0 8-8 12-15 12S9 37 9 29c0-10 12-11 13-18z'],
  [shade, 'M22 18c-8 8-8 16-2 21M26 18c8 8 8 16 2 21M24 22v17', 1.2],
];

export const ROOTS = {
  carrot: taproot(GROUNDS.orange, orange),
  parsnip: taproot(GROUNDS.blue, cream),
  radish: roundRoot(GROUNDS.green, red, white),
  beetroot: roundRoot(GROUNDS.red, wine, wine, ruby),
  turnip: roundRoot(GROUNDS.soil, violet, white),
  swede: roundRoot(GROUNDS.yellow, wine, gold),
  'sugar beet': roundRoot(GROUNDS.blue, cream, cream),
  celeriac: roundRoot(GROUNDS.green, cream, tan),
  kohlrabi: [
    GROUNDS.purple,
    [green, oval(10, 19, 7, 7, 8) + oval(24, 15, 24, 3, 9) + oval(38, 19, 41, 7, 8)],
    [lime, oval(11, 33, 37, 33, 20)],
    [grass, 'M17 34Q10 27 9 13M24 29V9M31 34q7-7 8-21', 2],
  ],
  onion: bulb(GROUNDS.orange, gold, grass),
  shallot: bulb(GROUNDS.red, rust, tan),
  garlic: bulb(GROUNDS.soil, white, sage),
  leek: [
    GROUNDS.blue,
    [pine, fan(leaf, 22, 26, 24, 7, [15, 75])],
    [green, leaf(20, 28, 42, 6, 8)],
    [tan, fan(stalk, 10, 38, 7, 0, [195, 225, 255]), 1.3],
    [lime, 'M19 29l5-5', 8],
    [white, 'M11 37l7-7', 8],
  ],
  'spring onion': [
    GROUNDS.soil,
    [green, 'M17 28L9 7M17 28l2-23M31 28L28 6M31 28l9-20', 3],
    [lime, 'M17 26v6M31 26v6', 4],
    [tan, 'M17 40l-2 4M17 40l2 4M31 40l-2 4M31 40l2 4', 1],
    [white, oval(17, 42, 17, 30, 8) + oval(31, 42, 31, 30, 8)],
  ],
  fennel: [
    GROUNDS.blue,
    [
      green,
      fan(stalk, 14, 14, 7, 0, [-70, -25, 20]) +
        fan(stalk, 24, 11, 7, 0, [-40, 0, 40]) +
        fan(stalk, 34, 14, 7, 0, [-20, 25, 70]),
      1.6,
    ],
    [lime, 'M19 28l-5-14M24 28V11M29 28l5-14', 4],
    [pale, oval(11, 33, 37, 33, 20)],
    [grass, 'M18 26q2 10 12 15M30 26q-1 6-6 10', 1.2],
  ],
  potato: [
    GROUNDS.soil,
    [gold, oval(19, 13, 43, 23, 17)],
    [tan, oval(5, 35, 36, 25, 22)],
    [brown, discs(1, 13, 31, 21, 25, 22, 35, 29, 29, 30, 14, 37, 19)],
  ],
  'sweet potato': [
    GROUNDS.orange,
    [ruby, leaf(3, 35, 42, 8, 19)],
    [shade, 'M14 25l2 3M23 17l2 3', 1.4],
    [wine, discs(9, 32, 34)],
    [orange, discs(7.5, 32, 34)],
  ],
} satisfies Partial<Record<SpeciesKey, Picture>>;
