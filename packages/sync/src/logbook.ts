import type { Crop, Plot } from '@farm/domain/logbook/records';
import type { RecordOf, Records, Resource, Unstamped } from '@farm/domain/logbook/resources';

export type SyncState = 'local' | 'synced' | 'failed';

export type Edit = {
  [R in Resource]: {
    resource: R;
    record: Unstamped<R>;
    /**
     * The version that the form was filled from, which a pull may since have replaced. By default the one held.
     * With no lineage, whoever wrote the held version is told that it was replaced.
     */
    basedOn?: { lineage?: string | null };
  };
}[Resource];

export type StoredChange = { [R in Resource]: { resource: R; record: RecordOf[R] } }[Resource];

export interface Target {
  resource: Resource;
  record: { id: string };
}

/** What one save deleted: a record, a job's entries, a whole import. Never empty, and in no order. */
export type Deletion = readonly StoredChange[];

/** Told now and then how many of the records have been dealt with. */
export type OnProgress = (done: number) => void;

export type PendingChange = StoredChange & {
  state: Exclude<SyncState, 'synced'>;
  /** Why it failed or waits. `message` is the server's own, when it gave one. */
  problem: { code: 'refused' | 'server_error' | 'parent_missing'; message: string | null } | null;
};

/** This phone's edit that lost to a later one. Saving it again puts it back. */
export type ReplacedChange = StoredChange & {
  /** The record was deleted for good, so the edit can only come back under a new id. */
  purged?: boolean;
  /** Of a purged record, whose plot may be gone too. */
  plotName?: string;
};

/** Work on a plot or crop that was deleted without having seen it. */
export interface StrandedWork {
  /** The plot's or crop's. */
  id: string;
  /** A deleted plot hides its work. A deleted crop's stays, and counts for no crop. A purged plot cannot come back. */
  kind: 'plot' | 'crop' | 'purged_plot';
  /** The plot's name or the crop's species. */
  name: string | null;
  deletedHere: boolean;
  work: readonly StoredChange[];
}

export interface PendingPhoto {
  key: string;
  state: Exclude<SyncState, 'synced'>;
  message: string | null;
}

export interface SyncStatus {
  activity:
    | 'idle'
    | 'syncing'
    | 'offline'
    | 'waiting'
    | 'needs_sign_in'
    | 'account_deleted'
    | 'storage_full'
    | 'broken';
  /** What was thrown, while the activity is `broken`. */
  fault: string | null;
  lastSyncedAt: number | null;
  /** By record id, in queue order. A record that is not here is synced. */
  pending: ReadonlyMap<string, PendingChange>;
  /** How many of them have failed. */
  failed: number;
  replaced: readonly ReplacedChange[];
  stranded: readonly StrandedWork[];
  photos: readonly PendingPhoto[];
  /** How many records are kept out of the view, because they hold a value that only a later release knows. */
  needsUpdate: number;
  /** How many of the queue's stored parts are damaged. They are left where they are. */
  unreadable?: number;
}

/** What screens read. Each list and map keeps its identity until its contents change. */
export interface LogbookView extends Records {
  plotsById: ReadonlyMap<string, Plot>;
  cropsById: ReadonlyMap<string, Crop>;
  /** The plots, crops and entries that a restore would bring back into view, latest deletion first. */
  deleted: readonly Deletion[];
  /** False while older entries are still being read from storage or pulled for the first time. */
  complete: boolean;
}

/** One account's records on this device. */
export interface Logbook {
  view(): LogbookView;
  status(): SyncStatus;
  /** The listener runs after the view or the status has changed. */
  subscribe(listener: () => void): () => void;
  /** A record by id, even a deleted one. */
  find<R extends Resource>(resource: R, id: string): RecordOf[R] | undefined;
  /** Whether the record was deleted for good, so that its id cannot be used again. */
  isPurged(resource: Resource, id: string): boolean;
  /** The time by the server's clock, as far as this device knows it. */
  now(): number;
  /** Resolves once the edits are on disk and in the view. If it rejects or the app is killed first, none is saved. */
  save(...edits: Edit[]): Promise<void>;
  /** The same for any number of edits. */
  saveAll(edits: readonly Edit[], onProgress?: OnProgress): Promise<void>;
  /** Deletes or restores the versions now held, whatever a screen last saw of them. Rejects as `save` does. */
  setDeleted(targets: readonly Target[], deleted: boolean, onProgress?: OnProgress): Promise<void>;
  /** Pushes and pulls, retrying what failed on the server's side. Never rejects: see `status`. */
  sync(): Promise<void>;
  /** Sends a failed change again, or a failed photo, given its key. */
  retry(id: string): Promise<void>;
  /**
   * Gives up a change that failed or waits for its parent; the synced version, if any, shows again. Given a photo's
   * key, it gives up the upload and takes the photo off its entries.
   */
  discard(id: string): Promise<void>;
  /** Accepts the other device's version of a replaced edit. */
  dismissReplaced(id: string): Promise<void>;
  /** Puts the work stranded on one plot on another. It loses its links to crops that were never there. */
  moveStranded(id: string, toPlotId: string): Promise<void>;
  /** Lets stranded work go with its plot, or stay without its crop. */
  dismissStranded(id: string): Promise<void>;
  /** Stops all work; the records stay in storage. */
  close(): Promise<void>;
}
