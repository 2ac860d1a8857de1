import { sql } from 'drizzle-orm';
import { startTestServer } from '../../../../apps/server/test/server';
import * as current from '../../src';
import { engineWith } from '../editedEngine';
import { EARLIER_RELEASE } from './brokenRules';
import { check } from './checks';
import { World, type Releases } from './world';

const STEPS = 20;
const START = '2027-03-01T06:00:00.000Z';
const SEEDS_BETWEEN_VACUUMS = 25;

/** Plays seeds, one at a time, on one in-memory server. */
export async function startSimulator() {
  const server = await startTestServer();
  server.clock.set(START);
  const grower = await server.signIn();
  const reset = await server.snapshot();
  const intact: Releases = { current, earlier: await engineWith('earlier', EARLIER_RELEASE) };
  let played = 0;

  return {
    /** `failure` says which promise was broken, and `trace` what led to it. */
    async play(seed: number, releases = intact) {
      await reset();
      if (++played % SEEDS_BETWEEN_VACUUMS === 0) await server.db.execute(sql`vacuum`);
      server.clock.set(START);
      const world = new World(server, grower, seed, releases);
      await world.begin();
      for (let step = 0; step < STEPS; step++) await world.step();
      await world.calmDown();
      const failure = await check(world).catch((error: Error) => error);
      return { failure: failure || undefined, trace: world.trace, edits: world.history.versions.length };
    },
    close: server.close,
  };
}
