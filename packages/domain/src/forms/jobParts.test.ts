import { expect, test } from 'vitest';
import { aLogbook } from '../../test/entryForms';
import { groupJobs, wholeOf } from '../logbook/jobs';

function beds(count) {
  const book = aLogbook({ areaM2: 15 });
  const plots = [
    book.plot,
    ...Array.from({ length: count - 1 }, (_, at) => book.addPlot({ areaM2: 7 + at })),
  ];
  return { ...book, plots, plotIds: plots.map(({ id }) => id) };
}

test.each([
  [
    'watering',
    { quantity: '3', unit: 'can', size: '10', labourMin: '1h01' },
    { quantity: 30, count: 3, labourMin: 61 },
  ],
  [
    'harvest',
    { quantity: '65', unit: 'bunch', size: '333', price: '1.85' },
    { quantity: 21.645, count: 65, valueEur: 120.25 },
  ],
  ['harvest', { quantity: '0.4 g' }, { quantity: 0.0004, count: 0.4 }],
  ['sowing', { quantity: '1001' }, { quantity: 1001, costEur: null }],
  ['upkeep', { product: 'Insurance', costEur: '1000.01' }, { quantity: null, costEur: 1000.01 }],
])('%s on 30 beds is one job whose entries add up to %j', (type, fields, totals) => {
  const { log, plotIds } = beds(30);
  const jobs = groupJobs(log(type, { plotIds, ...fields }));
  expect(jobs.map((job) => job.length)).toEqual([30]);
  expect(wholeOf(jobs[0])).toMatchObject(totals);
});

test('work on several beds reaches all that grows there, and a harvest asks where a bed has two crops', () => {
  const { log, addCrop, plotIds } = beds(2);
  const growing = [addCrop().id, addCrop({ species: 'basil' }).id];
  addCrop({ status: 'planned' });
  expect(log('watering', { plotIds, quantity: '100' })).toMatchObject([
    { cropIds: growing },
    { cropIds: [] },
  ]);
  expect(log('harvest', { plotIds, quantity: '1' })).toHaveProperty('cropIds');
});

test('a job opens by any entry, and a dropped bed leaves the totals to the others until it rejoins', () => {
  const { log, edit, records, plotIds } = beds(3);
  const [first, second, third] = log('watering', { plotIds, quantity: '460', costEur: '23' });
  edit(second, { plotIds: [first.plotId, third.plotId] });
  expect(records().interventions).toMatchObject([
    { id: first.id, jobId: first.jobId, quantity: 300, costEur: 15 },
    { id: third.id, jobId: first.jobId, quantity: 160, costEur: 8 },
  ]);
  const rejoined = edit(third, { plotIds })[1];
  expect(rejoined).toMatchObject({ jobId: first.jobId, quantity: second.quantity });
  expect(rejoined.id).not.toBe(second.id);
});

test('an entry grows into a job that has its id', () => {
  const { log, edit, plotIds } = beds(2);
  const [entry] = log('watering', { quantity: '220' });
  expect(entry.jobId).toBeNull();
  expect(edit(entry, { plotIds })).toMatchObject([
    { id: entry.id, jobId: entry.id, quantity: 150 },
    { jobId: entry.id, quantity: 70 },
  ]);
});

test("an edit changes what was typed, and leaves each bed's share and own note", () => {
  const { log, edit, put, plots, plotIds } = beds(2);
  const [first, second] = log('watering', { plotIds, quantity: '220' });
  put('interventions', { ...second, notes: 'Leak' });
  put('plots', { ...plots[1], areaM2: 15 });
  expect(edit(first, { costEur: '4' })).toMatchObject([
    { quantity: 150, costEur: 2, notes: null },
    { quantity: 70, costEur: 2, notes: 'Leak' },
  ]);
});

test('an entry that was changed alone to another type leaves its job', () => {
  const { log, plotIds } = beds(3);
  const entries = log('watering', { plotIds, quantity: '220' });
  expect(groupJobs(entries.with(1, { ...entries[1], type: 'treatment' })).map((job) => job.length)).toEqual([
    2, 1,
  ]);
});

test('a repeat is a new job on the beds still in use, for what grows there now', () => {
  const { log, repeat, put, addCrop, plots, plotIds } = beds(3);
  const old = plotIds.map((plotId) => addCrop({ plotId }));
  const [entry] = log('watering', { plotIds, quantity: '220' });
  for (const crop of old) put('crops', { ...crop, status: 'finished' });
  const next = addCrop();
  put('plots', { ...plots[2], archivedOn: '2026-06-01' });
  const again = repeat(entry);
  expect(again).toMatchObject([
    { quantity: 150, cropIds: [next.id] },
    { quantity: 70, cropIds: [] },
  ]);
  expect(again[0].jobId).not.toBe(entry.jobId);
});

test('an old entry keeps a crop that has moved, on a plot that has been archived', () => {
  const { log, edit, put, addCrop, plot, plotIds } = beds(2);
  const crop = addCrop();
  const [entry] = log('watering', { quantity: '5' });
  put('crops', { ...crop, plotId: plotIds[1] });
  put('plots', { ...plot, archivedOn: '2026-06-01' });
  expect(edit(entry, { quantity: '6' })).toMatchObject([
    { plotId: plot.id, cropIds: [crop.id], quantity: 6 },
  ]);
});
