import { act, cleanupAsync, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import { App } from '@/app/App';
import { photoFiles } from '@/services/photos/photoFiles';
import { aPlot } from '../../../../../packages/domain/test/builders';
import { holdResult, imagePicker, picked } from '../../../test/imagePicker';
import { EMAIL, openApp, press, type } from '../../../test/openApp';
import { PhotoField } from './PhotoField';

/** Taps Library, and returns the function that ends the choice. */
async function chooseSlowly() {
  let finish;
  imagePicker.launchImageLibraryAsync.mockReturnValueOnce(new Promise((resolve) => (finish = resolve)));
  await press('Library');
  return (result) => act(async () => finish(result));
}

/** Unlike `press`, it does not wait for what the button does. */
const tap = (name) => act(async () => void fireEvent.press(screen.getByRole('button', { name })));

async function openEntryForm() {
  const logbook = await openApp({ records: { plots: [aPlot()] } });
  await press('Log intervention');
  return logbook;
}

afterEach(() => jest.restoreAllMocks());

test('Save waits for photos that are still being prepared, and saves one entry', async () => {
  const logbook = await openEntryForm();
  await type('Quantity', '12');
  const finish = await chooseSlowly();
  await tap('Save');
  expect(screen.getByRole('button', { name: 'Save' })).toBeBusy();
  await tap('Save');
  expect(logbook.view().interventions).toEqual([]);
  await finish(picked(2));
  await screen.findByText('Pending');
  expect(logbook.view().interventions.map(({ photoKeys }) => photoKeys.length)).toEqual([2]);
});

test('a photo refused while Save waits keeps the form open, and says why', async () => {
  const logbook = await openEntryForm();
  await type('Quantity', '12');
  const finish = await chooseSlowly();
  await tap('Save');
  await finish({ assets: [{ ...picked().assets[0], fileSize: 41e6 }] });
  await screen.findByText(/40 MB/);
  expect(logbook.view().interventions).toEqual([]);
  await press('Save');
  await screen.findByText('Pending');
});

test('Publish waits for the photo too', async () => {
  const upload = jest
    .spyOn(File.prototype, 'upload')
    .mockResolvedValue({ status: 200, headers: {}, body: '{}' });
  const publish = jest.fn(({ data }) => JSON.parse(data));
  await openApp({ routes: { 'GET /posts': { items: [], next: null }, 'POST /posts': publish } });
  await press('More', 'tab');
  await press('Feed');
  await press('New post');
  await type("What's new?", 'First of the year');
  const finish = await chooseSlowly();
  await tap('Publish');
  await finish(picked());
  await screen.findByText('Post published');
  expect(publish.mock.results.map(({ value }) => value.photoKeys)).toEqual([
    [upload.mock.lastCall[1].parameters.key],
  ]);
});

test('a photo that arrives after its form was left takes up no room', async () => {
  const keep = jest.spyOn(photoFiles, 'keep');
  await openEntryForm();
  const finish = await chooseSlowly();
  await press('Back');
  await waitFor(() => expect(screen.UNSAFE_queryAllByType(PhotoField).length).toBe(0));
  await finish(picked());
  await waitFor(async () => expect(await photoFiles.has(EMAIL, keep.mock.lastCall[1])).toBe(false));
});

if (Platform.OS === 'android') {
  async function stopBehindCamera(result) {
    imagePicker.launchCameraAsync.mockReturnValueOnce(new Promise(() => {}));
    await press('Camera');
    await cleanupAsync();
    holdResult(result);
    render(<App />);
    await screen.findByRole('tab', { name: 'More' });
  }

  test('a photo taken while Android had stopped the app joins the draft', async () => {
    const logbook = await openEntryForm();
    await type('Quantity', '12');
    await press('Library');
    await screen.findByRole('button', { name: 'Photo 1 of 1' });
    await stopBehindCamera(picked());
    await press('Continue');
    await press('Save');
    await screen.findByText('Pending');
    const [{ quantity, photoKeys }] = logbook.view().interventions;
    const held = await Promise.all(photoKeys.map((key) => photoFiles.has(EMAIL, key)));
    expect([quantity, held]).toEqual([12, [true, true]]);
  });

  test('it comes back in a form where nothing was typed yet, unless no photo was taken', async () => {
    await openEntryForm();
    await stopBehindCamera(null);
    expect(screen.queryByText('You have an unfinished form.')).toBeNull();
    await press('Log intervention');
    await stopBehindCamera(picked());
    await press('Continue');
    await screen.findByRole('button', { name: 'Photo 1 of 1' });
  });
}
