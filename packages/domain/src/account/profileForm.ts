import { z } from 'zod';
import { euros } from '../input/fields';
import { typedNumber, writeNumber, type DecimalMark } from '../input/typedNumber';
import { editableProfileSchema, type Profile, type ProfileEdit } from './profile';

const identitySchema = editableProfileSchema.pick({
  displayName: true,
  level: true,
  region: true,
  lat: true,
  lon: true,
});

/** What both Onboarding and the profile form ask for. */
export type Identity = z.input<typeof identitySchema>;
export type TypedProfile = Identity & { hourlyRateEur: string };

export function typedProfile(profile: Profile, mark: DecimalMark): TypedProfile {
  const { displayName, level, region, lat, lon, hourlyRateEur } = profile;
  return {
    displayName: displayName ?? '',
    level,
    region: region ?? '',
    lat,
    lon,
    hourlyRateEur: writeNumber(hourlyRateEur, mark),
  };
}

export function profileFormSchema(mark: DecimalMark): z.ZodType<ProfileEdit, TypedProfile> {
  return identitySchema.extend({ hourlyRateEur: typedNumber(mark).pipe(euros.nullable()) });
}
