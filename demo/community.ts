import { groupIdOf } from '@farm/domain/community/groups';
import { HOUR_MS } from '@farm/domain/durations';
import { PLACE_KINDS } from '@farm/domain/places/place';
import type { DemoGrower, DemoSite } from './site';

const POSTS = [
  'Demo post: a layer of straw halved the watering in my tunnel.',
  'Demo post: who has fleece to lend before the next cold night?',
  'Demo post: spare seedlings at the gate on Saturday morning.',
  'Demo post: which feed pays best on tomatoes? Compost wins in my figures.',
];
const CHAT = [
  'Demo message: is anyone going to the market?',
  'Demo message: yes, I have room for six crates.',
];

/** Posts, comments, chat, places and one report, so that no screen is empty. */
export async function fillCommunity(
  site: DemoSite,
  growers: readonly DemoGrower[],
  region: string,
): Promise<void> {
  const groupId = groupIdOf('region', region);
  for (const grower of growers) await grower.call('PUT', `/groups/${groupId}/membership`);

  const [, ...neighbours] = growers;
  for (const [index, neighbour] of neighbours.entries()) {
    site.advance(HOUR_MS);
    const { lat, lon } = neighbour.farm;
    const kind = PLACE_KINDS[index % PLACE_KINDS.length];
    const openingNotes = 'Made up for the demo.';
    await neighbour.call('POST', '/places', {
      kind,
      name: `Demo ${kind} ${index + 1}`,
      lat: lat + 0.02,
      lon,
      openingNotes,
    });

    const [text, message, reader] = [POSTS[index], CHAT[index], neighbours[index + 1]];
    if (message) await site.chat(neighbour, groupId, message);
    if (!text || !reader) continue;
    const { items } = await neighbour.call<{ items: { id: string }[] }>('GET', '/interventions?limit=1');
    const interventionId = index % 2 ? items[0]?.id : null;
    const { id } = await neighbour.call('POST', '/posts', { text, groupId, interventionId, lat, lon });
    await reader.call('PUT', `/posts/${id}/like`);
    await reader.call('POST', `/posts/${id}/comments`, { text: 'Demo comment: thank you.' });
    if (index === 2)
      await reader.call('POST', '/reports', {
        targetType: 'post',
        targetId: id,
        reason: 'Demo report: an advert?',
      });
  }
}
