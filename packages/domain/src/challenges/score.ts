import { TZDate } from '@date-fns/tz';
import type { Level } from '../account/profile';
import type { CostRecords, Measure } from '../costs/baselines';
import { toInstant, type Clock, type Period } from '../costs/periods';
import { savingsOver } from '../costs/savings';
import { sumOf } from '../costs/sums';
import { POINTS_PER_CHALLENGE, type ChallengeTerms, type Metric } from './challenge';
import { daysOfMonth, type Days } from './monthly';

/** The challenges and months that are being scored, as instants in one time zone. */
export interface Contest {
  clock: Clock;
  challenges: (ChallengeTerms & Period)[];
  months: ({ month: string } & Period)[];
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

function periodOf({ startsOn, endsOn }: Days, timeZone: string): Period {
  const midnight = (day: string, daysLater: number): string => {
    const [year, month, date] = day.split('-').map(Number) as [number, number, number];
    return toInstant(new TZDate(year, month - 1, date + daysLater, timeZone));
  };
  return { from: midnight(startsOn, 0), to: midnight(endsOn, 1) };
}

export function contestOf(challenges: ChallengeTerms[], months: string[], clock: Required<Clock>): Contest {
  return {
    clock,
    challenges: challenges.map((challenge) => ({ ...challenge, ...periodOf(challenge, clock.timeZone) })),
    months: months.map((month) => ({ month, ...periodOf(daysOfMonth(month), clock.timeZone) })),
  };
}

const SAVED: Partial<Record<Metric, Measure>> = { water_saved_l: 'water', eur_saved: 'cost' };

const holds = ({ from, to }: Period, at: string): boolean => from <= at && at < to;

function measure(
  records: CostRecords,
  challenge: ChallengeTerms & Period,
  clock: Clock,
): { value: number; expiresAt?: string | null } {
  const entries = records.interventions.filter(({ at }) => holds(challenge, at));
  if (entries.length === 0 || challenge.metric === 'interventions_count') return { value: entries.length };
  const saving = SAVED[challenge.metric];
  if (saving) {
    const { saved, nextBaselineAt } = savingsOver(records, saving, challenge, clock);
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
  grower: { level: Level; records: CostRecords; completed: readonly Completion[] },
  { challenges, months, clock }: Contest,
): Score {
  const { level, records, completed } = grower;
  const score: Score = { progress: {}, points: {}, newlyCompleted: [], expiresAt: null };
  for (const challenge of challenges) {
    if (challenge.level !== 'any' && challenge.level !== level) continue;
    const { value, expiresAt } = measure(records, challenge, clock);
    if (value > 0) score.progress[challenge.id] = value;
    if (expiresAt && (!score.expiresAt || expiresAt < score.expiresAt)) score.expiresAt = expiresAt;
    if (value >= challenge.target && !completed.some(({ challengeId }) => challengeId === challenge.id))
      score.newlyCompleted.push({
        challengeId: challenge.id,
        completedAt: completionTime(challenge, clock.now),
      });
  }
  const completions = [...completed, ...score.newlyCompleted];
  for (const period of months)
    score.points[period.month] =
      records.interventions.filter(({ at }) => holds(period, at)).length +
      completions.filter(({ completedAt }) => holds(period, completedAt)).length * POINTS_PER_CHALLENGE;
  return score;
}
