import { aPlot } from '../../packages/domain/test/builders';
import { expect, test } from '../support/fixtures';
import { logEntry, shown, signIn } from '../support/steps';

test('a backlog leaves the browser as one gzipped batch, and arrives whole', async ({
  page,
  context,
  grower,
}) => {
  test.slow();
  await grower.save('plots', aPlot());
  await signIn(page, grower);
  await expect(shown(page, 'Everything is synced')).toBeVisible();
  await context.setOffline(true);
  const litres = Array.from({ length: 11 }, (_, at) => at + 1);
  for (const quantity of litres)
    await logEntry(page, 'Watering', { Quantity: String(quantity), Notes: 'Mâche' });

  const batch = page.waitForResponse((reply) => reply.request().headers()['content-encoding'] === 'gzip');
  await context.setOffline(false);
  expect((await (await batch).json()).results).toMatchObject(litres.map(() => ({ status: 200 })));
  const { items } = await grower.call('GET', '/interventions');
  expect(items.sort((a, b) => a.quantity - b.quantity)).toMatchObject(
    litres.map((quantity) => ({ quantity, notes: 'Mâche' })),
  );
});
