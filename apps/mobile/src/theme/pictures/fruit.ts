import type { SpeciesKey } from '@farm/domain/species';
import { GROUNDS, INKS } from './palette';
import { around, discs, fan, leaf, oval, type Layer, type Picture } from './shapes';

const {
  pine,
  green,
  grass,
  lime,
  pale,
  sage,
  red,
  ruby,
  pink,
  orange,
  peach,
  yellow,
  violet,
  purple,
  blue,
  night,
  tan,
  brown,
  cream,
  shine,
  shade,
} = INKS;

const CREASE: Layer = [shade, 'M25 15q9 12 1 25', 1.5];

const treeFruit = (ground: string, color: string, width: number, ...marks: Layer[]): Picture => [
  ground,
  [brown, 'M24 14l-2-7', 2],
  [color, oval(24, 43, 24, 12, width)],
  [green, leaf(24, 12, 38, 6, 7)],
  [shine, 'M15 26q0-4 3-7', 2.2],
  ...marks,
];

const bramble = (ground: string, color: string, light: string): Picture => {
  const drupes = [
    15, 19, 24, 18, 33, 19, 13, 26, 20.5, 25, 27.5, 25, 35, 26, 17, 33, 24, 32, 31, 33, 21, 39, 27, 39,
  ];
  return [
    ground,
    [color, discs(4.8, ...drupes)],
    [light, discs(1.4, ...drupes.map((place) => place - 1))],
    [green, fan(leaf, 24, 13, 11, 4.5, [-90, -35, 35, 90])],
  ];
};

const currants = (ground: string, color: string): Picture => [
  ground,
  [green, fan(leaf, 27, 9, 14, 7, [80, 125])],
  [green, 'M28 6q-8 8-5 30M23 16l-9 2M23 23l8 3M23 27l-9 4', 1.4],
  [color, discs(5.3, 13, 18, 32, 27, 13, 31, 24, 38)],
  [shine, discs(1.3, 11, 16, 30, 25, 11, 29, 22, 36)],
];

