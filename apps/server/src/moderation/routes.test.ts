import { groupIdOf } from '@farm/domain/community/groups';
import { eq } from 'drizzle-orm';
import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../test/server';
import { places } from '../places/tables';
import { REPORTS } from './routes';
import { reports } from './tables';

const server = await startTestServer();
afterAll(server.close);
const moderator = await server.signIn({ isModerator: true });
const author = await server.signIn({ displayName: 'Author' });
const reader = await server.signIn();

const newPost = async () => (await author.post('/posts', { text: 'Buy now' })).body.id;
const three = () => Promise.all([server.signIn(), server.signIn(), server.signIn()]);
const report = (grower, targetType, targetId) =>
  grower.post('/reports', { targetType, targetId, reason: 'Spam' });
const reportAll = (growers, type, id) => Promise.all(growers.map((grower) => report(grower, type, id)));
const isShown = async (id) => (await reader.get(`/posts/${id}`)).status === 200;
const queued = async (id, status = 'open') =>
  (await moderator.get(`/reports?status=${status}&limit=500`)).body.items.filter(
    (item) => item.targetId === id,
  );
const decide = ({ id }, hidden) => moderator.put(`/reports/${id}/decision`, { hidden });

test('a report counts once per reporter, and the third reporter hides a post', async () => {
  const id = await newPost();
  const [one, two, third] = await three();
  for (const grower of [one, one, one, two]) await report(grower, 'post', id);
  expect(await isShown(id)).toBe(true);
  await report(third, 'post', id);
  expect(await isShown(id)).toBe(false);
  const item = { reason: 'Spam', target: { text: 'Buy now', authorName: 'Author', hidden: true } };
  expect(await queued(id)).toMatchObject([item, item, item]);
});

test('restoring dismisses the open reports, and the same reporters cannot hide the post again', async () => {
  const id = await newPost();
  const reporters = await three();
  await reportAll(reporters, 'post', id);
  expect(await isShown(id)).toBe(false);
  await decide((await queued(id))[0], false);
  expect(await reportAll(reporters, 'post', id)).toMatchObject(
    Array(3).fill({ body: { status: 'dismissed' } }),
  );
  expect(await isShown(id)).toBe(true);
  expect(await queued(id)).toEqual([]);
  expect(await queued(id, 'dismissed')).toHaveLength(3);
});

test('comments are hidden at three reporters too', async () => {
  const id = await newPost();
  const { body: comment } = await author.post(`/posts/${id}/comments`, { text: 'Rude' });
  await reportAll(await three(), 'comment', comment.id);
  expect((await author.get(`/posts/${id}/comments`)).body.items).toEqual([]);
  expect((await author.get(`/posts/${id}`)).body.commentCount).toBe(0);
  await decide((await queued(comment.id))[0], false);
  expect((await author.get(`/posts/${id}/comments`)).body.items).toEqual([comment]);
});

test('only a moderator hides a place, which can be restored and reported again', async () => {
  const { id } = (await author.post('/places', { kind: 'farm', name: 'Rival farm', lat: 48, lon: -2 })).body;
  const isHidden = async () => (await server.db.select().from(places).where(eq(places.id, id)))[0].hidden;
  const reporters = await three();
  await reportAll(reporters, 'place', id);
  expect(await isHidden()).toBe(false);
  const [item] = await queued(id);
  expect(item.target).toMatchObject({ text: 'Rival farm', position: { lat: 48, lon: -2 }, postId: null });
  expect((await author.put(`/reports/${item.id}/decision`, { hidden: true })).status).toBe(403);
  expect((await author.get('/reports')).status).toBe(403);
  await decide(item, true);
  expect(await isHidden()).toBe(true);
  await decide((await queued(id, 'hidden'))[0], false);
  expect(await isHidden()).toBe(false);
  await report(reporters[0], 'place', id);
  expect(await queued(id)).toHaveLength(1);
});

test('only those who see a post can report it, which opens it to moderators until they decide', async () => {
  const groupId = groupIdOf('level', 'pro');
  const [writer, peer] = [await server.signIn({ visibility: 'groups' }), await server.signIn()];
  await writer.put(`/groups/${groupId}/membership`);
  const { id } = (await writer.post('/posts', { text: 'Members only', groupId })).body;
  const { body: comment } = await writer.post(`/posts/${id}/comments`, { text: 'Indeed' });
  expect((await report(peer, 'post', id)).status).toBe(404);
  expect((await report(peer, 'comment', comment.id)).status).toBe(404);
  await peer.put(`/groups/${groupId}/membership`);
  const { body: filed } = await report(peer, 'post', id);
  expect((await moderator.get(`/posts/${id}`)).status).toBe(200);
  await decide(filed, false);
  expect((await moderator.get(`/posts/${id}`)).status).toBe(404);

  await report(peer, 'comment', comment.id);
  expect(await queued(comment.id)).toMatchObject([{ target: { postId: id, position: null } }]);
  expect((await moderator.get(`/posts/${id}`)).status).toBe(200);
});

test('reports outlive their reporters without their words, and go with their target', async () => {
  const id = await newPost();
  const reporters = await three();
  await reportAll(reporters, 'post', id);
  for (const reporter of reporters) await reporter.delete('/me');
  const nameless = Array(3).fill({ reporterId: null, reason: '' });
  expect(await queued(id)).toMatchObject(nameless);
  await server.services.jobs.run("deleted accounts' reasons");
  expect(await server.db.select().from(reports).where(eq(reports.targetId, id))).toMatchObject(nameless);
  await author.delete(`/posts/${id}`);
  expect(await queued(id)).toEqual([]);
});

test('reports stop at their limit', async () => {
  const [id, reporter] = [await newPost(), await server.signIn()];
  for (let sent = 0; sent < REPORTS.max; sent++)
    expect((await report(reporter, 'post', id)).status).toBe(200);
  expect((await report(reporter, 'post', id)).status).toBe(429);
});
