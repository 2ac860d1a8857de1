import type { Advice } from '@farm/domain/advice/recommendation';
import type { Scope } from '@farm/domain/advice/scope';
import type { WeatherAdvice } from '@farm/domain/advice/weatherAdvice';
import { index, json, pgTable, uuid } from 'drizzle-orm/pg-core';
import { profiles } from '../account/tables';
import { instant } from '../database/columns';

export type StoredAdvice = Advice & Partial<Pick<WeatherAdvice, 'causes'>>;

export const recommendations = pgTable(
  'recommendations',
  {
    id: uuid().primaryKey(),
    ownerId: uuid()
      .notNull()
      .references(() => profiles.id, { onDelete: 'cascade' }),
    advice: json().$type<StoredAdvice>().notNull(),
    createdAt: instant().notNull(),
    /** What the grower had seen when they dismissed it. */
    dismissal: json().$type<Scope>(),
    /** The task that they made of it, and what they had seen then. */
    plan: json().$type<{ taskId: string; scope: Scope }>(),
    /** Withdrawn advice stays a while, so that it is still dismissed if the forecast brings it back. */
    withdrawnAt: instant(),
  },
  (table) => [index().on(table.ownerId)],
);
