import regions from './data/regions.json' with { type: 'json' };

export interface Region {
  code: string;
  country: string;
  name: string;
  lat: number;
  lon: number;
  timeZone: string;
}

/** Centres come from GeoNames (CC BY 4.0). */
export const REGIONS: readonly Region[] = regions;

const byCode = new Map(REGIONS.map((region) => [region.code, region]));

export function findRegion(code: string | null | undefined): Region | undefined {
  return byCode.get(code ?? '');
}
