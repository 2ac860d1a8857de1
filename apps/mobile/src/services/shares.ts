import type { Share } from '@farm/domain/community/posts';
import { sumOf } from '@farm/domain/costs/sums';
import { derivedId } from '@farm/domain/logbook/derivedId';
import type { Intervention } from '@farm/domain/logbook/records';
import type { OpenAccount } from './openAccount';
import { showToast } from './toast';
import { currentFormats } from '@/i18n/formats';
import { i18n } from '@/i18n/i18n';
import { communityApi } from '@/store/communityApi';
import { store } from '@/store/store';
import type { ApiFailure } from '@/store/http';
import type { WaitingShare } from '@/store/outbox';
import { addToOutbox, isFinal } from './outbox/outbox';
import { postPosition } from './postPosition';

/** One form makes one post. It links one entry, so with several plots its text gives the whole quantity. */
function textFor(entries: readonly Intervention[]): string | undefined {
  const unit = entries[0]?.unit;
  const whole = sumOf(entries, (entry) => entry.quantity ?? 0);
  if (entries.length < 2 || !unit || whole === 0) return undefined;
  return i18n.t('share.ofSeveral', {
    quantity: currentFormats().quantity(whole, unit),
    plots: entries.length,
  });
}

/** Notes that a form's saved entries are to be posted once synced. It needs no network, and never rejects. */
export async function shareToFeed(
  email: string,
  entries: readonly Intervention[],
  share: Share,
): Promise<void> {
  if (!share || !entries[0]) return;
  try {
    await addToOutbox(email, {
      kind: 'share',
      id: entries[0].id,
      share: { ...share, text: textFor(entries) },
    });
  } catch {
    showToast(i18n.t('share.notKept'), { failed: true });
  }
}

/** True when the share is settled: posted, refused for good, or its entry deleted. */
export async function sendShare(
  { id: entryId, share }: WaitingShare,
  { logbook, isOpen }: OpenAccount,
): Promise<boolean> {
  const { pending, photos } = logbook.status();
  const entry = logbook.find('interventions', entryId);
  if (pending.has(entryId)) return false;
  if (!entry || entry.deleted) return logbook.view().complete;
  if (photos.some(({ key }) => entry.photoKeys.includes(key))) return false;

  const profile = store.getState().session.account?.profile;
  const position = profile && (await postPosition(profile));
  if (!isOpen()) return false;
  const post = {
    id: derivedId('post-from-intervention', entryId),
    interventionId: entryId,
    photoKeys: entry.photoKeys,
    ...share,
    ...position,
  };
  const { error } = await store.dispatch(communityApi.endpoints.publishPost.initiate(post, { track: false }));
  if (!error) return true;
  if (!isFinal(error as ApiFailure)) return false;
  const { fields, message } = error as ApiFailure;
  showToast(i18n.t('share.refused', { message: fields?.groupId ?? message }), { failed: true });
  return true;
}
