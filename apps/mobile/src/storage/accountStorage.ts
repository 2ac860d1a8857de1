import { SERVER_URL } from '@/config/server';
import { storage } from './storage';

const CACHE_MARK = '|cache|';

/** Everything an account keeps on this device starts with this, so it outlives a server that forgot the profile. */
export function accountPrefix(email: string): string {
  return `${SERVER_URL}|${email}|`;
}

const cachePrefix = (email: string): string => `${SERVER_URL}|${email}${CACHE_MARK}`;

export interface Shelf {
  read<Value>(name: string): Promise<Value | undefined>;
  write(name: string, value: unknown): Promise<void>;
  remove(name: string): Promise<void>;
  names(): Promise<string[]>;
}

async function removeKeys(matches: (key: string) => boolean): Promise<void> {
  await storage.multiRemove((await storage.getAllKeys()).filter(matches));
}

function shelf(prefix: string): Shelf {
  return {
    read: async (name) => {
      const stored = await storage.getItem(prefix + name);
      return stored === null ? undefined : JSON.parse(stored);
    },
    write: (name, value) => storage.setItem(prefix + name, JSON.stringify(value)),
    remove: (name) => storage.removeItem(prefix + name),
    names: async () =>
      (await storage.getAllKeys())
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
  };
}

/** Drafts, settings and the outbox: kept until the account is deleted. */
export function keptShelf(email: string): Shelf {
  return shelf(`${accountPrefix(email)}kept|v1|`);
}

/** Copies of what the server sent: dropped when space runs out, and never worth an error. */
export function cacheShelf(email: string): Shelf {
  const cache = shelf(`${cachePrefix(email)}v2|`);
  return {
    ...cache,
    read: <Value>(name: string) => cache.read<Value>(name).catch(() => undefined),
    write: (name, value) => cache.write(name, value).catch(() => undefined),
  };
}

/** Every account's, to make room. */
export function dropCaches(): Promise<void> {
  return removeKeys((key) => key.includes(CACHE_MARK));
}

export function dropAccountCaches(email: string): Promise<void> {
  return removeKeys((key) => key.startsWith(cachePrefix(email)));
}

/** What earlier releases cached, in shapes that nothing reads now. */
export function dropOutdatedCaches(): Promise<void> {
  return removeKeys((key) => key.includes(`${CACHE_MARK}v1|`));
}

export function wipeAccountStorage(email: string): Promise<void> {
  return removeKeys((key) => key.startsWith(accountPrefix(email)));
}
