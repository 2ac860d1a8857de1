import type { MeasureKey } from '@farm/domain/logbook/measures';
import type { Intervention, Plot } from '@farm/domain/logbook/records';

export type PlotPlan = Pick<Plot, 'name' | 'type'> &
  Record<'widthM' | 'lengthM' | 'eastM', number> & { block?: string };

export const PLOTS: readonly PlotPlan[] = [
  { name: 'Polytunnel', type: 'greenhouse', widthM: 6, lengthM: 20, eastM: 0 },
  { name: 'North field', type: 'field', widthM: 20, lengthM: 30, eastM: 12 },
  { name: 'Kitchen bed', type: 'garden_bed', widthM: 4, lengthM: 10, eastM: -10 },
  { name: 'Orchard', type: 'orchard', widthM: 20, lengthM: 25, eastM: 40 },
  { name: 'Nursery', type: 'greenhouse', widthM: 3, lengthM: 4, eastM: -18 },
];

/** Given up after the farm's first year. */
export const RENTED: PlotPlan = { name: 'Rented strip', type: 'field', widthM: 5, lengthM: 30, eastM: 70 };

export const BEDS: readonly PlotPlan[] = Array.from({ length: 9 }, (_, index) => ({
  name: `Bed ${index + 1}`,
  type: 'garden_bed',
  block: 'Market beds',
  widthM: 0.8,
  lengthM: 20,
  eastM: -36 + index * 1.3,
}));

/** By plot. Drip is counted in minutes. */
export const WATERING: Record<string, { measure: MeasureKey; litresEach: number }> = {
  Polytunnel: { measure: 'drip', litresEach: 8 },
  'Kitchen bed': { measure: 'can', litresEach: 10 },
};

type Treatment = Pick<Intervention, 'product' | 'authorisationNumber' | 'target' | 'waitDays'> & {
  measure: 'g' | 'ml';
  perM2: number;
};

// The numbers, doses and waiting times are made up. The soap has no number, so that the register marks its rows.
// prettier-ignore
export const TREATMENTS = {
  copper: { product: 'Copper spray', authorisationNumber: 'DEMO-0001', target: 'Blight', waitDays: 7, measure: 'g', perM2: 0.5 },
  bt: { product: 'Bt spray', authorisationNumber: 'DEMO-0002', target: 'Caterpillars', waitDays: 3, measure: 'g', perM2: 0.1 },
  soap: { product: 'Black soap', authorisationNumber: null, target: 'Aphids', waitDays: 0, measure: 'ml', perM2: 1 },
} satisfies Record<string, Treatment>;

export interface Planting {
  /** By name. On several plots it is a crop on each, and its work is done as jobs. */
  plots: readonly string[];
  species: string;
  variety?: string;
  /** On each plot. */
  areaM2: number;
  /** Month and day. For a perennial, the start of each year's work. */
  sownOn: string;
  /** The first and last harvest, in days after sowing. */
  harvestDays: readonly [number, number];
  kgPerM2: number;
  /** Euros for a kg, or for a measure of so many kg. */
  price: readonly [eur: number, measure?: MeasureKey, kg?: number];
  feed: string;
  treatment?: keyof typeof TREATMENTS;
  /** Days in the nursery before it is planted out. */
  nurseryDays?: number;
  /** The colour of its produce. A crop that has one gets a photo diary. */
  colour?: string;
}

/** One year of a small market garden, with something growing in every month. The figures are made up. */
// prettier-ignore
export const CROP_PLAN: readonly Planting[] = [
  { plots: ['Polytunnel'], species: 'tomato', variety: 'Marmande', areaM2: 60, sownOn: '04-10', harvestDays: [85, 170], kgPerM2: 6, price: [3.8], feed: 'Compost', colour: '#E23B2E' },
  { plots: ['Polytunnel'], species: 'tomato', variety: 'Roma', areaM2: 60, sownOn: '04-12', harvestDays: [90, 165], kgPerM2: 4.5, price: [3.2], feed: 'Manure pellets', treatment: 'copper' },
  { plots: ['Polytunnel'], species: 'lettuce', areaM2: 60, sownOn: '10-05', harvestDays: [58, 180], kgPerM2: 2.5, price: [1.3, 'head', 0.3], feed: 'Compost', colour: '#A5D65B' },
  { plots: ['Polytunnel'], species: 'spinach', areaM2: 60, sownOn: '10-09', harvestDays: [52, 175], kgPerM2: 1.8, price: [6], feed: 'Nettle feed' },
  { plots: ['North field'], species: 'potato', variety: 'Charlotte', areaM2: 300, sownOn: '04-01', harvestDays: [100, 140], kgPerM2: 3, price: [22, 'crate', 12], feed: 'Manure pellets', treatment: 'copper' },
  { plots: ['North field'], species: 'carrot', variety: 'Nantaise', areaM2: 150, sownOn: '05-02', harvestDays: [90, 180], kgPerM2: 4, price: [2.4], feed: 'Compost' },
  { plots: ['North field'], species: 'leek', areaM2: 140, sownOn: '04-20', harvestDays: [185, 325], kgPerM2: 3.5, price: [3], feed: 'Compost', treatment: 'bt', nurseryDays: 55 },
  { plots: ['Kitchen bed'], species: 'courgette', areaM2: 20, sownOn: '04-20', harvestDays: [75, 150], kgPerM2: 5, price: [2.5], feed: 'Nettle feed', nurseryDays: 25 },
  { plots: ['Kitchen bed'], species: 'garlic', areaM2: 20, sownOn: '10-20', harvestDays: [240, 254], kgPerM2: 1, price: [12], feed: 'Compost' },
  { plots: ['Orchard'], species: 'apple', variety: 'Reinette', areaM2: 400, sownOn: '03-01', harvestDays: [190, 240], kgPerM2: 1.5, price: [2.6], feed: 'Compost', treatment: 'soap' },
];

// prettier-ignore
export const ON_RENTED: Planting = { plots: [RENTED.name], species: 'pumpkin', areaM2: 150, sownOn: '05-15', harvestDays: [125, 150], kgPerM2: 3, price: [4, 'piece', 2], feed: 'Compost' };

// prettier-ignore
const ROTATION: readonly Omit<Planting, 'plots' | 'areaM2' | 'feed'>[][] = [
  [
    { species: 'radish', sownOn: '03-20', harvestDays: [35, 56], kgPerM2: 1.3, price: [1.8, 'bunch', 0.3], colour: '#E0407B' },
    { species: 'kale', sownOn: '07-01', harvestDays: [95, 235], kgPerM2: 2.2, price: [2.2, 'bunch', 0.35], treatment: 'bt' },
  ],
  [
    { species: 'green bean', sownOn: '05-15', harvestDays: [65, 100], kgPerM2: 1.4, price: [8] },
    { species: "lamb's lettuce", sownOn: '09-15', harvestDays: [70, 165], kgPerM2: 0.9, price: [2.4, 'punnet', 0.15] },
  ],
  [{ species: 'beetroot', sownOn: '04-25', harvestDays: [75, 160], kgPerM2: 3.5, price: [2.5, 'bunch', 0.7], colour: '#8C1D4B' }],
];

/** Three beds to a family, which moves along each year. */
export function onBeds(year: number): Planting[] {
  return ROTATION.flatMap((plantings, turn) => {
    const first = ((turn + year) % ROTATION.length) * 3;
    const plots = BEDS.slice(first, first + 3).map((bed) => bed.name);
    return plantings.map((planting) => ({ ...planting, plots, areaM2: 16, feed: 'Compost' }));
  });
}
