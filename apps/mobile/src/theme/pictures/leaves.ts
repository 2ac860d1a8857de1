import type { SpeciesKey } from '@farm/domain/species';
import { GROUNDS, INKS } from './palette';
import { around, discs, fan, leaf, oval, stalk, type Picture } from './shapes';

const {
  pine,
  green,
  grass,
  lime,
  pale,
  sage,
  ruby,
  wine,
  pink,
  yellow,
  gold,
  violet,
  brown,
  cream,
  white,
  shine,
  shade,
} = INKS;

const head = (ground: string, outer: string, inner: string, heart: string): Picture => [
  ground,
  [outer, discs(10, 14, 24, 34, 24, 24, 17)],
  [heart, discs(12, 24, 24)],
  [inner, leaf(27, 42, 7, 20, 18) + leaf(21, 42, 41, 20, 18)],
  [shine, 'M22 38L12 26M26 38l10-12M19 16q7 1 9 9', 1.4],
];

const ribbed = (ground: string, blade: string, rib: string, ribWidth: number): Picture => [
  ground,
  [pine, oval(20, 32, 8, 10, 14) + oval(28, 32, 40, 10, 14)],
  [blade, oval(24, 30, 24, 4, 16)],
  [rib, fan(stalk, 24, 42, 29, 0, [-26, 0, 26]), 1.4],
  [rib, fan(stalk, 24, 41, 12, 0, [-26, 0, 26]), ribWidth],
];

const sprig = (ground: string, shape: typeof leaf, lower: string, upper: string, width: number): Picture => [
  ground,
  [lower, fan(shape, 24, 35, 20, width, [-75, 75])],
  [upper, fan(shape, 24, 23, 16, width * 0.8, [-62, 62]) + shape(24, 20, 24, 4, width * 0.75)],
  [pine, 'M24 43V18' + fan(stalk, 24, 35, 11, 0, [-75, 75]) + fan(stalk, 24, 23, 8, 0, [-62, 62]), 1.3],
];

const twigs = (ground: string, color: string, length: number, width: number, spread: number): Picture => [
  ground,
  [brown, fan(stalk, 24, 43, 31, 0, [-21, 21]), 1.5],
  [
    color,
    [-1, 1]
      .flatMap((side) =>
        [1.2, 2.1, 3, 3.9].map((step) =>
          fan(oval, 24 + side * 3 * step, 43 - 7.7 * step, length, width, [
            side * 21 - spread,
            side * 21 + spread,
          ]),
        ),
      )
      .join(''),
  ],
];

const tufts = (ground: string, color: string, stalks: string, stalkWidth: number): Picture => [
  ground,
  [stalks, 'M23 42L13 21M24 42V13M25 42l10-21', stalkWidth],
  [
    color,
    fan(oval, 13, 21, 9, 5.5, [-130, -75, -25, 25]) +
      fan(oval, 24, 13, 9, 5.5, [-80, -28, 28, 80]) +
      fan(oval, 35, 21, 9, 5.5, [-25, 25, 75, 130]),
  ],
];

