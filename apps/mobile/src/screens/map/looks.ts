import type { Place } from '@farm/domain/places/place';
import type { Look } from '@/theme/looks';
import { colors } from '@/theme/theme';

export const LAYERS = ['plot', 'place', 'activity'] as const;
export type Layer = (typeof LAYERS)[number];

export const LAYER_COLORS: Record<Layer, string> = {
  plot: colors.accent,
  place: colors.tile,
  activity: colors.cold,
};

const place = { color: colors.page, tint: LAYER_COLORS.place };

export const PLACE_LOOKS: Record<Place['kind'], Look> = {
  farm: { icon: 'barn', ...place },
  market: { icon: 'storefront', ...place },
  garden: { icon: 'flower', ...place },
};

export const ACTIVITY_LOOK: Look = { icon: 'message-text', color: colors.cold, tint: colors['cold-tint'] };
