import { afterAll, expect, test } from 'vitest';
import { BROKEN_RULES, engineWithout } from '../test/simulation/brokenRules';
import { startSimulator } from '../test/simulation/simulator';

const simulator = await startSimulator();
afterAll(simulator.close);

const seeds = Array.from({ length: 40 }, (_, at) => at + 1);

test.each(seeds)('three devices converge and lose nothing: seed %i', async (seed) => {
  const { failure, trace } = await simulator.play(seed);
  expect(failure, trace.join('\n')).toBeUndefined();
});

test('a seed always plays out the same way', async () => {
  const play = async () => (await simulator.play(7)).trace.map((line) => line.replace(/ (\{|\w+\/).*/, ''));
  expect(await play()).toEqual(await play());
});

test('every rule that the simulation can take out is still in the source', async () => {
  for (const rule of Object.keys(BROKEN_RULES))
    expect((await engineWithout(rule)).current.openLogbook).toBeTypeOf('function');
});

test.each([
  'a pull never overwrites a pending change',
  'a new epoch gets every record again',
  'a lost edit is told',
])('the simulation fails without the rule that %s', async (rule) => {
  const engine = await engineWithout(rule);
  let failure;
  for (const seed of seeds) failure ??= (await simulator.play(seed, engine)).failure;
  expect(failure).toBeInstanceOf(Error);
});
