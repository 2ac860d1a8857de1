import { z } from 'zod';
import { roundDegrees } from '../coordinates';
import { euros, id, instant, latitude, longitude, text } from '../input/fields';
import { problem } from '../input/problems';
import { findRegion } from '../regions';
import { LANGUAGES } from '../texts/translations';

export const LEVELS = ['amateur', 'pro'] as const;
export const VISIBILITIES = ['public', 'groups'] as const;
export type Level = (typeof LEVELS)[number];

export const regionCode = z
  .string()
  .refine((code) => findRegion(code) !== undefined, problem('unknownRegion'));

export const editableProfileSchema = z.object({
  displayName: text(2, 40),
  level: z.enum(LEVELS),
  region: regionCode,
  lat: latitude.overwrite(roundDegrees).nullable(),
  lon: longitude.overwrite(roundDegrees).nullable(),
  shareLocation: z.boolean(),
  visibility: z.enum(VISIBILITIES),
  hourlyRateEur: euros.nullable(),
  language: z.enum(LANGUAGES),
  alertsByMail: z.boolean().optional(),
});

export const profileEditSchema = editableProfileSchema.partial();
export type ProfileEdit = z.infer<typeof profileEditSchema>;

/** `displayName` and `region` are `null` until Onboarding is done. */
export const profileSchema = editableProfileSchema.extend({
  id,
  displayName: z.string().nullable(),
  region: z.string().nullable(),
  alertsByMail: z.boolean().default(false),
  isModerator: z.boolean(),
  createdAt: instant,
});
export type Profile = z.infer<typeof profileSchema>;
