import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'drizzle-orm';
import { afterAll, expect, test, vi } from 'vitest';
import { openTestDatabase } from '../../test/database';
import { createJobs, EACH_MINUTE } from './jobs';
import { vacuum } from './vacuum';

const database = await openTestDatabase();
afterAll(database.close);

let now = 0;
const log = { info: vi.fn(), error: vi.fn() };
function serverWith(name, run) {
  const jobs = createJobs(database, () => now, log);
  jobs.add({ name, schedule: '0 4 * * *', run });
  return jobs;
}

test('a daily job runs once a day across servers, and a missed day is made up', async () => {
  const run = vi.fn(() => sleep(50));
  const servers = [serverWith('daily', run), serverWith('daily', run)];
  async function runsBy(instant) {
    now = Date.parse(instant);
    // Only PostgreSQL can be shared by servers that run at the same moment.
    if (database.pool) await Promise.all(servers.map((jobs) => jobs.runDue()));
    for (const jobs of servers) await jobs.runDue();
    return run.mock.calls.length;
  }
  expect(await runsBy('2027-03-01T12:00:00Z')).toBe(1);
  expect(await runsBy('2027-03-02T03:59:00Z')).toBe(1);
  expect(await runsBy('2027-03-02T04:00:00Z')).toBe(2);
  expect(await runsBy('2027-03-02T04:01:00Z')).toBe(2);
  expect(await runsBy('2027-03-05T01:00:00Z')).toBe(3);
});

test('a failed job is logged and tried again', async () => {
  const run = vi.fn().mockRejectedValueOnce(new Error('no'));
  const jobs = serverWith('failing', run);
  for (let round = 0; round < 3; round++) await jobs.runDue();
  expect([run.mock.calls.length, log.error.mock.calls.length]).toEqual([2, 1]);
});

test('a job cut short by a shutdown is still due', async () => {
  const stopped = serverWith('cut', async () => void stopped.stop());
  await stopped.runDue();
  const run = vi.fn();
  await serverWith('cut', run).runDue();
  expect(run).toHaveBeenCalledOnce();
});

test('a long job neither holds up the others nor overlaps itself', async () => {
  let finish;
  const long = vi.fn(() => new Promise((resolve) => (finish = resolve)));
  const jobs = serverWith('long', long);
  await new Promise((run) => {
    jobs.add({ name: 'short', schedule: EACH_MINUTE, run: async () => run() });
    void jobs.runDue();
  });
  await vi.waitUntil(() => finish, 30_000);
  const nextRound = jobs.runDue();
  finish();
  await nextRound;
  expect(long).toHaveBeenCalledOnce();
});

test('the vacuum gives the planner figures for a table that has rows', async () => {
  await vacuum(database.db, new AbortController().signal);
  const { rows } = await database.db.execute(sql`select attname from pg_stats where tablename = 'epochs'`);
  expect(rows).toEqual([{ attname: 'epoch' }]);
});
