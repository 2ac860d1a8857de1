import { act, cleanupAsync, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { App } from '@/app/App';
import { photoFiles } from '@/services/photos/photoFiles';
import { aCrop, aPlot } from '../../../../../packages/domain/test/builders';
import { holdResult, imagePicker, picked } from '../../../test/imagePicker';
import { EMAIL, openApp, press, type } from '../../../test/openApp';

const plot = aPlot();
const crop = aCrop({ plotId: plot.id });

async function addPhoto(cameraResult) {
  const logbook = await openApp({ records: { plots: [plot], crops: [crop] } });
  await press('Plots', 'tab');
  await press(/^North bed/);
  await press('Growing');
  imagePicker.launchCameraAsync.mockClear().mockReturnValueOnce(cameraResult);
  await press('Add photo');
  return logbook;
}

test('Save waits for the photo, and stores one note', async () => {
  let finish;
  const logbook = await addPhoto(new Promise((resolve) => (finish = resolve)));
  await type('Note', 'First flower');
  await act(async () => void fireEvent.press(screen.getByRole('button', { name: 'Save' })));
  expect(logbook.view().interventions).toEqual([]);
  await act(async () => finish(picked()));
  await screen.findByRole('button', { name: /^Latest photo/ });
  expect(logbook.view().interventions).toMatchObject([
    { type: 'upkeep', cropIds: [crop.id], notes: 'First flower', photoKeys: [expect.any(String)] },
  ]);
});

test('a note needs a photo, whose file goes if the note is discarded', async () => {
  const keep = jest.spyOn(photoFiles, 'keep');
  await addPhoto(Promise.resolve({ canceled: true, assets: null }));
  await press('Save');
  await screen.findByText('Take or choose a photo first.');
  await press('Library');
  await screen.findByRole('button', { name: 'Photo 1 of 1' });
  await press('Back');
  await press('Discard');
  expect(await photoFiles.has(EMAIL, keep.mock.lastCall[1])).toBe(false);
});

if (Platform.OS === 'android')
  test('a photo taken while Android had stopped the app comes back, and the camera stays shut', async () => {
    const logbook = await addPhoto(new Promise(() => {}));
    await cleanupAsync();
    holdResult(picked());
    render(<App />);
    await press('Continue');
    await press('Save');
    await screen.findByText('Pending');
    expect(logbook.view().interventions).toMatchObject([
      { cropIds: [crop.id], photoKeys: [expect.any(String)] },
    ]);
    expect(imagePicker.launchCameraAsync).toHaveBeenCalledTimes(1);
  });
