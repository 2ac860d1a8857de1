// Cuts the icon font and its list of names down to the names that the source holds in quotes.
import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import subsetFont from 'subset-font';
import { MOBILE, ROOT } from './steps.mjs';

const whole = join(ROOT, 'node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons');
const subset = join(MOBILE, 'icon-subset');

const sources = ['apps/mobile/src', 'packages/domain/src', 'node_modules/react-native-paper/src'].flatMap(
  (folder) =>
    readdirSync(join(ROOT, folder), { recursive: true })
      .filter((name) => /(?<!\.test)\.tsx?$/.test(name))
      .map((name) => readFileSync(join(ROOT, folder, name), 'utf8')),
);
const quoted = new Set(sources.join().match(/(?<=['"`])[a-z\d-]+(?=['"`])/g));
const glyphs = Object.entries(
  JSON.parse(readFileSync(join(whole, 'glyphmaps/MaterialCommunityIcons.json'))),
).filter(([name]) => quoted.has(name));
const font = await subsetFont(
  readFileSync(join(whole, 'Fonts/MaterialCommunityIcons.ttf')),
  String.fromCodePoint(...glyphs.map(([, code]) => code)),
);

mkdirSync(subset, { recursive: true });
writeFileSync(join(subset, 'MaterialCommunityIcons.json'), JSON.stringify(Object.fromEntries(glyphs)));
writeFileSync(join(subset, 'MaterialCommunityIcons.ttf'), font);
