import { expect } from '@playwright/test';
import { button, field, openTab, openTile, signIn, tap } from './steps';

export const posts = (page) => page.getByTestId('post').filter({ visible: true });
export const messages = (page) => page.getByTestId('message');

export async function openFeed(page, grower) {
  await signIn(page, grower);
  await openTile(page, 'Feed');
}

/** Finds a group by name, joins it and opens its chat. */
export async function joinChat(page, grower, name) {
  await signIn(page, grower);
  await openTile(page, 'Groups');
  await openTab(page, 'Crop');
  await field(page, 'Search groups').fill(name.toLowerCase());
  await tap(page, `Join ${name}`);
  await expect(button(page, `Leave ${name}`)).toBeVisible();
  await tap(page, new RegExp(`^${name} Crop`));
  await openTab(page, 'Chat');
}

export async function send(page, label, text) {
  await field(page, label).fill(text);
  await tap(page, 'Send');
  await expect(field(page, label)).toHaveValue('');
}
