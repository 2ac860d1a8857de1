import type { Queued } from '../store/queueParts';
import { Interruption, type Failure } from './answers';
import type { OpAnswer } from './api';
import type { Attempts } from './attempts';
import type { Acknowledged, Arrivals } from './intake';
import { arrivalsOf, positionOf, type SyncParts } from './pull';

// This many in a row mean that the server is down, not that it stumbles over one change.
const MAX_SERVER_ERRORS_IN_A_ROW = 3;

interface Sent {
  /** One for each change, or none if the request was refused before any was looked at. */
  answers: OpAnswer[];
  arrivals?: Arrivals;
  isUpToDate?: boolean;
}

async function sendOne({ store, api }: SyncParts, change: Queued): Promise<Sent> {
  const { epoch } = store.copy.progress;
  // A PUT names no epoch, and only the epoch tells that this copy belongs to an account since deleted.
  if (epoch !== null && !api.hasExchanged) {
    const greeting = await api.exchange({ epoch, pull: false });
    if (greeting.kind === 'refused') throw new Interruption('waiting');
    if (greeting.kind !== 'ok') return { answers: [greeting] };
  }
  return { answers: [await api.put(change)] };
}

async function sendBatch({ store, api }: SyncParts, attempts: Attempts, changes: Queued[]): Promise<Sent> {
  const { epoch, whole, serverReset } = store.copy.progress;
  // Pulling in the same request spares the echo of these writes, but a long first pull would delay the answer.
  const pull = epoch !== null && whole && !serverReset;
  const answer = await api.exchange({ ...positionOf(store), pull }, changes);
  if (answer.kind !== 'ok') {
    attempts.noteFailedBatch(changes);
    return { answers: answer.kind === 'refused' ? [] : changes.map(() => answer) };
  }
  const reply = answer.value;
  const { answers, more, reset } = reply;
  if (pull || reset) return { answers, arrivals: arrivalsOf(store, reply), isUpToDate: !more && !reset };
  const isFirstReply = epoch === null && store.copy.isEmpty;
  return { answers, arrivals: isFirstReply ? { progress: { epoch: reply.epoch } } : {} };
}

/** Replays what is due. Resolves with whether the last request also brought the copy up to date. */
export async function push(parts: SyncParts, attempts: Attempts): Promise<boolean> {
  const { store, intake, onProgress } = parts;
  const due = attempts.due();
  let isUpToDate = false;
  let errorsInARow = 0;
  while (due.length > 0) {
    const changes = due
      .splice(0, attempts.requestSize(due))
      .filter((change) => store.queue.isCurrent(change));
    if (changes.length === 0) continue;
    const sent = await (changes.length > 1
      ? sendBatch(parts, attempts, changes)
      : sendOne(parts, changes[0]!));

    const acknowledged: Acknowledged[] = [];
    const failures: [Queued, Failure][] = [];
    for (const [at, answer] of sent.answers.entries()) {
      if (answer.kind === 'ok') acknowledged.push({ change: changes[at]!, ...answer.value });
      else failures.push([changes[at]!, answer]);
    }
    await attempts.noteFailures(failures);
    const kind = sent.answers[0]?.kind;
    errorsInARow = kind === 'server_error' && acknowledged.length === 0 ? errorsInARow + 1 : 0;
    if (kind === 'timed_out' || errorsInARow === MAX_SERVER_ERRORS_IN_A_ROW)
      throw new Interruption('waiting');

    await intake.take({ ...sent.arrivals, acknowledged });
    for (const { change } of acknowledged) attempts.noteAcknowledged(change);
    onProgress();
    isUpToDate = sent.isUpToDate ?? false;
  }
  return isUpToDate;
}
