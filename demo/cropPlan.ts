import type { Plot } from '@farm/domain/logbook/records';

export const PLOTS = {
  tunnel: { name: 'Polytunnel', type: 'greenhouse', widthM: 6, lengthM: 20, eastM: 0 },
  field: { name: 'North field', type: 'field', widthM: 20, lengthM: 30, eastM: 12 },
  bed: { name: 'Kitchen bed', type: 'garden_bed', widthM: 4, lengthM: 10, eastM: -10 },
  orchard: { name: 'Orchard', type: 'orchard', widthM: 20, lengthM: 20, eastM: 40 },
} satisfies Record<string, Pick<Plot, 'name' | 'type'> & Record<'widthM' | 'lengthM' | 'eastM', number>>;

export interface Planting {
  plot: keyof typeof PLOTS;
  species: string;
  variety: string | null;
  areaM2: number;
  /** Month and day. */
  sownOn: string;
  /** The first and last harvest, in days after sowing. */
  harvestDays: readonly [number, number];
  kgPerM2: number;
  feed: string;
  treatment?: string;
}

/** One year of a small market garden, with something growing in every month. The figures are made up. */
// prettier-ignore
export const CROP_PLAN: readonly Planting[] = [
  { plot: 'tunnel', species: 'tomato', variety: 'Marmande', areaM2: 60, sownOn: '04-10', harvestDays: [85, 170], kgPerM2: 6, feed: 'Compost' },
  { plot: 'tunnel', species: 'tomato', variety: 'Roma', areaM2: 60, sownOn: '04-12', harvestDays: [90, 165], kgPerM2: 4.5, feed: 'Manure pellets', treatment: 'Copper spray' },
  { plot: 'tunnel', species: 'lettuce', variety: null, areaM2: 60, sownOn: '10-05', harvestDays: [58, 180], kgPerM2: 2.5, feed: 'Compost' },
  { plot: 'tunnel', species: 'spinach', variety: null, areaM2: 60, sownOn: '10-09', harvestDays: [52, 175], kgPerM2: 1.8, feed: 'Nettle feed' },
  { plot: 'field', species: 'potato', variety: 'Charlotte', areaM2: 300, sownOn: '04-01', harvestDays: [100, 140], kgPerM2: 3, feed: 'Manure pellets', treatment: 'Copper spray' },
  { plot: 'field', species: 'carrot', variety: 'Nantaise', areaM2: 150, sownOn: '05-02', harvestDays: [90, 180], kgPerM2: 4, feed: 'Compost' },
  { plot: 'field', species: 'leek', variety: null, areaM2: 150, sownOn: '06-15', harvestDays: [130, 270], kgPerM2: 3.5, feed: 'Compost', treatment: 'Bt spray' },
  { plot: 'bed', species: 'courgette', variety: null, areaM2: 20, sownOn: '05-10', harvestDays: [55, 130], kgPerM2: 5, feed: 'Nettle feed' },
  { plot: 'bed', species: 'garlic', variety: null, areaM2: 20, sownOn: '10-20', harvestDays: [240, 254], kgPerM2: 1, feed: 'Compost' },
  { plot: 'orchard', species: 'apple', variety: 'Reinette', areaM2: 400, sownOn: '03-01', harvestDays: [190, 240], kgPerM2: 1.5, feed: 'Compost', treatment: 'Black soap' },
];
