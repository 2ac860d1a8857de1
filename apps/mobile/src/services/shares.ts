import { sharePostId, type Share } from '@farm/domain/community/posts';
import { groupJobs, wholeOf } from '@farm/domain/logbook/jobs';
import { MAX_PHOTOS, type Intervention } from '@farm/domain/logbook/records';
import { workIdOf } from '@farm/domain/logbook/workId';
import { i18n } from '@/i18n/i18n';
import { communityApi } from '@/store/communityApi';
import type { ApiFailure } from '@/store/http';
import type { WaitingShare } from '@/store/outbox';
import { store } from '@/store/store';
import type { OpenAccount } from './openAccount';
import { addToOutbox, isFinal, replaceInOutbox } from './outbox/outbox';
import { postPosition } from './postPosition';
import { showToast } from './toast';

const { publishPost, deletePost, shares } = communityApi.endpoints;

/** A share is kept before its position is known, since a fix can take seconds, and is not sent meanwhile. */
const beingLocated = new Set<string>();

/** Notes what a form chose for its saved entries. It needs no network, and never rejects. */
export async function shareToFeed(
  email: string,
  [entry]: readonly Intervention[],
  choice: Share,
): Promise<void> {
  if (choice === null || !entry) return;
  const id = workIdOf(entry);
  try {
    if (!choice) return await addToOutbox(email, { kind: 'share', id, share: false });
    const { here, ...share } = choice;
    const waiting: WaitingShare = { kind: 'share', id, share };
    const profile = store.getState().session.account?.profile;
    if (!here || !profile) return await addToOutbox(email, waiting);
    beingLocated.add(id);
    const [position] = await Promise.all([postPosition(profile), addToOutbox(email, waiting)]).finally(() =>
      beingLocated.delete(id),
    );
    await replaceInOutbox(email, waiting, { ...waiting, share: { ...share, ...position } });
  } catch {
    showToast(i18n.t('share.notKept'), { failed: true });
  }
}

/** An item stays in the outbox until this list tells of it, or its switch would read wrong with no signal. */
async function rereadShares(): Promise<boolean> {
  return (await store.dispatch(shares.initiate(undefined, { subscribe: false, forceRefetch: true }))).isSuccess;
}

async function withdraw(workId: string): Promise<boolean> {
  const { error } = await store.dispatch(deletePost.initiate(sharePostId(workId), { track: false }));
  return (!error || isFinal(error as ApiFailure)) && rereadShares();
}

/** True when the share is settled: posted, withdrawn, refused for good, or its work deleted. */
export async function sendShare({ id, share }: WaitingShare, { logbook }: OpenAccount): Promise<boolean> {
  // Also of a share that seemed never to leave, since its reply may have been lost.
  if (!share) return withdraw(id);
  const { pending, photos } = logbook.status();
  const { interventions, complete } = logbook.view();
  const [job] = groupJobs(interventions.filter((entry) => workIdOf(entry) === id));
  if (!job) return complete && !pending.has(id);
  const { id: interventionId, photoKeys } = wholeOf(job);
  const isUnsent =
    job.some((entry) => pending.has(entry.id)) || photos.some(({ key }) => photoKeys.includes(key));
  if (isUnsent || beingLocated.has(id)) return false;

  const post = { id: sharePostId(id), interventionId, photoKeys: photoKeys.slice(0, MAX_PHOTOS), ...share };
  const { data, error } = await store.dispatch(publishPost.initiate(post, { track: false }));
  if (data && data.groupId !== share.groupId) {
    // It had been posted already, to a group that the grower has since thought better of.
    await withdraw(id);
    return false;
  }
  if (!error) return rereadShares();
  if (!isFinal(error as ApiFailure)) return false;
  const { fields, message } = error as ApiFailure;
  showToast(i18n.t('share.refused', { message: fields?.groupId ?? message }), { failed: true });
  return true;
}
