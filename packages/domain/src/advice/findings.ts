import { fold } from '../input/fold';
import { plainSpecies, speciesName } from '../species';
import type { WeatherFormats } from '../weather/formats';
import type { Span } from '../weather/hours';
import type { Cause } from './outlook';
import type { PlotState } from './plotState';
import type { Reads } from './reads';
import type { Advice } from './recommendation';
import type { Scope } from './scope';

/** A cause that falls on a plot. */
export interface Finding extends PlotState {
  cause: Cause;
}

/** The plots that share a rule and an event. */
export interface Occasion {
  /** The event's local night or day. */
  date: string;
  findings: Finding[];
}

export interface Situation extends Occasion {
  /** All of the rule's, this one included. */
  occasions: readonly Occasion[];
  today: string;
  hours: Span;
  /** The plots' names as a list. */
  plots: string;
  /** "Thu 02:00 to 08:00" */
  period: string;
}

export interface Wording {
  /** Sentences; those that do not apply are `false`. */
  text: (string | false)[];
  reason: (string | false)[];
  task: Advice['task'];
  cropIds?: string[];
  /** Where it is more, or other, than the findings' plots. */
  scope?: Partial<Scope>;
}

export interface PlotRule {
  reads: Reads;
  appliesTo(finding: Finding, others: readonly Cause[]): boolean;
  /** The occasions that are worth advice now; without it, all. */
  choose?(occasions: readonly Occasion[]): Occasion[];
  word(situation: Situation, formats: WeatherFormats): Wording;
}

/** A species' name inside a sentence. Free text stays as it was typed. */
export function cropName(species: string, { t }: WeatherFormats): string {
  const name = speciesName(species, t);
  return plainSpecies(species) ? name.charAt(0).toLowerCase() + name.slice(1) : name;
}

export function distinct(names: readonly string[]): string[] {
  return [...new Map(names.map((name) => [fold(name), name])).values()];
}

export function plotNames(findings: readonly Finding[], { list }: WeatherFormats): string {
  return list(findings, ({ plot }) => plot.name);
}

export function amounts(findings: readonly Finding[]): number[] {
  return findings.map(({ cause }) => cause.amount);
}
