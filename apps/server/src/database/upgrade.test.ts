import { randomUUID } from 'node:crypto';
import { sharePostId } from '@farm/domain/community/posts';
import { afterAll, expect, test } from 'vitest';
import { openEarlierDatabase } from '../../test/earlierDatabase';
import stored from '../../test/firstSchema.json' with { type: 'json' };
import { startTestServer } from '../../test/server';
import { photos } from '../media/tables';
import { results } from '../results/tables';

const [[profile], [post]] = [stored.rows.profiles, stored.rows.posts];
const discreet = {
  ...profile,
  id: randomUUID(),
  email: 'discreet@example.org',
  visibility: 'groups',
  revision: 0,
};
const forMembers = {
  ...post,
  id: randomUUID(),
  author_id: discreet.id,
  photo_keys: [],
  intervention_id: null,
};
const share = { ...post, id: sharePostId(post.intervention_id), group_id: null, photo_keys: [randomUUID()] };
const challenge = {
  ...{ id: randomUUID(), metric: 'harvest_kg', target: 20, level: 'any', deleted: false, edits: 0 },
  ...{ starts_on: '2026-04-01', ends_on: '2026-04-30', created_at: post.created_at },
};

const database = await openEarlierDatabase(1, {
  ...stored.rows,
  profiles: [profile, discreet],
  posts: [post, forMembers, share],
  challenges: [challenge],
  completions: [{ profile_id: profile.id, challenge_id: challenge.id, completed_at: '2026-04-20T10:00:00Z' }],
});
const server = await startTestServer({ database });
afterAll(() => server.close().finally(database.close));
const { get } = await server.signIn({ email: profile.email });

test.each(Object.entries(stored.replies))(
  '%s answers after the upgrade as it did before',
  async (url, before) => {
    expect((await get(url)).body).toMatchObject(before);
  },
);

test('figures are worked out again, under the species that a French name now means', async () => {
  expect(stored.rows.grower_figures).toMatchObject([{ species: 'tomates' }]);
  await get('/comparison/species');
  expect(await server.db.select().from(results)).toMatchObject([
    { figures: [{ species: 'tomato', costPerKg: 5 }] },
  ]);
});

test('stored posts keep their audience, and a share loses the photo that had left its entry', async () => {
  await (await server.signIn({ email: discreet.email })).put('/me', { visibility: 'public' });
  const neighbour = await server.signIn();
  expect((await neighbour.get(`/posts/${forMembers.id}`)).status).toBe(404);
  expect((await get(`/posts/${forMembers.id}`)).status).toBe(200);
  expect((await neighbour.get(`/posts/${share.id}`)).body.photoKeys).toEqual([]);
  expect((await get('/shares')).body.items).toMatchObject([{ workId: post.intervention_id }]);
});

test('stored badges keep their titles', async () => {
  expect((await get('/badges')).body.items).toMatchObject([{ id: challenge.id, title: 'Harvest 20 kg' }]);
});

test('stored photos stay uploaded, and wait to be measured', async () => {
  expect(await server.db.select().from(photos)).toMatchObject([{ uploaded: true, bytes: null }]);
});
