import { expect } from '@playwright/test';

export const button = (page, name) => page.getByRole('button', { name, exact: typeof name === 'string' });
export const field = (page, name) => page.getByRole('textbox', { name, exact: true });
/** Screens under the current one stay in the page, so text is looked for among what shows. */
export const shown = (page, text) =>
  page.getByText(text, { exact: typeof text === 'string' }).filter({ visible: true });

export const tap = (page, name) => button(page, name).click();
export const choose = (page, name) => page.getByRole('radio', { name, exact: true }).click();
export const openTab = (page, name) => page.getByRole('tab', { name, exact: true }).click();

export async function openTile(page, name) {
  await openTab(page, 'More');
  await tap(page, name);
}

/** Picks from a long list, such as regions or species. */
export async function pick(page, label, search, option = search) {
  await tap(page, new RegExp(`^${label},`));
  await page.getByRole('dialog').getByRole('textbox').fill(search);
  await page.getByRole('dialog').getByRole('button', { name: option }).first().click();
}

export async function enterCode(page, email) {
  await field(page, 'E-mail').fill(email);
  await tap(page, 'Send me a code');
  await field(page, 'Code').fill('000000');
  await tap(page, 'Sign in');
}

export async function signIn(page, { url, email }) {
  let asksForWeather = false;
  page.on('request', (request) => (asksForWeather ||= request.url().includes('/weather?')));
  await page.goto(url);
  await enterCode(page, email);
  await page.getByRole('tablist').first().waitFor();
  await expect(shown(page, 'Syncing…')).toBeHidden();
  // A warning moves the entries down, and so from under a tap. Not every forecast has one.
  const warning = page.getByTestId(/^strip-/).first();
  if (asksForWeather) await warning.waitFor({ timeout: 2000 }).catch(() => {});
}

export const entries = (page) => page.getByTestId('entry').filter({ visible: true });

/** A new entry's form shows only its type's own fields until this. */
export const unfoldEntry = (page, words = 'More details') => tap(page, new RegExp(`^${words}`));

/** One plot, a block or "All plots", in the entry form. */
export async function choosePlots(page, name) {
  await tap(page, /^Plot,/);
  await button(page.getByRole('dialog'), new RegExp(`^${name} `)).click();
}

/** Adds plots to the entry form's choice, or drops them from it. */
export async function tickPlots(page, ...names) {
  await tap(page, /^Plot,/);
  for (const name of names)
    await page.getByRole('dialog').getByRole('checkbox', { name, exact: true }).click();
  await tap(page, 'Done');
}

export async function chooseUnit(page, name) {
  await tap(page, /^Unit,/);
  await button(page.getByRole('dialog'), name).click();
}

/** Fills the entry form from the Journal; `fields` are by label. */
export async function fillEntry(page, type, fields = {}) {
  await tap(page, 'Log intervention');
  await choose(page, type);
  for (const [label, text] of Object.entries(fields)) {
    if (await field(page, label).isHidden()) await unfoldEntry(page);
    await field(page, label).fill(text);
  }
}

export async function logEntry(page, type, fields) {
  await fillEntry(page, type, fields);
  await tap(page, 'Save');
  await expect(button(page, 'Save')).toBeHidden();
}

export async function onboard(page, url, email) {
  await page.goto(url);
  await enterCode(page, email);
  await field(page, 'Display name').fill('Test grower');
  await pick(page, 'Region', 'Bretagne');
  await tap(page, 'Continue');
}
