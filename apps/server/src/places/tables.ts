import { PLACE_KINDS } from '@farm/domain/places/place';
import { boolean, doublePrecision, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { profiles } from '../account/tables';
import { instant } from '../database/columns';

export const places = pgTable(
  'places',
  {
    id: uuid().primaryKey().defaultRandom(),
    addedBy: uuid()
      .notNull()
      .references(() => profiles.id, { onDelete: 'cascade' }),
    kind: text({ enum: PLACE_KINDS }).notNull(),
    name: text().notNull(),
    lat: doublePrecision().notNull(),
    lon: doublePrecision().notNull(),
    region: text().notNull(),
    openingNotes: text(),
    hidden: boolean().notNull().default(false),
    createdAt: instant().notNull(),
  },
  (table) => [
    index().on(table.addedBy),
    index().on(table.lat, table.lon),
    index().on(table.region, table.createdAt, table.id),
  ],
);
