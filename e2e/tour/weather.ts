import { openTab, tap } from '../support/steps';
import { goBack } from './steps';

export async function weather({ page, t, look }) {
  await openTab(page, t('tabs.Weather'));
  await look('weather', t('advice.makeTask'));
  await page.getByTestId('warning-frost').filter({ visible: true }).first().click();
  await look('frost checklist', t('frostChecklist.title'));
  await page.getByRole('checkbox').first().click();
  await tap(page, t('frostChecklist.log', { count: 1 }));
  await look('log the covering', t('frostChecklist.logTitle'));
  await goBack(page, t, 2);
}
