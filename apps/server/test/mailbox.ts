import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

/**
 * A mail server on loopback that asks for a password and keeps what it is sent. With `tls` it takes the password
 * only once encrypted: from the start if `secure`, or else after STARTTLS.
 */
export async function startMailbox(tls?: { secure: boolean; key: Buffer; cert: Buffer }) {
  const mails: { to: string; source: string }[] = [];
  /** SMTP codes, by recipient. */
  const refusals = new Map<string, number>();
  const smtp = new SMTPServer({
    ...(tls ?? { disabledCommands: ['STARTTLS'] }),
    disableReverseLookup: true,
    onAuth: ({ password }, _session, done) =>
      password === 'p@ss' ? done(null, { user: 'farm' }) : done(new Error('Wrong password')),
    onRcptTo: ({ address }, _session, done) =>
      done(
        refusals.has(address)
          ? Object.assign(new Error('Refused'), { responseCode: refusals.get(address) })
          : undefined,
      ),
    async onData(stream, session, done) {
      mails.push({ to: session.envelope.rcptTo[0].address, source: await text(stream) });
      done();
    },
  });
  // A client that distrusts the certificate hangs up.
  smtp.on('error', () => {});
  smtp.listen(0, '127.0.0.1');
  await once(smtp.server, 'listening');
  const { port } = smtp.server.address() as AddressInfo;
  const lastMailTo = (email: string) => mails.findLast(({ to }) => to === email)?.source;
  const [scheme, query] = tls?.secure ? ['smtps', ''] : ['smtp', tls ? '?requireTLS=true' : ''];
  return {
    env: {
      SMTP_URL: `${scheme}://farm:p%40ss@127.0.0.1:${port}${query}`,
      MAIL_FROM: 'Growers <growers@example.org>',
    },
    mails,
    refusals,
    lastMailTo,
    codeFor: (email: string) => /\r\n\r\n\D*(?:=[0-9A-F]{2}\D*)*(\d{6})/.exec(lastMailTo(email) ?? '')?.[1],
    close: () => new Promise<void>((resolve) => smtp.close(resolve)),
  };
}

const fromQuoted = (quoted: string) =>
  Buffer.from(
    quoted.replace(/=([0-9A-F]{2})/g, (_, hex) => String.fromCharCode(parseInt(hex, 16))),
    'latin1',
  ).toString();
const fromBase64 = (encoded: string) => Buffer.from(encoded, 'base64').toString();

/** A plain-text mail as its reader sees it, with ordinary spaces. */
export function readMail(source: string) {
  const plain = (words: string) => words.replace(/[\u00a0\u202f]/g, ' ').replaceAll('\r\n', '\n');
  const [, head, body] = /^(.*?)\r\n\r\n(.*)$/s.exec(source);
  const headers = Object.fromEntries(
    head.split(/\r\n(?!\s)/).map((line) => {
      const [, name, value] = /^(.*?):\s*(.*)$/.exec(line.replaceAll('\r\n', ''));
      const decoded = value.replace(/=\?UTF-8\?([QB])\?(.*?)\?=\s*/g, (_, how, words) =>
        how === 'B' ? fromBase64(words) : fromQuoted(words.replaceAll('_', ' ')),
      );
      return [name.toLowerCase(), plain(decoded)];
    }),
  );
  const isBase64 = headers['content-transfer-encoding'] === 'base64';
  return { headers, text: plain(isBase64 ? fromBase64(body) : fromQuoted(body.replaceAll('=\r\n', ''))) };
}
