import fc from 'fast-check';
import { expect, test } from 'vitest';
import { aBaseline, aCrop, anEntry, aPlot, aTask } from '../../test/builders';
import { packChanges, unpackChanges } from './changePages';

const none = { plots: [], crops: [], interventions: [], tasks: [], baselines: [] };
const overTheWire = (changes) => JSON.parse(JSON.stringify(packChanges({ ...none, ...changes })));
const plot = aPlot({ createdAt: '2026-01-01T00:00:00.000Z' });

test('every kind of record comes back as it was sent, purged ones too', () => {
  const purged = { id: aPlot().id, updatedAt: plot.updatedAt, deleted: true, purged: true };
  const changes = {
    plots: [plot, purged],
    crops: [aCrop({ plotId: plot.id })],
    interventions: [anEntry({ plotId: plot.id, deleted: true })],
    tasks: [aTask()],
    baselines: [aBaseline()],
  };
  expect(unpackChanges(overTheWire(changes))).toEqual(changes);
  expect(unpackChanges(overTheWire({}))).toEqual(none);
});

test('any dates and repeated or look-alike values survive', () => {
  const instant = fc
    .date({ min: new Date('1900-01-02'), max: new Date('2999-12-30'), noInvalidDate: true })
    .map((date) => date.toISOString());
  const fields = fc.record({
    at: instant,
    createdAt: fc.oneof(instant, fc.constant(plot.updatedAt)),
    updatedAt: fc.oneof(instant, fc.constant(plot.updatedAt)),
    notes: fc.constantFrom(null, 'null', '[]', '0', 'Mâche'),
    costEur: fc.constantFrom(null, 0, 3.5),
    cropIds: fc.constantFrom([], [plot.id]),
  });
  fc.assert(
    fc.property(fc.array(fields, { maxLength: 120, size: 'max' }), (all) => {
      const interventions = all.map((some) => anEntry({ plotId: plot.id, ...some }));
      expect(unpackChanges(overTheWire({ interventions }))).toEqual({ ...none, interventions });
    }),
    { seed: 1, numRuns: 40 },
  );
});

test('a page that is cut short or foreign is refused whole', () => {
  const cut = overTheWire({ plots: [plot, plot] });
  cut.plots[0].columns[0].values.pop();
  const withoutIds = overTheWire({ plots: [plot] });
  withoutIds.plots[0].ids = '';
  for (const page of [cut, withoutIds, undefined, '<html>', { plots: [plot] }])
    expect(unpackChanges(page)).toBeUndefined();
});
