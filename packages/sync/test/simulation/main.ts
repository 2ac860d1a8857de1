import { parseArgs } from 'node:util';
import '../../../domain/test/setup';
import { BROKEN_RULES, engineWithout } from './brokenRules';
import { startSimulator } from './simulator';

const { values: options } = parseArgs({
  options: {
    seeds: { type: 'string', default: '1000' },
    from: { type: 'string', default: '1' },
    trace: { type: 'boolean' },
    'break-rules': { type: 'boolean' },
    rule: { type: 'string', default: '' },
  },
});
const seeds = Array.from({ length: Number(options.seeds) }, (_, at) => Number(options.from) + at);
const firstLine = (error: Error) => error.message.split('\n')[0];
const simulator = await startSimulator();

async function playAll() {
  const totals = { seeds: 0, edits: 0, failures: 0 };
  for (const seed of seeds) {
    const { failure, trace, edits } = await simulator.play(seed);
    if (options.trace) console.log(trace.join('\n'), '\n', failure ?? '');
    if (failure) console.log(`Seed ${seed}: ${firstLine(failure)}`);
    totals.seeds += 1;
    totals.edits += edits;
    totals.failures += failure ? 1 : 0;
    if (totals.seeds % 100 === 0 || totals.seeds === seeds.length)
      console.log(`${totals.seeds} seeds, ${totals.edits} edits, ${totals.failures} failures`);
  }
  return totals.failures === 0;
}

async function isCaught(rule: string) {
  const engine = await engineWithout(rule);
  for (const seed of seeds) {
    const { failure } = await simulator.play(seed, engine);
    if (!failure) continue;
    console.log(`Without "${rule}", seed ${seed} fails: ${firstLine(failure)}`);
    return true;
  }
  console.log(`Without "${rule}", no seed fails.`);
  return false;
}

async function breakEachRule() {
  const caught = [];
  for (const rule of Object.keys(BROKEN_RULES).filter((name) => new RegExp(options.rule).test(name)))
    caught.push(await isCaught(rule));
  return caught.every(Boolean);
}

process.exitCode = (await (options['break-rules'] ? breakEachRule() : playAll())) ? 0 : 1;
await simulator.close();
