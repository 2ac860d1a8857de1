import type { Coordinates } from '../coordinates';
import { REGIONS, type Region } from '../regions';
import { distanceKm } from './distance';

/** No region reaches this far from its centre, not even Lapland or the Azores. */
const BEYOND_ANY_REGION_KM = 500;
/** The edge of a large region can be this much nearer to a small neighbour's centre than to its own. */
const NEARER_TO_ANOTHER_KM = 200;

/** Whether a position is unlikely to be in a region, of which we know only the centre. */
export function isFarOff(at: Coordinates, region: Coordinates): boolean {
  const km = distanceKm(at, region);
  if (km <= NEARER_TO_ANOTHER_KM) return false;
  return (
    km > BEYOND_ANY_REGION_KM || REGIONS.some((other) => distanceKm(at, other) < km - NEARER_TO_ANOTHER_KM)
  );
}

/** The grower's own region, unless the position is far from it: then the one whose centre is nearest. */
export function likelyRegion(at: Coordinates, home: Region | undefined): Region {
  if (home && !isFarOff(at, home)) return home;
  return REGIONS.reduce((best, other) => (distanceKm(at, other) < distanceKm(at, best) ? other : best));
}
