import { fold, foldName } from '../../input/fold';
import { findSpecies, namedSpecies, plainSpecies } from '../../species';

export interface CropName {
  species: string;
  variety: string | null;
  /** The same for one species and variety, however they are written. */
  key: string;
}

/** "Tomate Roma" and "Roma tomato" name a variety. "Sweet potato" and "Chou rave" do not. */
function splitVariety(text: string): [species: string, variety: string] {
  if (namedSpecies(text)) return [text, ''];
  const whole = findSpecies(text);
  const words = text.split(/\s+/);
  for (let length = Math.min(words.length - 1, 5); length > 0; length--)
    for (const [name, rest] of [
      [words.slice(0, length), words.slice(length)],
      [words.slice(-length), words.slice(0, -length)],
    ] as const)
      if (whole && namedSpecies(name.join(' ')) === whole)
        return [
          name.join(' ').replace(/[,:]$/, ''),
          rest.join(' ').replace(/^[-–] |^['"(](.*)['")]$/g, '$1'),
        ];
  return [text, ''];
}

export function cropName(written: string, writtenVariety: string | null): CropName {
  const [species, variety] = writtenVariety ? [written, writtenVariety] : splitVariety(written);
  const known = variety ? findSpecies(species) : namedSpecies(species);
  const key = `${known?.key ?? fold(species)}|${foldName(variety)}`;
  // A word before the species may be part of its name, as in "Swiss chard", so it is shown as written.
  if (!written.startsWith(species)) return { species: written, variety: null, key };
  return { species: plainSpecies(species)?.key ?? species, variety: variety || null, key };
}

/** "Carrots, leeks and onions" is three crops. "Beans, broad" is one. */
export function cropNames(cell: string, variety: string): CropName[] {
  const parts = cell.split(/\s*[,;+/&]\s*|\s+(?:and|et)\s+/i);
  const isList = parts.length > 1 && !variety && parts.every(findSpecies);
  return isList ? parts.map((part) => cropName(part, null)) : [cropName(cell, variety)];
}

/** The export joins a known number of crops with commas, which a variety may hold too. */
export function exportedCropNames(cell: string, count: number): CropName[] {
  const parts = cell.split(', ');
  while (parts.length > count) {
    const notACrop = parts.findLastIndex((part) => !findSpecies(part));
    const at = notACrop > 0 ? notACrop : parts.length - 1;
    parts.splice(at - 1, 2, `${parts[at - 1]}, ${parts[at]}`);
  }
  return parts.map((part) => cropName(part, null));
}
