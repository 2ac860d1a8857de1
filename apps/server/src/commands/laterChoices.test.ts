import { sql } from 'drizzle-orm';
import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../test/server';
import { areWhole, readLaterChoices, repeatLaterChoices } from './laterChoices';

const server = await startTestServer();
afterAll(server.close);

/** The function returned restores it. */
async function backUp() {
  const rollBack = await server.snapshot();
  return async () => {
    const noted = JSON.stringify(await readLaterChoices(server.db));
    await rollBack();
    await server.db.transaction((tx) => repeatLaterChoices(tx, JSON.parse(noted)));
  };
}
const again = ({ email }) => server.signIn({ email });
const post = async (author) => (await author.post('/posts', { text: 'Blight on the tomatoes' })).body.id;
const report = async (reporter, targetType, targetId) =>
  (await reporter.post('/reports', { targetType, targetId, reason: 'Spam' })).body.id;

test("sessions end, and a deleted account's phones are told, even one that signed in after the backup", async () => {
  const [stayer, leaver] = [await server.signIn(), await server.signIn()];
  const restore = await backUp();
  const secondPhone = await again(leaver);
  await stayer.post('/auth/sign-out');
  await leaver.delete('/me');
  await restore();
  const codes = await Promise.all(
    [stayer, leaver, secondPhone].map(async (phone) => (await phone.get('/me')).body.code),
  );
  expect(codes).toEqual(['not_signed_in', 'account_deleted', 'account_deleted']);
});

test('later privacy choices hold, also when an older backup was restored in between', async () => {
  const grower = await server.signIn({ shareLocation: true, lat: 48, lon: -1, alertsByMail: true });
  const restoreOlder = await backUp();
  const asOnAnotherMachine = await server.snapshot();
  const chosen = {
    shareLocation: false,
    lat: null,
    lon: null,
    visibility: 'groups',
    alertsByMail: false,
    displayName: 'A.',
  };
  expect((await grower.put('/me', chosen)).body).toMatchObject(chosen);
  const restoreNewer = await backUp();

  await restoreOlder();
  expect((await (await again(grower)).get('/me')).body).toMatchObject(chosen);
  await asOnAnotherMachine();
  await restoreNewer();
  expect((await (await again(grower)).get('/me')).body).toMatchObject(chosen);
});

test('what its author deleted stays deleted, and what was merely lost comes back', async () => {
  const author = await server.signIn();
  const [deleted, lost] = [await post(author), await post(author)];
  const comment = (await author.post(`/posts/${lost}/comments`, { text: 'My number is…' })).body.id;
  const place = (await author.post('/places', { kind: 'garden', name: 'Home', lat: 48, lon: -1 })).body.id;
  const restore = await backUp();
  await author.delete(`/places/${place}`);
  await author.delete(`/posts/${deleted}`);
  await author.delete(`/comments/${comment}`);
  await server.db.execute(sql`delete from posts`);
  await restore();
  await restore();
  const reader = await again(author);
  expect((await reader.get(`/posts/${deleted}`)).status).toBe(404);
  expect((await reader.get(`/places/${place}`)).status).toBe(404);
  expect((await reader.get(`/posts/${lost}/comments`)).body.items).toEqual([]);
});

test("moderators' decisions hold, and can still be found and reversed", async () => {
  const [author, reader] = [await server.signIn(), await server.signIn()];
  let moderator = await server.signIn({ isModerator: true });
  const decide = (id, hidden) => moderator.put(`/reports/${id}/decision`, { hidden });
  const [hidden, cleared] = [await post(author), await post(author)];
  const place = (await author.post('/places', { kind: 'market', name: 'Stall', lat: 48, lon: -1 })).body.id;
  const mistake = await report(reader, 'post', cleared);
  await decide(mistake, true);
  const restore = await backUp();

  const newcomer = await server.signIn();
  const upheld = await report(newcomer, 'post', hidden);
  await decide(upheld, true);
  await decide(await report(reader, 'place', place), true);
  await decide(await report(reader, 'post', await post(author)), true);
  await decide(mistake, false);
  await restore();

  const viewer = await again(reader);
  const statusOf = async (path) => (await viewer.get(path)).status;
  expect(
    await Promise.all([`/posts/${hidden}`, `/places/${place}`, `/posts/${cleared}`].map(statusOf)),
  ).toEqual([404, 404, 200]);
  moderator = await again(moderator);
  const queued = (await moderator.get('/reports?status=hidden')).body.items.map(({ targetId }) => targetId);
  expect(queued.sort()).toEqual([hidden, place].sort());
  await decide(upheld, false);
  expect(await statusOf(`/posts/${hidden}`)).toBe(200);
});

test('one damaged table costs no other', async () => {
  await server.db.execute(sql`alter table reports rename to damaged`);
  const choices = await readLaterChoices(server.db);
  await server.db.execute(sql`alter table damaged rename to reports`);
  expect([areWhole(choices), 'privacy' in choices, 'deletedAccounts' in choices]).toEqual([
    false,
    true,
    true,
  ]);
  expect(areWhole(await readLaterChoices(server.db))).toBe(true);
});
