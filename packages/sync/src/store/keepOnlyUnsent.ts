import { systemClock, type LogbookOptions } from '../ports';
import { AccountStorage } from './accountStorage';
import { MANIFEST_KEY, readManifest, type Manifest } from './manifest';
import { PAGE_PREFIX } from './pages';
import { photoKeysOf } from './rows';
import { CLOCK_KEY } from './serverClock';
import { Unsent } from './unsent';

/**
 * Removes one account's synced records, and keeps its queue, notices and uploads. Close its logbook first. Resolves
 * with the photos whose files must stay. While a server that has lost writes is still owed the records, all stays.
 */
export async function keepOnlyUnsent(
  options: Pick<LogbookOptions, 'storage' | 'namespace' | 'freeSpace'>,
): Promise<ReadonlySet<string> | 'all'> {
  const storage = new AccountStorage(options);
  await storage.checkFormat();
  const { epoch, serverReset } = readManifest(await storage.read(MANIFEST_KEY));
  if (serverReset) return 'all';

  const unsent = new Unsent(storage, systemClock, () => undefined);
  const keys = await unsent.refresh();
  const changes = [...unsent.queue.inOrder(), ...unsent.replaced.list()];
  const uploads = unsent.uploads.list().map(({ key }) => key);
  const isAllSent = changes.length + uploads.length + unsent.queue.unreadable === 0;

  // Pages go first, which makes room. A manifest that a kill leaves without them is simply pulled again.
  await storage.remove(keys.filter((key) => key.startsWith(PAGE_PREFIX) || key === CLOCK_KEY));
  // The epoch names the account, so that a new one under the same address is never sent this one's changes.
  const emptied: Manifest = { ...readManifest(null), epoch };
  await (isAllSent ? storage.remove([MANIFEST_KEY]) : storage.write(MANIFEST_KEY, JSON.stringify(emptied)));
  return new Set([...uploads, ...changes.flatMap(({ record }) => photoKeysOf(record))]);
}
