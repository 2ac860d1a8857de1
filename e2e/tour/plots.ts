import { button, choose, field, openTab, tap } from '../support/steps';
import { goBack, tapStart } from './steps';

async function blocks({ page, t, look }) {
  await tap(page, t('beds.title'));
  await field(page, t('beds.count')).fill('30');
  await field(page, t('beds.area')).fill('0.75 x 20');
  await look('add beds', t('beds.add', { count: 30 }));
  await goBack(page, t);
  await tap(page, t('drafts.discard'));
  await tap(page, t('blocks.editNamed', { name: 'Market beds' }));
  await look('block', t('blocks.addBeds'));
  await tapStart(page, `${t('tabs.Plots')},`);
  await look('plot chooser', t('plots.all'));
  await tap(page, t('common.done'));
  await field(page, t('beds.area')).fill('12');
  await tap(page, t('common.save'));
  await look('new area', t('areaChange.fromToday'));
  await tap(page, t('common.cancel'));
  await goBack(page, t);
  await tap(page, t('drafts.discard'));
}

async function register({ page, t, look }) {
  await openTab(page, t('tabs.More'));
  await tap(page, t('register.title'));
  await look('register', t('register.treatments'));
  await choose(page, t('register.otherDays'));
  await look('register period', t('register.from'));
  await goBack(page, t);
}

export async function plots(tour) {
  const { page, t, look } = tour;
  const open = async (plot) => {
    await field(page, t('plots.search')).fill(plot);
    await tapStart(page, plot);
  };
  await openTab(page, t('tabs.Plots'));
  await look('plots', 'Market beds');
  await blocks(tour);

  await open('Polytunnel');
  await look('plot', t('crops.section'));
  await tap(page, t('plots.edit'));
  await look('plot editor', t('plots.soilNotes'));
  await goBack(page, t);
  await tapStart(page, t('species.tomato'));
  await look('crop', t('cropDetail.totalCost'));
  await tap(page, t('common.edit'));
  await look('crop form', t('crops.expectedYield'));
  await goBack(page, t, 3);

  await open('Orchard');
  await tapStart(page, t('species.apple'));
  await look('perennial', t('crops.planted'));
  await tap(page, t('move.title'));
  await tapStart(page, t('move.to'));
  await button(page.getByRole('dialog'), /^Bed 1 /).click();
  await look('move a crop', t('plots.area'));
  await goBack(page, t);
  await tap(page, t('drafts.discard'));
  await goBack(page, t, 2);

  await open('Rented strip');
  await look('archived plot', t('archive.bringBack'));
  await goBack(page, t);
  await openTab(page, t('plots.views.map'));
  await look('plots map', t('plots.add'));
  await register(tour);
}
