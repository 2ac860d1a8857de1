import { randomUUID } from 'node:crypto';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { aBaseline, aCrop, anEntry, aPlot } from '../../../../packages/domain/test/builders';
import { startTestServer } from '../../test/server';

const server = await startTestServer();
afterAll(server.close);
server.clock.set('2026-04-20T10:00:00Z');
const emptyAgain = await server.snapshot();
beforeEach(async () => {
  server.clock.set('2026-04-20T10:00:00Z');
  await emptyAgain();
});

/** A grower with 100 m² of tomatoes. */
async function aGrower(profile = {}) {
  const grower = await server.signIn(profile);
  const updatedAt = server.clock.iso();
  const plot = await grower.save('plots', aPlot({ updatedAt }));
  const crop = await grower.save('crops', aCrop({ plotId: plot.id, updatedAt }));
  const entry = (fields) =>
    anEntry({ plotId: plot.id, cropIds: [crop.id], at: updatedAt, updatedAt, ...fields });
  const items = async (url) => (await grower.get(url)).body.items;
  return {
    ...grower,
    plot,
    items,
    log: (...entries) => grower.save('interventions', ...entries.map(entry)),
    logMany: (count, fields = {}) => grower.save('interventions', ...Array(count).fill(fields).map(entry)),
    remove: (resource, record) =>
      grower.save(resource, { ...record, deleted: true, updatedAt: '2026-04-20T10:00:01.000Z' }),
    progress: async (metric) => (await items('/progress')).find((challenge) => challenge.metric === metric),
    points: async () => (await grower.get('/leaderboard')).body.me?.points ?? 0,
  };
}

const terms = {
  metric: 'interventions_count',
  target: 3,
  level: 'any',
  startsOn: '2026-04-01',
  endsOn: '2026-04-30',
};

describe('points and badges', () => {
  test('the 10th entry of a 10-entry challenge takes 9 points to 20, and earns a badge', async () => {
    const grower = await aGrower();
    await grower.logMany(9);
    expect(await grower.progress('interventions_count')).toMatchObject({
      value: 9,
      target: 10,
      completedAt: null,
    });
    expect([await grower.points(), await grower.items('/badges')]).toEqual([9, []]);
    await grower.logMany(1);
    expect(await grower.points()).toBe(20);
    expect(await grower.items('/badges')).toMatchObject([
      { title: '10 interventions', earnedAt: server.clock.iso() },
    ]);
  });

  test('while a challenge runs its badge and points follow the entries, and then they are final', async () => {
    const grower = await aGrower();
    const entry = await grower.log({ type: 'harvest', quantity: 250 });
    const correct = (quantity) => {
      server.clock.advance(1);
      return grower.save('interventions', { ...entry, quantity, updatedAt: server.clock.iso() });
    };
    expect(await grower.points()).toBe(11);
    await correct(0.25);
    expect(await grower.progress('harvest_kg')).toMatchObject({ value: 0.25, completedAt: null });
    expect([await grower.points(), await grower.items('/badges')]).toEqual([1, []]);
    await correct(25);
    expect(await grower.points()).toBe(11);
    server.clock.set('2026-05-01T10:00:00Z');
    await correct(1);
    expect(await grower.items('/badges')).toHaveLength(1);
  });

  test('a change of level does not pay a harvest twice, even after its month', async () => {
    const grower = await aGrower();
    await grower.log({ type: 'harvest', quantity: 600 });
    expect(await grower.points()).toBe(11);
    await grower.put('/me', { level: 'pro' });
    expect(await grower.points()).toBe(11);
    server.clock.set('2026-05-01T10:00:00Z');
    await grower.put('/me', { level: 'amateur' });
    expect(await grower.items('/badges')).toMatchObject([{ title: 'Harvest 500 kg' }]);
  });

  test('a job on 30 plots is one intervention', async () => {
    const grower = await aGrower();
    await grower.logMany(30, { jobId: randomUUID() });
    await grower.logMany(2);
    expect([(await grower.progress('interventions_count')).value, await grower.points()]).toEqual([3, 3]);
  });

  test("months turn at midnight in the grower's region, with new challenges", async () => {
    server.clock.set('2026-04-30T21:59:00Z');
    const [french, portuguese] = [await aGrower(), await aGrower({ region: 'PT-11' })];
    for (const grower of [french, portuguese]) await grower.log({}, {}, { at: '2026-04-30T22:30:00.000Z' });
    expect([await french.points(), await portuguese.points()]).toEqual([2, 3]);
    server.clock.set('2026-04-30T22:00:00Z');
    expect([await french.points(), await portuguese.points()]).toEqual([1, 3]);
    expect(await french.progress('interventions_count')).toMatchObject({ startsOn: '2026-05-01', value: 1 });
  });

  test("entries that sync after the month's end earn its badge, and no points in the next", async () => {
    const grower = await aGrower();
    await grower.items('/progress');
    server.clock.set('2026-05-03T10:00:00Z');
    await grower.logMany(10);
    expect(await grower.items('/badges')).toMatchObject([{ earnedAt: '2026-04-30T21:59:59.999Z' }]);
    expect(await grower.points()).toBe(0);
  });
});

