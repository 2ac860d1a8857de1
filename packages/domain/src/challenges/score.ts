import type { Level } from '../account/profile';
import type { Measure } from '../costs/baselines';
import type { Work } from '../costs/items';
import type { Ledger } from '../costs/ledger';
import { daysBetween, partIn, type Clock, type Period } from '../costs/periods';
import { savingsOver } from '../costs/savings';
import { sumOf } from '../costs/sums';
import { workIdOf } from '../logbook/workId';
import { POINTS_PER_CHALLENGE, type ChallengeEdit, type ChallengeTerms, type Metric } from './challenge';
import { daysOfMonth, type Days } from './monthly';

export interface Completion {
  challengeId: string;
  completedAt: string;
  /** What it was earned for, whatever moderators have made of the challenge since. */
  terms: ChallengeEdit;
}

export interface Score {
  /** By challenge id; 0 is left out. */
  progress: Record<string, number>;
  /** By month. */
  points: Record<string, number>;
  newlyCompleted: Completion[];
  /** When a baseline starts to apply, which changes the savings with no new entry. */
  expiresAt: string | null;
}

const SAVED: Partial<Record<Metric, Measure>> = { water_saved_l: 'water', eur_saved: 'cost' };

const holds = ({ from, to }: Period, at: string): boolean => from <= at && at < to;

const periodOf = ({ startsOn, endsOn }: Days, { timeZone }: Clock): Period =>
  daysBetween(startsOn, endsOn, timeZone);

const entriesIn = ({ records }: Ledger, period: Period): Work[] =>
  partIn(records.interventions, period, ({ at }) => at);

/** A job counts once, however many plots it was done on. */
const countWork = (entries: Work[]): number => new Set(entries.map(workIdOf)).size;

/** How far a grower has come in one challenge. */
export interface Attempt {
  challenge: ChallengeTerms;
  value: number;
  expiresAt?: string | null;
}

export function isOpenTo(challenge: ChallengeEdit, level: Level): boolean {
  return challenge.level === 'any' || challenge.level === level;
}

export function attemptAt(challenge: ChallengeTerms, ledger: Ledger, clock: Clock): Attempt {
  const period = periodOf(challenge, clock);
  const entries = entriesIn(ledger, period);
  if (entries.length === 0 || challenge.metric === 'interventions_count')
    return { challenge, value: countWork(entries) };
  const saving = SAVED[challenge.metric];
  if (saving) {
    const { saved, nextBaselineAt } = savingsOver(ledger, saving, period, clock);
    return { challenge, value: Math.max(0, saved ?? 0), expiresAt: nextBaselineAt };
  }
  const kg = sumOf(entries, ({ type, quantity }) => (type === 'harvest' ? (quantity ?? 0) : 0));
  // To the gram, or ten harvests of 0.1 kg would fall short of 1 kg.
  return { challenge, value: Math.round(kg * 1000) / 1000 };
}

/** An entry that syncs after its challenge has ended still completes it, in the challenge's own month. */
function completionTime({ from, to }: Period, now: number): string {
  return new Date(Math.min(Math.max(now, Date.parse(from)), Date.parse(to) - 1)).toISOString();
}

/** Until its last day a completion follows the entries and the grower's level, on the terms that it was earned on. */
export function isLost(
  { challengeId, terms }: Completion,
  { ledger, level }: { ledger: Ledger; level: Level },
  clock: Clock,
): boolean {
  if (clock.now >= Date.parse(periodOf(terms, clock).to)) return false;
  return (
    !isOpenTo(terms, level) || attemptAt({ ...terms, id: challengeId }, ledger, clock).value < terms.target
  );
}

/** The other level's challenge for the same work is the same prize. */
function paysFor({ challengeId, terms }: Completion, challenge: ChallengeTerms): boolean {
  if (challengeId === challenge.id) return true;
  const isOtherLevel = challenge.level !== 'any' && !isOpenTo(terms, challenge.level);
  const overlaps = terms.startsOn <= challenge.endsOn && challenge.startsOn <= terms.endsOn;
  return isOtherLevel && overlaps && terms.metric === challenge.metric;
}

/** `completed` holds the earlier completions that are not lost. */
export function scoreOf(
  { ledger, attempts, completed }: { ledger: Ledger; attempts: Attempt[]; completed: Completion[] },
  months: readonly string[],
  clock: Clock,
): Score {
  const score: Score = { progress: {}, points: {}, newlyCompleted: [], expiresAt: null };
  for (const { challenge, value, expiresAt } of attempts) {
    const { id, ...terms } = challenge;
    if (value > 0) score.progress[id] = value;
    if (expiresAt && (!score.expiresAt || expiresAt < score.expiresAt)) score.expiresAt = expiresAt;
    if (value >= challenge.target && !completed.some((earlier) => paysFor(earlier, challenge)))
      score.newlyCompleted.push({
        challengeId: id,
        terms,
        completedAt: completionTime(periodOf(challenge, clock), clock.now),
      });
  }
  const completions = [...completed, ...score.newlyCompleted];
  for (const month of months) {
    const period = periodOf(daysOfMonth(month), clock);
    const completedThen = completions.filter(({ completedAt }) => holds(period, completedAt));
    score.points[month] = countWork(entriesIn(ledger, period)) + completedThen.length * POINTS_PER_CHALLENGE;
  }
  return score;
}
