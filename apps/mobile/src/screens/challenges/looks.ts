import type { Metric } from '@farm/domain/challenges/challenge';
import { TYPE_LOOKS, type Look } from '@/theme/looks';
import { colors } from '@/theme/theme';

export const METRIC_LOOKS: Record<Metric, Look> = {
  interventions_count: { ...TYPE_LOOKS.sowing, icon: 'notebook-check' },
  harvest_kg: TYPE_LOOKS.harvest,
  water_saved_l: { ...TYPE_LOOKS.watering, icon: 'water-check' },
  eur_saved: { icon: 'piggy-bank', color: colors.caution, tint: colors['caution-tint'] },
};
