import type { Level } from '../account/profile';
import type { Measure } from '../costs/baselines';
import type { Work } from '../costs/items';
import type { Ledger } from '../costs/ledger';
import { daysBetween, type Clock, type Period } from '../costs/periods';
import { savingsOver } from '../costs/savings';
import { sumOf } from '../costs/sums';
import { POINTS_PER_CHALLENGE, type ChallengeTerms, type Metric } from './challenge';
import { daysOfMonth, type Days } from './monthly';

/** The challenges and months that are being scored. */
export interface Contest {
  challenges: readonly ChallengeTerms[];
  months: readonly string[];
}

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

const entriesIn = ({ records }: Ledger, period: Period): Work[] =>
  records.interventions.filter(({ at }) => holds(period, at));

function measure(
  ledger: Ledger,
  metric: Metric,
  period: Period,
  clock: Clock,
): { value: number; expiresAt?: string | null } {
  const entries = entriesIn(ledger, period);
  if (entries.length === 0 || metric === 'interventions_count') return { value: entries.length };
  const saving = SAVED[metric];
  if (saving) {
    const { saved, nextBaselineAt } = savingsOver(ledger, saving, period, clock);
    return { value: Math.max(0, saved ?? 0), expiresAt: nextBaselineAt };
  }
  const kg = sumOf(entries, ({ type, quantity }) => (type === 'harvest' ? (quantity ?? 0) : 0));
  // To the gram, or ten harvests of 0.1 kg would fall short of 1 kg.
  return { value: Math.round(kg * 1000) / 1000 };
}

/** An entry that syncs after its challenge has ended still completes it, in the challenge's own month. */
function completionTime({ from, to }: Period, now: number): string {
  return new Date(Math.min(Math.max(now, Date.parse(from)), Date.parse(to) - 1)).toISOString();
}

/** A challenge that is among `completed` stays so, whatever becomes of its entries. */
export function scoreOf(
  grower: { level: Level; ledger: Ledger; completed: readonly Completion[] },
  { challenges, months }: Contest,
  clock: Clock,
): Score {
  const { level, ledger, completed } = grower;
  const periodOf = ({ startsOn, endsOn }: Days): Period => daysBetween(startsOn, endsOn, clock.timeZone);
  const score: Score = { progress: {}, points: {}, newlyCompleted: [], expiresAt: null };
  for (const challenge of challenges) {
    if (challenge.level !== 'any' && challenge.level !== level) continue;
    const period = periodOf(challenge);
    const { value, expiresAt } = measure(ledger, challenge.metric, period, clock);
    if (value > 0) score.progress[challenge.id] = value;
    if (expiresAt && (!score.expiresAt || expiresAt < score.expiresAt)) score.expiresAt = expiresAt;
    if (value >= challenge.target && !completed.some(({ challengeId }) => challengeId === challenge.id))
      score.newlyCompleted.push({
        challengeId: challenge.id,
        completedAt: completionTime(period, clock.now),
      });
  }
  const completions = [...completed, ...score.newlyCompleted];
  for (const month of months) {
    const period = periodOf(daysOfMonth(month));
    const completedThen = completions.filter(({ completedAt }) => holds(period, completedAt));
    score.points[month] = entriesIn(ledger, period).length + completedThen.length * POINTS_PER_CHALLENGE;
  }
  return score;
}
