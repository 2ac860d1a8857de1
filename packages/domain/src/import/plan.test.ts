import { describe, expect, test } from 'vitest';
import { aCrop, anEntry, aPlot, aTask } from '../../test/builders';
import { aLogbook, CLOCK, preview, sheetsOf, unpaced } from '../../test/imports';
import { ledgerOf } from '../costs/ledger';
import { areaField, placedRecords, placementFormSchema } from './placement';
import { summarise } from './summary';
import { pastImports } from './undo';

const log = (...rows) => ['Date,Bed,Crop,Type,Quantity,Cost,Notes', ...rows].join('\n');
const PICK = '2025-07-03,North,Tomato,Harvest,2 kg';
const OTHER = '2025-07-09,South,Leek,Harvest,1 kg';
const sizes = ({ plots, crops, interventions }) => [plots.length, crops.length, interventions.length];

describe('crops', () => {
  const cropsOf = async (species, history) => {
    const rows = history.split(', ').map((work) => work.split(' '));
    const { crops } = await preview(log(...rows.map(([type, day]) => `${day},A,${species},${type},1 kg`)));
    return crops.map(({ sownOn, finishedOn, status }) =>
      [sownOn, status, finishedOn].filter(Boolean).join(' '),
    );
  };

  test.each([
    [
      'Tomato',
      'pick 2024-07-03, pick 2024-10-01, pick 2025-07-03',
      ['finished 2024-10-01', 'finished 2025-07-03'],
    ],
    [
      'Radish',
      'sow 2025-03-01, pick 2025-04-10, sow 2025-09-01, pick 2025-10-10',
      ['2025-03-01 finished 2025-10-10'],
    ],
    ['Mâche', 'sow 2024-09-15, pick 2024-12-28, pick 2025-01-04', ['2024-09-15 finished 2025-01-04']],
    [
      'Garlic',
      'sow 2024-10-15, pick 2025-07-20, sow 2025-10-15',
      ['2024-10-15 finished 2025-07-20', '2025-10-15 growing'],
    ],
    [
      'Pea',
      'sow 2025-04-01, sow 2026-04-01, pick 2026-08-01',
      ['2025-04-01 finished', '2026-04-01 harvesting'],
    ],
    ['Apple', 'pick 2022-09-20, pick 2024-09-20', ['harvesting']],
  ])('%s: %s', async (species, history, crops) => {
    expect(await cropsOf(species, history)).toEqual(crops);
  });

  test('are told apart by species and variety, however those are written', async () => {
    const names = [
      'Zucchini',
      'COURGETTES',
      'Tomate Roma',
      'roma tomato',
      'Tomato',
      'Swiss chard',
      'Zorblat',
      'zorblât',
      'Leeks and onions',
    ];
    const plan = await preview(log(...names.map((name) => `2025-07-03,A,${name},Harvest,1 kg`)));
    expect(plan.crops.map(({ species, variety }) => [species, variety].join(' ').trim())).toEqual([
      'Zucchini',
      'tomato Roma',
      'tomato',
      'Swiss chard',
      'Zorblat',
      'leek',
      'onion',
    ]);
    expect(plan.interventions.at(-1).cropIds).toHaveLength(2);
  });

  test('the logbook’s own plot and crop are used, and another season gets another crop', async () => {
    const plot = aPlot({ name: 'Côté Nord' });
    const crop = aCrop({ plotId: plot.id, species: 'courgette', sownOn: '2026-05-01' });
    const plan = await aLogbook({ plots: [plot], crops: [crop] }).preview(
      log('2026-07-03,cote nord,Zucchini,Harvest,1 kg', '2025-07-03,cote nord,Zucchini,Harvest,1 kg'),
    );
    expect(sizes(plan)).toEqual([0, 1, 2]);
    expect(plan.interventions.map(({ cropIds }) => cropIds)).toEqual([[crop.id], [plan.crops[0].id]]);
  });
});

test('new plots are placed at once, and crops that grew together share theirs', async () => {
  const plan = await preview(
    await sheetsOf(
      log(PICK, OTHER, '2025-07-20,North,Basil,Harvest,1 kg', '2025-03-01,North,Radish,Harvest,1 kg'),
      'Bed,Area (ha)\nMeadow,0.5',
    ),
  );
  const schema = placementFormSchema(plan.unplaced, '.');
  const typed = {
    type: 'field',
    areaM2: '1.2 x 10',
    centre: '48.11, -1.68',
    [areaField(plan.plots[2])]: '30',
  };
  const { plots, crops } = placedRecords(plan, schema.parse(typed), []);
  expect(plots.map(({ name, areaM2, type, centerLat }) => [name, areaM2, type, centerLat])).toEqual([
    ['Meadow', 5000, 'field', 48.11],
    ['North', 12, 'field', 48.11],
    ['South', 30, 'field', 48.11],
  ]);
  expect(crops.map(({ species, areaM2 }) => [species, areaM2])).toEqual([
    ['tomato', 6],
    ['leek', null],
    ['basil', 6],
    ['radish', null],
  ]);
  const { error } = schema.safeParse({ type: 'field', areaM2: '', centre: '' });
  expect(new Set(error.issues.map(({ path }) => path[0]))).toEqual(new Set(['areaM2', 'centre']));
});

