import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';
import type { openLogbook } from '../../src';

type Cut = [file: string, from: string, to: string];

/** Rules of the protocol, each with the edit to the engine's source that takes it out. */
export const BROKEN_RULES: Record<string, Cut> = {
  'a save is written to storage': [
    'store/queue.ts',
    'await this.storage.write(key, JSON.stringify(value));',
    '',
  ],
  'a stamp comes after the previous one': ['store/serverClock.ts', 'Date.parse(stamp) + 1', '0'],
  'a stamp ahead of the server is made again': ['engine/attempts.ts', 'this.aheadOfClock.push(change);', ''],
  'a lost edit is told': ['engine/intake.ts', '...this.overtaken(rows), ...lost', ''],
  'a synced edit that is overtaken is told': ['engine/intake.ts', '...this.overtaken(rows), ', ''],
  'an edit that was built on is not told': ['store/lineage.ts', 'edits.includes(edit)', 'false'],
  'only the version sent is acknowledged': [
    'engine/intake.ts',
    'acknowledged.map(({ change }) => change)',
    'acknowledged.map(({ change }) => queue.get(change.record.id) ?? change)',
  ],
  'only a valid reply acknowledges': [
    'engine/api.ts',
    'storedVersion(op, body);',
    'storedVersion(op, body) ?? op.record;',
  ],
  "a portal's refusal fails nothing": ['engine/answers.ts', '!error && !mayBeProxy', 'false'],
  'a 401 fails nothing': ['engine/answers.ts', 'status === 401', 'false'],
  'a child waits for its parent': ['engine/attempts.ts', "if (code === 'parent_missing')", 'if (false)'],
  'rows are stored before the cursor': [
    'engine/intake.ts',
    'await copy.commit(rows,',
    'await copy.commit({}, progress); await copy.commit(rows,',
  ],
  'a change leaves the queue after it is in the copy': [
    'engine/intake.ts',
    'await copy.commit(rows,',
    'await queue.remove(acknowledged.map(({ change }) => change)); await copy.commit(rows,',
  ],
  'a pull never overwrites a pending change': [
    'engine/intake.ts',
    'await copy.commit(rows,',
    'await queue.remove(Object.values(pulled).flat().flatMap(({ id }) => queue.get(id) ?? [])); await copy.commit(rows,',
  ],
  'a damaged page is pulled again': ['store/syncedCopy.ts', 'cursor: null, whole: false', ''],
  'a new epoch gets every record again': [
    'engine/pull.ts',
    '{ serverReset: true }',
    '{ epoch: reply.epoch, cursor: null }',
  ],
  'the epoch is saved last': [
    'engine/offerAll.ts',
    'const answer =',
    `const early = await api.exchange({ pull: false });
    if (early.kind === 'ok') await store.copy.commit({}, { epoch: early.value.epoch, cursor: null, serverReset: false });
    const answer =`,
  ],
  'a new epoch gets the photos again': [
    'engine/api.ts',
    'const answers =',
    'for (const part of [reply, ...reply.results]) delete part.missingPhotos; const answers =',
  ],
};

const pathTo = (relative: string) => fileURLToPath(new URL(relative, import.meta.url));

/** Bundles the engine with one rule taken out. The source on disk stays as it is. */
export async function engineWithout(rule: string): Promise<typeof openLogbook> {
  const [file, from, to] = BROKEN_RULES[rule];
  const target = pathTo(`../../src/${file}`);
  const source = await readFile(target, 'utf8');
  if (!source.includes(from)) throw new Error(`${file} no longer holds: ${from}`);
  const outfile = pathTo(`../../../../node_modules/.cache/broken-rules/${rule.replace(/\W+/g, '-')}.mjs`);
  await build({
    entryPoints: [pathTo('../../src/index.ts')],
    outfile,
    bundle: true,
    format: 'esm',
    platform: 'node',
    external: ['zod', 'fflate'],
    plugins: [
      {
        name: 'break-rule',
        setup: ({ onLoad }) =>
          onLoad({ filter: /\.ts$/ }, ({ path }) =>
            path === target ? { contents: source.replace(from, to), loader: 'ts' } : undefined,
          ),
      },
    ],
  });
  return (await import(outfile)).openLogbook;
}