describe('metrics', () => {
  const march = [
    { at: '2026-03-01T08:00:00.000Z', costEur: 4, quantity: 200 },
    { at: '2026-03-30T08:00:00.000Z', costEur: 6, quantity: 300 },
  ];

  test('April saves €1 and 125 l against the baseline of March', async () => {
    const grower = await aGrower();
    await grower.log(...march, { costEur: 3, quantity: 150 }, { costEur: 6, quantity: 225 });
    expect((await grower.progress('eur_saved')).value).toBe(1);
    expect((await grower.progress('water_saved_l')).value).toBe(125);
  });

  test('savings are floored at 0, and a manual baseline counts at once', async () => {
    const grower = await aGrower();
    await grower.log(...march, { costEur: 6, quantity: 400 });
    expect((await grower.progress('eur_saved')).value).toBe(0);
    expect((await grower.progress('water_saved_l')).value).toBe(0);
    await grower.save('baselines', aBaseline({ costPerM2: 0.16, updatedAt: server.clock.iso() }));
    expect(await grower.points()).toBe(11);
  });

  test('a baseline that comes of age counts with no new entry', async () => {
    const grower = await aGrower();
    await grower.log({ at: '2026-03-25T08:00:00.000Z', quantity: 600 }, { quantity: 100 });
    expect(await grower.points()).toBe(1);
    server.clock.set('2026-04-24T10:00:00Z');
    expect(await grower.points()).toBe(11);
  });

  test('harvests add up to the gram, against the target of the level', async () => {
    const grower = await aGrower({ level: 'pro' });
    await grower.logMany(100, { type: 'harvest', quantity: 0.2 });
    await grower.log({ quantity: 50 });
    expect(await grower.progress('harvest_kg')).toMatchObject({ value: 20, target: 500, completedAt: null });
    await grower.put('/me', { level: 'amateur' });
    expect(await grower.progress('harvest_kg')).toMatchObject({
      title: 'Harvest 20 kg',
      completedAt: server.clock.iso(),
    });
  });
});

describe('leaderboards', () => {
  test('20, 20 and 9 points rank 1, 1 and 3, though only one of them ever looks', async () => {
    const viewer = await aGrower({ displayName: 'Viewer' });
    const hidden = await aGrower({ displayName: 'Private name', visibility: 'groups' });
    await viewer.logMany(9);
    await hidden.logMany(10);
    await (await aGrower({ displayName: 'Open' })).logMany(10);
    await (await aGrower({ displayName: 'Abroad', region: 'AT-1' })).logMany(11);

    const lines = await viewer.items('/leaderboard?scope=region');
    expect(lines.map(({ rank }) => rank)).toEqual([1, 1, 3]);
    expect(lines).toContainEqual({ rank: 1, displayName: 'Anonymous grower', points: 20, isMe: false });
    expect(lines[2]).toEqual({ rank: 3, displayName: 'Viewer', points: 9, isMe: true });

    const { body } = await viewer.get('/leaderboard?scope=overall&limit=2');
    expect(body).toMatchObject({ items: [{ displayName: 'Abroad' }, { rank: 2 }], me: { rank: 4 } });
    expect((await viewer.get(`/leaderboard?scope=overall&limit=2&cursor=${body.next}`)).body).toMatchObject({
      items: [{ rank: 2 }, { rank: 4 }],
      next: null,
    });

    await hidden.delete('/me');
    expect((await viewer.get('/leaderboard')).body.me.rank).toBe(2);
  });
});

describe('the editor', () => {
  test('a new challenge counts entries already logged, and its badges outlast it', async () => {
    const [grower, moderator] = [await aGrower(), await aGrower({ isModerator: true })];
    await grower.logMany(3);
    expect(await grower.points()).toBe(3);
    const url = `/challenges/${randomUUID()}`;
    expect((await grower.put(url, terms)).status).toBe(403);
    await moderator.put(url, { ...terms, title: 'Spring <b>start</b>' });
    // The save itself waits only briefly for everyone's scores.
    await server.services.jobs.run('results');
    expect(await moderator.items('/leaderboard')).toMatchObject([{ points: 13 }]);
    await moderator.delete(url);
    expect(await grower.items('/progress')).toHaveLength(4);
    expect(await grower.items('/badges')).toMatchObject([{ title: 'Spring <b>start</b>' }]);
  });

  test('a badge keeps what it was earned for when its challenge is changed', async () => {
    const grower = await aGrower({ isModerator: true });
    const entry = await grower.logMany(10);
    const { id } = await grower.progress('interventions_count');
    await grower.put(`/challenges/${id}`, { ...terms, title: 'A tonne', metric: 'harvest_kg', target: 1000 });
    expect(await grower.items('/badges')).toMatchObject([
      { code: 'interventions_count', title: '10 interventions' },
    ]);
    expect(await grower.items('/progress')).toContainEqual(
      expect.objectContaining({ id, completedAt: null }),
    );
    expect(await grower.points()).toBe(20);

    await grower.put(`/challenges/${id}`, terms);
    await grower.remove('interventions', entry);
    expect(await grower.items('/badges')).toMatchObject([{ title: '3 interventions' }]);
  });

  test('a monthly challenge stays edited or deleted', async () => {
    const moderator = await aGrower({ isModerator: true });
    const [count, harvest] = [
      await moderator.progress('interventions_count'),
      await moderator.progress('harvest_kg'),
    ];
    await moderator.put(`/challenges/${count.id}`, { ...terms, target: 1500 });
    await moderator.delete(`/challenges/${harvest.id}`);
    expect((await moderator.progress('interventions_count')).title).toBe('1,500 interventions');
    expect(await moderator.progress('harvest_kg')).toBeUndefined();
    expect(await moderator.items('/challenges')).toHaveLength(6);
  });

  test('bad terms name their fields', async () => {
    const moderator = await server.signIn({ isModerator: true });
    const { body } = await moderator.put(`/challenges/${randomUUID()}`, {
      ...terms,
      target: 2.5,
      endsOn: '2026-03-31',
    });
    expect(body.fields).toEqual({
      endsOn: 'The last day cannot be before the first.',
      target: 'Enter a whole number.',
    });
  });
});
