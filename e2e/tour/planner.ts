import { openTab, tap } from '../support/steps';
import { goBack } from './steps';

export async function planner({ page, t, look }) {
  await openTab(page, t('tabs.More'));
  await look('more', t('planner.title'));
  await tap(page, t('planner.title'));
  await look('planner', t('planner.thisWeek'));
  await tap(page, t('planner.add'));
  await look('task form', t('planner.dueOn'));
  await goBack(page, t, 2);
}
