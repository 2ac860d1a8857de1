import type { Crop, Plot } from '@farm/domain/logbook/records';
import type { RecordOf, Records, Resource } from '@farm/domain/logbook/resources';

export type SyncState = 'local' | 'synced' | 'failed';

/** A record as a form hands it in: the store stamps it. */
export type Edit = {
  [R in Resource]: {
    resource: R;
    record: Omit<RecordOf[R], 'updatedAt' | 'deleted' | 'lineage'> & { deleted?: boolean };
    /** The version that the form was filled from, which a pull may since have replaced. By default the one held. */
    basedOn?: Pick<RecordOf[R], 'lineage'>;
  };
}[Resource];

export type StoredChange = { [R in Resource]: { resource: R; record: RecordOf[R] } }[Resource];

export type PendingChange = StoredChange & {
  state: Exclude<SyncState, 'synced'>;
  /** Why it failed or waits. `message` is the server's own, when it gave one. */
  problem: { code: 'refused' | 'server_error' | 'parent_missing'; message: string | null } | null;
};

/** This phone's edit that lost to a later one. Saving it again puts it back. */
export type ReplacedChange = StoredChange & {
  /** The record was deleted for good, so the edit can only come back under a new id. */
  purged?: boolean;
};

export interface PendingPhoto {
  key: string;
  state: Exclude<SyncState, 'synced'>;
  message: string | null;
}

export interface SyncStatus {
  activity: 'idle' | 'syncing' | 'offline' | 'waiting' | 'needs_sign_in' | 'account_deleted' | 'storage_full';
  lastSyncedAt: number | null;
  /** By record id, in queue order. A record that is not here is synced. */
  pending: ReadonlyMap<string, PendingChange>;
  replaced: readonly ReplacedChange[];
  photos: readonly PendingPhoto[];
  /** How many queued changes storage has damaged. They are left where they are. */
  unreadable?: number;
}

/** What screens read. Each list and map keeps its identity until its contents change. */
export interface LogbookView extends Records {
  plotsById: ReadonlyMap<string, Plot>;
  cropsById: ReadonlyMap<string, Crop>;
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
  /** Resolves once the edits are on disk and in the view, and rejects if they could not be written. */
  save(...edits: Edit[]): Promise<void>;
  /** Pushes and pulls, retrying what failed on the server's side. Never rejects: see `status`. */
  sync(): Promise<void>;
  /** Sends a failed change again, or a failed photo, given its key. */
  retry(id: string): Promise<void>;
  /** Gives up a change that failed or waits for its parent; the synced version, if any, shows again. */
  discard(id: string): Promise<void>;
  /** Accepts the other device's version of a replaced edit. */
  dismissReplaced(id: string): Promise<void>;
  /** Stops all work; the records stay in storage. */
  close(): Promise<void>;
}
