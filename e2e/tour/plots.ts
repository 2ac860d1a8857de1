import { openTab, tap } from '../support/steps';
import { goBack, tapStart } from './steps';

export async function plots({ page, t, look }) {
  await openTab(page, t('tabs.Plots'));
  await look('plots', 'Orchard');
  await tapStart(page, 'Polytunnel');
  await look('plot', t('crops.section'));
  await tap(page, t('plots.edit'));
  await look('plot editor', t('plots.soilNotes'));
  await goBack(page, t);
  await tapStart(page, t('species.tomato'));
  await look('crop', t('cropDetail.totalCost'));
  await tap(page, t('common.edit'));
  await look('crop form', t('crops.expectedYield'));
  await goBack(page, t, 3);
  await openTab(page, t('plots.views.map'));
  await look('plots map', t('plots.add'));
}