describe('importing again', () => {
  test('adds nothing, or only the new rows, and identical rows are each an entry', async () => {
    const logbook = aLogbook();
    expect(sizes(await logbook.import(log(PICK, PICK)))).toEqual([1, 1, 2]);
    expect(await logbook.import(log(PICK, PICK))).toMatchObject({
      interventions: [],
      alreadyThere: 2,
      open: [],
    });
    expect(sizes(await logbook.import(log(OTHER, PICK, PICK, PICK)))).toEqual([1, 1, 2]);
    expect(sizes(logbook.records())).toEqual([2, 2, 4]);
  });

  test('leaves alone what the grower has since edited, renamed or deleted', async () => {
    const logbook = aLogbook();
    const { plots, interventions } = await logbook.import(log(PICK, OTHER));
    logbook.save('plots', { ...plots[0], name: 'By the shed' });
    logbook.save(
      'interventions',
      { ...interventions[0], quantity: 3 },
      { ...interventions[1], deleted: true },
    );
    const plan = await logbook.preview(log(PICK, OTHER, '2025-08-01,North,Tomato,Harvest,5 kg'));
    expect([sizes(plan), plan.interventions[0].plotId]).toEqual([[0, 0, 1], plots[0].id]);
  });

  test('asks about a row whose note has changed, and about work that was also logged by hand', async () => {
    const logbook = aLogbook();
    const [first] = (await logbook.import(log(PICK))).interventions;
    const { plotId, cropIds } = first;
    logbook.save('interventions', anEntry({ plotId, cropIds, at: '2025-07-04T21:45:00Z' }));
    const file = log(`${PICK},,ripe`, '2025-07-04,North,Tomato,Watering,200 l', OTHER);
    expect(await logbook.preview(file)).toMatchObject({
      open: [{ kind: 'lookalikes', rows: 2 }],
      interventions: [{ quantity: 1 }],
    });
    expect(await logbook.preview(file, { lookalikes: 'leaveOut' })).toMatchObject({
      alreadyThere: 2,
      waitingRows: 0,
    });
    expect((await logbook.preview(file, { lookalikes: 'add' })).interventions).toHaveLength(3);
  });

  test('two growers get no id in common', async () => {
    const plans = [await preview(log(PICK)), await preview(log(PICK))];
    const ids = plans.flatMap(({ plots, crops, interventions }) =>
      [...plots, ...crops, ...interventions].map(({ id }) => id),
    );
    expect(new Set(ids).size).toBe(6);
  });

  test('brings everything back after an undo, also once that is final', async () => {
    const logbook = aLogbook();
    const first = await logbook.import(log(PICK));
    logbook.undoLatest();
    expect(sizes(logbook.records())).toEqual([0, 0, 0]);
    expect(sizes(await logbook.import(log(PICK)))).toEqual([1, 1, 1]);
    logbook.undoLatest();
    logbook.purge();
    const last = await logbook.import(log(PICK));
    expect(sizes(last)).toEqual([1, 1, 1]);
    expect(last.interventions[0].id).not.toBe(first.interventions[0].id);
    expect(sizes(await logbook.preview(log(PICK)))).toEqual([0, 0, 0]);
  });
});

describe('undoing', () => {
  test.each([
    [
      'an entry on its crop',
      'interventions',
      ({ id, plotId }) => anEntry({ plotId, cropIds: [id] }),
      [1, 1, 1],
    ],
    ['a task for its crop', 'tasks', ({ id }) => aTask({ cropId: id }), [1, 1, 0]],
    ['a crop on its plot', 'crops', ({ plotId }) => aCrop({ plotId }), [1, 1, 0]],
  ])('keeps %s, and the ground under it', async (_, resource, work, left) => {
    const logbook = aLogbook();
    const { crops } = await logbook.import(log(PICK, OTHER));
    const own = work(crops[0]);
    logbook.save(resource, own);
    logbook.undoLatest();
    expect(sizes(logbook.records())).toEqual(left);
    expect(logbook.records()[resource]).toEqual([own]);
    expect(pastImports(logbook.records())).toEqual([]);
  });

  test('one import leaves what a later one rests on', async () => {
    const logbook = aLogbook();
    await logbook.import(log(PICK));
    await logbook.import(log(PICK, PICK));
    expect(
      pastImports(logbook.records()).map((past) => [past.at - CLOCK.now, past.kept, sizes(past)]),
    ).toEqual([
      [1, 0, [0, 0, 1]],
      [0, 2, [0, 0, 1]],
    ]);
  });
});

describe('the summary', () => {
  const summaryOf = async (logbook, file) =>
    summarise(await logbook.preview(file), ledgerOf(logbook.records()), CLOCK, unpaced);

  test('adds up each type, and gives no cost where there is none', async () => {
    const summary = await summaryOf(aLogbook(), log(PICK, OTHER));
    expect(summary).toMatchObject({
      costCents: null,
      first: '2025-07-03T10:00:00.000Z',
      last: '2025-07-09T10:00:00.000Z',
    });
    expect(summary.byType.get('harvest')).toEqual({ entries: 2, quantities: new Map([['kg', 3]]) });
  });

  test.each([
    ['2024-06-01,North,Tomato,Watering,50 l', true],
    ['2026-06-01,North,Tomato,Watering,50 l', false],
    ['2024-06-01,North,Leek,Watering,50 l', false],
  ])('says whether %s moves the baselines', async (row, moves) => {
    const logbook = aLogbook();
    await logbook.import(log('2025-06-01,North,Tomato,Watering,200 l'));
    expect((await summaryOf(logbook, log(row))).movesBaselines).toBe(moves);
  });
});
