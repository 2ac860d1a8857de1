import { and, eq, isNotNull, isNull, lte, or } from 'drizzle-orm';
import { deleteProfile } from '../account/deletion';
import { deletedAccounts, profiles, sessions, signInCodes } from '../account/tables';
import { isAmong } from '../database/columns';
import type { Db } from '../database/database';
import { readDecisions, repeatDecisions } from '../moderation/decisions';
import { places } from '../places/tables';
import { comments, posts, withdrawals } from '../posts/tables';

const PRIVACY = {
  id: profiles.id,
  editedAt: profiles.editedAt,
  displayName: profiles.displayName,
  lat: profiles.lat,
  lon: profiles.lon,
  shareLocation: profiles.shareLocation,
  visibility: profiles.visibility,
  alertsByMail: profiles.alertsByMail,
  // It is in the links of mails already sent.
  alertsToken: profiles.alertsToken,
  isModerator: profiles.isModerator,
};

/** What a restore must not undo. Each is read on its own, so that one damaged table costs no other. */
const READERS = {
  deletedAccounts: (db: Db) => db.select().from(deletedAccounts),
  // By these a deleted account's other phones learn of it.
  orphanedSessions: (db: Db) => db.select().from(sessions).where(isNull(sessions.profileId)),
  privacy: (db: Db) => db.select(PRIVACY).from(profiles),
  withdrawals: (db: Db) => db.select().from(withdrawals),
  decisions: readDecisions,
};

type Kind = keyof typeof READERS;

/** A kind is left out when it could not be read. */
export type LaterChoices = { [Name in Kind]?: Awaited<ReturnType<(typeof READERS)[Name]>> };

export const areWhole = (choices: LaterChoices): boolean =>
  Object.keys(READERS).every((kind) => kind in choices);

export async function readLaterChoices(db: Db): Promise<LaterChoices> {
  const choices: LaterChoices = {};
  for (const [kind, read] of Object.entries(READERS))
    await read(db).then(
      (rows) => Object.assign(choices, { [kind]: rows }),
      () => {},
    );
  return choices;
}

/** Makes the choices again in a restored database, and ends its sessions, since any may have signed out. */
export async function repeatLaterChoices(tx: Db, choices: LaterChoices): Promise<void> {
  for (const account of choices.deletedAccounts ?? []) await deleteProfile(tx, account.id);
  await tx.delete(sessions).where(isNotNull(sessions.profileId));
  await tx.delete(signInCodes);
  for (const session of choices.orphanedSessions ?? [])
    await tx.insert(sessions).values(session).onConflictDoNothing();

  for (const { id, ...chosen } of choices.privacy ?? []) {
    // The backup is the later of the two when it replaces an older one that was restored by mistake.
    const isNoLater = or(
      isNull(profiles.editedAt),
      chosen.editedAt ? lte(profiles.editedAt, chosen.editedAt) : undefined,
    );
    await tx
      .update(profiles)
      .set(chosen)
      .where(and(eq(profiles.id, id), isNoLater));
  }

  const withdrawn = (choices.withdrawals ?? []).map((row) => row.id);
  for (const table of [posts, comments, places]) await tx.delete(table).where(isAmong(table.id, withdrawn));
  for (const id of withdrawn) await tx.insert(withdrawals).values({ id }).onConflictDoNothing();

  await repeatDecisions(tx, choices.decisions ?? []);
}
