import { choose, field, pick, tap, unfoldEntry } from '../support/steps';
import { goBack, tapStart } from './steps';

export async function entry({ page, t, look }) {
  await tap(page, t('entry.log'));
  await choose(page, t('types.sowing'));
  await pick(page, t('entry.newCrop'), t('species.radish'));
  await look('sowing a new crop', t('crops.variety'));

  await choose(page, t('types.harvest'));
  await tapStart(page, `${t('entry.unit')},`);
  await look('measures', t('entry.ownMeasure'));
  await tap(page, t('measures.punnet', { count: 2 }));
  await field(page, t('entry.quantity')).fill('24');
  await field(page, t('entry.price')).fill('3');
  await look('counted harvest', /72[.,]00/);

  await choose(page, t('types.treatment'));
  await tapStart(page, `${t('entry.plot')},`);
  await tapStart(page, t('plots.all'));
  await unfoldEntry(page, t('entry.more'));
  await look('treating every plot', t('entry.authorisationNumber'));
  await goBack(page, t);
  await tap(page, t('drafts.discard'));
}
