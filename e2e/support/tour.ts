import sharp from 'sharp';
import { DEMO_EMAIL } from '../../demo/generate';
import { newEmail } from './growers';
import { button, choose, field, openTab, tap } from './steps';

/** Each tour calls `look(name, text)` at every screen, with a text to wait for. `t` is the language's translator. */

const tapStart = (page, start) =>
  button(page, new RegExp(`^${start}`))
    .first()
    .click();

async function goBack(page, t, times = 1) {
  for (let step = 0; step < times; step++) await button(page, t('common.back')).last().click();
}

async function enterCode({ page, t, url }, email, look?) {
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

async function journal({ page, t, look }) {
  await look('journal', t('sync.activities.idle'));
  await tap(page, t('entry.log'));
  await choose(page, t('types.harvest'));
  await tap(page, t('common.save'));
  await look('entry form', t('problems.harvestNeedsKg'));
  const chooser = page.waitForEvent('filechooser');
  await tap(page, t('photos.library'));
  const picture = sharp({ create: { width: 800, height: 600, channels: 3, background: '#2AAD7A' } });
  await (
    await chooser
  ).setFiles({ name: 'a.jpg', mimeType: 'image/jpeg', buffer: await picture.jpeg().toBuffer() });
  await tap(page, t('photos.numbered', { number: 1, total: 1 }));
  await look('photo', t('photos.remove'));
  await goBack(page, t, 2);
  await look('leaving a form', t('drafts.leaveTitle'));
  await tap(page, t('drafts.discard'));

  await page.context().setOffline(true);
  await button(page, t('journal.logAgain')).first().click();
  await tap(page, t('common.save'));
  await look('journal offline', t('sync.states.local'));
  await button(page, /Demo grower/).click();
  await look('sync', t('sync.title'));
  await page.context().setOffline(false);
  await goBack(page, t);
}

async function plots({ page, t, look }) {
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

async function recentlyDeleted({ page, t, look }) {
  await openTab(page, t('tabs.Journal'));
  await page.getByTestId('entry').first().click();
  await tap(page, t('entry.delete'));
  await openTab(page, t('tabs.More'));
  await tap(page, t('deleted.title'));
  await look('recently deleted', t('deleted.restore'));
  await tap(page, t('deleted.restore'));
  await goBack(page, t);
}

async function weather({ page, t, look }) {
  await openTab(page, t('tabs.Weather'));
  await look('weather', t('advice.makeTask'));
}

async function insights({ page, t, look }) {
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
  const cards = { harvest: 'harvestByCrop', compare: 'median', advice: 'practices' };
  for (const [tab, text] of Object.entries(cards)) {
    await openTab(page, t(`insights.tabs.${tab}`));
    await look(tab, t(`insights.${text}`));
  }
  await tap(page, t('export.title'));
  await look('export', t('export.intro'));
  await goBack(page, t);
}

async function planner({ page, t, look }) {
  await openTab(page, t('tabs.More'));
  await look('more', t('planner.title'));
  await tap(page, t('planner.title'));
  await look('planner', t('planner.thisWeek'));
  await tap(page, t('planner.add'));
  await look('task form', t('planner.dueOn'));
  await goBack(page, t, 2);
}

async function community({ page, t, look }) {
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

async function map({ page, t, look }) {
  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation({ latitude: 48.16, longitude: -2.8 });
  await tap(page, t('map.title'));
  await look('map', t('map.layers.place'));
  await tap(page, t('map.showList'));
  await look('map list', 'Demo farm 1');
  await tapStart(page, 'Demo farm 1');
  await look('place', 'Made up for the demo.');
  await goBack(page, t);
  await tap(page, t('places.add'));
  await look('place form', t('places.positionHint'));
  await goBack(page, t, 2);
}

async function challenges({ page, t, look }) {
  await tap(page, t('challenges.title'));
  await look('challenges', t('challenges.titles.interventions_count', { count: 10 }));
  await openTab(page, t('challenges.badges'));
  await look('badges', t('challenges.badges'));
  await openTab(page, t('challenges.leaderboard'));
  await look('leaderboard', t('challenges.you', { name: 'Demo grower' }));
  await goBack(page, t);
}

async function moderation({ page, t, look }) {
  await tap(page, t('moderation.title'));
  await look('moderation', /Demo report/);
  await tapStart(page, t('moderation.challenges'));
  await look('challenge editor', t('challenges.titles.interventions_count', { count: 10 }));
  await tap(page, t('challengeEditor.add'));
  await look('challenge form', t('challengeEditor.titleHint'));
  await goBack(page, t, 3);
}

async function profile({ page, t, look }) {
  await tap(page, t('profile.title'));
  await look('profile', t('profile.privacy'));
  await tap(page, t('profile.edit'));
  await look('profile form', t('profile.hourlyRateHint'));
}

export async function tourTheDemo(tour) {
  await enterCode(tour, DEMO_EMAIL);
  for (const part of [
    journal,
    recentlyDeleted,
    plots,
    weather,
    insights,
    planner,
    community,
    map,
    challenges,
    moderation,
    profile,
  ])
    await part(tour);
}
