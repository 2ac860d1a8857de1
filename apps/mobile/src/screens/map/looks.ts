import type { Place } from '@farm/domain/places/place';
import { TYPE_LOOKS, type Look } from '@/theme/looks';
import { colors } from '@/theme/theme';

export const LAYERS = ['plot', 'place', 'activity'] as const;
export type Layer = (typeof LAYERS)[number];

export const ACTIVITY_LOOK: Look = { ...TYPE_LOOKS.harvest, icon: 'message-text' };

export const LAYER_COLORS: Record<Layer, string> = {
  plot: colors.accent,
  place: colors.tile,
  activity: ACTIVITY_LOOK.color,
};

const place = { color: colors.page, tint: LAYER_COLORS.place };

export const PLACE_LOOKS: Record<Place['kind'], Look> = {
  farm: { icon: 'barn', ...place },
  market: { icon: 'storefront', ...place },
  garden: { icon: 'flower', ...place },
};
