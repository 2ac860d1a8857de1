import { expect, test } from 'vitest';
import { readSettings, refuseUnsafeStandIns } from './settings';

const real = {
  SMTP_URL: 'smtps://mail.example.org',
  MAIL_FROM: 'growers@example.org',
  WEATHER_URL: 'http://127.0.0.1:8080',
};
const starting =
  (env, openStandIn = false) =>
  () =>
    refuseUnsafeStandIns(readSettings(env), { openStandIn });

test('unset and blank settings take their defaults', () => {
  expect(readSettings({ PORT: ' ', DATABASE_URL: '' })).toMatchObject({
    host: '127.0.0.1',
    port: 3000,
    dataDir: './data',
    databaseUrl: undefined,
  });
});

test.each([
  { PORT: 'http' },
  { PORT: '70000' },
  { SMTP_URL: 'mail.example.org' },
  { DATABASE_URL: 'mysql://x' },
  { TRUST_PROXY: 'true' },
  { PHOTO_LIMIT_MB: '20GB' },
])('%o is refused by name', (env) => {
  expect(() => readSettings(env)).toThrow(`${Object.keys(env)[0]} must`);
});

test('production names every stand-in that it would need', () => {
  expect(starting({ NODE_ENV: 'production', DATA_DIR: ':memory:' }, true)).toThrow(
    /SMTP_URL and MAIL_FROM.*WEATHER_URL.*DATA_DIR/s,
  );
  expect(starting({ NODE_ENV: 'production', SMTP_URL: real.SMTP_URL })).toThrow(/MAIL_FROM.*WEATHER_URL/s);
  expect(starting({ NODE_ENV: 'production', ...real })).not.toThrow();
});

test('000000 stays on loopback unless it is opened on purpose', () => {
  for (const HOST of ['0.0.0.0', '::', '127.example.org']) expect(starting({ HOST })).toThrow('000000');
  expect(starting({ HOST: '0.0.0.0' }, true)).not.toThrow();
  expect(starting({ HOST: '0.0.0.0', ...real })).not.toThrow();
  expect(starting({ HOST: '0.0.0.0', SMTP_URL: real.SMTP_URL }, true)).toThrow('MAIL_FROM');
});
