import { choose, openTab, tap } from '../support/steps';
import { goBack, tapStart } from './steps';

export async function insights({ page, t, look }) {
  await openTab(page, t('tabs.Insights'));
  await look('costs', t('insights.costByType'));
  await tapStart(page, t('insights.saved.cost'));
  await look('breakdown', t('breakdown.atBaseline'));
  await goBack(page, t);
  await tapStart(page, t('baselines.title'));
  await look('baselines', t('baselines.intro'));
  await tap(page, t('baselines.add'));
  await look('baseline editor', t('baselines.hint'));
  await goBack(page, t, 2);
  await openTab(page, t('insights.tabs.margins'));
  await look('margins', t('margins.title'));
  await choose(page, t('margins.sets.totals'));
  await look('margin totals', t('margins.columns.hours'));
  await tapStart(page, `.+, ${t('margins.names.value')}`);
  await look('margin breakdown', t('export.sheets.crops'));
  await goBack(page, t);
  const cards = { harvest: 'harvestByCrop', compare: 'median', advice: 'practices' };
  for (const [tab, text] of Object.entries(cards)) {
    await openTab(page, t(`insights.tabs.${tab}`));
    await look(tab, t(`insights.${text}`));
  }
  await tap(page, t('export.title'));
  await look('export', t('export.intro'));
  await goBack(page, t);
}
