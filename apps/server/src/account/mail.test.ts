import { execFile } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { expect, onTestFinished, test } from 'vitest';
import { startMailbox } from '../../test/mailbox';
import { callAt } from '../../test/process';
import { startTestServer } from '../../test/server';
import { createSite } from '../../test/site';
import { mailOptions } from './mail';

const email = 'ana@example.org';

/** A mailbox with a certificate of its own making, and the file that lets a server trust it. */
async function tlsMailbox(secure: boolean) {
  const site = await createSite();
  const [key, cert] = [join(site.folder, 'key.pem'), join(site.folder, 'cert.pem')];
  await promisify(execFile)('openssl', [
    ...['req', '-x509', '-newkey', 'rsa:2048', '-nodes', '-keyout', key, '-out', cert],
    ...['-subj', '/CN=mail', '-addext', 'subjectAltName=IP:127.0.0.1'],
  ]);
  const mailbox = await startMailbox({ secure, key: await readFile(key), cert: await readFile(cert) });
  onTestFinished(mailbox.close);
  return { site, mailbox, cert };
}

async function statusOfAsking(env) {
  const server = await startTestServer({ env: { ...env, LOG_LEVEL: 'silent' } });
  return (await server.guest.post('/auth/code', { email }).finally(server.close)).status;
}

test.each([
  ['TLS', true],
  ['STARTTLS', false],
])(
  'a code is mailed over %s with a password, only to a certificate that is trusted',
  async (_name, secure) => {
    const { site, mailbox, cert } = await tlsMailbox(secure);
    expect(await statusOfAsking(mailbox.env)).toBe(503);

    const { url } = await site.serve({ ...mailbox.env, DATA_DIR: ':memory:', NODE_EXTRA_CA_CERTS: cert });
    expect((await callAt(url, undefined, 'POST', '/auth/code', { email })).status).toBe(200);
    const code = mailbox.codeFor(email);
    expect((await callAt(url, undefined, 'POST', '/auth/verify', { email, code })).status).toBe(200);
  },
  120_000,
);

test('nothing goes in clear to a server that should have offered STARTTLS', async () => {
  const mailbox = await startMailbox();
  onTestFinished(mailbox.close);
  expect(await statusOfAsking({ ...mailbox.env, SMTP_URL: `${mailbox.env.SMTP_URL}?requireTLS=true` })).toBe(
    503,
  );
  expect(mailbox.lastMailTo(email)).toBeUndefined();
});

test('TLS is required beyond this machine, unless the address says otherwise', () => {
  expect(mailOptions('smtp://mail.example.org:587').requireTLS).toBe(true);
  for (const url of ['smtp://relay?requireTLS=false', 'smtp://localhost', 'smtp://[::1]:25'])
    expect(mailOptions(url).requireTLS).toBeUndefined();
});
