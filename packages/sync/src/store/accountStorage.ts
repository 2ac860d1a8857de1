import { LogbookClosedError, NewerStoreError, StorageFullError } from '../errors';
import type { KeyValueStorage, LogbookOptions } from '../ports';

const FORMAT = 2;
const FORMAT_KEY = 'format';
const DEVICE_KEY = 'device';
const DEVICE_NAME = /^\w{6}$/;

// Encoding keeps one account's prefix from being the start of another's.
const prefixOf = (namespace: string): string => `logbook/${encodeURIComponent(namespace)}/`;

/** Removes one account's records and queue. Close its logbook first. */
export async function wipeLogbook(storage: KeyValueStorage, namespace: string): Promise<void> {
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(prefixOf(namespace)));
  if (keys.length > 0) await storage.multiRemove(keys);
}

/** A name that no other write, from this browser tab or another, will use. */
export const freshName = (): string => Math.random().toString(36).slice(2);

export function parseJson(text: string | null | undefined): unknown {
  try {
    return text ? JSON.parse(text) : undefined;
  } catch {
    return undefined;
  }
}

/** One account's corner of the device's storage. */
export class AccountStorage {
  private readonly prefix: string;
  private readonly writes = new Set<Promise<void>>();
  private closed = false;

  constructor(private readonly options: Pick<LogbookOptions, 'storage' | 'namespace' | 'freeSpace'>) {
    this.prefix = prefixOf(options.namespace);
  }

  async checkFormat(): Promise<void> {
    const found = await this.read(FORMAT_KEY);
    if (Number(found) > FORMAT) throw new NewerStoreError(`The store has format ${found}, not ${FORMAT}.`);
    // A full disk must not keep the logbook shut; no mark reads as the first format.
    if (Number(found) !== FORMAT) await this.write(FORMAT_KEY, String(FORMAT)).catch(() => undefined);
  }

  /** What this device is called in lineages. On a full disk the name lasts until the app closes. */
  async deviceName(): Promise<string> {
    const found = await this.read(DEVICE_KEY);
    if (found && DEVICE_NAME.test(found)) return found;
    const name = freshName().slice(0, 6);
    await this.write(DEVICE_KEY, name).catch(() => undefined);
    return name;
  }

  async keys(): Promise<string[]> {
    const all = await this.options.storage.getAllKeys();
    return all.filter((key) => key.startsWith(this.prefix)).map((key) => key.slice(this.prefix.length));
  }

  read(key: string): Promise<string | null> {
    return this.options.storage.getItem(this.prefix + key);
  }

  async readMany(keys: readonly string[]): Promise<(string | null)[]> {
    if (keys.length === 0) return [];
    const found = new Map(await this.options.storage.multiGet(keys.map((key) => this.prefix + key)));
    return keys.map((key) => found.get(this.prefix + key) ?? null);
  }

  async write(key: string, text: string): Promise<void> {
    const attempt = (): Promise<void> =>
      this.track(() => this.options.storage.setItem(this.prefix + key, text));
    try {
      await attempt();
    } catch (error) {
      if (this.closed) throw error;
      await this.options
        .freeSpace()
        .then(attempt)
        .catch((cause: unknown) => {
          throw new StorageFullError('The device could not store the logbook.', { cause });
        });
    }
  }

  async remove(keys: readonly string[]): Promise<void> {
    if (keys.length === 0) return;
    await this.track(() => this.options.storage.multiRemove(keys.map((key) => this.prefix + key)));
  }

  /** Once this resolves nothing more is written, so the account can be wiped or opened again. */
  async close(): Promise<void> {
    this.closed = true;
    await Promise.allSettled([...this.writes]);
  }

  private async track(start: () => Promise<void>): Promise<void> {
    if (this.closed) throw new LogbookClosedError('The logbook is closed.');
    const write = start();
    this.writes.add(write);
    await write.finally(() => this.writes.delete(write));
  }
}
