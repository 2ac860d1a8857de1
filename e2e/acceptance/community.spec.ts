import { joinChat, messages, openFeed, posts, send } from '../support/community';
import { expect } from '../support/fixtures';
import { createGrower } from '../support/growers';
import { MODERATOR_EMAIL, test } from '../support/moderatedServer';
import { button, field, openTile, shown, signIn, tap } from '../support/steps';

test('check 10: a chat message in a crop group reaches a second device within 3 s', async ({
  page,
  grower,
  server,
  newPhone,
}) => {
  const second = await newPhone();
  await joinChat(second, await createGrower(server.url), 'Tomato');
  await expect(shown(second, 'No messages yet. Say hello.')).toBeVisible();
  await joinChat(page, grower, 'Tomato');

  await field(page, 'Message').fill('Blight on the lower leaves?');
  await tap(page, 'Send');
  await expect(messages(second)).toContainText(['Blight on the lower leaves?'], { timeout: 3000 });
  await send(second, 'Message', 'Take them off today.');
  await expect(messages(page)).toHaveCount(2);
});

test('check 11: a post that three growers report leaves the feed for the Moderation queue', async ({
  page,
  moderatedServer: server,
  newPhone,
}) => {
  test.slow();
  const neighbour = () => createGrower(server.url, { region: 'FR-NOR' });
  await (await neighbour()).call('POST', '/posts', { text: 'Miracle seeds, buy now' });

  for (const [turn, reason] of ['Spam', 'An advert', 'A scam'].entries()) {
    const phone = await newPhone();
    await openFeed(phone, await neighbour());
    await expect(posts(phone)).toContainText(['Miracle seeds, buy now']);
    await tap(phone, 'Report post');
    await field(phone, 'What is wrong with it?').fill(reason);
    await tap(phone, 'Send report');
    await expect(button(phone, 'Send report')).toBeHidden();
    await expect(posts(phone)).toHaveCount(turn < 2 ? 1 : 0);
    await phone.close();
  }

  await signIn(page, await createGrower(server.url, { email: MODERATOR_EMAIL, region: 'FR-NOR' }));
  await openTile(page, 'Moderation');
  const queued = page.getByTestId('report').filter({ hasText: 'Miracle seeds, buy now' });
  await expect(queued).toContainText('3 reports');
  await expect(queued).toContainText('A scam');

  await queued.getByRole('button', { name: 'Restore' }).click();
  await expect(queued).toBeHidden();
  await tap(page, 'Back');
  await tap(page, 'Feed');
  await expect(posts(page)).toContainText(['Miracle seeds, buy now']);
});
