import type { Alert } from '@farm/domain/advice/alerting';
import { covers, widest, type Scope } from '@farm/domain/advice/scope';
import { groupBy } from '@farm/domain/costs/sums';
import { SECOND_MS } from '@farm/domain/durations';
import { USELESS_AFTER_MS } from '@farm/domain/weather/forecast';
import { and, eq, lt, sql } from 'drizzle-orm';
import { profiles } from '../../account/tables';
import { insertMany } from '../../database/bulk';
import { isAmong, isoAt } from '../../database/columns';
import type { Services } from '../../services';
import { alertMails } from '../tables';

/** If its server dies, a claimed mail is free again for the next round. */
const CLAIM_MS = 100 * SECOND_MS;

type Row = typeof alertMails.$inferSelect;

/** A mail that this server, and no other, is to send. */
export interface Claim extends Row {
  alert: Alert;
}

function owedTo(ownerId: string, alerts: readonly Alert[], rows: readonly Row[], now: number): Claim[] {
  const seen: Scope[] = rows.flatMap(({ told }) => told ?? []);
  return alerts.flatMap((alert) => {
    if (seen.some((scope) => covers(scope, alert.scope))) return [];
    // A downpour that runs past midnight is one mail.
    seen.push(alert.scope);
    const row = rows.find(({ eventId }) => eventId === alert.id);
    if (row && row.heldUntil > isoAt(now)) return [];
    const tries = (row?.tries ?? 0) + 1;
    return {
      ownerId,
      eventId: alert.id,
      told: row?.told ?? null,
      tries,
      heldUntil: isoAt(now + CLAIM_MS),
      alert,
    };
  });
}

/** Takes those of the alerts that would tell their growers something new, and that no other server has taken. */
export async function claimMails({ db, now }: Services, due: ReadonlyMap<string, Alert[]>): Promise<Claim[]> {
  if (due.size === 0) return [];
  const rows = await db.select().from(alertMails).where(isAmong(alertMails.ownerId, due.keys()));
  const byOwner = groupBy(rows, ({ ownerId }) => ownerId);
  const owed = [...due].flatMap(([ownerId, alerts]) =>
    owedTo(ownerId, alerts, byOwner.get(ownerId) ?? [], now()),
  );
  if (owed.length === 0) return [];

  // One order of rows keeps two servers from deadlocking.
  const won = await db.execute<{ key: string }>(sql`${insertMany(
    alertMails,
    owed.map(({ alert, ...row }) => row),
  )}
    where exists (select from ${profiles} where ${profiles.id} = given."ownerId" and ${profiles.alertsByMail})
    order by "ownerId", "eventId"
    on conflict (owner_id, event_id) do update set tries = excluded.tries, held_until = excluded.held_until
    where ${alertMails.tries} = excluded.tries - 1
    returning owner_id || event_id as key`);
  const keys = new Set(won.rows.map(({ key }) => key));
  return owed.filter(({ ownerId, eventId }) => keys.has(ownerId + eventId));
}

async function settle({ db }: Services, { ownerId, eventId }: Claim, change: Partial<Row>): Promise<void> {
  await db
    .update(alertMails)
    .set(change)
    .where(and(eq(alertMails.ownerId, ownerId), eq(alertMails.eventId, eventId)));
}

export function recordSent(services: Services, claim: Claim): Promise<void> {
  return settle(services, claim, {
    told: widest(claim.told, claim.alert.scope),
    heldUntil: isoAt(services.now()),
  });
}

export function tryAgainIn(services: Services, claim: Claim, waitMs: number): Promise<void> {
  return settle(services, claim, { heldUntil: isoAt(services.now() + waitMs) });
}

export async function forgetOldMails({ db, now }: Services): Promise<void> {
  await db.delete(alertMails).where(lt(alertMails.heldUntil, isoAt(now() - USELESS_AFTER_MS)));
}
