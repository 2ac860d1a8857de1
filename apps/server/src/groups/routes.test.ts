import { groupIdOf } from '@farm/domain/community/groups';
import { REGIONS } from '@farm/domain/regions';
import { SPECIES } from '@farm/domain/species';
import { translatorFor } from '@farm/domain/texts/translations';
import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../test/server';

const server = await startTestServer();
afterAll(server.close);

test("a new server has a group for each region, species and level, the grower's own first", async () => {
  const { items, next } = (await (await server.signIn()).get('/groups')).body;
  expect(items).toHaveLength(REGIONS.length + SPECIES.length + 2);
  expect(next).toBeNull();
  expect(items.slice(0, 2).map(({ key }) => key)).toEqual(['amateur', 'FR-BRE']);
});

test('groups are filtered, searched, paged and named in the language of their reader', async () => {
  const grower = await server.signIn({ language: 'fr' });
  expect((await grower.get('/groups?search=KARNTEN')).body.items).toMatchObject([{ key: 'AT-2' }]);
  const first = (await grower.get('/groups?kind=level&limit=1')).body;
  const second = (await grower.get(`/groups?kind=level&limit=1&cursor=${first.next}`)).body;
  expect([first, second]).toMatchObject([
    { items: [{ key: 'amateur' }] },
    { items: [{ key: 'pro' }], next: null },
  ]);
  expect(second.items[0].name).toBe(translatorFor('fr')('groups.levels.pro'));
});

test('members are counted once, until they leave or delete their account', async () => {
  const [one, two] = [await server.signIn(), await server.signIn()];
  const url = `/groups/${groupIdOf('crop', 'tomato')}`;
  await one.put(`${url}/membership`);
  await two.put(`${url}/membership`);
  expect((await one.put(`${url}/membership`)).body).toMatchObject({
    name: 'Tomato',
    memberCount: 2,
    joined: true,
  });
  expect((await one.get('/groups?joined=true')).body.items).toMatchObject([{ name: 'Tomato' }]);
  expect((await one.delete(`${url}/membership`)).body).toMatchObject({ memberCount: 1, joined: false });
  await two.delete('/me');
  expect((await one.get(url)).body.memberCount).toBe(0);
  expect((await one.put(`/groups/${crypto.randomUUID()}/membership`)).status).toBe(404);
});
