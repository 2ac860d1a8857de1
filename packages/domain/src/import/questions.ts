import type { InterventionType, Unit } from '../logbook/interventionTypes';
import { measureStem } from '../logbook/measures';
import type { Intervention } from '../logbook/records';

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
  /** Answered by a plot's id, or a name. With a `name`, several plots have it. */
  | { kind: 'plot'; sheet: string; name?: string }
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

export const sizeKey = (measure: string, unit: Unit, species = ''): string =>
  `size:${measureStem(measure)}:${unit}:${species}`;
