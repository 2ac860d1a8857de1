import type { Level } from '../account/profile';
import type { Measure } from '../costs/baselines';
import type { Work } from '../costs/items';
import type { Ledger } from '../costs/ledger';
import { daysBetween, partIn, type Clock, type Period } from '../costs/periods';
import { savingsOver } from '../costs/savings';
import { sumOf } from '../costs/sums';
import { POINTS_PER_CHALLENGE, type ChallengeTerms, type Metric } from './challenge';
import { daysOfMonth, type Days } from './monthly';

export interface Completion {
  challengeId: string;
  completedAt: string;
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

/** How far a grower has come in one challenge. */
export interface Attempt {
  challenge: ChallengeTerms;
  value: number;
  expiresAt?: string | null;
}

export function isOpenTo(challenge: ChallengeTerms, level: Level): boolean {
  return challenge.level === 'any' || challenge.level === level;
}

export function attemptAt(challenge: ChallengeTerms, ledger: Ledger, clock: Clock): Attempt {
  const period = periodOf(challenge, clock);
  const entries = entriesIn(ledger, period);
  if (entries.length === 0 || challenge.metric === 'interventions_count')
    return { challenge, value: entries.length };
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

/** A challenge that is among `completed` stays so, whatever becomes of its entries. */
export function scoreOf(
  { ledger, attempts, completed }: { ledger: Ledger; attempts: Attempt[]; completed: Completion[] },
  months: readonly string[],
  clock: Clock,
): Score {
  const score: Score = { progress: {}, points: {}, newlyCompleted: [], expiresAt: null };
  for (const { challenge, value, expiresAt } of attempts) {
    if (value > 0) score.progress[challenge.id] = value;
    if (expiresAt && (!score.expiresAt || expiresAt < score.expiresAt)) score.expiresAt = expiresAt;
    if (value >= challenge.target && !completed.some(({ challengeId }) => challengeId === challenge.id))
      score.newlyCompleted.push({
        challengeId: challenge.id,
        completedAt: completionTime(periodOf(challenge, clock), clock.now),
      });
  }
  const completions = [...completed, ...score.newlyCompleted];
  for (const month of months) {
    const period = periodOf(daysOfMonth(month), clock);
    const completedThen = completions.filter(({ completedAt }) => holds(period, completedAt));
    score.points[month] = entriesIn(ledger, period).length + completedThen.length * POINTS_PER_CHALLENGE;
  }
  return score;
}
