import { pgTable, uuid } from 'drizzle-orm/pg-core';

/** One row, replaced whenever the server may have lost writes, so that phones offer theirs again. */
export const epochs = pgTable('epochs', { epoch: uuid().primaryKey().defaultRandom() });
