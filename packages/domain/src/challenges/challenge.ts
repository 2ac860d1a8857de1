import { z } from 'zod';
import { LEVELS } from '../account/profile';
import { pageOf, pageQuerySchema } from '../api';
import { day, id, instant, optionalText } from '../input/fields';
import { problem } from '../input/problems';

export const METRICS = ['interventions_count', 'harvest_kg', 'water_saved_l', 'eur_saved'] as const;
export type Metric = (typeof METRICS)[number];
export const CHALLENGE_LEVELS = ['any', ...LEVELS] as const;
export const POINTS_PER_CHALLENGE = 10;

const terms = z.object({
  metric: z.enum(METRICS),
  target: z.number().min(0.01).max(1_000_000_000),
  level: z.enum(CHALLENGE_LEVELS),
  startsOn: day,
  /** Its last day. */
  endsOn: day,
});

/** With no title, one is worded from the metric and target in each reader's language. */
export const challengeEditSchema = terms
  .extend({ title: optionalText(80) })
  .refine(({ startsOn, endsOn }) => startsOn <= endsOn, { path: ['endsOn'], ...problem('endsBeforeStart') })
  .refine(({ metric, target }) => metric !== 'interventions_count' || Number.isInteger(target), {
    path: ['target'],
    ...problem('wholeNumber'),
  });
export type ChallengeEdit = z.infer<typeof challengeEditSchema>;
export type ChallengeTerms = ChallengeEdit & { id: string };

export const challengeSchema = terms.extend({ id, title: z.string(), hasOwnTitle: z.boolean() });
export type Challenge = z.infer<typeof challengeSchema>;

export const progressSchema = challengeSchema.extend({ value: z.number(), completedAt: instant.nullable() });
export type Progress = z.infer<typeof progressSchema>;

/** Its `id` is its challenge's, and its `code` that challenge's metric. */
export const badgeSchema = z.object({ id, code: z.enum(METRICS), title: z.string(), earnedAt: instant });
export type Badge = z.infer<typeof badgeSchema>;

export const SCOPES = ['region', 'overall'] as const;
export type Scope = (typeof SCOPES)[number];

export const leaderboardQuerySchema = pageQuerySchema.extend({
  scope: z.enum(SCOPES).default('region'),
  cursor: z
    .string()
    .regex(/^\d{0,9}$/)
    .optional(),
});

const standingSchema = z.object({
  rank: z.number(),
  displayName: z.string(),
  points: z.number(),
  isMe: z.boolean(),
});
export type Standing = z.infer<typeof standingSchema>;

/** Only growers with points are ranked. `me` is the viewer's line, whichever page it is on. */
export const leaderboardSchema = pageOf(standingSchema).extend({
  month: z.string(),
  me: standingSchema.nullable(),
});
export type Leaderboard = z.infer<typeof leaderboardSchema>;
