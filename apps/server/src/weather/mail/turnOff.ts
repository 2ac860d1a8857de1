import { createHash } from 'node:crypto';
import { id } from '@farm/domain/input/fields';
import { translatorFor, type Language } from '@farm/domain/texts/translations';
import { eq, sql, type SQL } from 'drizzle-orm';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import { profiles, type Grower } from '../../account/tables';
import { isoAt } from '../../database/columns';
import { languageOf } from '../../http/errorReplies';
import type { Subject } from '../../services';

const PATH = '/alerts/off';
/** Mail filters fetch links to check them, so the link changes nothing itself: a browser posts its page's form. */
const SUBMIT = 'document.forms[0].submit()';
const POLICY = [
  "default-src 'none'",
  `script-src 'sha256-${createHash('sha256').update(SUBMIT).digest('base64')}'`,
  "style-src 'unsafe-inline'",
  "frame-ancestors 'none'",
].join('; ');

export function turnOffUrl(publicUrl: string, { alertsToken }: Pick<Grower, 'alertsToken'>): string {
  return `${publicUrl}${PATH}?token=${alertsToken}`;
}

/** The page holds our own texts and nothing of the grower's. It is never an error, since those are JSON. */
function sendPage(
  reply: FastifyReply,
  language: Language,
  step: 'button' | 'done' | 'unknown',
): FastifyReply {
  const t = translatorFor(language);
  const [title, words] = [t('alertMail.page.title'), t(`alertMail.page.${step}`)];
  const form = `<form method="post"><button style="font: inherit; padding: 0.75em">${words}</button></form>`;
  return reply
    .type('text/html; charset=utf-8')
    .headers({ 'content-security-policy': POLICY, 'cache-control': 'no-store' }).send(`<!doctype html>
<html lang="${language}">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<title>${title}</title>
<body style="font: 1.1rem/1.5 system-ui, sans-serif; max-width: 30em; margin: 3em auto; padding: 0 1em">
<h1>${title}</h1>
${step === 'button' ? `${form}<script>${SUBMIT}</script>` : `<p>${words}</p>`}`);
}

function hasToken(token: string | undefined): SQL {
  const { data } = id.safeParse(token);
  return data ? eq(profiles.alertsToken, data) : sql`false`;
}

export const turnOffRoutes: Subject = (app, { db, now }) => {
  // Browsers and mail programs post forms of either kind, in which we need nothing.
  app.addContentTypeParser(
    ['application/x-www-form-urlencoded', 'multipart/form-data'],
    { parseAs: 'buffer' },
    async () => undefined,
  );
  // A link that was cut short gets a page that says so.
  const route = {
    config: { guest: true },
    schema: { querystring: z.object({ token: z.string().optional() }) },
  };

  app.get(PATH, route, async (request, reply) => {
    const [grower] = await db.select().from(profiles).where(hasToken(request.query.token));
    return sendPage(reply, grower?.language ?? languageOf(request), grower ? 'button' : 'unknown');
  });

  app.post(PATH, route, async (request, reply) => {
    const [grower] = await db
      .update(profiles)
      .set({ alertsByMail: false, editedAt: isoAt(now()) })
      .where(hasToken(request.query.token))
      .returning();
    return sendPage(reply, grower?.language ?? languageOf(request), grower ? 'done' : 'unknown');
  });
};
