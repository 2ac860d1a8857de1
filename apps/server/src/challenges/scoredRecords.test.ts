import { savingsOver } from '@farm/domain/costs/savings';
import { afterAll, expect, test } from 'vitest';
import { generateSeasons } from '../../../../bench/seasons';
import { startTestServer } from '../../test/server';
import { readRecords } from '../logbook/liveRecords';
import { readScoredRecords } from './scoredRecords';

const server = await startTestServer();
afterAll(server.close);

test.for([1, 2, 3])('the entries left out change no saving (seed %i)', async (seed) => {
  const clock = { now: Date.parse('2026-07-20T10:00:00Z'), timeZone: 'Europe/Paris' };
  const logbook = generateSeasons({ entries: 1200, seasons: 4, beds: 3, seed, now: clock.now });
  logbook.crops[seed].deleted = true;
  const grower = await server.signIn();
  for (const resource of ['plots', 'crops', 'interventions'])
    await grower.save(resource, ...logbook[resource]);

  const period = { from: '2026-05-01T00:00:00.000Z', to: '2026-08-01T00:00:00.000Z' };
  const whole = await readRecords(server.db, grower.id);
  const part = (await readScoredRecords(server.db, [grower.id], period.from)).get(grower.id);
  expect(part.interventions.length).toBeLessThan(whole.interventions.length);
  for (const measure of ['cost', 'water']) {
    const savings = savingsOver(whole, measure, period, clock);
    expect(savings.lines.length).toBeGreaterThan(0);
    expect(savingsOver(part, measure, period, clock)).toEqual(savings);
  }
});