export const LEAVES = {
  lettuce: [
    GROUNDS.green,
    [green, discs(7, 11, 22, 16, 14, 24, 12, 32, 14, 37, 22)],
    [pale, discs(6, 19, 20, 25, 18, 30, 21, 24, 27)],
    [grass, discs(6, 11, 28, 17, 27) + oval(26, 41, 8, 28, 13)],
    [lime, discs(6, 37, 28, 31, 27) + oval(20, 40, 40, 28, 14)],
    [white, 'M24 39l10-10M29 34h5M29 34v-5', 1.2],
  ],
  cabbage: head(GROUNDS.green, pine, green, lime),
  radicchio: head(GROUNDS.red, wine, ruby, pink),
  endive: [
    GROUNDS.green,
    [green, fan(leaf, 24, 24, 21, 6, around(14))],
    [lime, fan(leaf, 24, 24, 16, 5, around(11, 12))],
    [yellow, fan(leaf, 24, 24, 9, 3.5, around(8))],
  ],
  chicory: [
    GROUNDS.blue,
    [yellow, leaf(14, 37, 38, 5, 17)],
    [pale, leaf(12, 39, 23, 9, 11) + leaf(12, 39, 38, 21, 11)],
    [white, oval(11, 41, 28, 19, 13)],
  ],
  "lamb's lettuce": [
    GROUNDS.green,
    [pine, fan(oval, 24, 24, 20, 11, around(6))],
    [grass, fan(oval, 24, 24, 14, 8, around(6, 30))],
    [lime, fan(oval, 24, 24, 7, 4.5, around(3))],
  ],
  mesclun: [
    GROUNDS.green,
    [wine, oval(22, 38, 7, 14, 14)],
    [green, leaf(25, 39, 43, 12, 14)],
    [lime, oval(24, 37, 24, 6, 15)],
    [shine, fan(stalk, 24, 41, 25, 0, [-32, 0, 32]), 1.3],
  ],
  rocket: [
    GROUNDS.green,
    [
      green,
      fan(oval, 16, 32, 10, 4.5, [-15, 105]) +
        fan(oval, 21, 27, 12, 5.5, [-12, 102]) +
        fan(oval, 27, 21, 11, 5.5, [-8, 98]) +
        oval(24, 24, 41, 7, 10),
    ],
    [lime, 'M7 41L35 13', 1.8],
  ],
  spinach: [
    GROUNDS.green,
    [green, oval(25, 32, 40, 10, 17)],
    [pine, oval(21, 31, 12, 5, 20)],
    [lime, 'M25 43L14 11M18 23l-6-3M17 19l4-5M19 42l18-28', 1.6],
  ],
  chard: ribbed(GROUNDS.red, green, ruby, 3.5),
  'pak choi': ribbed(GROUNDS.blue, green, white, 7),
  kale: [
    GROUNDS.green,
    [
      pine,
      discs(5.5, 24, 9, 17, 12, 31, 12, 13, 19, 35, 19, 14, 27, 34, 27, 19, 33, 29, 33) + discs(11, 24, 22),
    ],
    [sage, 'M24 44V11M24 33l-9-8M24 33l9-8M24 23l-7-7M24 23l7-7', 1.8],
  ],
  broccoli: [
    GROUNDS.green,
    [lime, 'M24 39V24M23 35l-8-10M25 35l8-10', 6.5],
    [pine, discs(7.5, 12, 21, 36, 21, 18, 13, 30, 13, 24, 20)],
    [green, discs(3, 17, 12, 29, 11, 11, 20, 24, 19, 35, 19)],
  ],
  cauliflower: [
    GROUNDS.green,
    [pine, discs(17, 24, 25)],
    [white, discs(6.5, 15, 21, 20, 14, 28, 14, 33, 21, 20, 27, 28, 27, 24, 21)],
    [cream, 'M16 20q2-3 5-1M26 16q3-2 5 1M23 25q3-3 6 0', 1.5],
    [grass, leaf(26, 42, 4, 21, 12)],
    [green, leaf(22, 42, 44, 21, 12)],
  ],
  'brussels sprout': [
    GROUNDS.green,
    [pine, fan(oval, 24, 13, 12, 7, [-65, 65]) + oval(24, 14, 24, 3, 7)],
    [lime, 'M24 43V14', 5],
    [green, discs(4.6, 18, 20, 30, 22, 17, 29.5, 31, 31.5, 18, 39)],
    [shine, 'M16 20l2-2M29 21l2-1M15 29l2-2M30 30l2-1M16 39l2-2', 1.3],
  ],
  celery: tufts(GROUNDS.green, grass, lime, 5.5),
  asparagus: [
    GROUNDS.green,
    [grass, 'M19 42l-4-26M24 42V14M29 42l4-26', 4.5],
    [pine, leaf(15.5, 20, 13.5, 6, 6.5) + leaf(24, 17, 24, 3, 6.5) + leaf(32.5, 20, 34.5, 6, 6.5)],
    [violet, 'M16 33h16', 3],
  ],
  artichoke: [
    GROUNDS.purple,
    [green, 'M24 36v7', 5],
    [violet, fan(leaf, 24, 34, 29, 12, [-14, 0, 14])],
    [pine, fan(leaf, 24, 37, 27, 13, [-32, 32])],
    [sage, leaf(24, 37, 24, 12, 15)],
    [grass, fan(leaf, 24, 38, 21, 11, [-52, 52])],
    [lime, leaf(24, 39, 24, 23, 12)],
  ],
  rhubarb: [
    GROUNDS.red,
    [green, discs(8, 13, 16, 24, 12, 35, 16, 24, 17)],
    [pink, 'M24 43V18', 4],
    [ruby, 'M20 43l-3-23M28 43l3-23', 4],
    [shade, 'M17 19l-6-5M24 17V8M31 19l6-5', 1.5],
  ],
  basil: sprig(GROUNDS.green, oval, green, grass, 12),
  mint: sprig(GROUNDS.blue, leaf, grass, lime, 12),
  sage: sprig(GROUNDS.purple, oval, sage, sage, 8),
  parsley: tufts(GROUNDS.green, pine, grass, 1.6),
  coriander: tufts(GROUNDS.yellow, grass, green, 1.6),
  thyme: twigs(GROUNDS.soil, green, 6, 3.6, 70),
  rosemary: twigs(GROUNDS.blue, pine, 10, 2.2, 32),
  dill: [
    GROUNDS.green,
    [
      green,
      'M24 43V26' + fan(stalk, 24, 26, 17, 0, [-60, -30, 0, 30, 60]) + fan(stalk, 24, 39, 10, 0, [-55, 55]),
      1.5,
    ],
    [gold, discs(3.2, 9, 17, 15.5, 11, 24, 8.5, 32.5, 11, 39, 17)],
  ],
  chives: [
    GROUNDS.purple,
    [green, 'M20 43Q18 28 7 19M22 43L16 14M24 43V6M26 43l7-26M28 43q3-13 13-19', 2],
    [violet, discs(5, 15, 12, 34, 14)],
  ],
  clover: [
    GROUNDS.green,
    [pine, 'M24 24q0 13 5 19', 2],
    [green, fan(oval, 24, 23, 17, 11, [-16, 16, 104, 136, 224, 256])],
    [pale, fan(leaf, 24, 23, 10, 3, around(3))],
  ],
} satisfies Partial<Record<SpeciesKey, Picture>>;

export const SEEDLING: Picture = [
  GROUNDS.green,
  [pine, 'M24 39V24', 2.5],
  [grass, leaf(24, 28, 7, 15, 11)],
  [green, leaf(24, 25, 41, 8, 13)],
  [brown, 'M11 42q13-12 26 0z'],
];
export const HERB: Picture = sprig(GROUNDS.green, leaf, green, grass, 8);
