import type { LogbookView, SyncStatus } from './logbook';

interface Snapshot {
  view: LogbookView;
  status: SyncStatus;
}

function keepingIdentity(last: SyncStatus, next: SyncStatus): SyncStatus {
  const fields = Object.keys(next) as (keyof SyncStatus)[];
  return fields.every((field) => next[field] === last[field]) ? last : next;
}

/** What screens see. It changes only when published, so they never see a step half done. */
export class Snapshots {
  current: Snapshot;
  private readonly listeners = new Set<() => void>();

  constructor(private readonly read: () => Snapshot) {
    this.current = read();
  }

  subscribe(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  publish(): void {
    const last = this.current;
    const { view, status } = this.read();
    this.current = { view, status: keepingIdentity(last.status, status) };
    if (view === last.view && this.current.status === last.status) return;
    for (const listener of [...this.listeners]) listener();
  }
}
