import { sql } from 'drizzle-orm';
import { boolean, doublePrecision, index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { profiles } from '../account/tables';
import { instant } from '../database/columns';
import { interventions } from '../logbook/tables';

const written = () => ({
  id: uuid().primaryKey().defaultRandom(),
  authorId: uuid()
    .notNull()
    .references(() => profiles.id, { onDelete: 'cascade' }),
  text: text().notNull(),
  hidden: boolean().notNull().default(false),
  createdAt: instant().notNull(),
});

export const posts = pgTable(
  'posts',
  {
    ...written(),
    groupId: uuid(),
    /** With the region: its author's when it was written, so that no later change of theirs widens its audience. */
    groupsOnly: boolean().notNull().default(false),
    region: text(),
    photoKeys: uuid().array().notNull(),
    /** Those of `photoKeys` that show only while the linked work holds them. */
    workPhotoKeys: uuid().array().notNull().default([]),
    interventionId: uuid().references(() => interventions.id, { onDelete: 'set null' }),
    /** The linked entry's `workIdOf`, which outlasts that entry when its plot is dropped from a job. */
    workId: uuid(),
    lat: doublePrecision(),
    lon: doublePrecision(),
  },
  (table) => [
    index().on(table.createdAt, table.id),
    index().on(table.authorId, table.createdAt, table.id),
    index().on(table.groupId, table.createdAt, table.id),
    index().on(table.region, table.createdAt, table.id),
    index().on(table.lat, table.lon),
    index()
      .on(table.interventionId)
      .where(sql`intervention_id is not null`),
  ],
);

const underPost = () => ({
  postId: uuid()
    .notNull()
    .references(() => posts.id, { onDelete: 'cascade' }),
});

export const comments = pgTable('comments', { ...written(), ...underPost() }, (table) => [
  index().on(table.postId, table.createdAt, table.id),
  index().on(table.authorId),
]);

export const likes = pgTable(
  'likes',
  {
    ...underPost(),
    profileId: uuid()
      .notNull()
      .references(() => profiles.id, { onDelete: 'cascade' }),
  },
  (table) => [primaryKey({ columns: [table.postId, table.profileId] }), index().on(table.profileId)],
);

/** The ids of the posts, comments and places that their authors deleted, so that no restore brings them back. */
export const withdrawals = pgTable('withdrawals', { id: uuid().primaryKey() });
