import { apiErrorSchema, MAX_BODY_BYTES } from '@farm/domain/api';
import { MINUTE_MS } from '@farm/domain/durations';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { aPlot } from '../../../../packages/domain/test/builders';
import { makeOneOfEverything } from '../../test/everyRecord';
import { fitting, routesOf, urlOf } from '../../test/everyRoute';
import { startTestServer } from '../../test/server';

const server = await startTestServer();
afterAll(server.close);

const RUNS = {
  seed: Number(process.env.FUZZ_SEED ?? 1),
  numRuns: Number(process.env.FUZZ_RUNS ?? 60),
  endOnFailure: true,
};
const JSON_TYPE = { 'content-type': 'application/json' };

const awkward = fc.oneof(
  fc.constantFrom(
    ...[null, true, -1, 0.001, 5e-324, 2 ** 31, 2 ** 53, 1e308, [], [null], {}, { toString: 1 }],
    ...[
      '',
      ' ',
      '\u0000',
      'a\u0000b',
      '\ud800',
      "'; --",
      '%_\\',
      '{{x}} $t(x)',
      'constructor',
      '__proto__',
      'é'.repeat(5000),
    ],
    ...[
      'NaN',
      'Infinity',
      '1e400',
      '0000-01-01',
      '2026-02-30',
      '0000-01-01T00:00:00Z',
      '9999-12-31T23:59:59-23:59',
      '2026-05-01T08:00:00Z_x',
    ],
  ),
  fc.jsonValue({ maxDepth: 2 }),
);

/** The value with one of its fields, at any depth, made awkward. */
function spoilt(value): fc.Arbitrary<unknown> {
  const keys = value instanceof Object ? Object.keys(value) : [];
  if (keys.length === 0) return awkward;
  const replaced = (key) =>
    fc.oneof(awkward, spoilt(value[key])).map((bad) => Object.assign(structuredClone(value), { [key]: bad }));
  return fc.constantFrom(...keys).chain(replaced);
}

function expectContract({ status, body }) {
  expect(status, JSON.stringify(body)).toBeLessThan(500);
  if (status >= 400) expect(apiErrorSchema.safeParse(body).error).toBeUndefined();
}

test.for(routesOf(server.app))('$method $path answers any input within the contract', async (route) => {
  const grower = await server.signIn({ isModerator: true });
  const ids = await makeOneOfEverything(grower, 'text');
  const own = ids[route.path.split('/').findLast((part) => part in ids)] ?? crypto.randomUUID();
  const byField = {
    id: [own],
    plotId: [ids.plots],
    cropId: [ids.crops],
    cropIds: [ids.crops],
    photoKeys: [ids.media],
    interventionId: [ids.interventions],
    groupId: [ids.groups],
    targetId: [ids.posts, ids.comments, ids.places],
    region: ['FR-BRE'],
    email: ['ana@example.org'],
    code: ['000000'],
    cursor: ['', `2026-05-01T08:00:00.000Z_${own}`],
    ops: [{ resource: 'plots', record: aPlot() }],
  };
  const inputs = (schema) =>
    fitting(schema, (field) => byField[field]).chain((good) =>
      fc.oneof(fc.constant(good), spoilt(good), spoilt(good)),
    );
  const text =
    route.method === 'GET'
      ? fc.constant(undefined)
      : fc.oneof(
          { weight: 9, arbitrary: inputs(route.body ?? {}).map((body) => JSON.stringify(body)) },
          fc.constantFrom('', '{', '{"__proto__":{}}', '{"lat":1e999}', '['.repeat(9000) + ']'.repeat(9000)),
        );
  const id = fc.oneof(
    { weight: 9, arbitrary: fc.constant(own) },
    fc.uuid(),
    fc.constantFrom('x', '%00', '%ff', 'x'.repeat(300)),
  );

  await fc.assert(
    fc.asyncProperty(id, inputs(route.query), text, async (id, query, body) => {
      // Each try is a later edit, and is far enough from the last for the rate limits.
      server.clock.advance(10 * MINUTE_MS);
      const stamped = body?.replace(/(?<="updatedAt":")2026[^"]*/, server.clock.iso());
      expectContract(await grower.call(route.method, urlOf(route, id, Object(query)), stamped, JSON_TYPE));
    }),
    RUNS,
  );
});

test('a body past the limit, or of another type, is refused', async () => {
  const grower = await server.signIn();
  expect(await grower.put('/me', { displayName: 'x'.repeat(MAX_BODY_BYTES) })).toMatchObject({
    status: 413,
    body: { code: 'too_large' },
  });
  for (const type of ['text/plain', 'application/xml', 'nonsense'])
    expect((await grower.call('PUT', '/me', '<a/>', { 'content-type': type })).status).toBe(400);
});
