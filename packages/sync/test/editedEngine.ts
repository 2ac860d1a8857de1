import { randomUUID } from 'node:crypto';
import { readFile, rm } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';
import type { Phone } from './phone';

export type Engine = Phone['engine'];
export type Cut = [file: string, from: string | RegExp, to: string];

/** Makes the engine of a release that does not know a task's `entryId`. */
export const WITHOUT_ENTRY_ID: Cut = ['../../domain/src/logbook/records.ts', 'entryId: optional(id),', ''];

const pathTo = (relative: string) => fileURLToPath(new URL(relative, import.meta.url));

/** Bundles the engine with some edits. The source on disk stays as it is. */
export async function engineWith(name: string, cuts: Cut[]): Promise<Engine> {
  const sources = new Map<string, string>();
  for (const [file, from, to] of cuts) {
    const target = pathTo(`../src/${file}`);
    const source = sources.get(target) ?? (await readFile(target, 'utf8'));
    const edited = source.replace(from, to);
    if (edited === source) throw new Error(`${file} no longer holds: ${from}`);
    sources.set(target, edited);
  }
  const file = `${name.replace(/\W+/g, '-')}-${randomUUID()}.mjs`;
  const outfile = pathTo(`../../../node_modules/.cache/edited-engines/${file}`);
  await build({
    entryPoints: [pathTo('../src/index.ts')],
    outfile,
    bundle: true,
    format: 'esm',
    platform: 'node',
    external: ['zod'],
    plugins: [
      {
        name: 'edit-source',
        setup: ({ onLoad }) =>
          onLoad({ filter: /\.ts$/ }, ({ path }) =>
            sources.has(path) ? { contents: sources.get(path), loader: 'ts' } : undefined,
          ),
      },
    ],
  });
  return import(outfile).finally(() => rm(outfile));
}
