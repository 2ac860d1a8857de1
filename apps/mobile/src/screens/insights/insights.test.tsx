import { act, screen, waitFor } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';
import { aBaseline } from '../../../../../packages/domain/test/builders';
import { aFarm } from '../../../../../packages/domain/test/growerRecords';
import { openApp, press, type } from '../../../test/openApp';

const mockDisk = { files: new Map(), full: false };

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));
jest.mock('expo-file-system', () => {
  class Entry {
    exists = false;
    constructor(parent, ...names) {
      this.uri = [parent.uri, ...names].join('/');
    }
    create() {}
    write(text) {
      if (mockDisk.full) throw new Error('No space left on device');
      mockDisk.files.set(this.uri, text);
    }
  }
  return {
    Directory: Entry,
    File: Entry,
    Paths: { cache: { uri: 'file:///cache' }, document: { uri: 'file:///documents' } },
  };
});

const daysAgo = (days) => new Date(Date.now() - days * 86_400_000).toISOString();
const sees = async (text) => expect((await screen.findAllByText(text))[0]).toBeOnTheScreen();

async function openInsights(options = {}) {
  const farm = aFarm();
  for (const [product, costEur, kg] of [
    ['Compost', 20, 4],
    ['NPK', 36, 6],
  ]) {
    const crop = farm.crop({ status: 'finished', areaM2: 2 });
    farm.log(crop, { type: 'fertilising', quantity: 1, product, costEur, labourMin: 60, at: daysAgo(60) });
    farm.harvest(crop, kg, { at: daysAgo(2) });
  }
  farm.log(farm.crop({ areaM2: 50, expectedYieldKg: 140 }), { costEur: 3, at: daysAgo(1) });
  farm.add('baselines', aBaseline({ costPerM2: 0.08, waterLPerM2: 8 }));
  const logbook = await openApp({ records: farm.records(), ...options });
  await press('Insights', 'tab');
  return logbook;
}

test('with no signal, Insights works its figures out and admits that entries may be missing', async () => {
  await openInsights({ profile: { hourlyRateEur: 12 } });
  for (const text of ['Older entries may be missing', '€5.60/kg', '€8.00/kg with labour', '2 l/m²', '€1.00'])
    await sees(text);
  expect(screen.getByLabelText('€59.00 in all: Fertilising 95%, Watering 5%')).toBeOnTheScreen();

  await press('Harvest', 'tab');
  await sees('125 kg');
  await sees('You expect 140 kg');

  await press('Advice', 'tab');
  await sees('Resource optimisation — coming soon');
  expect(screen.queryByRole('button', { name: /Resource optimisation/ })).toBeNull();
  await press(/Compost/);
  await sees(/€20\.00 ÷ 4 kg/);
});

test('the regional medians feed the comparison and the impact score', async () => {
  const tomato = {
    species: 'tomato',
    costPerKg: 4.3,
    yieldKgPerM2: null,
    waterLPerM2: 1,
    fertiliserKgPerM2: 0.04,
    treatmentsPerCrop: 2,
  };
  await openInsights({ routes: { 'GET /comparison/species': { items: [tomato], next: null } } });
  await press('Compare', 'tab');
  await sees('€4.30/kg');
  await sees('Not enough growers yet');
  // 150 − 40 × 200/400 − 40 × 2/2.16
  await press(/out of 100/);
  await sees('93');
  await sees('Fertiliser (40 × 93%)');
});

test('against neighbours who use none, the score is 50 and says why', async () => {
  const tomato = {
    species: 'tomato',
    costPerKg: 1,
    yieldKgPerM2: 1,
    waterLPerM2: 1,
    fertiliserKgPerM2: 0,
    treatmentsPerCrop: 0,
  };
  await openInsights({ routes: { 'GET /comparison/species': { items: [tomato], next: null } } });
  await press('Compare', 'tab');
  await sees('50');
  await press(/out of 100/);
  await sees(/^Most growers near you use no fertiliser\. .* the lowest score: 50/);
});

async function openWith(fill) {
  const farm = aFarm();
  fill(farm, farm.crop());
  const logbook = await openApp({ records: farm.records() });
  await press('Insights', 'tab');
  return logbook;
}

test('a gardener with no costs sees harvests first, and is told what savings lack', async () => {
  await openWith((farm, tomato) => {
    farm.log([], { at: daysAgo(90) });
    farm.log(tomato, { type: 'sowing', at: daysAgo(90) });
    farm.harvest(tomato, 36, { at: daysAgo(1) });
  });
  await sees('36 kg in all');
  expect(screen.queryByText('—')).toBeNull();
  await press('Costs', 'tab');
  for (const text of ['No cost logged', 'No entry has a cost yet', 'Name a crop on your waterings'])
    await sees(text);
  expect(screen.queryByText(/Need 30 days|€0\.00|has no cost/)).toBeNull();
});

test('blank costs are filled at the last price, and Undo spares one that was mended since', async () => {
  const logbook = await openWith((farm, tomato) => {
    const compost = { type: 'fertilising', product: 'Compost', quantity: 10 };
    for (const [days, costEur] of [
      [9, 4],
      [8, null],
      [7, null],
    ])
      farm.log(tomato, { ...compost, costEur, at: daysAgo(days) });
    farm.harvest(tomato, 4, { at: daysAgo(1) });
  });
  await press(/2 entries have no cost/);
  await press('Apply these prices');
  await sees('€3.00/kg');
  const entries = () => logbook.view().interventions;
  await act(() => logbook.save({ resource: 'interventions', record: { ...entries()[1], costEur: 5 } }));
  await press('Undo');
  await sees('1 entry has no cost');
  expect(entries().map(({ costEur }) => costEur)).toEqual([null, 5, null, 4]);
});

test('editing a baseline keeps one record for its species and type', async () => {
  const logbook = await openInsights();
  await press(/^Baselines/);
  await press(/Set by you/);
  await type('Cost per m²', '0,02');
  await press('Save');
  await waitFor(() => expect(logbook.view().baselines).toMatchObject([{ costPerM2: 0.02, waterLPerM2: 8 }]));
});

test('a baseline edit does not claim to build on a figure that it overrules', async () => {
  const logbook = await openInsights();
  await press(/^Baselines/);
  await press(/Set by you/);
  const held = () => logbook.view().baselines[0];
  await type('Cost per m²', '0,02');
  await act(() => logbook.save({ resource: 'baselines', record: { ...held(), costPerM2: 5 } }));
  const [unseenEdit] = held().lineage.split(' ');
  await press('Save');
  await waitFor(() => expect(held().costPerM2).toBe(0.02));
  expect(held().lineage).not.toContain(unseenEdit);
});

test('an export is written to a file for the share sheet, and a full disk is reported', async () => {
  await openInsights();
  await press('Export as CSV');
  await press(/^Interventions/);
  await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(1));
  const [uri, { mimeType }] = shareAsync.mock.calls[0];
  expect([uri, mimeType]).toEqual([
    expect.stringMatching(/^file:\/\/\/cache\/export\/interventions-.*-incomplete\.csv$/),
    'text/csv',
  ]);
  expect(mockDisk.files.get(uri)).toMatch(
    /^\uFEFFDate,Time,.*Fertilising,North bed,Tomato,1,kg,60,20\.00,Compost/s,
  );

  mockDisk.full = true;
  await press(/1 row/);
  await sees(/could not be exported/);
  expect(shareAsync).toHaveBeenCalledTimes(1);
});
