import { alertMail } from '@farm/domain/advice/alertMail';
import { MINUTE_MS } from '@farm/domain/durations';
import { weatherFormats } from '@farm/domain/weather/formats';
import { and, eq, gt } from 'drizzle-orm';
import type { FastifyBaseLogger } from 'fastify';
import { createTransport, type SendMailOptions } from 'nodemailer';
import pLimit from 'p-limit';
import { mailOptions } from '../../account/mail';
import { profiles, type Grower } from '../../account/tables';
import type { Job } from '../../jobs/jobs';
import type { Services } from '../../services';
import type { Settings } from '../../settings';
import type { ReadForecast } from '../forecasts';
import { dueAlertReader } from './dueAlerts';
import { claimMails, recordSent, tryAgainIn, type Claim } from './sentMails';
import { turnOffUrl } from './turnOff';

const GROWERS_AT_ONCE = 50;
const CONNECTIONS = 10;
/** For an address that was refused outright. Any other failure is tried again in the next round. */
const AFTER_REFUSAL_MS = 30 * MINUTE_MS;

async function* subscribers({ db }: Services, stopping: AbortSignal): AsyncGenerator<Grower[]> {
  let after: string | undefined;
  do {
    const growers = await db
      .select()
      .from(profiles)
      .where(and(eq(profiles.alertsByMail, true), after ? gt(profiles.id, after) : undefined))
      .orderBy(profiles.id)
      .limit(GROWERS_AT_ONCE);
    if (growers.length > 0) yield growers;
    after = growers[GROWERS_AT_ONCE - 1]?.id;
  } while (after && !stopping.aborted);
}

function compose({ now, settings }: Services, grower: Grower, { alert, told }: Claim): SendMailOptions {
  const url = settings.publicUrl && turnOffUrl(settings.publicUrl, grower);
  const sending = { now: now(), isUpdate: told !== null, turnOffUrl: url };
  return {
    to: grower.email,
    ...alertMail(alert, sending, weatherFormats(grower.language)),
    headers: {
      'Auto-Submitted': 'auto-generated',
      // RFC 8058, for the mail program's own button.
      ...(url && { 'List-Unsubscribe': `<${url}>`, 'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click' }),
    },
  };
}

/** Mails each grower who asked for it about the frost and heavy rain that they have not yet been told of. */
export function alertMailJob(
  services: Services,
  mail: NonNullable<Settings['mail']>,
  readForecast: ReadForecast,
  log: FastifyBaseLogger,
): Job {
  async function run(stopping: AbortSignal): Promise<void> {
    const readDueAlerts = dueAlertReader(services, readForecast);
    // The pool would send a mail again when a connection drops, and we keep that count ourselves.
    const pool = { pool: true, maxConnections: CONNECTIONS, maxRequeues: 0 } as const;
    const transport = createTransport({ ...mailOptions(mail.url), ...pool }, { from: mail.from });
    const inTurn = pLimit(CONNECTIONS);
    const count = { sent: 0, failed: 0 };

    async function send(claim: Claim, grower: Grower | undefined): Promise<void> {
      if (stopping.aborted || !grower) return tryAgainIn(services, claim, 0);
      try {
        await transport.sendMail(compose(services, grower, claim));
      } catch (err) {
        if (count.failed++ === 0) log.error({ err }, 'the mail server did not take an alert');
        const { responseCode = 0, command } = err as { responseCode?: number; command?: string };
        return tryAgainIn(
          services,
          claim,
          command === 'RCPT TO' && responseCode >= 500 ? AFTER_REFUSAL_MS : 0,
        );
      }
      count.sent++;
      await recordSent(services, claim);
    }

    try {
      for await (const growers of subscribers(services, stopping)) {
        const byId = new Map(growers.map((grower) => [grower.id, grower]));
        const claims = await claimMails(services, await readDueAlerts([...byId.keys()]));
        await Promise.all(claims.map((claim) => inTurn(send, claim, byId.get(claim.ownerId))));
      }
    } finally {
      // If the database has failed, a mail sent now would not be recorded.
      inTurn.clearQueue();
      transport.close();
    }
    if (count.sent + count.failed > 0) log.info(count, 'alert mails');
  }

  return { name: 'alert mails', schedule: '*/2 * * * *', run };
}
