import { tap } from '../support/steps';
import { goBack, tapStart } from './steps';

export async function map({ page, t, look }) {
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
  await goBack(page, t);
  await tap(page, t('map.showMap'));
  const together = t('map.together', { count: 2 }).replace('2', '\\d+');
  await tapStart(page, together);
  await look('overlapping pins', new RegExp(together));
  await goBack(page, t, 2);
}
