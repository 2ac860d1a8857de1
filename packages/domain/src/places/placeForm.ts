import { z } from 'zod';
import { readAs } from '../forms/readAs';
import { report } from '../input/problems';
import { readCoordinates, writeCoordinates } from '../input/typedCoordinates';
import { newPlaceSchema, type NewPlace, type Place } from './place';

export type TypedPlace = Pick<NewPlace, 'kind' | 'name'> &
  Record<'id' | 'position' | 'region' | 'openingNotes', string>;

export function typedPlace(place: Place): TypedPlace {
  const { id, kind, name, region, openingNotes } = place;
  return { id, kind, name, region, position: writeCoordinates(place), openingNotes: openingNotes ?? '' };
}

export const placeFormSchema: z.ZodType<NewPlace, TypedPlace> = z
  .custom<TypedPlace>()
  .transform((typed, context) => {
    const position = readCoordinates(typed.position);
    if (!position) report(context, ['position'], 'coordinates');
    return readAs(newPlaceSchema, { ...typed, ...position }, context, { lat: 'position', lon: 'position' });
  });
