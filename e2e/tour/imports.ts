import { chooseFiles, csvFile, NOTEBOOK } from '../support/imports';
import { field, openTab, tap } from '../support/steps';
import { goBack, tapStart } from './steps';

export async function imports({ page, t, look }) {
  await openTab(page, t('tabs.More'));
  await tap(page, t('imports.title'));
  await look('import', t('imports.headline'));
  await chooseFiles(page, csvFile('empty.csv', '\0'), t('imports.choose'));
  await look('import refused', t('imports.refused'));
  await chooseFiles(page, NOTEBOOK, t('imports.choose'));
  await look('import questions', t('imports.questions.open', { count: 2 }));
  await tapStart(page, NOTEBOOK.name);
  await look('import columns', t('imports.columns.intro'));
  await tap(page, t('common.done'));

  await page.getByTestId('question').getByRole('radio').first().click();
  await field(page, `1 ${t('measures.bunch_one')}`).fill('400');
  await page.getByText(t('imports.chooseAnother')).scrollIntoViewIfNeeded();
  await look('import totals', t('imports.counts.interventions', { count: 4 }));
  await tapStart(page, t('imports.leftOut.problems', { count: 1 }));
  await look('import problems', t('imports.leftOut.problemsHint'));
  await goBack(page, t);
  await tap(page, t('imports.placement.next'));
  await look('import placement', t('imports.placement.areasDiffer'));
  await goBack(page, t);
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  await goBack(page, t);
  await tap(page, t('drafts.discard'));
}
