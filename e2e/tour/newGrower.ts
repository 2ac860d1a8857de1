import { newEmail } from '../support/growers';
import { field, openTab, tap } from '../support/steps';
import { tapStart } from './steps';

export async function enterCode({ page, t, url }, email, look?) {
  await page.goto(url);
  await look?.('sign-in', t('signIn.pitch'));
  await field(page, t('signIn.email')).fill(email);
  await tap(page, t('signIn.sendCode'));
  await look?.('code', t('signIn.codeTitle'));
  await field(page, t('signIn.code')).fill('000000');
  await tap(page, t('signIn.verify'));
}

export async function tourAsNewGrower(tour) {
  const { page, t, look } = tour;
  await enterCode(tour, newEmail(), look);
  await look('onboarding', t('onboarding.title'));
  await field(page, t('onboarding.displayName')).fill('New grower');
  await tapStart(page, t('onboarding.region'));
  await field(page, t('common.search')).fill('pro');
  await look('region picker', /^Provence/);
  await tapStart(page, 'Provence');
  await tap(page, t('onboarding.continue'));
  await look('first plot', t('onboarding.firstPlot'));
  await tap(page, t('onboarding.skip'));
  await look('empty journal', t('journal.empty'));
  await openTab(page, t('tabs.Plots'));
  await look('empty plots', t('plots.empty'));
  await openTab(page, t('tabs.Insights'));
  await look('empty insights', t('insights.noCosts'));
  await openTab(page, t('tabs.More'));
  await tap(page, t('map.title'));
  await look('map without location', t('map.chooseRegion'));
}
