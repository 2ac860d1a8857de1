import { sumOf } from './sums';

export interface Area {
  id: string;
  areaM2: number;
}

// Remainders that differ only by floating-point noise are a tie.
const REMAINDER_PRECISION = 1e6;

/** Shares a whole number by area. The spare units go by largest remainder, then by id. */
export function splitWhole(total: number, areas: readonly Area[]): number[] {
  const totalArea = sumOf(areas, (area) => area.areaM2);
  let spare = total;
  const shares = areas.map(({ id, areaM2 }) => {
    const exact = (total * areaM2) / totalArea;
    const units = Math.floor(exact);
    spare -= units;
    return { id, units, remainder: Math.round((exact - units) * REMAINDER_PRECISION) };
  });
  if (spare > 0) {
    const neediest = shares.slice().sort((a, b) => b.remainder - a.remainder || (a.id < b.id ? -1 : 1));
    for (const share of neediest.slice(0, spare)) share.units += 1;
  }
  return shares.map((share) => share.units);
}

/** Shares an amount by area, in parts of `decimals` places that add up to it: 2 for euros, 0 for minutes. */
export function splitByArea(amount: number, areas: readonly Area[], decimals: number): number[] {
  const scale = 10 ** decimals;
  return splitWhole(Math.round(amount * scale), areas).map((units) => units / scale);
}
