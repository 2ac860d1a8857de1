import type { Coordinates } from '../coordinates';

const DEGREES = String.raw`(-?\d{1,3}(?:[.,]\d+)?)\s*°?\s*`;
const PAIR = new RegExp(String.raw`^\(?${DEGREES}([NS])?(?:\s*[,;/]\s*|\s+)${DEGREES}([EWO])?\)?$`, 'i');

/** Latitude then longitude, as copied from a map: `48.11, -1.68`, `48,11; -1,68` or `48.11° N 1.68° W`. */
export function readCoordinates(typed: string): Coordinates | undefined {
  const text = typed.trim().replace(/[−–]/g, '-');
  const [, lat, northOrSouth, lon, eastOrWest] = PAIR.exec(text) ?? [];
  // With commas alone, "48,11" and "48,11,1" do not say where the latitude ends.
  if (!lat || !lon || /^[\d,]+$/.test(text)) return undefined;
  const degrees = (digits: string, side = ''): number => {
    const value = Number(digits.replace(',', '.'));
    return /[SWO]/i.test(side) ? -Math.abs(value) : value;
  };
  return { lat: degrees(lat, northOrSouth), lon: degrees(lon, eastOrWest) };
}

export function writeCoordinates({ lat, lon }: Coordinates): string {
  return [lat, lon].map((degrees) => Number(degrees.toFixed(6))).join(', ');
}
