export interface Coordinates {
  lat: number;
  lon: number;
}

/** To 0.01°, about 1 km: as near as anyone else may know where a grower is. */
export function roundDegrees(degrees: number): number {
  // Adding 0 turns -0 into 0, so that one place has one key.
  return Math.round(degrees * 100) / 100 + 0;
}

export function approximate({ lat, lon }: Coordinates): Coordinates {
  return { lat: roundDegrees(lat), lon: roundDegrees(lon) };
}
