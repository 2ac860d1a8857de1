import { screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { StorageFullError } from '@farm/sync';
import { aPlot } from '../../../../../packages/domain/test/builders';
import { workbook } from '../../../../../packages/domain/test/workbook';
import { openApp, press, type } from '../../../test/openApp';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const sees = async (text) => expect((await screen.findAllByText(text))[0]).toBeOnTheScreen();

async function openImport(records?) {
  const logbook = await openApp({ records });
  // No server answers here, and importing waits for the end of the first pull.
  const view = logbook.view.bind(logbook);
  const pulled = new WeakMap();
  jest.spyOn(logbook, 'view').mockImplementation(() => {
    if (!pulled.has(view())) pulled.set(view(), { ...view(), complete: true });
    return pulled.get(view());
  });
  await press('More', 'tab');
  await press('Import');
  return logbook;
}

async function choose(name, contents) {
  const copy = new File(Paths.cache, name);
  copy.write(contents);
  getDocumentAsync.mockResolvedValueOnce({ canceled: false, assets: [{ name, uri: copy.uri }] });
  await press('Choose a file');
}

test('a file’s columns are changed by hand, and a failed save loses no answer', async () => {
  const logbook = await openImport({ plots: [aPlot()] });
  await choose('log.csv', 'Date,Spot,Crop,Harvest (kg)\n6/7/2025,north BED,Pea,2\n6/8/2025,Shed,Pea,3');
  await sees(/not read: Spot/);
  await press(/^log.csv/);
  await press('Spot, Not imported');
  await press('Plot');
  await press('Done');
  await press('7 June', 'radio');
  await sees('5 kg');
  await press('Continue');
  await type('Area', '1.2 x 10');

  jest.spyOn(logbook, 'saveAll').mockRejectedValueOnce(new StorageFullError());
  await press('Import 2 entries');
  await sees(/storage is full/);
  await press('Import 2 entries');
  await waitFor(() => expect(logbook.view().interventions).toHaveLength(2));
  expect(logbook.view().plots).toContainEqual(
    expect.objectContaining({ name: 'Shed', areaM2: 12, centerLat: 48.11 }),
  );
});

test('a workbook too large for the reader to inflate without a Worker is read', async () => {
  await openImport();
  const rows = Array.from({ length: 200 }, (_, row) => [
    { date: 45841 },
    'A',
    0.5,
    `${row} ${'ripe '.repeat(700)}`,
  ]);
  await choose('log.xlsx', workbook({ Log: [['Date', 'Bed', 'Harvest (kg)', 'Notes'], ...rows] }));
  await sees('100 kg');
});

test('text that is not UTF-8 is refused with how to save it, and a cancelled picker changes nothing', async () => {
  await openImport();
  await choose('carnet.csv', new Uint8Array(Buffer.from('Date;Récolte', 'latin1')));
  await sees(/Save As/);
  getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  await press('Choose a file');
  await sees(/CSV UTF-8/);
});
