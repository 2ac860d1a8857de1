import { z } from 'zod';
import { regionCode } from '../account/profile';
import { pageQuerySchema } from '../api';
import { id, instant, latitude, longitude, optionalText, text } from '../input/fields';

export const PLACE_KINDS = ['farm', 'market', 'garden'] as const;
export const MAX_PLACES_PER_DAY = 30;
export const RADII_KM = [5, 20, 50] as const;
export type RadiusKm = (typeof RADII_KM)[number];

/** With no `region`, a place belongs to its contributor's. */
export const placeFieldsSchema = z.object({
  kind: z.enum(PLACE_KINDS),
  name: text(2, 80),
  lat: latitude,
  lon: longitude,
  region: regionCode.optional(),
  openingNotes: optionalText(500),
});

/** Sent again with the same `id`, it makes no second place. */
export const newPlaceSchema = placeFieldsSchema.extend({ id: id.optional() });
export type NewPlace = z.infer<typeof newPlaceSchema>;

/** Only its contributor learns who added it: a grower's own garden would give away where they live. */
export const placeSchema = placeFieldsSchema.extend({
  id,
  region: z.string(),
  hidden: z.boolean(),
  isMine: z.boolean(),
  createdAt: instant,
});
export type Place = z.infer<typeof placeSchema>;

const inQuery = (number: z.ZodNumber): z.ZodOptional<z.ZodType<number>> =>
  z
    .preprocess((given) => (typeof given === 'string' && given.trim() ? Number(given) : given), number)
    .optional();

/** Around `lat` and `lon` or, without them, in a region: the viewer's unless one is named. */
export const placesQuerySchema = pageQuerySchema.extend({
  lat: inQuery(latitude),
  lon: inQuery(longitude),
  radiusKm: inQuery(
    z
      .number()
      .positive()
      .max(Math.max(...RADII_KM)),
  ),
  region: regionCode.optional(),
});
