import { RESOURCES, type Records, type Resource } from '@farm/domain/logbook/resources';
import type { LogbookView } from '../logbook';
import { perResource, plotIdOf, type Row } from './rows';
import { patched } from './sortedRows';

const byId = <T extends { id: string }>(rows: readonly T[]): Map<string, T> =>
  new Map(rows.map((row) => [row.id, row]));

/** Keeps the lists that screens read, at a cost that follows what changed and not what is stored. */
export class LiveView {
  private readonly lists = perResource((): readonly Row[] => []);
  private readonly shown = perResource(() => new Map<string, Row>());
  /** Records whose plot is deleted or has yet to arrive. */
  private readonly hidden = perResource(() => new Set<string>());
  private readonly touched = perResource((): (readonly Row[])[] => []);
  private last: LogbookView | undefined;

  constructor(private readonly current: (resource: Resource, id: string) => Row | undefined) {}

  /** Notes that the records with these ids may have changed. */
  touch(resource: Resource, rows: readonly Row[]): void {
    if (rows.length > 0) this.touched[resource].push(rows);
  }

  catchUp(): void {
    for (const resource of RESOURCES) if (this.touched[resource].length > 0) this.update(resource);
  }

  snapshot(complete: boolean): LogbookView {
    this.catchUp();
    const { last } = this;
    const records = this.lists as unknown as Records;
    if (last?.complete === complete && RESOURCES.every((name) => last[name] === records[name])) return last;
    return (this.last = {
      ...records,
      plotsById: last?.plots === records.plots ? last.plotsById : byId(records.plots),
      cropsById: last?.crops === records.crops ? last.cropsById : byId(records.crops),
      complete,
    });
  }

  private update(resource: Resource): void {
    const shown = this.shown[resource];
    const removed: Row[] = [];
    const added: Row[] = [];
    for (const rows of this.touched[resource].splice(0)) {
      for (const { id } of rows) {
        const before = shown.get(id);
        const after = this.liveRow(resource, id);
        if (before === after) continue;
        if (before) removed.push(before);
        if (after) added.push(after);
        if (after) shown.set(id, after);
        else shown.delete(id);
      }
    }
    this.lists[resource] = patched(this.lists[resource], removed, added);
    if (resource === 'plots')
      this.touchChildren(new Set(removed.map(({ id }) => id).filter((id) => !shown.has(id))));
  }

  private liveRow(resource: Resource, id: string): Row | undefined {
    const row = this.current(resource, id);
    this.hidden[resource].delete(id);
    if (!row || row.deleted) return undefined;
    const plotId = plotIdOf(row);
    if (plotId === null || this.shown.plots.has(plotId)) return row;
    this.hidden[resource].add(id);
    return undefined;
  }

  private touchChildren(gonePlots: ReadonlySet<string | null>): void {
    for (const resource of RESOURCES) {
      const hiddenRows = [...this.hidden[resource]].flatMap((id) => this.current(resource, id) ?? []);
      this.touch(resource, hiddenRows);
      if (gonePlots.size === 0) continue;
      const orphans = this.lists[resource].filter((row) => gonePlots.has(plotIdOf(row)));
      this.touch(resource, orphans);
    }
  }
}
