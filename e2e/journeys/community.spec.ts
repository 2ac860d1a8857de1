import { groupIdOf } from '@farm/domain/community/groups';
import sharp from 'sharp';
import { aPlot } from '../../packages/domain/test/builders';
import { joinChat, messages, openFeed, posts, send } from '../support/community';
import { expect, test } from '../support/fixtures';
import { createGrower } from '../support/growers';
import {
  button,
  choose,
  enterCode,
  entries,
  field,
  fillEntry,
  openTile,
  shown,
  signIn,
  tap,
} from '../support/steps';

const MARKUP = '<img src=x onerror="alert(1)"> <b>{{count}}</b> $t(common.save) &amp;';

async function attachPhotos(page, count) {
  const buffer = await sharp({ create: { width: 400, height: 300, channels: 3, background: 'tomato' } })
    .jpeg()
    .toBuffer();
  const chooser = page.waitForEvent('filechooser');
  await tap(page, 'Library');
  await (await chooser).setFiles(Array(count).fill({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer }));
  await expect(button(page, `Photo ${count} of ${count}`)).toBeVisible();
}

test('a post with markup and four photos is read, liked, commented on and deleted', async ({
  page,
  server,
  newPhone,
}) => {
  const neighbour = () => createGrower(server.url, { region: 'FR-CVL' });
  await openFeed(page, await neighbour());
  await tap(page, 'New post');
  await field(page, "What's new?").fill(MARKUP);
  await attachPhotos(page, 4);
  await expect(button(page, 'Library')).toBeHidden();
  await tap(page, 'Publish');
  await expect(posts(page)).toContainText([MARKUP]);

  const reader = await newPhone();
  await openFeed(reader, await neighbour());
  await expect(posts(reader)).toContainText([MARKUP]);
  await expect(posts(reader).locator('img[src^="blob:"]')).toHaveCount(4);
  await tap(reader, 'Like, 0 likes');
  await tap(reader, '0 comments');
  await send(reader, 'Write a comment', MARKUP);
  await expect(reader.getByTestId('comment')).toContainText([MARKUP]);
  await tap(reader, 'Back');
  await expect(posts(reader)).toContainText([/1 like.*1 comment/]);

  await tap(page, 'Delete post');
  await tap(page, 'Delete');
  await expect(posts(page)).toHaveCount(0);
  await tap(reader, '1 comment');
  await expect(shown(reader, 'This post was deleted or hidden.')).toBeVisible();
});

test('the feed comes in pages, and after a restart with no server shows the last posts seen', async ({
  page,
  server,
}) => {
  const grower = await createGrower(server.url, { region: 'FR-PDL' });
  for (let number = 1; number <= 45; number++)
    await grower.call('POST', '/posts', { text: `Post ${number}` });
  await openFeed(page, grower);
  await shown(page, 'Post 45').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(shown(page, 'Post 1')).toBeVisible({ timeout: 500 });
  }).toPass();

  await page.route(/\/(health|posts|sync|me)\b/, (route) => route.abort());
  await page.reload();
  await openTile(page, 'Feed');
  await expect(shown(page, 'Post 45')).toBeVisible();
  await expect(shown(page, 'Offline')).toBeVisible();
  await expect(button(page, 'New post')).toBeDisabled();
});

test('chat is off while offline, and then fetches what it missed', async ({
  page,
  context,
  grower,
  server,
  newPhone,
}) => {
  const other = await newPhone();
  await joinChat(other, await createGrower(server.url), 'Cucumber');
  await joinChat(page, grower, 'Cucumber');
  await send(page, 'Message', 'Going to the far field');

  await context.setOffline(true);
  await field(page, 'Message').fill('Back again');
  await expect(shown(page, 'Offline')).toBeVisible();
  await expect(button(page, 'Send')).toBeDisabled();
  await send(other, 'Message', MARKUP);
  await expect(messages(page)).toHaveCount(1);

  await context.setOffline(false);
  await expect(messages(page)).toContainText([MARKUP, 'Going to the far field']);
  await tap(page, 'Send');
  await expect(messages(other)).toHaveCount(3);
});

