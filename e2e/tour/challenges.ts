import { openTab, tap } from '../support/steps';
import { goBack } from './steps';

export async function challenges({ page, t, look }) {
  await tap(page, t('challenges.title'));
  await look('challenges', t('challenges.titles.interventions_count', { count: 10 }));
  await openTab(page, t('challenges.badges'));
  await look('badges', t('challenges.badges'));
  await openTab(page, t('challenges.leaderboard'));
  await look('leaderboard', t('challenges.you', { name: 'Demo grower' }));
  await goBack(page, t);
}
