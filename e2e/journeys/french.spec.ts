import { readFile } from 'node:fs/promises';
import { aFarm } from '../../packages/domain/test/growerRecords';
import { upload } from '../support/farms';
import { expect, test } from '../support/fixtures';
import { button, choose, entries, field, openTab, openTile, shown, signIn, tap } from '../support/steps';

test('French, chosen in settings, reaches numbers, species, advice and the export', async ({
  page,
  grower,
}) => {
  const farm = aFarm({ name: 'Potager' });
  farm.crop({ species: 'Tomatoes' });
  await upload(grower, farm.records());
  await signIn(page, grower);
  await openTab(page, 'Weather');
  await expect(shown(page, /^Remember to cover crops against frost: tomato in Potager/)).toBeVisible();

  await openTile(page, 'Profile');
  await tap(page, /^Language/);
  await tap(page, 'Français');
  await tap(page, 'Retour');
  await openTab(page, 'Météo');
  await expect(shown(page, /^Protégez vos cultures du gel\s: tomate \(Potager\)/)).toBeVisible();

  await page.reload();
  await tap(page, 'Noter une intervention');
  await expect(page.locator('html')).toHaveAttribute('lang', 'fr');
  await choose(page, 'Récolte');
  await tap(page, 'Enregistrer');
  await expect(shown(page, 'Une récolte demande son poids en kg.')).toBeVisible();
  await field(page, 'Quantité').fill('1 250,5');
  await tap(page, /^Plus de détails/);
  await field(page, 'Coût').fill('3,5');
  await tap(page, 'Enregistrer');
  await expect(entries(page)).toContainText(/Récolte · 1\s250,5\skg.*Tomate · Potager.*3,50\s€/);
  await expect(shown(page, 'Aujourd’hui')).toBeVisible();

  await openTab(page, 'Bilan');
  await tap(page, 'Exporter en CSV');
  const [file] = await Promise.all([page.waitForEvent('download'), button(page, /^Interventions/).click()]);
  const csv = await readFile(await file.path(), 'utf8');
  expect(csv).toMatch(/^\uFEFFDate;Heure;Type;Parcelle;/);
  expect(csv).toContain(';Récolte;Potager;Tomate;1250,5;kg;0;3,50;');
});