test('a long message has room, comes into view when sent, and outlasts the end of the session', async ({
  page,
  grower,
}) => {
  const authorised = page.waitForRequest('**/shares');
  await joinChat(page, grower, 'Leek');
  const height = async () => (await field(page, 'Message').boundingBox()).height;
  const oneLine = await height();
  const long = 'The leeks are in. '.repeat(27);
  for (let sent = 0; sent < 5; sent++) await send(page, 'Message', long);
  await messages(page).last().scrollIntoViewIfNeeded();
  await expect(messages(page).first()).not.toBeInViewport();
  await field(page, 'Message').fill('And the kale');
  await page.keyboard.press('Enter');
  await expect(messages(page).filter({ hasText: 'And the kale' })).toBeInViewport();

  await field(page, 'Message').fill(long);
  expect(await height()).toBeGreaterThan(2 * oneLine);
  const { authorization } = (await authorised).headers();
  await fetch(`${grower.url}/auth/sign-out`, { method: 'POST', headers: { authorization } });
  await tap(page, 'Sign in');
  await enterCode(page, grower.email);
  await tap(page, 'Send');
  await expect(messages(page)).toHaveCount(7);
});

test('an entry shared offline is posted once across a restart and a lost reply, and is withdrawn offline', async ({
  page,
  server,
}) => {
  const grower = await createGrower(server.url, { visibility: 'groups' });
  const reader = await createGrower(server.url, { region: 'FR-OCC' });
  for (const member of [grower, reader])
    await member.call('PUT', `/groups/${groupIdOf('crop', 'potato')}/membership`);
  await grower.save('plots', aPlot({ name: 'Secret bed' }));
  await signIn(page, grower);
  await expect(shown(page, 'Everything is synced')).toBeVisible();

  const noSignal = /\/(health|sync|interventions|media|posts|groups|shares)\b/;
  await page.route(noSignal, (route) => route.abort());
  await fillEntry(page, 'Harvest', { Quantity: '5', Cost: '987.65', Notes: 'Secret note' });
  await attachPhotos(page, 1);
  const theSwitch = page.getByRole('switch', { name: 'Share to feed' });
  await theSwitch.click();
  await choose(page, 'Potato');
  await tap(page, 'Save');
  await expect(entries(page)).toContainText(['Pending']);
  await expect(shown(page, 'Entry saved')).toBeHidden();

  const lost = page.waitForEvent('requestfailed', (request) => request.url().endsWith('/posts'));
  await page.route('**/posts', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await page.reload();
  await page.unroute(noSignal);
  await lost;
  const [post] = (await reader.call('GET', '/posts')).items;
  expect(post).toMatchObject({ groupName: 'Potato', intervention: { type: 'harvest', quantity: 5 } });
  expect(JSON.stringify(post)).not.toMatch(/Secret|987\.65/);
  const headers = { authorization: `Bearer ${reader.token}` };
  expect((await fetch(`${server.url}/media/${post.photoKeys[0]}`, { headers })).status).toBe(200);

  await page.reload();
  await openTile(page, 'Feed');
  await expect(posts(page).filter({ hasText: 'Harvest · 5 kg' })).toHaveCount(1);
  expect((await reader.call('GET', '/posts')).items).toHaveLength(1);

  await page.route(noSignal, (route) => route.abort());
  await page.reload();
  await entries(page).getByText(/5 kg/).click();
  await expect(theSwitch).toBeChecked();
  await theSwitch.click();
  await tap(page, 'Save');
  await expect(shown(page, /^1 change/)).toBeVisible();
  await page.unroute(noSignal);
  await page.reload();
  await expect.poll(async () => (await reader.call('GET', '/posts')).items).toEqual([]);
});
