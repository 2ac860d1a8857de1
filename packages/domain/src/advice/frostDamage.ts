import { findSpecies } from '../species';

const CLASS_CRITICAL_C = { tender: 0, 'half-hardy': -2, hardy: -5, blossom: 0 };
const BLOSSOM_MONTHS = { north: ['03', '04', '05'], south: ['09', '10', '11'] };

/** The temperature at which frost begins to harm a species on a date, or `null` for fruit that is not in blossom. */
export function harmedFromC(species: string, date: string, latitude: number): number | null {
  const known = findSpecies(species);
  const hardiness = known?.hardiness ?? 'tender';
  const isInBlossom = BLOSSOM_MONTHS[latitude < 0 ? 'south' : 'north'].includes(date.slice(5, 7));
  if (hardiness === 'blossom' && !isInBlossom) return null;
  return known?.criticalC ?? CLASS_CRITICAL_C[hardiness];
}

export function isTender(species: string): boolean {
  return findSpecies(species)?.hardiness === 'tender';
}
