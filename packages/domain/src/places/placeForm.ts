import { z } from 'zod';
import { readAs } from '../forms/readAs';
import { report } from '../input/problems';
import { readCoordinates } from '../input/typedCoordinates';
import { newPlaceSchema, type NewPlace } from './place';

export type TypedPlace = Pick<NewPlace, 'kind' | 'name'> &
  Record<'position' | 'region' | 'openingNotes', string>;

export const placeFormSchema: z.ZodType<NewPlace, TypedPlace> = z
  .custom<TypedPlace>()
  .transform((typed, context) => {
    const position = readCoordinates(typed.position);
    if (!position) report(context, ['position'], 'coordinates');
    return readAs(newPlaceSchema, { ...typed, ...position }, context, { lat: 'position', lon: 'position' });
  });
