import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { aCrop, anEntry, aPlot } from '../../test/builders';
import { aLogbook, CLOCK, preview, sheetsOf } from '../../test/imports';
import { exportSheet } from '../export/sheets';
import { LANGUAGES, translatorFor } from '../texts/translations';

function aFullLogbook() {
  const until = '2025-05-01T00:00:00.000Z';
  const outline = {
    type: 'Polygon',
    coordinates: [
      [
        [-1.68, 48.11],
        [-1.679, 48.11],
        [-1.679, 48.111],
        [-1.68, 48.11],
      ],
    ],
  };
  const plots = [
    aPlot({
      name: 'Total',
      type: 'greenhouse',
      block: 'North',
      areaM2: 1.234,
      soilNotes: '=clay',
      earlierAreas: [{ until, areaM2: 9 }],
    }),
    aPlot({ name: 'Total', outline, archivedOn: '2026-01-01' }),
    aPlot({ name: 'NA' }),
  ];
  const plotId = plots[0].id;
  const crops = [
    aCrop({
      plotId,
      variety: 'Roma, red',
      sownOn: '2025-03-02',
      areaM2: 1,
      expectedYieldKg: 8,
      earlierPlaces: [{ until, plotId: plots[1].id, areaM2: 2 }],
    }),
    aCrop({
      plotId,
      species: 'Zorblat',
      status: 'finished',
      finishedOn: '2025-09-01',
      areaM2: 0.2,
      eppoCode: 'ZZZZZ',
    }),
    aCrop({ plotId: plots[1].id, species: 'potato', status: 'planned' }),
  ];
  const [cropIds, jobId] = [[crops[0].id], randomUUID()];
  const interventions = [
    {
      type: 'harvest',
      quantity: 1.234,
      count: 4,
      measure: 'bunch',
      valueEur: 7.2,
      notes: '=1+1; "big",\nCéleri',
    },
    { type: 'harvest', quantity: 0.75, count: 750, measure: 'g', notes: '-' },
    { type: 'harvest', quantity: 6, count: 2, measure: 'trugs', costEur: 0 },
    { type: 'sowing', quantity: 12, unit: 'plants', costEur: 1234.5, labourMin: 5 },
    {
      type: 'treatment',
      quantity: null,
      count: 300,
      measure: 'g',
      product: 'Copper',
      authorisationNumber: '0950',
      target: 'Blight',
      waitDays: 7,
      growthStage: '65',
    },
    { type: 'upkeep', quantity: 45 },
    { quantity: 180, count: 45, measure: 'drip', jobId, cropIds: [crops[0].id, crops[1].id] },
    { jobId, plotId: plots[1].id, cropIds: [] },
  ].map((fields, at) => anEntry({ plotId, cropIds, at: `2025-07-${20 - at}T21:45:00Z`, ...fields }));
  return { plots, crops, interventions, tasks: [], baselines: [] };
}

/** Without stamps, and with each id replaced by the order in which it first appears. */
function shapeOf({ plots, crops, interventions }) {
  const ids = new Map();
  const kept = [...plots, ...crops, ...interventions].map(({ updatedAt, importId, ...record }) => record);
  return JSON.parse(
    JSON.stringify(kept).replace(/[\da-f-]{36}/g, (id) => ids.get(id) ?? ids.set(id, ids.size).get(id)),
  );
}

describe.each(LANGUAGES)('our own export in %s', (language) => {
  const records = aFullLogbook();
  const exported = (...names) =>
    sheetsOf(
      ...names.map(
        (name) => exportSheet(name, records, { ...CLOCK, language, t: translatorFor(language) }).text,
      ),
    );

  test('comes back whole, under new ids', async () => {
    const logbook = aLogbook();
    const plan = await logbook.import(await exported('interventions', 'crops', 'plots'));
    expect([plan.causes, plan.questions, plan.unplaced]).toEqual([[], [], []]);
    expect(shapeOf(logbook.records())).toEqual(shapeOf(records));
    expect(plan.plots[0].id).not.toBe(records.plots[0].id);
  });

  test('comes back one file at a time', async () => {
    const logbook = aLogbook();
    for (const name of ['plots', 'crops', 'interventions']) await logbook.import(await exported(name));
    expect(shapeOf(logbook.records())).toEqual(shapeOf(records));
  });

  test('adds nothing to the logbook that it came from', async () => {
    const plan = await aLogbook(records).preview(await exported('interventions', 'crops', 'plots'));
    expect(plan).toMatchObject({ plots: [], crops: [], interventions: [], alreadyThere: 14 });
  });
});

