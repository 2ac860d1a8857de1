import { randomUUID } from 'node:crypto';
import {
  baselineSchema,
  cropSchema,
  interventionSchema,
  plotSchema,
  taskSchema,
} from '../src/logbook/records';

const builder =
  (schema, defaults) =>
  (fields = {}) =>
    schema.parse({ id: randomUUID(), updatedAt: new Date().toISOString(), ...defaults, ...fields });

export const aPlot = builder(plotSchema, {
  name: 'North bed',
  type: 'garden_bed',
  centerLat: 48.11,
  centerLon: -1.68,
  areaM2: 100,
});
export const aCrop = builder(cropSchema, { species: 'tomato', status: 'growing' });
export const anEntry = builder(interventionSchema, {
  type: 'watering',
  quantity: 200,
  at: '2026-05-01T08:00:00.000Z',
});
export const aTask = builder(taskSchema, { title: 'Water', type: 'watering', dueOn: '2026-05-01' });
export const aBaseline = builder(baselineSchema, {
  cropSpecies: 'tomato',
  type: 'watering',
  costPerM2: 0.05,
});
