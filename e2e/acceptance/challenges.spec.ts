import { anEntry, aPlot } from '../../packages/domain/test/builders';
import { expect, test } from '../support/fixtures';
import { logEntry, openTab, openTile, shown, signIn, tap } from '../support/steps';

test('check 12: the 10th intervention completes the challenge, for 10 points and a badge', async ({
  page,
  grower,
}) => {
  const plot = aPlot();
  await grower.save('plots', plot);
  await grower.save(
    'interventions',
    ...Array.from({ length: 9 }, () => anEntry({ plotId: plot.id, at: new Date().toISOString() })),
  );
  const challenge = page.getByTestId('challenge').filter({ hasText: '10 interventions' });
  const ownLine = page.getByTestId('standing').filter({ hasText: '(you)' }).first();

  await signIn(page, grower);
  await openTile(page, 'Challenges');
  await expect(challenge).toContainText('90%');
  await openTab(page, 'Leaderboard');
  await expect(ownLine).toContainText('9 points');

  await tap(page, 'Back');
  await openTab(page, 'Journal');
  await logEntry(page, 'Watering', { Quantity: '20' });
  await expect(shown(page, 'Badge earned: 10 interventions')).toBeVisible();
  await openTile(page, 'Challenges');
  await expect(challenge).toContainText('100%');
  await expect(challenge).toContainText('+10 points');
  await openTab(page, 'Leaderboard');
  await expect(ownLine).toContainText('20 points');
  await openTab(page, 'Badges');
  await expect(page.getByTestId('badge')).toContainText('10 interventions');
});
