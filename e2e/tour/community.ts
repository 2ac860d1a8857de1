import { button, openTab, tap } from '../support/steps';
import { goBack, tapStart } from './steps';

export async function community({ page, t, look }) {
  await tap(page, t('feed.title'));
  await look('feed', /^Demo post/);
  await tapStart(page, t('feed.comments', { count: 1 }));
  await look('post', /^Demo comment/);
  await button(page, t('reports.action.post')).click();
  await look('report', t('reports.hint'));
  await goBack(page, t, 2);
  await tap(page, t('feed.newPost'));
  await look('new post', t('feed.text'));
  await goBack(page, t, 2);
  await tap(page, t('groups.title'));
  await look('groups', 'Bretagne');
  await tapStart(page, 'Bretagne');
  await look('group', /^Demo post/);
  await openTab(page, t('groups.chat'));
  await look('chat', /^Demo message/);
  await goBack(page, t, 2);
}

export async function moderation({ page, t, look }) {
  await tap(page, t('moderation.title'));
  await look('moderation', /Demo report/);
  await tapStart(page, t('moderation.challenges'));
  await look('challenge editor', t('challenges.titles.interventions_count', { count: 10 }));
  await tap(page, t('challengeEditor.add'));
  await look('challenge form', t('challengeEditor.titleHint'));
  await goBack(page, t, 3);
}

export async function profile({ page, t, look }) {
  await tap(page, t('profile.title'));
  await look('profile', t('profile.privacy'));
  await tap(page, t('profile.edit'));
  await look('profile form', t('profile.hourlyRateHint'));
}
