// Drafts as the first release kept them: the form's values alone, with no version that they started from.
import { screen } from '@testing-library/react-native';
import { derivedId } from '@farm/domain/logbook/derivedId';
import { anEntry, aPlot, aTask } from '../../../../../packages/domain/test/builders';
import { EMAIL, openApp, press } from '../../../test/openApp';
import { keptShelf } from '@/storage/accountStorage';

async function continueDraft(name, values, route, records) {
  await keptShelf(EMAIL).write('drafts', { [name]: { values, route } });
  const logbook = await openApp({ records });
  await press('Continue');
  await screen.findByText('Your unsaved draft is back.');
  return logbook;
}

test("a plot's draft keeps its outline, and does not claim to have seen the stored version", async () => {
  const ring = [
    [2, 48],
    [2.0001, 48],
    [2.0001, 48.0001],
    [2, 48],
  ];
  const plot = aPlot({ outline: { type: 'Polygon', coordinates: [ring] } });
  const values = {
    id: plot.id,
    name: 'Long bed',
    type: 'garden_bed',
    shape: 'centre',
    centre: '48.11, -1.68',
    areaM2: String(plot.areaM2),
    corners: ring.slice(0, 3).map(([lon, lat]) => ({ lat, lon })),
    soilNotes: 'Clay',
  };
  const route = { name: 'PlotEditor', params: { plotId: plot.id } };
  const logbook = await continueDraft(`plot:${plot.id}`, values, route, { plots: [plot] });
  const { lineage } = logbook.find('plots', plot.id);
  await press('Save');
  await screen.findByText('Plot saved');
  const saved = logbook.find('plots', plot.id);
  expect(saved).toMatchObject({ name: 'Long bed', soilNotes: 'Clay', outline: plot.outline });
  expect(saved.lineage.split(' ')).not.toContain(lineage);
});

test("a task's draft does not reopen a task that was done since", async () => {
  const task = aTask({ status: 'done' });
  const values = {
    id: task.id,
    dueOn: task.dueOn,
    title: 'Water well',
    type: 'watering',
    plotId: null,
    cropId: null,
    status: 'open',
    fromRecommendation: false,
    plannedMin: '',
  };
  const route = { name: 'TaskForm', params: { taskId: task.id } };
  const logbook = await continueDraft(`task:${task.id}`, values, route, { tasks: [task] });
  await press('Save');
  await screen.findByText('Task saved');
  expect(logbook.view().tasks).toMatchObject([{ title: 'Water well', status: 'done' }]);
});

test("a reopened task's draft keeps the minutes that were in view, and leaves the first entry alone", async () => {
  const plot = aPlot();
  const task = aTask({ type: 'upkeep', plannedMin: 60 });
  const first = anEntry({ id: derivedId('intervention-from-task', task.id), plotId: plot.id });
  const values = {
    id: first.id,
    keepsId: true,
    lineage: null,
    type: 'upkeep',
    at: '2026-06-01T08:00:00.000Z',
    cropIds: [],
    photoKeys: [],
    plotIds: [plot.id],
    quantity: '90',
    unit: 'min',
    labourMin: '60',
    costEur: '',
    product: '',
    notes: 'Hoe',
    share: null,
  };
  const route = { name: 'EntryForm', params: { taskId: task.id } };
  const records = { plots: [plot], interventions: [first], tasks: [task] };
  const logbook = await continueDraft(`entry:::${task.id}:`, values, route, records);
  expect(screen.getByLabelText('Labour')).toHaveDisplayValue('90');
  await press('Save');
  await screen.findByText('Entry saved');
  expect(logbook.view().interventions).toMatchObject([
    { quantity: 90, labourMin: 90 },
    { id: first.id, quantity: 200 },
  ]);
});
