import { openTab, tap } from '../support/steps';
import { goBack } from './steps';

export async function recentlyDeleted({ page, t, look }) {
  await openTab(page, t('tabs.Journal'));
  await page.getByTestId('entry').first().click();
  await tap(page, t('entry.deleteJob'));
  await openTab(page, t('tabs.More'));
  await tap(page, t('deleted.title'));
  await look('recently deleted', t('deleted.restore'));
  await tap(page, t('deleted.restore'));
  await goBack(page, t);
}
