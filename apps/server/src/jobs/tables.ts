import { pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from '../database/columns';

export const jobRuns = pgTable('job_runs', { name: text().primaryKey(), ranAt: instant().notNull() });
