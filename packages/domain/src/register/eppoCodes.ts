import { fold } from '../input/fold';
import type { Crop } from '../logbook/records';
import { plainSpecies, type SpeciesKey } from '../species';
import eppo from './eppoCodes.json' with { type: 'json' };

const CODES: Partial<Record<SpeciesKey, string>> = eppo.codes;

/**
 * Gives a species' code: ours, or else the one typed on any crop of that name. Ours goes only with the species' own
 * name, since "red cabbage" and "black radish" have codes of their own.
 */
export function speciesCodes(crops: readonly Crop[]): (species: string) => string | undefined {
  const typed = new Map(
    crops.flatMap(({ species, eppoCode }) => (eppoCode ? [[fold(species), eppoCode]] : [])),
  );
  return (species) => {
    const known = plainSpecies(species);
    return (known && CODES[known.key]) ?? typed.get(fold(species));
  };
}
