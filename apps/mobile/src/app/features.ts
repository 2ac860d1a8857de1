import { challengesFeature } from '@/screens/challenges/feature';
import { communityFeature } from '@/screens/community/feature';
import { cropDetailFeature } from '@/screens/crop-detail/feature';
import { entryFeature } from '@/screens/entry/feature';
import { importFeature } from '@/screens/import/feature';
import { insightsFeature } from '@/screens/insights/feature';
import { journalFeature } from '@/screens/journal/feature';
import { mapFeature } from '@/screens/map/feature';
import { moderationFeature } from '@/screens/moderation/feature';
import { plannerFeature } from '@/screens/planner/feature';
import { plotsFeature } from '@/screens/plots/feature';
import { profileFeature } from '@/screens/profile/feature';
import { registerFeature } from '@/screens/register/feature';
import { syncFeature } from '@/screens/sync/feature';
import { weatherFeature } from '@/screens/weather/feature';
import type { Feature } from '@/navigation/routes';

/** In the order of their tabs and tiles. */
export const FEATURES: Feature[] = [
  journalFeature,
  entryFeature,
  plotsFeature,
  cropDetailFeature,
  weatherFeature,
  insightsFeature,
  plannerFeature,
  registerFeature,
  communityFeature,
  mapFeature,
  challengesFeature,
  importFeature,
  profileFeature,
  syncFeature,
  moderationFeature,
];