export const FRUIT = {
  strawberry: [
    GROUNDS.red,
    [red, 'M24 13c8-3 16 1 15 9S30 43 24 43S10 30 9 22s7-12 15-9z'],
    [cream, discs(1, 15, 23, 24, 25, 33, 23, 19, 30, 29, 30, 24, 36)],
    [green, fan(leaf, 24, 12, 11, 5, [-85, -130, 180, 130, 85])],
    [pine, 'M24 12l1-6', 2.5],
  ],
  raspberry: bramble(GROUNDS.red, ruby, pink),
  blackberry: bramble(GROUNDS.purple, night, violet),
  blueberry: [
    GROUNDS.blue,
    [green, leaf(24, 17, 9, 6, 8)],
    [purple, discs(10, 33, 21)],
    [blue, discs(12, 18, 30)],
    [night, fan(leaf, 17, 26, 4.5, 3, around(5)) + fan(leaf, 35, 18, 3.5, 2.5, around(5))],
  ],
  redcurrant: currants(GROUNDS.red, red),
  blackcurrant: currants(GROUNDS.purple, night),
  gooseberry: currants(GROUNDS.yellow, lime),
  grape: [
    GROUNDS.purple,
    [brown, 'M24 15q0-6-4-9', 2],
    [grass, leaf(24, 11, 40, 7, 9)],
    [purple, discs(5.2, 14, 19, 34, 19, 24, 18, 24, 39)],
    [violet, discs(5.2, 19, 25, 29, 25)],
    [purple, discs(4.6, 18, 33, 30, 33)],
    [violet, discs(4.6, 24, 32)],
    [shine, discs(1.1, 12, 17, 22, 16, 32, 17, 17, 23, 27, 23)],
  ],
  apple: [
    GROUNDS.green,
    [brown, 'M24 16q0-6-3-9', 2.2],
    [red, 'M24 15c9-5 17 1 16 11S31 45 24 41C17 45 9 36 8 26s7-16 16-11z'],
    [green, leaf(24, 12, 36, 5, 7)],
    [shine, 'M13 26q0-5 4-7', 2.2],
  ],
  pear: [
    GROUNDS.yellow,
    [brown, 'M24 11l-2-6', 2.2],
    [lime, 'M18 15c1-7 11-7 12 0c1 7 7 9 7 17c0 15-26 15-26 0c0-8 6-10 7-17z'],
    [green, leaf(24, 9, 37, 7, 6)],
    [shine, 'M16 33q0-4 2-6', 2.2],
  ],
  cherry: [
    GROUNDS.red,
    [pine, 'M14 28Q18 14 28 7q-1 12 5 22', 1.8],
    [grass, leaf(28, 7, 43, 14, 7)],
    [ruby, discs(8.5, 14, 33)],
    [red, discs(8.5, 33, 35)],
    [shine, discs(1.7, 11, 30, 30, 32)],
  ],
  peach: treeFruit(
    GROUNDS.red,
    pink,
    33,
    [peach, oval(22, 41, 22, 13, 28)],
    [shine, 'M15 26q0-4 3-7', 2.2],
    CREASE,
  ),
  apricot: treeFruit(GROUNDS.yellow, peach, 29, CREASE),
  plum: treeFruit(GROUNDS.purple, purple, 27, CREASE),
  orange: treeFruit(GROUNDS.orange, orange, 32, [shade, discs(0.9, 32, 30, 29, 35, 34, 34)]),
  lemon: [
    GROUNDS.yellow,
    [green, leaf(37, 15, 22, 5, 7)],
    [yellow, oval(8, 36, 39, 17, 25) + discs(3, 8, 36, 39, 17)],
    [shine, 'M14 25q3-5 8-6', 2.2],
  ],
  fig: [
    GROUNDS.purple,
    [green, 'M24 11l2-6', 3],
    [purple, 'M22 9h4c2 9 13 12 13 22c0 16-30 16-30 0c0-10 11-13 13-22z'],
    [cream, oval(24, 40, 24, 19, 22)],
    [ruby, oval(24, 38, 24, 22, 17)],
    [cream, discs(0.8, 21, 28, 27, 28, 24, 31, 20, 33, 28, 33)],
  ],
  kiwi: [
    GROUNDS.green,
    [brown, discs(18, 24, 24)],
    [grass, discs(16, 24, 24)],
    [night, fan(leaf, 24, 24, 11, 1.5, around(12))],
    [pale, discs(6, 24, 24)],
  ],
  olive: [
    GROUNDS.green,
    [brown, 'M6 15q16-5 34-2M17 13v9M30 13l2 11', 1.6],
    [sage, leaf(20, 13, 35, 4, 5) + leaf(33, 13, 45, 22, 5) + leaf(12, 14, 4, 27, 5)],
    [grass, oval(17, 20, 16, 38, 13)],
    [night, oval(31, 22, 34, 41, 13)],
    [shine, 'M13 28l1-3M29 30v-3', 1.6],
  ],
  melon: [
    GROUNDS.orange,
    [grass, 'M44 17a20 20 0 0 1-40 0z'],
    [pale, 'M42 17a18 18 0 0 1-36 0z'],
    [orange, 'M40 17a16 15.5 0 0 1-32 0z'],
    [peach, 'M32 17a8 7 0 0 1-16 0z'],
    [cream, fan(leaf, 24, 17, 6, 2, [130, 180, 230])],
  ],
  watermelon: [
    GROUNDS.green,
    [pine, 'M24 5l19 31q-19 14-38 0z'],
    [pale, 'M24 5l17.5 28.5q-17.5 12-35 0z'],
    [red, 'M24 5l16 26q-16 11-32 0z'],
    [night, oval(24, 17, 24, 21, 2.2) + oval(19, 26, 18, 30, 2.2) + oval(29, 26, 30, 30, 2.2)],
  ],
  walnut: [
    GROUNDS.soil,
    [tan, oval(24, 42, 24, 6, 31)],
    [brown, 'M24 7v34M18 13q-5 4-1 8t-2 7t3 8M30 13q5 4 1 8t2 7t-3 8', 1.5],
  ],
  hazelnut: [
    GROUNDS.soil,
    [brown, 'M24 7c6 6 16 10 15 22S9 41 9 29S18 13 24 7z'],
    [tan, oval(10, 34, 38, 34, 15)],
    [shine, 'M15 23q1-4 5-7', 2],
  ],
} satisfies Partial<Record<SpeciesKey, Picture>>;

export const FRUIT_TREE: Picture = [
  GROUNDS.green,
  [brown, 'M24 42V26', 4.5],
  [green, discs(10, 15, 23, 33, 23, 24, 14, 24, 22)],
  [orange, discs(2.5, 14, 23, 23, 12, 25, 24, 34, 21)],
];
