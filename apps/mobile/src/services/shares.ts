import type { Share } from '@farm/domain/community/posts';
import { sumOf } from '@farm/domain/costs/sums';
import { derivedId } from '@farm/domain/logbook/derivedId';
import type { Intervention } from '@farm/domain/logbook/records';
import type { Logbook } from '@farm/sync';
import { showToast } from './toast';
import { currentFormats } from '@/i18n/formats';
import { i18n } from '@/i18n/i18n';
import { communityApi } from '@/store/communityApi';
import { store } from '@/store/store';
import { keptShelf } from '@/storage/accountStorage';
import type { ApiFailure } from '@/store/http';
import { logbookOf } from './logbook';
import { postPosition } from './postPosition';

type WaitingShare = NonNullable<Share> & { text?: string };
/** By entry id. */
type Waiting = Record<string, WaitingShare>;

const FINAL_REFUSALS = [400, 403, 404];

const readWaiting = async (email: string): Promise<Waiting> =>
  (await keptShelf(email).read<Waiting>('shares')) ?? {};

let lastChange: Promise<unknown> = Promise.resolve();

function setWaiting(email: string, entryId: string, share: WaitingShare | undefined): Promise<void> {
  const change = lastChange.then(async () => {
    const all = { ...(await readWaiting(email)), [entryId]: share };
    await keptShelf(email).write('shares', all);
  });
  lastChange = change.catch(() => undefined);
  return change;
}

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
    await setWaiting(email, entries[0].id, { ...share, text: textFor(entries) });
    void postWaitingShares(email);
  } catch {
    showToast(i18n.t('share.notKept'), { failed: true });
  }
}

/** True when the share is settled: posted, refused for good, or its entry deleted. */
async function tryShare(
  email: string,
  logbook: Logbook,
  entryId: string,
  share: WaitingShare,
): Promise<boolean> {
  const { pending, photos } = logbook.status();
  const entry = logbook.find('interventions', entryId);
  if (pending.has(entryId)) return false;
  if (!entry || entry.deleted) return logbook.view().complete;
  if (photos.some(({ key }) => entry.photoKeys.includes(key))) return false;

  const profile = store.getState().session.account?.profile;
  const position = profile && (await postPosition(profile));
  if (store.getState().session.account?.email !== email) return false;
  const post = {
    id: derivedId('post-from-intervention', entryId),
    interventionId: entryId,
    photoKeys: entry.photoKeys,
    ...share,
    ...position,
  };
  const { error } = await store.dispatch(communityApi.endpoints.publishPost.initiate(post, { track: false }));
  if (!error) return true;
  const { status, fields, message } = error as ApiFailure;
  if (!FINAL_REFUSALS.includes(status)) return false;
  showToast(i18n.t('share.refused', { message: fields?.groupId ?? message }), { failed: true });
  return true;
}

let running = false;
let askedAgain = false;

/** Posts the shares whose entries and photos have reached the server. The rest wait for the next call. */
export async function postWaitingShares(email: string): Promise<void> {
  askedAgain = running;
  const { session, connection } = store.getState();
  if (running || session.account?.email !== email || !session.token || !connection.online) return;
  running = true;
  try {
    const logbook = await logbookOf(email);
    for (const [entryId, share] of Object.entries(await readWaiting(email)))
      if (await tryShare(email, logbook, entryId, share)) await setWaiting(email, entryId, undefined);
  } catch {
    // Storage failed. The share is still there, and its id keeps a second try from posting twice.
  } finally {
    running = false;
  }
  if (askedAgain) await postWaitingShares(email);
}
