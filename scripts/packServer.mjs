import { readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';

const root = fileURLToPath(new URL('..', import.meta.url));
const outdir = join(root, 'apps/server/dist');

// The bundled libraries that are CommonJS expect `require`.
const PRELUDE = `#!/usr/bin/env node
import { createRequire as createRequireForBundle } from 'node:module';
const require = createRequireForBundle(import.meta.url);`;

async function licencesOf(inputs) {
  const folders = inputs.map((file) => /^.*node_modules\/(@[^/]+\/)?[^/]+/.exec(file)?.[0]).filter(Boolean);
  const texts = [];
  for (const folder of new Set(folders.sort())) {
    const read = (file) => readFile(join(root, folder, file), 'utf8');
    const { name, version, license } = JSON.parse(await read('package.json'));
    const file = (await readdir(join(root, folder))).find((entry) => /^licen[cs]e(\.|$)/i.test(entry));
    texts.push(`${name} ${version} (${license})\n\n${file ? await read(file) : ''}`);
  }
  return texts.join('\n\n');
}

/**
 * Bundles the `farming-community` command with the very versions that were tested, and returns its path. The
 * package's own `dependencies` stay outside, since they bring native code or WebAssembly files.
 */
export async function bundleServer() {
  const { dependencies } = JSON.parse(await readFile(join(root, 'package.json'), 'utf8'));
  await rm(outdir, { recursive: true, force: true });
  const { metafile } = await build({
    absWorkingDir: root,
    entryPoints: {
      'farming-community': 'apps/server/src/installed.ts',
      convertPicture: 'apps/server/src/convertPicture.mjs',
    },
    outdir,
    outExtension: { '.js': '.mjs' },
    bundle: true,
    splitting: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    external: Object.keys(dependencies),
    banner: { js: PRELUDE },
    metafile: true,
  });
  await writeFile(join(outdir, 'LICENCES.txt'), await licencesOf(Object.keys(metafile.inputs)));
  return join(outdir, 'farming-community.mjs');
}
