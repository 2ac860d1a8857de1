import { aPlot } from '../../packages/domain/test/builders';
import { comeBack } from '../support/devices';
import { expect, test as base } from '../support/fixtures';
import { startRelay } from '../support/relay';
import { button, enterCode, entries, field, fillEntry, logEntry, shown, signIn, tap } from '../support/steps';

const test = base.extend({
  relay: async ({ server }, use) => {
    const relay = await startRelay(server.url);
    await use(relay);
    relay.stop();
  },
});
test.use({ serviceWorkers: 'allow' });

async function visit(page, relay, grower) {
  await grower.save('plots', aPlot());
  await signIn(page, { url: relay.url, email: grower.email });
  await page.waitForFunction(() => navigator.serviceWorker.controller);
}

test('after one visit the app opens with no network, and what is logged then syncs later', async ({
  page,
  context,
  relay,
  grower,
}) => {
  await visit(page, relay, grower);
  await logEntry(page, 'Watering', { Quantity: '10' });
  await expect(entries(page)).toContainText([/Synced/]);
  const bundles = relay.asked.filter((path) => /^\/_expo\/.*\.js$/.test(path));
  expect(bundles, 'the first visit downloads each script once').toEqual([...new Set(bundles)]);
  const cached = await page.evaluate(async () => {
    const [name, ...others] = await caches.keys();
    return { others, urls: (await (await caches.open(name)).keys()).map(({ url }) => new URL(url).pathname) };
  });
  expect(cached.others).toEqual([]);
  expect(cached.urls.filter((path) => !/^\/(_expo|assets)\//.test(path)).sort()).toEqual([
    '/favicon.ico',
    '/index.html',
  ]);

  relay.down = true;
  await page.close();
  const later = await context.newPage();
  const opened = await later.goto(`${relay.url}/?from=bookmark`);
  expect(opened.headers()['content-security-policy']).toContain("script-src 'self'");
  await expect(shown(later, 'Offline')).toBeVisible();
  await logEntry(later, 'Harvest', { Quantity: '5' });
  await expect(entries(later)).toContainText([/Pending/, /Synced/]);
  await expect(button(later, 'Open it')).toBeHidden();

  relay.down = false;
  await comeBack(later);
  await expect(entries(later)).toContainText([/Synced/, /Synced/]);
});

test('a new release waits for the grower, who loses nothing typed', async ({ page, relay, grower }) => {
  await visit(page, relay, grower);
  await fillEntry(page, 'Watering', { Quantity: '42' });
  relay.rewrites = {
    '/index.html': (html) => html.replace('<head>', '<head><meta name="release" content="next">'),
    '/sw.js': (script) => script.replace(/(url:"index.html",revision:")/, '$1next'),
  };
  await comeBack(page);
  await page.getByText('A new version of the app is ready.').waitFor({ state: 'attached' });
  const nextRelease = page.locator('meta[name=release]');
  await expect(nextRelease).toHaveCount(0);
  await expect(field(page, 'Quantity')).toHaveValue('42');
  await tap(page, 'Save');

  await expect(entries(page)).toHaveCount(1);
  await tap(page, 'Open it');
  await expect(nextRelease).toHaveCount(1);
  await expect(entries(page)).toContainText([/42 l/]);
  await expect(button(page, 'Open it')).toBeHidden();
});

test('Sign-in needs none of the other screens, and a failed download of them can be tried again', async ({
  page,
  grower,
}) => {
  await page.addInitScript(() => delete Navigator.prototype.serviceWorker);
  await page.route('**/SignedIn-*.js', (route) => route.abort());
  const font = page.waitForResponse(/\.ttf/);
  await page.goto(grower.url);
  await expect(page.locator('script[src*=__common]')).toHaveCount(0);
  expect((await font).headers()['content-encoding']).toBe('br');
  expect((await (await font).body()).length).toBeLessThan(150_000);
  await enterCode(page, grower.email);
  await expect(shown(page, 'Something went wrong')).toBeVisible();
  await page.unrouteAll();
  await tap(page, 'Try again');
  await expect(page.getByRole('tab', { name: 'More' })).toBeVisible();
});

test('the browser is asked to keep the logbook, once there is one', async ({ page, grower }) => {
  await page.addInitScript(() => {
    navigator.storage.persist = async () => (window.askedToPersist = true);
  });
  await page.goto(grower.url);
  await expect(field(page, 'E-mail')).toBeVisible();
  expect(await page.evaluate(() => window.askedToPersist)).toBeUndefined();
  await signIn(page, grower);
  expect(await page.evaluate(() => window.askedToPersist)).toBe(true);
});
