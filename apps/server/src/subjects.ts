import { accountRoutes } from './account/routes';
import { challengeRoutes } from './challenges/routes';
import { chatRoutes } from './chat/routes';
import { comparisonRoutes } from './comparison/routes';
import { groupRoutes } from './groups/routes';
import { logbookRoutes } from './logbook/routes';
import { mediaRoutes } from './media/routes';
import { moderationRoutes } from './moderation/routes';
import { placeRoutes } from './places/routes';
import { postRoutes } from './posts/routes';
import { recommendationRoutes } from './recommendations/routes';
import { keepResults } from './results/subject';
import { weatherRoutes } from './weather/routes';
import type { Subject } from './services';

export const SUBJECTS: Record<string, Subject> = {
  account: accountRoutes,
  logbook: logbookRoutes,
  media: mediaRoutes,
  weather: weatherRoutes,
  recommendations: recommendationRoutes,
  results: keepResults,
  comparison: comparisonRoutes,
  groups: groupRoutes,
  chat: chatRoutes,
  posts: postRoutes,
  moderation: moderationRoutes,
  places: placeRoutes,
  challenges: challengeRoutes,
};
