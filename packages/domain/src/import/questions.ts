import type { InterventionType, Unit } from '../logbook/interventionTypes';
import { measureStem } from '../logbook/measures';
import type { Intervention, Plot } from '../logbook/records';

/** By the questions' keys. One under a kind, such as `type`, answers every question of that kind. */
export type Answers = Readonly<Record<string, string | undefined>>;

/** An answer to `type`, `currency` and `lookalikes`. */
export const LEAVE_OUT = 'leaveOut';

/** What a file leaves open. */
export type Doubt =
  /** Answered by a `DateOrder`. `days` are what each makes of the example. */
  | { kind: 'dates'; example: string; days: string[] }
  | { kind: 'year'; sheet: string; example: string }
  /** Answered by `decimal` or `thousands`. */
  | { kind: 'separator'; column: string; example: string }
  | { kind: 'unit'; column: string; example: string; type?: InterventionType; units: readonly string[] }
  /** Answered in `unit`. `sizeKey` gives the key of an answer for one of the species. */
  | { kind: 'size'; measure: string; unit: Unit; species: string[] }
  /** Without a `word`, the rows name no type at all. */
  | { kind: 'type'; sheet: string; word?: string }
  /** Answered by a plot's id, or a name. With `namesakes`, the rows name a plot that could be any of them. */
  | { kind: 'plot'; sheet: string; namesakes?: Plot[] }
  /** Answered by `cost`, `value` or `price`. */
  | { kind: 'money'; column: string; example: string; ofHarvests: boolean }
  | { kind: 'currency'; sign: string }
  /** Whether to add rows that differ little from entries in the logbook. */
  | { kind: 'lookalikes'; example: Intervention };

export type Question = Doubt & {
  key: string;
  /** How many rows wait for its answer. */
  rows: number;
};

/** A question comes before those that its answer can raise. */
const ORDER: Doubt['kind'][] = [
  'dates',
  'year',
  'type',
  'plot',
  'separator',
  'unit',
  'size',
  'money',
  'currency',
  'lookalikes',
];

export const inOrder = (questions: Question[]): Question[] =>
  questions.sort((a, b) => ORDER.indexOf(a.kind) - ORDER.indexOf(b.kind) || (a.key < b.key ? -1 : 1));

export const sizeKey = (measure: string, unit: Unit, species = ''): string =>
  `size:${measureStem(measure)}:${unit}:${species}`;
