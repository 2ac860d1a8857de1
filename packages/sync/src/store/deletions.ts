import { groupBy } from '@farm/domain/costs/sums';
import type { LogbookRecord, Resource } from '@farm/domain/logbook/resources';
import { seenBy, type ParentResource } from '@farm/domain/logbook/seenWork';
import type { Deletion, StoredChange } from '../logbook';
import { editBehind } from './lineage';
import { cropIdsOf, isParent, plotIdOf, WORK_RESOURCES } from './rows';

const RESTORABLE: readonly Resource[] = ['plots', 'crops', 'interventions'];

type Parent = Extract<StoredChange, { resource: ParentResource }>;

/** A live record that the deletion of its plot or crop had not seen. */
export interface UnseenWork {
  parent: Parent;
  work: StoredChange;
}

function latestFirst(byEdit: ReadonlyMap<string, Deletion>): Deletion[] {
  const stampOf = (deletion: Deletion): string =>
    deletion.reduce((latest, { record }) => (record.updatedAt > latest ? record.updatedAt : latest), '');
  const byStamp = new Map([...byEdit].map(([edit, deletion]) => [stampOf(deletion) + edit, deletion]));
  return [...byStamp.keys()]
    .sort()
    .reverse()
    .map((stamp) => byStamp.get(stamp)!);
}

/** Each deletion without the records that would stay hidden, because their plot was deleted apart from them. */
export function restorable(
  deletions: readonly Deletion[],
  isOnLivePlot: (record: LogbookRecord) => boolean,
): Deletion[] {
  return deletions
    .map((deletion) => {
      if (deletion.every(({ record }) => isOnLivePlot(record))) return deletion;
      const plotIds = new Set<string | null>(
        deletion.filter(({ resource }) => resource === 'plots').map(({ record }) => record.id),
      );
      return deletion.filter(({ record }) => plotIds.has(plotIdOf(record)) || isOnLivePlot(record));
    })
    .filter(({ length }) => length > 0);
}

/** Follows the deleted records, and the work that they left stranded, as rows change. */
export class Deletions {
  private readonly deleted = new Map<string, StoredChange & { edit: string }>();
  private readonly parents = new Map<string, { parent: Parent; saw(work: LogbookRecord): boolean }>();
  private readonly unseen = new Map<string, UnseenWork[]>();
  private listedDeleted: readonly Deletion[] | undefined;
  private listedUnseen: readonly UnseenWork[] | undefined;
  private haveParentsChanged = false;

  constructor(private readonly records: (resource: Resource) => LogbookRecord[]) {}

  /** Takes in the version now held under an id. */
  note(resource: Resource, id: string, record: LogbookRecord | undefined): void {
    const deleted = record?.deleted && RESTORABLE.includes(resource) ? record : undefined;
    if (deleted !== this.deleted.get(id)?.record) this.noteDeleted(resource, id, deleted);
    if (this.parents.size > 0 && !this.haveParentsChanged) this.noteWork(resource, id, record);
  }

  /** The same list until it changes. */
  all(): readonly Deletion[] {
    return (this.listedDeleted ??= latestFirst(groupBy(this.deleted.values(), ({ edit }) => edit)));
  }

  /** The same list until it changes. */
  unseenWork(): readonly UnseenWork[] {
    if (this.haveParentsChanged) {
      this.haveParentsChanged = false;
      if (this.unseen.size > 0) this.listedUnseen = undefined;
      this.unseen.clear();
      for (const resource of this.parents.size > 0 ? WORK_RESOURCES : [])
        for (const record of this.records(resource)) this.noteWork(resource, record.id, record);
    }
    return (this.listedUnseen ??= [...this.unseen.values()].flat());
  }

  private noteDeleted(resource: Resource, id: string, record: LogbookRecord | undefined): void {
    const change = record && ({ resource, record } as StoredChange);
    if (change) this.deleted.set(id, { ...change, edit: editBehind(change.record) ?? id });
    else this.deleted.delete(id);
    this.listedDeleted = undefined;
    if (!isParent(resource)) return;
    if (change) this.parents.set(id, { parent: change as Parent, saw: seenBy(resource, change.record) });
    else this.parents.delete(id);
    this.haveParentsChanged = true;
  }

  private noteWork(resource: Resource, id: string, record: LogbookRecord | undefined): void {
    if (this.unseen.delete(id)) this.listedUnseen = undefined;
    if (!record || record.deleted) return;
    const plotId = plotIdOf(record);
    // Its crops matter only once its plot is back.
    for (const parentId of plotId && this.parents.has(plotId) ? [plotId] : cropIdsOf(record)) {
      const deletion = this.parents.get(parentId);
      if (!deletion || deletion.saw(record)) continue;
      const work = { resource, record } as StoredChange;
      this.unseen.set(id, [...(this.unseen.get(id) ?? []), { parent: deletion.parent, work }]);
      this.listedUnseen = undefined;
    }
  }
}
