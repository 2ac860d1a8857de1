import { RECORD_SCHEMAS } from '@farm/domain/logbook/resources';
import { randomUUID } from 'node:crypto';
import { aBaseline, aCrop, anEntry, aPlot, aTask } from '../../../../../packages/domain/test/builders';
import { currentFormats } from '@/i18n/formats';
import { i18n } from '@/i18n/i18n';
import { differences } from './differences';

const [north, south] = [aPlot(), aPlot({ name: 'South bed' })];
const [tomato, moreTomato] = [aCrop({ plotId: north.id }), aCrop({ plotId: north.id })];
const find = (_, id) => [north, south, tomato, moreTomato].find((record) => record.id === id);
const compare = (resource, mine, theirs) =>
  differences(resource, mine, theirs, { t: i18n.t, formats: currentFormats(), logbook: { find } });

const STAMPS = ['id', 'createdAt', 'updatedAt', 'lineage', 'seenWork', 'importId'];
const corners = [
  [0, 0],
  [0, 1],
  [1, 1],
  [0, 0],
];
const plotId = south.id;
const until = '2026-04-01T00:00:00.000Z';
/** A record of each kind, and another value for each of its fields. */
const KINDS = {
  plots: [
    north,
    {
      name: 'Long bed',
      type: 'field',
      outline: { type: 'Polygon', coordinates: [corners] },
      centerLat: 48.110000001,
      centerLon: 2,
      areaM2: 5,
      soilNotes: 'Clay',
      block: 'Tunnel',
      archivedOn: '2026-03-01',
      earlierAreas: [{ until, areaM2: 3 }],
    },
  ],
  crops: [
    tomato,
    {
      plotId,
      species: 'leek',
      variety: 'Roma',
      sownOn: '2026-03-01',
      status: 'finished',
      expectedYieldKg: 0,
      areaM2: 4,
      finishedOn: '2026-09-01',
      earlierPlaces: [{ until, plotId, areaM2: null }],
      eppoCode: 'LYPES',
    },
  ],
  interventions: [
    anEntry({ plotId: north.id, cropIds: [tomato.id], photoKeys: [randomUUID()] }),
    {
      plotId,
      cropIds: [moreTomato.id],
      type: 'harvest',
      at: '2026-05-01T08:00:01.000Z',
      quantity: null,
      unit: 'kg',
      labourMin: 5,
      costEur: 0,
      product: 'Rain',
      photoKeys: [randomUUID()],
      notes: 'Dry',
      count: 3,
      measure: 'can',
      valueEur: 0,
      jobId: randomUUID(),
      authorisationNumber: '9500302',
      target: 'Blight',
      waitDays: 0,
      growthStage: 'BBCH 61',
    },
  ],
  tasks: [
    aTask(),
    {
      plotId,
      cropId: tomato.id,
      title: 'Weed',
      type: 'harvest',
      dueOn: '2026-05-02',
      plannedMin: 5,
      status: 'done',
      fromRecommendation: true,
      entryId: randomUUID(),
    },
  ],
  baselines: [
    aBaseline(),
    {
      cropSpecies: 'leek',
      type: 'harvest',
      costPerM2: null,
      waterLPerM2: 2,
      source: 'other',
      setAt: '2026-05-01T08:00:00.000Z',
    },
  ],
};

test.each(Object.keys(RECORD_SCHEMAS))(
  'a change to any one field of %s shows as one row with two readings',
  (resource) => {
    const [record, others] = KINDS[resource];
    for (const field of Object.keys(RECORD_SCHEMAS[resource].shape).filter(
      (name) => !STAMPS.includes(name),
    )) {
      const value = field === 'deleted' ? true : others[field];
      expect([field, value]).not.toContain(undefined);
      const rows = compare(resource, record, { ...record, [field]: value });
      expect(rows.map((row) => row.field)).toEqual([field]);
      expect(rows[0].theirs).not.toBe(rows[0].mine);
    }
  },
);

test('fields that read as one make one row, and stamps make none', () => {
  const moved = {
    ...north,
    centerLat: 1,
    centerLon: 2,
    updatedAt: '2030-01-01T00:00:00.000Z',
    lineage: 'a.b',
  };
  expect(compare('plots', north, moved)).toMatchObject([
    { label: 'Centre of the plot', mine: '48.11000, -1.68000', theirs: '1.00000, 2.00000' },
  ]);
});
