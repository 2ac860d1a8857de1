import { memoryStore } from '../../test/memoryStore';
import { withSpareCopy } from './spareCopy';

const contents = async (storage) => {
  const keys = (await storage.getAllKeys()).filter((key) => key !== 'intact');
  return Object.fromEntries(await storage.multiGet(keys));
};
const fail = () => Promise.reject(new Error('Disk I/O error'));
let main, spare;
const start = () => withSpareCopy(main, spare);

beforeEach(() => void ([main, spare] = [memoryStore(), memoryStore()]));

test('a lost store gets back the last of what was written, and nothing that was removed or can be fetched', async () => {
  const storage = start();
  await Promise.all([
    storage.setItem('drafts', 'first'),
    storage.setItem('drafts', 'second'),
    storage.setItem('sent', 'entry'),
    storage.removeItem('sent'),
    ...['a|cache|feed', 'logbook/a/page/1', 'logbook/a/manifest'].map((key) => storage.setItem(key, 'copy')),
  ]);
  await main.clear();
  expect(await contents(start())).toEqual({ drafts: 'second' });
});

test('what was stored before there was a spare opens whole, and is protected from then on', async () => {
  await main.multiSet([
    ['queued', 'entry'],
    ['logbook/a/page/1', 'rows'],
  ]);
  expect(await contents(start())).toEqual({ queued: 'entry', 'logbook/a/page/1': 'rows' });
  await main.clear();
  expect(await contents(start())).toEqual({ queued: 'entry' });
});

test('a store lost while the app runs is refilled at the next start, beside what was saved since', async () => {
  const storage = start();
  await storage.setItem('before', 'entry');
  await main.clear();
  await storage.setItem('after', 'entry');
  expect(await contents(start())).toEqual({ before: 'entry', after: 'entry' });
});

test('a failing spare stops nothing, and catches up at the next start', async () => {
  await start().setItem('sent', 'entry');
  const storage = withSpareCopy(main, { ...spare, getAllKeys: fail, setItem: fail, multiRemove: fail });
  await storage.setItem('queued', 'entry');
  await storage.removeItem('sent');
  expect(await contents(start())).toEqual({ queued: 'entry' });
  expect(await contents(spare)).toEqual({ queued: 'entry' });
});

test('a refill that fails leaves the spare as it is, and is tried again', async () => {
  await start().setItem('queued', 'entry');
  await main.clear();
  expect(await contents(withSpareCopy({ ...main, multiSet: fail }, spare))).toEqual({});
  expect(await contents(start())).toEqual({ queued: 'entry' });
});

test('a write that the main store refuses is refused, and never comes back', async () => {
  await expect(withSpareCopy({ ...main, setItem: fail }, spare).setItem('a', 'b')).rejects.toThrow('Disk');
  expect(await contents(spare)).toEqual({});
});