test.each([
  `\uFEFFDate,Time,Type,Plot,Crops,Quantity,Unit,Labour (min),Cost (€),Product,Notes,Photos,Intervention id,Plot id,Crop ids\r
  2025-07-03,23:45,Harvest,North,"Potato Belle, early, Leek",1.234,kg,5,3.50,,"'=1+1",2,e1,p1,c1 c2`,
  `\uFEFFDate;Heure;Type;Parcelle;Cultures;Quantité;Unité;Travail (min);Coût (€);Produit;Notes;Photos;Id de l’intervention;Id de la parcelle;Id des cultures\r
  2025-07-03;23:45;Récolte;North;Pomme de terre Belle, early, Poireau;1,234;kg;5;3,50;;"'=1+1";2;e1;p1;c1 c2`,
])('the first release’s entries come back with their plots and crops: %#', async (file) => {
  expect(await preview(file)).toMatchObject({
    questions: [],
    unplaced: [{ plot: { name: 'North' } }],
    crops: [
      { species: 'potato', variety: 'Belle, early' },
      { species: 'leek', variety: null },
    ],
    interventions: [
      { at: '2025-07-03T21:45:00.000Z', quantity: 1.234, labourMin: 5, costEur: 3.5, notes: '=1+1' },
    ],
  });
});

test.each([
  'id,log_id,status,timestamp,log_type,name,asset_target_id,measure,value,units,label',
  'ID,Log ID,Log status,Log timestamp,Log type,Log name,Log assets,Quantity measure,Quantity value,Quantity units,Quantity label',
])('farmOS’s quantities of one log are one entry: %s', async (header) => {
  const plan = await preview(`${header}
    1,7,done,2024-07-01,harvest,First pull,"2024 Carrots Bolero, Field A",weight,12.345,kg,
    2,7,done,2024-07-01,harvest,First pull,"2024 Carrots Bolero, Field A",time,1.5,hours,
    3,7,done,2024-07-01,harvest,First pull,"2024 Carrots Bolero, Field A",count,20,bunches,
    4,7,done,2024-07-01,harvest,First pull,"2024 Carrots Bolero, Field A",temperature,12,°C,Soil
    5,8,pending,2024-07-09,harvest,Next,Field A,weight,3,kg,
    6,9,done,2024-04-02,input,Compost,Field A,weight,50,kg,`);
  expect(plan).toMatchObject({
    plots: [{ name: 'Field A' }],
    crops: [{ species: 'carrot', variety: 'Bolero' }],
    interventions: [
      { quantity: 12.345, count: 20, measure: 'bunch', labourMin: 90, notes: 'First pull\nSoil: 12 °C' },
    ],
    causes: [[6, 'Status “pending”: This work has not been done.']],
    open: [{ kind: 'type', word: 'input' }],
  });
});

test('Growstuff’s harvests are in UTC, and may lack a weight', async () => {
  const file = `id,crop_id,crop_name,quantity,unit,weight_quantity,weight_unit,si_weight,date_harvested,description,date_added
    1,12,tomato,6,individual,1.5,lb,0.68,2024-03-05 23:32:11,Sweet,2025-01-01 10:00:00
    2,13,radish,2,bunch,,kg,,2024-03-06 14:02:11,,2025-01-01 10:00:00`;
  expect(await preview(file, { plot: 'Garden' })).toMatchObject({
    interventions: [
      {
        type: 'harvest',
        at: '2024-03-05T23:32:00.000Z',
        quantity: 0.6803886,
        count: 6,
        measure: 'piece',
        notes: 'Sweet',
      },
    ],
    open: [{ kind: 'size', measure: 'bunch' }],
  });
});

test('Growstuff’s plantings are sowings, with their crops’ last days', async () => {
  const file = `garden_id,garden_name,crop_name,quantity,planted_from,date_planted,date_finished
    4,Back yard,pea,30,seed,"March 05, 2024","July 01, 2024"
    4,Back yard,kale,6,seedling,"June 05, 2026",`;
  expect(await preview(file)).toMatchObject({
    plots: [{ name: 'Back yard' }],
    crops: [{ sownOn: '2024-03-05', finishedOn: '2024-07-01', status: 'finished' }, { status: 'growing' }],
    interventions: [
      { type: 'sowing', quantity: 30, unit: 'seeds' },
      { quantity: 6, unit: 'plants' },
    ],
  });
});
