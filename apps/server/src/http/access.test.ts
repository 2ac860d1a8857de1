import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { aPlot } from '../../../../packages/domain/test/builders';
import { makeOneOfEverything } from '../../test/everyRecord';
import { fitting, routesOf, urlOf } from '../../test/everyRoute';
import { startTestServer } from '../../test/server';

const server = await startTestServer();
afterAll(server.close);
const routes = routesOf(server.app);

const MARK = 'for my eyes only';
// In a region of its own, so that the strangers' posts stay out of its feed.
const owner = await server.signIn({ visibility: 'groups', region: 'FR-OCC' });
const { groups, places, challenges, ...ids } = await makeOneOfEverything(owner, MARK);

async function ownersView() {
  const reads = routes.filter(({ method, path }) => method === 'GET' && path.split('/')[1] in ids);
  return Promise.all(
    reads.map(async (route) => (await owner.get(urlOf(route, ids[route.path.split('/')[1]]))).body),
  );
}

test('a guest reaches only the health check, sign-in and the link that stops alert mails', async () => {
  const open = [];
  for (const route of routes) {
    const { body } = await server.guest.call(route.method, urlOf(route, ids.plots));
    if (body.code !== 'not_signed_in') open.push(route.path);
  }
  expect(open.sort()).toEqual(['/alerts/off', '/alerts/off', '/auth/code', '/auth/verify', '/health']);
});

test.for(routes)(
  "$method $path gives a stranger nothing of another's, and changes nothing",
  async (route) => {
    const before = await ownersView();
    const stranger = await server.signIn();
    const plot = await stranger.save('plots', aPlot());
    const byField = {
      plotId: [plot.id, ids.plots],
      region: ['FR-BRE'],
      updatedAt: [server.clock.iso()],
      cursor: [''],
    };

    for (const id of [...Object.values(ids), ...(route.method === 'GET' && groups ? [groups] : [])]) {
      const known = (field) => byField[field] ?? (/^id$|Ids?$|Keys$/.test(field) ? [id] : undefined);
      const tries = fc.tuple(
        fitting(route.query, known),
        route.body ? fitting(route.body, known) : fc.constant(undefined),
      );
      for (const [query, body] of fc.sample(tries, { seed: 1, numRuns: route.body ? 4 : 1 })) {
        const reply = await stranger.call(route.method, urlOf(route, id, query), body);
        expect(JSON.stringify(reply.body)).not.toContain(MARK);
        expect(JSON.stringify(reply.body)).not.toContain(owner.email);
        if (route.access === 'moderator') expect(reply.status).toBe(403);
        const namesTheirs = route.path.includes('{') && ids[route.path.split('/')[1]] === id;
        if (namesTheirs) expect([400, 403, 404]).toContain(reply.status);
      }
    }
    expect(await ownersView()).toEqual(before);
  },
);
