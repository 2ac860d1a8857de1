import { existsSync } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { serve } from '../apps/server/src/commands/serve';
import { readSettings } from '../apps/server/src/settings';
import { DEMO_EMAIL, generateDemo } from './generate';

const DATA_DIR = './data-demo';

if (!existsSync(DATA_DIR)) {
  console.log('Generating the demo…');
  // An interrupted run must not leave half a demo.
  const unfinished = `${DATA_DIR}-unfinished`;
  await rm(unfinished, { recursive: true, force: true });
  await generateDemo(unfinished);
  await rename(unfinished, DATA_DIR);
}
console.log(`The demo's account is ${DEMO_EMAIL}. Delete ${DATA_DIR} to start again from today.`);
const { PORT, WEATHER_URL } = process.env;
await serve(readSettings({ DATA_DIR, PORT, WEATHER_URL }));
