import { writeSchemas } from '@farm/domain/logbook/resources';
import type { Grower } from '../account/tables';
import { isoAt } from '../database/columns';
import { ApiError } from '../http/errors';
import { logbookRoom } from '../limits/logbookRoom';
import { reservePhotoKeys } from '../media/reservations';
import type { Services } from '../services';
import { decide, photoKeysOf } from './decide';
import { loadKnown, parentsOf, SOMEBODY_ELSES, type Reference, type Stored } from './known';
import { parseOps, type Op } from './ops';
import { purgeGrower } from './purge';
import { settleSeenWork } from './seenWork';
import { storeWrites, takeRevisions, type Write } from './store';

export type Outcome = ApiError | { stored: Stored; missingPhotos: string[] };

export interface Pushed {
  /** One for each op, in order. */
  outcomes: Outcome[];
  /** The grower's revision on either side of these writes. */
  before: number;
  after: number;
}

export type Push = (grower: Pick<Grower, 'id' | 'revision'>, sent: readonly unknown[]) => Promise<Pushed>;

const referencesOf = ({ resource, id, record }: Op): Reference[] => [
  [resource, id],
  ...(record ? parentsOf(record) : []),
];

/** The one way in for `{resource, record}` ops, from a `PUT` or a batch: in order, in a fixed number of queries. */
export function createPush({ db, now }: Pick<Services, 'db' | 'now'>): Push {
  const schemas = writeSchemas(now);
  return async (grower, sent) => {
    const parsed = await parseOps(schemas, sent);
    const ops = parsed.filter((op): op is Op => !(op instanceof ApiError));
    if (ops.length === 0)
      return { outcomes: parsed as ApiError[], before: grower.revision, after: grower.revision };

    return db.transaction(async (tx) => {
      const before = await takeRevisions(tx, grower.id, ops.length);
      const known = await loadKnown(tx, grower.id, ops.flatMap(referencesOf));
      const receivedAt = now();
      const storedEntries = [...known.interventions.values()].filter((entry) => entry !== SOMEBODY_ELSES);
      const photoKeys = [...ops.map((op) => op.record), ...storedEntries].flatMap(photoKeysOf);
      const photos = await reservePhotoKeys(tx, grower.id, photoKeys, isoAt(receivedAt));
      const isNew = ({ resource, id }: Op): boolean => !known[resource].has(id);
      const adding = ops.filter(isNew).map(({ resource }) => resource);
      const takeRoom = await logbookRoom(tx, grower.id, { adding, revision: before + ops.length });

      const writes = new Map<string, Write>();
      let revision = before;
      const outcomes = parsed.map((op): Outcome => {
        if (op instanceof ApiError) return op;
        const stored = decide(op, known, photos.foreign, receivedAt);
        if (stored instanceof ApiError) return stored;
        const { resource, id } = op;
        const full = isNew(op) && takeRoom(resource);
        if (full) return full;
        if (stored !== known[resource].get(id)) {
          known[resource].set(id, stored);
          writes.set(resource + id, { resource, record: stored, revision: ++revision });
        }
        return { stored, missingPhotos: photoKeysOf(stored).filter((key) => photos.missing.has(key)) };
      });
      await settleSeenWork(tx, grower.id, [...writes.values()]);
      await storeWrites(tx, grower.id, [...writes.values()], isoAt(receivedAt));
      if (ops.some((op) => op.purged && op.resource === 'plots'))
        await purgeGrower(tx, grower.id, receivedAt);
      return { outcomes, before, after: before + ops.length };
    });
  };
}
