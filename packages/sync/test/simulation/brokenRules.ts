import { engineWith, WITHOUT_ENTRY_ID, type Cut } from '../editedEngine';
import type { Releases } from './world';

/** It lacks a field. It also stores few rows in a value, so that a seed's records fill several pages and queue parts. */
export const EARLIER_RELEASE: Cut[] = [
  WITHOUT_ENTRY_ID,
  ['store/packedRows.ts', 'PER_VALUE = 250', 'PER_VALUE = 5'],
];

/** Rules of the protocol, each with the edit to the engine's source that takes it out. */
export const BROKEN_RULES: Record<string, Cut> = {
  'a save is written to storage': ['store/queueParts.ts', 'await this.storage.write(part, piece.text);', ''],
  'a save is kept whole or not at all': ['store/queueParts.ts', 'next ? [SAVING_PREFIX + save] : []', '[]'],
  'a stamp comes after the previous one': ['store/serverClock.ts', 'Date.parse(stamp) + 1', '0'],
  'a stamp ahead of the server is made again': ['engine/attempts.ts', 'this.aheadOfClock.push(change);', ''],
  'a lost edit is told': ['engine/intake.ts', '...this.overtaken(rows), ...lost', ''],
  'a synced edit that is overtaken is told': ['engine/intake.ts', '...this.overtaken(rows), ', ''],
  'an edit that was built on is not told': ['store/lineage.ts', 'edits.includes(edit)', 'false'],
  'only the version sent is acknowledged': [
    'engine/intake.ts',
    'acknowledged.map(({ change }) => change)',
    'acknowledged.map(({ change }) => queue.get(change.record.id) ?? change)',
  ],
  'only a valid reply acknowledges': [
    'engine/api.ts',
    'storedVersion(op, body);',
    'storedVersion(op, body) ?? op.record;',
  ],
  "a portal's refusal fails nothing": ['engine/answers.ts', '!error && !mayBeProxy', 'false'],
  'a 401 fails nothing': ['engine/answers.ts', 'status === 401', 'false'],
  'a child waits for its parent': ['engine/attempts.ts', "if (code === 'parent_missing')", 'if (false)'],
  'rows are stored before the cursor': [
    'engine/intake.ts',
    'await copy.commit(rows,',
    'await copy.commit({}, progress); await copy.commit(rows,',
  ],
  'a change leaves the queue after it is in the copy': [
    'engine/intake.ts',
    'await copy.commit(rows,',
    'await queue.remove(acknowledged.map(({ change }) => change)); await copy.commit(rows,',
  ],
  'a pull never overwrites a pending change': [
    'engine/intake.ts',
    'await copy.commit(rows,',
    'await queue.remove(Object.values(pulled).flat().flatMap(({ id }) => queue.get(id) ?? [])); await copy.commit(rows,',
  ],
  'a damaged page is pulled again': ['store/syncedCopy.ts', 'cursor: null, whole: false', ''],
  'a new epoch gets every record again': [
    'engine/pull.ts',
    '{ serverReset: true }',
    '{ epoch: reply.epoch, cursor: null }',
  ],
  'the epoch is saved last': [
    'engine/offerAll.ts',
    'const answer =',
    `const early = await api.exchange({ pull: false });
    if (early.kind === 'ok') await store.copy.commit({}, { epoch: early.value.epoch, cursor: null, serverReset: false });
    const answer =`,
  ],
  'a new epoch gets the photos again': [
    'engine/api.ts',
    'const answers =',
    'for (const part of [reply, ...reply.results]) delete part.missingPhotos; const answers =',
  ],
  'a gzipped body is handed over as text': [
    'engine/api.ts',
    'body: text }',
    "body: ops.length > 0 ? process.getBuiltinModule('zlib').gzipSync(text) : text }",
  ],
  'a pull reads every page': [
    'engine/pageReader.ts',
    'afterNext.position.cursor! <= cursor;',
    'true; if (nextCursor) cursor = nextCursor;',
  ],
  'a deletion notes the work that it had seen': [
    'store/saveEdits.ts',
    'noteSeenWork(resource, workOn.get(record.id)!)',
    "'9'",
  ],
  'work that a deletion had seen is not told': ['store/deletions.ts', ' || deletion.saw(record)', ''],
  'work on a purged plot is told': [
    'engine/intake.ts',
    'await this.tell(mine,',
    'if (!isPurged(theirs)) await this.tell(mine,',
  ],
  'an edit carries the fields that the phone does not know': [
    '../../domain/src/logbook/storedRecords.ts',
    '{ ...held, ...edited }',
    "{ ...held, ...(resource === 'tasks' && { entryId: null }), ...edited }",
  ],
  'a stored row gains defaults': ['store/readRows.ts', 'withDefaults(resource, row)', 'row'],
  'a sign-out keeps the queue': ['store/keepOnlyUnsent.ts', 'key === CLOCK_KEY', "key.startsWith('queue/')"],
  'a sign-out keeps the photos still to upload': [
    'store/keepOnlyUnsent.ts',
    'new Set([...uploads,',
    'new Set() ?? new Set([',
  ],
};

/** This release's engine and an earlier one's, both with one rule taken out. */
export async function engineWithout(rule: string): Promise<Releases> {
  const cut = BROKEN_RULES[rule];
  return {
    current: await engineWith(rule, [cut]),
    earlier: await engineWith(`${rule}, earlier`, [cut, ...EARLIER_RELEASE]),
  };
}
