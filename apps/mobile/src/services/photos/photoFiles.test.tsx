// These run expo-file-system's own JavaScript over the in-memory native half that it ships for Jest.
import { act, screen, waitFor } from '@testing-library/react-native';
import { Directory, File, Paths, UploadType } from 'expo-file-system';
import { aPlot } from '../../../../../packages/domain/test/builders';
import { answer, EMAIL, openApp, press, type } from '../../../test/openApp';
import { photoFiles } from './photoFiles';

const KEY = '0c6e1f4e-52d3-4d0b-8f6a-7d1f0a2b3c4d';

function clearCache() {
  for (const entry of Paths.cache.list()) entry.delete();
}

function moveDocuments() {
  const moved = new Directory('file:///mock/after-update/');
  moved.create({ intermediates: true });
  Paths.document.moveSync(moved);
  const [documents] = moved.list();
  jest.spyOn(Paths, 'document', 'get').mockReturnValue(documents);
  return documents.uri;
}

const agreeableServer = (entryId, plotId) => ({
  [`PUT /plots/${plotId}`]: ({ data }) => data,
  [`PUT /interventions/${entryId}`]: ({ data }) => data,
  'POST /sync': JSON.stringify({
    results: [],
    changes: {},
    cursor: 1,
    more: false,
    epoch: 'one',
    reset: false,
    serverTime: new Date().toISOString(),
  }),
});

afterEach(() => {
  jest.restoreAllMocks();
  Paths.document.create({ idempotent: true, intermediates: true });
  clearCache();
});

test('field case 11: a photo attached offline shows and uploads after the cache goes and the documents move', async () => {
  const plot = aPlot();
  const logbook = await openApp({ records: { plots: [plot] } });
  await press('Log intervention');
  await type('Quantity', '12');
  await press('Library');
  await screen.findByRole('button', { name: 'Photo 1 of 1' });
  await press('Save');
  await screen.findByText('Pending');

  clearCache();
  const documents = moveDocuments();
  await press(/^Sowing · 12/);
  const shown = async () =>
    (await screen.findAllByLabelText('Photo 1 of 1')).find(({ props }) => props.source);
  await waitFor(async () => expect(await shown()).toBeDefined());
  const { uri } = (await shown()).props.source;
  expect([uri.startsWith(documents), new File(uri).textSync()]).toEqual([true, 'JPEG bytes']);

  const [{ id, photoKeys }] = logbook.view().interventions;
  const upload = jest
    .spyOn(File.prototype, 'upload')
    .mockResolvedValue({ status: 201, headers: {}, body: JSON.stringify({ key: photoKeys[0] }) });
  answer(agreeableServer(id, plot.id));
  await act(() => logbook.sync());
  await waitFor(() => expect(logbook.status().photos).toEqual([]));
  expect(upload.mock.contexts.map((file) => file.uri)).toEqual([uri]);
  expect(upload.mock.calls).toMatchObject([
    [
      expect.stringMatching(/\/media$/),
      {
        uploadType: UploadType.MULTIPART,
        fieldName: 'file',
        parameters: { key: photoKeys[0] },
        headers: { authorization: 'Bearer token' },
      },
    ],
  ]);
});

const download = (size, signal = new AbortController().signal) =>
  photoFiles.download(EMAIL, KEY, size, { token: 'token', signal });

test("another device's photo is kept once, for its account alone, and is never offered for upload", async () => {
  const [first, second] = await Promise.all([download('full'), download('full')]);
  expect([second, new File(first).parentDirectory.list().length]).toEqual([first, 1]);
  expect(await photoFiles.open(EMAIL, KEY, 'full')).toBe(first);
  expect(await photoFiles.open('other@example.org', KEY, 'full')).toBeUndefined();
  expect(await photoFiles.has(EMAIL, KEY)).toBe(false);
  await photoFiles.wipe(EMAIL);
  expect(new File(first).exists).toBe(false);
});

test.each([
  ['its photo', () => photoFiles.remove(EMAIL, KEY)],
  ['the session', () => photoFiles.wipe(EMAIL, ['unsent'])],
])("a thumbnail outlasts the phone's cache, and goes with %s", async (_cause, remove) => {
  const uri = await download('thumbnail');
  clearCache();
  expect(await photoFiles.open(EMAIL, KEY, 'thumbnail')).toBe(uri);
  await remove();
  expect(new File(uri).exists).toBe(false);
});

test('a thumbnail that arrives after its screen has gone, as at sign-out, is not kept', async () => {
  const unwanted = new AbortController();
  jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (_url, file) => {
    file.write('JPEG bytes');
    unwanted.abort();
  });
  await expect(download('thumbnail', unwanted.signal)).rejects.toThrow('no longer wanted');
  expect(await photoFiles.open(EMAIL, KEY, 'thumbnail')).toBeUndefined();
});

test('a download that is cut leaves no file behind', async () => {
  let partial;
  jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (_url, file) => {
    (partial = file).write('Half a JP');
    throw new Error('Cut');
  });
  await expect(download('thumbnail')).rejects.toThrow('Cut');
  expect(partial.parentDirectory.list()).toEqual([]);
});

async function keepPhoto(key) {
  const shrunk = new File(Paths.cache, `${key}.jpg`);
  shrunk.write('JPEG bytes');
  await photoFiles.keep(EMAIL, key, shrunk.uri);
}

test('a wipe spares the photos that it is told to', async () => {
  await Promise.all(['sent', 'unsent'].map(keepPhoto));
  await photoFiles.wipe(EMAIL, ['unsent', 'elsewhere']);
  expect([await photoFiles.has(EMAIL, 'sent'), await photoFiles.has(EMAIL, 'unsent')]).toEqual([false, true]);
});

describe('an upload', () => {
  /** The link moves some bytes every 30 s, so many times, and then ends as given. */
  async function uploadOver(moves, end) {
    jest.spyOn(File.prototype, 'upload').mockImplementation(
      (_url, { signal, onProgress }) =>
        new Promise((resolve, reject) => {
          signal.addEventListener('abort', () => reject(new Error('Aborted')));
          for (let move = 1; move <= moves; move++) setTimeout(onProgress, move * 30_000);
          setTimeout(() => end(resolve, reject), moves * 30_000);
        }),
    );
    const outcome = photoFiles.upload(EMAIL, KEY, 'token').catch(({ message }) => message);
    await jest.runAllTimersAsync();
    return outcome;
  }
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  test('gets through a link that needs ten minutes', async () => {
    const done = (resolve) => resolve({ status: 200, headers: {}, body: '{}' });
    expect(await uploadOver(20, done)).toMatchObject({ status: 200 });
  });

  test('times out once it stands still', async () => {
    expect(await uploadOver(2, () => {})).toBe('timed_out');
  });

  test('with no network is no timeout', async () => {
    expect(await uploadOver(0, (_resolve, reject) => reject(new Error('Offline')))).toBe('Offline');
  });
});
