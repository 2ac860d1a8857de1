import { challengesFeature } from '@/screens/challenges/feature';
import { communityFeature } from '@/screens/community/feature';
import { insightsFeature } from '@/screens/insights/feature';
import { journalFeature } from '@/screens/journal/feature';
import { mapFeature } from '@/screens/map/feature';
import { moderationFeature } from '@/screens/moderation/feature';
import { plannerFeature } from '@/screens/planner/feature';
import { plotsFeature } from '@/screens/plots/feature';
import { profileFeature } from '@/screens/profile/feature';
import { weatherFeature } from '@/screens/weather/feature';
import type { Feature } from './navigation';

/** In the order of their tabs and tiles. */
export const FEATURES: Feature[] = [
  journalFeature,
  plotsFeature,
  weatherFeature,
  insightsFeature,
  plannerFeature,
  communityFeature,
  mapFeature,
  challengesFeature,
  profileFeature,
  moderationFeature,
];
