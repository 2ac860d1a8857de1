import { DAY_MS, HOUR_MS } from '@farm/domain/durations';
import { expect, test } from 'vitest';
import { serverForGrowers } from '../../test/growers';

const { server, aGrower } = await serverForGrowers();
server.clock.set(Date.now());

async function offlineWithAClock(skewMs: number) {
  const { phone } = await aGrower();
  phone.skewMs = skewMs;
  await phone.sync();
  phone.goOffline();
  server.clock.advance(3 * HOUR_MS);
  return phone.start();
}

test.each([365 * DAY_MS, -365 * DAY_MS, 2 * HOUR_MS, -2 * HOUR_MS])(
  "a clock %i ms ahead gives the server's time, offline and after a restart",
  async (skewMs) => {
    const phone = await offlineWithAClock(skewMs);
    expect(phone.logbook.now()).toBe(server.clock.now());
  },
);

test.each([365 * DAY_MS, -365 * DAY_MS])(
  'so does one %i ms ahead that is put right offline',
  async (skewMs) => {
    const phone = await offlineWithAClock(skewMs);
    phone.skewMs = 0;
    expect(phone.logbook.now()).toBe(server.clock.now());
    await phone.start();
    expect(phone.logbook.now()).toBe(server.clock.now());
  },
);

test('a clock that a flat battery has set back gives no time before the last sync', async () => {
  const phone = await offlineWithAClock(0);
  phone.skewMs = -9000 * DAY_MS;
  expect(phone.logbook.now()).toBe(server.clock.now() - 3 * HOUR_MS);
});
