import { v5 } from 'uuid';
import type { ChallengeTerms } from './challenge';

const NAMESPACE = '7c1d6f0e-52b4-4a0f-9b57-3e8a41d2c6b9';

const EVERY_MONTH = [
  { metric: 'interventions_count', level: 'any', target: 10 },
  { metric: 'harvest_kg', level: 'amateur', target: 20 },
  { metric: 'harvest_kg', level: 'pro', target: 500 },
  { metric: 'water_saved_l', level: 'amateur', target: 200 },
  { metric: 'water_saved_l', level: 'pro', target: 5000 },
  { metric: 'eur_saved', level: 'amateur', target: 10 },
  { metric: 'eur_saved', level: 'pro', target: 200 },
] as const;

export type Days = Pick<ChallengeTerms, 'startsOn' | 'endsOn'>;

/** A month is written `2027-03`. */
export function daysOfMonth(month: string): Days {
  const last = new Date(Date.UTC(Number(month.slice(0, 4)), Number(month.slice(5)), 0));
  return { startsOn: `${month}-01`, endsOn: last.toISOString().slice(0, 10) };
}

/** Their ids follow from the month, so that several servers make them only once. */
export function monthlyChallenges(month: string): ChallengeTerms[] {
  return EVERY_MONTH.map((goal) => ({
    id: v5(`${month} ${goal.metric} ${goal.level}`, NAMESPACE),
    title: null,
    ...goal,
    ...daysOfMonth(month),
  }));
}
