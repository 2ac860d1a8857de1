import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { aPlot } from '../../test/builders';
import { aLogbook, preview } from '../../test/imports';
import { sizeKey } from './questions';

const harvests = (...cells) =>
  `Date;Bed;Harvest (kg)\n${cells.map(([date, kg = 1]) => `${date};A;${kg}`).join('\n')}`;
const quantities = ({ interventions }) => interventions.map(({ quantity }) => quantity);
const days = ({ interventions }) => interventions.map(({ at }) => at.slice(0, 10));

describe('dates', () => {
  test.each([
    '2025/3/18',
    '18.03.2025',
    '3/18/25',
    'mardi 18 mars 2025',
    'mar. 18 mars 25',
    'Mar 18, 2025',
    '2025-03-18 00:00:00',
  ])('%s is noon on 18 March', async (date) =>
    expect((await preview(harvests([date]))).interventions[0].at).toBe('2025-03-18T11:00:00.000Z'),
  );

  test.each([
    ['1er août 2025 à 23h45', '2025-08-01T21:45'],
    ['8/13/2025 12:05 AM', '2025-08-12T22:05'],
    ['2025-08-01T23:45:10-0500', '2025-08-02T04:45'],
  ])('%s keeps its time', async (date, at) => {
    expect((await preview(harvests([date]))).interventions[0].at).toBe(`${at}:00.000Z`);
  });

  test('day or month first is one question, unless a date shows it', async () => {
    const file = harvests(['6/7/2025'], ['7/8/2025'], ['5/5/2025']);
    const open = await preview(file);
    expect([open.open, days(open)]).toMatchObject([[{ kind: 'dates', rows: 2 }], ['2025-05-05']]);
    expect(days(await preview(file, { dates: 'mdy' }))).toEqual(['2025-06-07', '2025-07-08', '2025-05-05']);
    expect(days(await preview(harvests(['6/7/2025'], ['13/7/2025'])))).toEqual(['2025-07-06', '2025-07-13']);
    expect((await preview(harvests(['6/7/2025'], ['13/7/2025'], ['7/13/2025']))).open).toMatchObject([
      { rows: 1 },
    ]);
  });

  test('a missing year is asked for', async () => {
    expect((await preview(harvests(['6 July']))).open).toMatchObject([{ kind: 'year' }]);
    expect(days(await preview(harvests(['6 July']), { year: '2023' }))).toEqual(['2023-07-06']);
  });
});

describe('amounts', () => {
  test('1,234 is one question, unless its column shows the decimal mark', async () => {
    const file = harvests(['2025-07-03', '1,234'], ['2025-07-03', '2,500'], ['2025-07-03', '3.5']);
    expect((await preview(file)).open).toMatchObject([{ kind: 'separator', example: '1,234', rows: 2 }]);
    expect(quantities(await preview(file, { separator: 'thousands' }))).toEqual([1234, 2500, 3.5]);
    expect(quantities(await preview(file, { separator: 'decimal' }))).toEqual([1.234, 2.5, 3.5]);
    expect(quantities(await preview(file.replace('3.5', '3,5')))).toEqual([1.234, 2.5, 3.5]);
  });

  test.each([
    ['Harvest', '4.5 lbs', { quantity: 2.0411657, measure: null }],
    ['Harvest', '1 lb 8 oz', { quantity: 0.6803886 }],
    ['Fertilising', '0,5 t', { quantity: 500, count: 0.5, measure: 't' }],
    ['Fertilising', '5 L', { quantity: null, count: 5, measure: 'l' }],
    ['Semis', '25 g', { quantity: null, count: 25, measure: 'g' }],
    ['Plantation', '12 plants', { type: 'sowing', quantity: 12, unit: 'plants', notes: 'Plantation' }],
    ['Désherbage', '1h30', { type: 'upkeep', quantity: 90, labourMin: 90, notes: 'Désherbage' }],
  ])('%s of %s', async (type, amount, entry) => {
    const { interventions } = await preview(`Date;Bed;Type;Quantity\n2025-07-03;A;${type};${amount}`);
    expect(interventions).toMatchObject([entry]);
  });

  test('pounds and ounces in two columns add up', async () => {
    const plan = await preview('Date,Bed,lbs,oz\n2025-07-03,A,1,8\n2025-07-04,A,,16', { type: 'harvest' });
    expect(quantities(plan)).toEqual([0.6803886, 0.4535924]);
  });

  test('a missing plot, type and unit are each asked once', async () => {
    const file = 'Date,Crop,Quantity,Labour\n2025-07-03,Pea,300,2\n2025-07-04,Leek,500,1';
    expect((await preview(file)).open).toMatchObject([
      { kind: 'type', rows: 2 },
      { kind: 'plot', rows: 2 },
    ]);
    const answers = { type: 'harvest', plot: 'Garden' };
    const [labour, quantity] = (await preview(file, answers)).open;
    const plan = await preview(file, { ...answers, [labour.key]: 'h', [quantity.key]: 'g' });
    expect(plan.interventions).toMatchObject([
      { quantity: 0.3, labourMin: 120 },
      { quantity: 0.5, labourMin: 60 },
    ]);
    expect([plan.open, plan.questions.length]).toEqual([[], 4]);
  });

  test('a bunch is weighed once, or for each crop, and is remembered afterwards', async () => {
    const file = 'Date,Bed,Crop,Harvest\n2025-07-03,A,Radish,40 bottes\n2025-07-03,A,Carrot,2 bunches';
    const logbook = aLogbook();
    expect((await logbook.preview(file)).open).toMatchObject([
      { measure: 'bunch', species: ['radish', 'carrot'], rows: 2 },
    ]);
    const answers = { [sizeKey('bunch', 'kg')]: '0.3', [sizeKey('bunch', 'kg', 'carrot')]: '0.5' };
    expect(quantities(await logbook.import(file, answers))).toEqual([12, 1]);
    expect(quantities(await logbook.preview(`${file}\n2025-07-09,A,Radish,25 bunch`))).toEqual([7.5]);
  });

  test('a column for each crop gives an entry for each filled cell, and the row’s cost once', async () => {
    const plan = await preview(
      'Date,Tomatoes (kg),Runner beans (g),Cost\n2025-07-03,2,300,5\n2025-07-04,0,100,',
      { plot: 'A' },
    );
    expect(plan.interventions.map(({ quantity, costEur }) => [quantity, costEur])).toEqual([
      [2, 5],
      [0.3, null],
      [0.1, null],
    ]);
    expect(plan.crops.map(({ species }) => species)).toEqual(['tomato', 'runner bean']);
  });
});

