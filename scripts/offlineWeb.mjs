// Adds to the web build a service worker that holds its files, and nothing else, so that it opens with no network.
import { join } from 'node:path';
import { generateSW } from 'workbox-build';
import { MOBILE } from './steps.mjs';

const build = join(MOBILE, 'dist');

const { warnings } = await generateSW({
  swDest: join(build, 'sw.js'),
  globDirectory: build,
  globPatterns: ['**/*'],
  globIgnores: ['metadata.json'],
  maximumFileSizeToCacheInBytes: 20e6,
  // These come from the browser's own cache, so a first visit downloads nothing twice.
  dontCacheBustURLsMatching: /[.-][0-9a-f]{32}\b/,
  ignoreURLParametersMatching: [/./],
  // An open page that then misses a script of its own release offers to reload (see `FaultScreen`).
  skipWaiting: true,
  clientsClaim: true,
  inlineWorkboxRuntime: true,
  sourcemap: false,
  mode: 'production',
});
if (warnings.length > 0) throw new Error(warnings.join('\n'));
