import type { TFunction } from 'i18next';
import { v5 } from 'uuid';
import { z } from 'zod';
import { LEVELS, type Level } from '../account/profile';
import { id } from '../input/fields';
import { foldName } from '../input/fold';
import { findRegion, REGIONS } from '../regions';
import { SPECIES, speciesName } from '../species';

export const GROUP_KINDS = ['region', 'crop', 'level'] as const;
export type GroupKind = (typeof GROUP_KINDS)[number];

export const groupSchema = z.object({
  id,
  kind: z.enum(GROUP_KINDS),
  /** A region's code, a species' key or a level. */
  key: z.string(),
  /** In the reader's language. */
  name: z.string(),
  memberCount: z.number(),
  joined: z.boolean(),
});
export type Group = z.infer<typeof groupSchema>;
export type GroupIdentity = Pick<Group, 'id' | 'kind' | 'key'>;

// Memberships, posts and messages are stored under ids made from this, so it can never change.
const ID_NAMESPACE = '6d1f4c0e-8a53-4b7e-9c21-3f5a7e90b2d4';

export function groupIdOf(kind: GroupKind, key: string): string {
  return v5(`${kind} ${key}`, ID_NAMESPACE);
}

/** Every server has the same groups: one for each level, bundled species and region. */
export function everyGroup(): GroupIdentity[] {
  const keys = {
    level: LEVELS,
    crop: SPECIES.map(({ key }) => key),
    region: REGIONS.map(({ code }) => code),
  };
  return GROUP_KINDS.flatMap((kind) => keys[kind].map((key) => ({ id: groupIdOf(kind, key), kind, key })));
}

export function groupName({ kind, key }: GroupIdentity, t: TFunction): string {
  if (kind === 'level') return t(`groups.levels.${key as Level}`);
  return kind === 'crop' ? speciesName(key, t) : (findRegion(key)?.name ?? key);
}

/** Whatever the case, accents and hyphens. */
export function matchesSearch(text: string, search: string): boolean {
  return foldName(text).includes(foldName(search));
}
