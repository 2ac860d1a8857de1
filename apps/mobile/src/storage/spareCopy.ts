import type { KeyValueStorage } from '@farm/sync';
import pLimit from 'p-limit';

interface Store extends KeyValueStorage {
  multiSet(pairs: [string, string][]): Promise<void>;
}

/** Only the main store holds this key, so it goes when that store is lost. */
const INTACT = 'intact';

/** Caches, and the logbook's synced pages with their list. Whatever else is stored gets a spare. */
const SERVER_HOLDS = /\|cache\||\/page\/[^/]*$|\/manifest$/;
const needsSpare = (key: string): boolean => key !== INTACT && !SERVER_HOLDS.test(key);

async function copy(keys: string[], from: Store, to: Store): Promise<void> {
  if (keys.length === 0) return;
  const pairs = await from.multiGet(keys);
  await to.multiSet(pairs.filter((pair): pair is [string, string] => pair[1] !== null));
}

/** Refills a main store that was lost, and catches the spare up with writes that it missed. */
async function reconcile(main: Store, spare: Store): Promise<void> {
  const [held, spared] = [new Set(await main.getAllKeys()), new Set(await spare.getAllKeys())];
  const onlySpared = [...spared].filter((key) => !held.has(key));
  if (!held.has(INTACT)) {
    await copy(onlySpared, spare, main);
    await main.setItem(INTACT, 'yes');
  } else if (onlySpared.length > 0) await spare.multiRemove(onlySpared);
  const unspared = [...held].filter((key) => needsSpare(key) && !spared.has(key));
  await copy(unspared, main, spare);
}

/** Reads from `main`, and writes what no server can send again to `spare` too. A failing spare stops nothing. */
export function withSpareCopy(main: Store, spare: Store): KeyValueStorage {
  const inTurn = pLimit(1);
  const ignore = (): void => undefined;
  void inTurn(reconcile, main, spare).catch(ignore);

  const multiRemove = (keys: string[]): Promise<void> =>
    inTurn(async () => {
      const spared = keys.filter(needsSpare);
      if (spared.length > 0) await spare.multiRemove(spared).catch(ignore);
      await main.multiRemove(keys);
    });
  return {
    getItem: (key) => inTurn(() => main.getItem(key)),
    getAllKeys: () => inTurn(() => main.getAllKeys()),
    multiGet: (keys) => inTurn(() => main.multiGet(keys)),
    setItem: (key, value) =>
      inTurn(async () => {
        await main.setItem(key, value);
        if (needsSpare(key)) await spare.setItem(key, value).catch(ignore);
      }),
    removeItem: (key) => multiRemove([key]),
    multiRemove,
  };
}
