import { expect } from '@playwright/test';
import sharp from 'sharp';
import { button, tap } from './steps';

/** What the page is told when the grower returns to it from another app. */
export const comeBack = (page) => page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));

/** All that the browser stores for the page, keys and values, as one text. */
export async function storedText(page) {
  return JSON.stringify((await page.context().storageState({ indexedDB: true })).origins);
}

export async function attach(page, name, mimeType, buffer) {
  const chooser = page.waitForEvent('filechooser');
  await tap(page, 'Library');
  await (await chooser).setFiles({ name, mimeType, buffer });
}

/** Gives the open form its first photo. */
export async function attachPhoto(page, background = 'tomato') {
  const picture = sharp({ create: { width: 400, height: 300, channels: 3, background } });
  await attach(page, 'crop.jpg', 'image/jpeg', await picture.jpeg().toBuffer());
  await expect(button(page, 'Photo 1 of 1')).toBeVisible();
}
