import { photoForm } from '../../apps/server/test/pictures';

/** Sends a photo as another of the grower's phones would, and answers its key. */
export async function uploadPhoto({ url, token }, jpeg, key?) {
  const headers = { authorization: `Bearer ${token}` };
  const reply = await fetch(`${url}/media`, { method: 'POST', headers, body: photoForm(jpeg, key) });
  return (await reply.json()).key;
}

/** The widths, in pixels, of the pictures that have loaded within a part of the page. */
export const pictureWidths = (locator) =>
  locator.locator('img').evaluateAll((images) => images.map((image) => image.naturalWidth).filter(Boolean));