describe('money', () => {
  test('a unit price values a harvest and costs other work', async () => {
    const file =
      'Date;Bed;Type;Qté;Prix\n2025-07-03;A;Récolte;65 bottes;1,80\n2025-07-03;A;Récolte;500 g;8\n2025-07-03;A;Semis;3 sachets;2,5';
    expect((await preview(file, { size: '0.3' })).open).toMatchObject([{ kind: 'money' }, { kind: 'money' }]);
    expect((await preview(file, { size: '0.3', money: 'price' })).interventions).toMatchObject([
      { valueEur: 117, costEur: null },
      { valueEur: 4 },
      { valueEur: null, costEur: 7.5 },
    ]);
  });

  test('dollars do not become euros unasked', async () => {
    const file = 'Date,Bed,Type,Cost\n2025-07-03,A,Sowing,$4.50';
    expect((await preview(file)).open).toMatchObject([{ kind: 'currency', sign: '$' }]);
    expect((await preview(file, { currency: 'keep' })).interventions[0].costEur).toBe(4.5);
    expect((await preview(file, { currency: 'leaveOut' })).interventions[0].costEur).toBeNull();
  });
});

test('of two plots with one name, the block or the grower says which', async () => {
  const plots = [aPlot({ name: 'Bed 1', block: 'North' }), aPlot({ name: 'Bed 1', block: 'South' })];
  const logbook = aLogbook({ plots });
  const file = 'Date,Block,Bed,Harvest (kg)\n2025-07-03,south,bed 1,1\n2025-07-04,,bed 1,1';
  const { open } = await logbook.preview(file);
  const plan = await logbook.preview(file, { [open[0].key]: plots[0].id });
  expect(plan.interventions.map(({ plotId }) => plotId)).toEqual([plots[1].id, plots[0].id]);
});

test('a row that cannot be read is listed with its line and cause, and makes no plot or crop', async () => {
  const plan = await preview(
    `Date,Bed,Crop,Type,Quantity (kg),Cost
    2025-04-31,B,Pea,Harvest,1,
    2025-02-29,B,Pea,Harvest,1,

    NA,B,Pea,Harvest,1,
    2031-07-03,B,Pea,Harvest,1,
    2025-07-03,B,Pea,Harvest,lots,
    2025-07-03,B,Pea,Harvest,,
    2025-07-03,B,Pea,Harvest,1,-4
    2025-07-03,B,Pea,Harvest,1,5,4
    2025-07-03,B,${'x'.repeat(81)},Harvest,1,
    2025-07-03,B,Pea,Looked round,,
    2025-07-03,A,Leek,Harvest,1,`,
    { type: 'leaveOut' },
  );
  expect(plan.causes).toEqual([
    [2, 'Date “2025-04-31”: There is no such date.'],
    [3, 'Date “2025-02-29”: There is no such date.'],
    [5, expect.stringMatching(/^This row has no date/)],
    [6, expect.stringMatching(/^Date “2031-07-03”: .*future/)],
    [7, expect.stringMatching(/^Quantity \(kg\) “lots”: Enter a number/)],
    [8, expect.stringMatching(/^A harvest needs/)],
    [9, expect.stringMatching(/^Cost “-4”: .*minus/)],
    [10, expect.stringMatching(/more cells than there are headings/)],
    [11, expect.stringMatching(/^Crop “x+…”: Use at most 80/)],
    [12, 'Type “Looked round”: You chose to leave this out.'],
  ]);
  expect([plan.plots.length, plan.crops.length, plan.interventions.length]).toEqual([1, 1, 1]);
});

test('whatever the cells hold, every row is an entry, waits, or is listed', async () => {
  const odd = fc.oneof(
    fc.constantFrom(
      '',
      'NA',
      'Total',
      '1,234',
      '6/7/25',
      '3 May',
      '2 bunches',
      '-1',
      '1e99',
      '0',
      '$3',
      'constructor',
      '__proto__',
      '2025-07-03T10:00+99:99',
      '45 min',
      '1 toString',
    ),
    fc.string({ unit: fc.constantFrom(...'019 ,.:/-hé'), maxLength: 8 }),
  );
  const row = fc.tuple(
    ...['2025-07-03', 'A', 'Pea', 'Harvest', '2', 'kg', '3', '20 min'].map((sound) =>
      fc.oneof(fc.constant(sound), fc.constant(sound), odd),
    ),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(row, { maxLength: 30, size: 'max' }), async (rows) => {
      const lines = rows.map((cells) => `${cells.join(';')};x`);
      const plan = await preview(['Date;Bed;Crop;Type;Quantity;Unit;Cost;Labour;Notes', ...lines].join('\n'));
      expect(
        plan.interventions.length + plan.waitingRows + plan.problems.length + plan.notEntries.length,
      ).toBe(rows.length);
    }),
    { seed: 15, numRuns: 150 },
  );
});
