import { aCrop, aPlot } from '../../packages/domain/test/builders';
import { expect, test } from '../support/fixtures';
import { openTab, signIn } from '../support/steps';

test('check 8: −2 °C tomorrow at a plot shows a frost warning and a “cover crops” recommendation', async ({
  page,
  grower,
}) => {
  const plot = aPlot();
  await grower.save('plots', plot);
  await grower.save('crops', aCrop({ plotId: plot.id }));
  await signIn(page, grower);
  await openTab(page, 'Weather');

  const warning = page.getByTestId('warning-frost');
  await expect(warning).toContainText(/Frost (tonight|\w+ night into)/);
  await expect(warning).toContainText('Down to −2 °C');
  await expect(warning).toContainText('North bed');
  const advice = page.getByTestId('recommendation').first();
  await expect(advice).toContainText('Remember to cover crops against frost: tomato in North bed.');
  await expect(advice).toContainText('down to −2 °C');
});
