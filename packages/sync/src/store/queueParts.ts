import { groupBy } from '@farm/domain/costs/sums';
import { HOUR_MS } from '@farm/domain/durations';
import { RESOURCES } from '@farm/domain/logbook/resources';
import type { PendingChange } from '../logbook';
import type { Clock } from '../ports';
import { freshName, type AccountStorage } from './accountStorage';
import { MAX_ROWS_PER_VALUE, packRows, splitToFit, unpackRows } from './packedRows';

const PART_PREFIX = 'queue/';
const SAVING_PREFIX = 'saving/';
const PARTS_PER_READ = 20;

export type Version = PendingChange & {
  place: number;
  /** The photos that this device added and has yet to upload. */
  newPhotos: readonly string[];
  /** Of the pending versions that this one replaced. The server may have stored one whose reply was lost. */
  earlierStamps?: readonly string[] | null;
};

/** One version of one record. It never changes: an edit or an answer makes another. */
export type Queued = Version & {
  /** The storage key of the part that holds it. */
  part: string;
  /** Names this version and no other. */
  key: string;
};

type Piece = { rows: readonly Version[]; text: string };

const filedIn = (part: string, version: Version): Queued => ({
  ...version,
  part,
  key: `${part} ${version.record.id}`,
});

const pack = (versions: readonly Version[]): unknown => ({
  records: packRows(versions.map(({ record }) => record)),
  versions: packRows(
    versions.map(({ resource, place, newPhotos, state, problem, earlierStamps = null }) => ({
      resource,
      place,
      newPhotos,
      state,
      problem,
      earlierStamps,
    })),
  ),
});

// Records were validated when they were saved, so only what the queue relies on is checked.
const isSound = ({ resource, record, place, newPhotos }: Version): boolean =>
  RESOURCES.includes(resource) && !!record.id && !!record.updatedAt && place >= 0 && Array.isArray(newPhotos);

function unpack(part: string, text: string): Queued[] | 'damaged' {
  try {
    const value = JSON.parse(text);
    // Format 1 stored each version plainly, under a key of its own.
    const versions: Version[] = value.record ? [value] : unpackRows(value.versions);
    if (value.records)
      unpackRows<Version['record']>(value.records).forEach((record, at) => (versions[at]!.record = record));
    return versions.every(isSound) ? versions.map((version) => filedIn(part, version)) : 'damaged';
  } catch {
    return 'damaged';
  }
}

function* piecesOf(versions: Iterable<Version>): Generator<Piece, undefined> {
  const gathered: Version[] = [];
  for (const version of versions)
    if (gathered.push(version) === MAX_ROWS_PER_VALUE) yield* splitToFit(gathered.splice(0), pack);
  yield* splitToFit(gathered, pack);
}

/**
 * The queue in storage. A save writes the parts `queue/<save>.0`, `queue/<save>.1` and so on. If it needs more than
 * one, none of them counts until the key `saving/<save>` is gone, so a kill leaves all of a save or none.
 */
export class QueueParts {
  /** The parts written so far, by the `saving/` key that voids them. */
  private unfinished = new Map<string, string[]>();

  constructor(
    private readonly storage: AccountStorage,
    private readonly clock: Clock,
  ) {}

  /** The parts of finished saves, among an account's keys. */
  among(keys: readonly string[]): Set<string> {
    this.unfinished = new Map(keys.filter((key) => key.startsWith(SAVING_PREFIX)).map((key) => [key, []]));
    const finished: string[] = [];
    for (const part of keys.filter((key) => key.startsWith(PART_PREFIX))) {
      const [save] = part.slice(PART_PREFIX.length).split('.');
      (this.unfinished.get(SAVING_PREFIX + save) ?? finished).push(part);
    }
    return new Set(finished);
  }

  async read(parts: readonly string[]): Promise<(Queued[] | 'damaged')[]> {
    const found: (Queued[] | 'damaged')[] = [];
    while (found.length < parts.length) {
      const some = parts.slice(found.length, found.length + PARTS_PER_READ);
      const texts = await this.storage.readMany(some);
      found.push(...texts.map((text, at) => (text === null ? [] : unpack(some[at]!, text))));
    }
    return found;
  }

  /** Draws the versions a part at a time, so that the screen can answer between the writes. */
  async add(versions: Iterable<Version>): Promise<Queued[]> {
    const save = freshName();
    const pieces = piecesOf(versions);
    let [piece, next] = [pieces.next().value, pieces.next().value];
    const saving = next ? [SAVING_PREFIX + save] : [];
    const written = new Map<string, Queued[]>();
    try {
      for (const key of saving) await this.storage.write(key, String(this.clock.now()));
      for (; piece; [piece, next] = [next, pieces.next().value]) {
        const part = `${PART_PREFIX}${save}.${written.size}`;
        await this.storage.write(part, piece.text);
        written.set(
          part,
          piece.rows.map((version) => filedIn(part, version)),
        );
      }
      await this.storage.remove(saving);
    } catch (error) {
      await this.abandon([...written.keys()], saving).catch(() => undefined);
      throw error;
    }
    return [...written.values()].flat();
  }

  /** Each part is read afresh, so that nothing comes back which another browser tab has taken out of it. */
  async amend(changes: readonly Queued[], action: 'rewrite' | 'remove'): Promise<void> {
    for (const [part, amended] of groupBy(changes, (change) => change.part)) {
      const [stored] = await this.read([part]);
      if (!Array.isArray(stored)) continue;
      const byKey = new Map(amended.map((change) => [change.key, action === 'rewrite' ? [change] : []]));
      const kept = stored.flatMap((change) => byKey.get(change.key) ?? change);
      if (kept.length === 0) await this.storage.remove([part]);
      else await this.storage.write(part, JSON.stringify(pack(kept)));
    }
  }

  /** Removes what killed saves have left. A recent one may be another browser tab's, and still under way. */
  async sweep(): Promise<void> {
    for (const [key, parts] of this.unfinished) {
      const startedAt = await this.storage.read(key);
      if (startedAt !== null && Math.abs(this.clock.now() - Number(startedAt)) > HOUR_MS)
        await this.abandon(parts, [key]);
    }
  }

  private async abandon(parts: string[], saving: string[]): Promise<void> {
    await this.storage.remove(parts);
    await this.storage.remove(saving);
  }
}
