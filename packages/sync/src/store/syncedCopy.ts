import { RESOURCES, type Resource } from '@farm/domain/logbook/resources';
import type { AccountStorage } from './accountStorage';
import { MANIFEST_KEY, readManifest, type Manifest, type Progress } from './manifest';
import { PAGE_PREFIX, readPage, repage, type Page, type PageRef } from './pages';
import { perResource, supersedes, type Row } from './rows';

const FIRST_ENTRY_PAGES = 2;
// Few enough that a save made meanwhile does not wait long between its steps.
const PAGES_PER_TURN = 2;

/** Another browser tab committed first. Nothing was changed: read its work, then start over. */
export class StaleCopyError extends Error {}

export type RowsByResource = Partial<Record<Resource, readonly Row[]>>;
export type OnRows = (resource: Resource, rows: readonly Row[]) => void;

/**
 * The server's records as this device last saw them, in sorted pages. A commit writes new pages, then the
 * manifest that names them, then removes the old ones, so a kill leaves all of it or none.
 */
export class SyncedCopy {
  progress: Progress = readManifest(null);
  private manifestText: string | null = null;
  private pages = perResource((): Page[] => []);
  private readonly byId = perResource(() => new Map<string, Row>());
  private unread: PageRef[] = [];

  constructor(
    private readonly storage: AccountStorage,
    private readonly onRows: OnRows,
  ) {}

  get isLoaded(): boolean {
    return this.unread.length === 0;
  }

  get isEmpty(): boolean {
    return RESOURCES.every((resource) => this.byId[resource].size === 0);
  }

  get(resource: Resource, id: string): Row | undefined {
    return this.byId[resource].get(id);
  }

  rows(resource: Resource): Row[] {
    return [...this.byId[resource].values()];
  }

  /** Reads everything but the older entries, which `loadMore` brings. */
  async open(): Promise<void> {
    this.manifestText = await this.storage.read(MANIFEST_KEY);
    const { pages, ...progress } = readManifest(this.manifestText);
    this.progress = progress;
    this.unread = pages.interventions.slice(FIRST_ENTRY_PAGES);
    const first = { ...pages, interventions: pages.interventions.slice(0, FIRST_ENTRY_PAGES) };
    await Promise.all(RESOURCES.map((resource) => this.append(resource, first[resource])));
  }

  async loadMore(): Promise<void> {
    await this.append('interventions', this.unread.slice(0, PAGES_PER_TURN));
    this.unread = this.unread.slice(PAGES_PER_TURN);
  }

  /** Takes in what another browser tab has committed. */
  async refresh(): Promise<void> {
    const text = await this.storage.read(MANIFEST_KEY);
    if (text === this.manifestText) return;
    const { pages, ...progress } = readManifest(text);
    const next = { ...this.pages };
    let damaged = false;
    for (const resource of RESOURCES) {
      const known = new Map(this.pages[resource].map((page) => [page.ref[0], page]));
      const fresh = await this.read(pages[resource].filter(([key]) => !known.has(key)));
      for (const page of fresh) known.set(page.ref[0], page);
      next[resource] = pages[resource].flatMap(([key]) => known.get(key) ?? []);
      damaged ||= next[resource].length < pages[resource].length;
    }
    for (const resource of RESOURCES) {
      const rowsOnlyIn = (these: Page[], those: Page[]): Row[] =>
        these.filter((page) => !those.includes(page)).flatMap((page) => page.rows);
      const [before, after] = [this.pages[resource], next[resource]];
      this.index(resource, rowsOnlyIn(before, after), rowsOnlyIn(after, before));
    }
    this.pages = next;
    this.manifestText = text;
    this.progress = progress;
    if (damaged) this.pullAgain();
  }

  /** Stores the rows that are newer than those held, and the progress, in one step. */
  async commit(incoming: RowsByResource, progress: Partial<Progress> = {}): Promise<void> {
    const next = { ...this.progress, ...progress };
    const texts = new Map<string, string>();
    const edits = perResource((resource) => {
      const added = (incoming[resource] ?? []).filter((row) => supersedes(row, this.get(resource, row.id)));
      const removed: Row[] = [];
      for (const row of added) {
        const held = this.get(resource, row.id);
        if (held) removed.push(held);
        if (row.updatedAt > (next.latestStamp ?? '')) next.latestStamp = row.updatedAt;
      }
      return { added, removed, pages: repage(this.pages[resource], removed, added, texts) };
    });
    const pages = perResource((resource) => edits[resource].pages);
    const manifest: Manifest = { ...next, pages: perResource((name) => pages[name].map(({ ref }) => ref)) };
    const text = JSON.stringify(manifest);
    if (text === this.manifestText) return;

    await this.write(texts, text);
    const before = this.pageKeys();
    this.pages = pages;
    this.manifestText = text;
    this.progress = next;
    for (const resource of RESOURCES) this.index(resource, [], edits[resource].added);
    const kept = new Set(this.pageKeys());
    await this.storage.remove(before.filter((key) => !kept.has(key)));
  }

  /** Removes the pages that a kill left outside the manifest. One that could not be read may yet be readable. */
  async sweep(keys: readonly string[]): Promise<void> {
    if (keys.length === 0) return;
    const { pages } = readManifest(this.manifestText);
    const named = new Set(RESOURCES.flatMap((resource) => pages[resource].map(([key]) => key)));
    await this.storage.remove(keys.filter((key) => key.startsWith(PAGE_PREFIX) && !named.has(key)));
  }

  private async write(pageTexts: Map<string, string>, manifestText: string): Promise<void> {
    try {
      for (const [key, text] of pageTexts) await this.storage.write(key, text);
      if ((await this.storage.read(MANIFEST_KEY)) !== this.manifestText) throw new StaleCopyError();
      await this.storage.write(MANIFEST_KEY, manifestText);
    } catch (error) {
      await this.storage.remove([...pageTexts.keys()]);
      throw error;
    }
  }

  private pageKeys(): string[] {
    return RESOURCES.flatMap((resource) => this.pages[resource].map(({ ref }) => ref[0]));
  }

  private async read(refs: PageRef[]): Promise<Page[]> {
    const texts = await this.storage
      .readMany(refs.map(([key]) => key))
      // One value that cannot be read fails the whole call, and should cost only its own page.
      .catch(() => Promise.all(refs.map(([key]) => this.storage.read(key).catch(() => null))));
    return refs.flatMap((ref, at) => readPage(ref, texts[at] ?? null) ?? []);
  }

  private async append(resource: Resource, refs: PageRef[]): Promise<void> {
    const pages = await this.read(refs);
    if (pages.length < refs.length) this.pullAgain();
    this.pages[resource].push(...pages);
    for (const page of pages) this.index(resource, [], page.rows);
  }

  private pullAgain(): void {
    this.progress = { ...this.progress, cursor: null, whole: false };
  }

  private index(resource: Resource, removed: readonly Row[], added: readonly Row[]): void {
    const byId = this.byId[resource];
    for (const row of removed) byId.delete(row.id);
    for (const row of added) byId.set(row.id, row);
    this.onRows(resource, removed);
    this.onRows(resource, added);
  }
}
