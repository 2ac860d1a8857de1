import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { LANGUAGES, translatorFor } from '@farm/domain/texts/translations';
import { DEMO_EMAIL, generateDemo } from '../../demo/generate';
import { expect, test as base } from '../support/fixtures';
import { createGrower } from '../support/growers';
import { screenFaults } from '../support/layout';
import { startServer } from '../support/server';
import { shown } from '../support/steps';
import { tourTheDemo } from '../tour/demo';
import { tourAsNewGrower } from '../tour/newGrower';

const LOCALES = { en: 'en-IE', fr: 'fr-FR' };
const SIZES = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
];
// With SCREENSHOTS=<folder>, each screen is also saved there.
const { SCREENSHOTS } = process.env;

const test = base.extend({
  demo: [
    // eslint-disable-next-line no-empty-pattern
    async ({}, use) => {
      const DATA_DIR = await mkdtemp(join(tmpdir(), 'demo-'));
      await generateDemo(DATA_DIR);
      const server = await startServer({ DATA_DIR });
      await use(server);
      await server.stop();
      await rm(DATA_DIR, { recursive: true });
    },
    { scope: 'worker', timeout: 180_000 },
  ],
});

for (const language of LANGUAGES) {
  for (const viewport of SIZES) {
    test(`no screen is clipped or inaccessible in ${language} at ${viewport.width}`, async ({
      demo,
      newPhone,
    }) => {
      test.setTimeout(600_000);
      await createGrower(demo.url, { email: DEMO_EMAIL, displayName: 'Demo grower', level: 'pro', language });
      const faults = [];
      for (const tour of [tourAsNewGrower, tourTheDemo]) {
        const page = await newPhone({ viewport, locale: LOCALES[language] });
        const look = async (name, text) => {
          await expect(shown(page, text).first()).toBeVisible();
          // A half-faded screen has no true contrast.
          await page.waitForFunction(() =>
            document.getAnimations().every(({ playState }) => playState !== 'running'),
          );
          faults.push(...(await screenFaults(page)).map((fault) => `${name}: ${fault}`));
          if (SCREENSHOTS)
            await page.screenshot({
              path: join(SCREENSHOTS, `${language}-${viewport.width}`, `${name}.png`),
            });
        };
        await tour({ page, look, url: demo.url, t: translatorFor(language) });
      }
      expect(faults).toEqual([]);
    });
  }
}
