import { DAY_MS } from '@farm/domain/durations';
import { sql } from 'drizzle-orm';
import { afterAll, afterEach, expect, test } from 'vitest';
import { anEntry, aPlot } from '../../../../packages/domain/test/builders';
import { aPicture, photoForm } from '../../test/pictures';
import { startTestServer } from '../../test/server';

const server = await startTestServer();
afterAll(server.close);
afterEach(() => server.clock.set(undefined));

test('the stand-in takes any address with 000000, and no other code', async () => {
  const email = 'Ana@Example.org';
  expect((await server.guest.post('/auth/code', { email })).body).toEqual({ standIn: true });
  expect((await server.guest.post('/auth/verify', { email, code: '123456' })).status).toBe(401);
  const { profile } = (await server.guest.post('/auth/verify', { email, code: '000000' })).body;
  expect(profile).toMatchObject({
    displayName: null,
    visibility: 'public',
    shareLocation: false,
    isModerator: false,
  });
  const again = await server.guest.post('/auth/verify', { email: ' ana@example.org', code: '000000' });
  expect(again.body.profile.id).toBe(profile.id);
});

test('a profile edit rounds the position and ignores what the server owns', async () => {
  const grower = await server.signIn();
  await grower.put('/me', {
    lat: 48.11734,
    lon: -1.67779,
    hourlyRateEur: 12.5,
    isModerator: true,
    revision: 9,
  });
  const { body } = await grower.get('/me');
  expect(body).toMatchObject({
    displayName: 'Grower',
    lat: 48.12,
    lon: -1.68,
    hourlyRateEur: 12.5,
    isModerator: false,
  });
  expect((await grower.put('/me', { isModerator: true })).body).toEqual(body);
  const refused = await grower.put('/me', { displayName: 'A', region: 'Atlantis' });
  expect(refused.body.fields).toEqual({
    displayName: 'Use at least 2 characters.',
    region: 'Choose a region from the list.',
  });
});

test('signing out ends that token alone', async () => {
  const phone = await server.signIn();
  const tablet = await server.signIn({ email: phone.email });
  expect(
    (await phone.call('POST', '/auth/sign-out', '', { 'content-type': 'application/json' })).status,
  ).toBe(204);
  expect(await phone.get('/me')).toMatchObject({ status: 401, body: { code: 'not_signed_in' } });
  expect((await tablet.get('/me')).status).toBe(200);
});

test('a token expires after 180 days without use', async () => {
  const [used, idle] = [await server.signIn(), await server.signIn()];
  server.clock.advance(179 * DAY_MS);
  await used.get('/me');
  server.clock.advance(2 * DAY_MS);
  expect([(await used.get('/me')).status, (await idle.get('/me')).status]).toEqual([200, 401]);
});

test('deleting an account removes everything at once, and no phone brings it back', async () => {
  const phone = await server.signIn();
  const tablet = await server.signIn({ email: phone.email });
  const plot = await phone.save('plots', aPlot());
  const { key } = (await phone.post('/media', photoForm(await aPicture().jpeg().toBuffer()))).body;
  await phone.save('interventions', anEntry({ plotId: plot.id, photoKeys: [key] }));
  const { epoch, cursor } = (await tablet.post('/sync', {})).body;

  expect((await phone.delete('/me')).status).toBe(204);
  expect(await server.services.photoFiles.owners()).not.toContain(phone.id);
  const gone = { status: 401, body: { code: 'account_deleted' } };
  expect(await tablet.put(`/plots/${plot.id}`, plot)).toMatchObject(gone);

  const afresh = await server.signIn({ email: phone.email });
  expect(
    await afresh.post('/sync', { epoch, cursor, ops: [{ resource: 'plots', record: plot }] }),
  ).toMatchObject(gone);
  expect((await afresh.get('/plots')).body.items).toEqual([]);
  expect((await afresh.get(`/media/${key}`)).status).toBe(404);

  server.clock.advance(400 * DAY_MS);
  await server.services.jobs.run('purge');
  expect(await tablet.get('/me')).toMatchObject(gone);
});

test('every table that names a grower lets go of them when the account is deleted', async () => {
  const { rows } = await server.db.execute(sql`
    select attrelid::regclass::text as "table", attname as "column"
    from pg_attribute join pg_class on pg_class.oid = attrelid and relkind = 'r'
    where attname in ('owner_id', 'profile_id', 'author_id', 'reporter_id', 'added_by')
      and not exists (
        select from pg_constraint where conrelid = attrelid and attnum = any(conkey) and confdeltype in ('c', 'n'))`);
  expect(rows).toEqual([]);
});
