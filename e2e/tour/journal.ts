import sharp from 'sharp';
import { button, choose, tap } from '../support/steps';
import { goBack, tapStart } from './steps';

export async function journal({ page, t, look }) {
  await look('journal', t('sync.activities.idle'));
  await tap(page, t('journal.openSearch'));
  await look('journal search', t('journal.filters.plotId'));
  await tap(page, t('journal.closeSearch'));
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
  await look('photo', t('photos.numbered', { number: 1, total: 1 }));
  await goBack(page, t, 2);
  await look('leaving a form', t('drafts.leaveTitle'));
  await tap(page, t('drafts.discard'));

  await page.context().setOffline(true);
  await tap(page, t('entry.log'));
  await choose(page, t('types.upkeep'));
  await tapStart(page, `${t('entry.plot')},`);
  await tapStart(page, t('plots.all'));
  await tap(page, t('common.save'));
  await look('journal offline', t('sync.states.local'));
  await button(page, /Demo grower/).click();
  await look('sync', t('sync.title'));
  await page.context().setOffline(false);
  await goBack(page, t);
}
