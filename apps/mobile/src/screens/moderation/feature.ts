import type { Feature } from '@/app/navigation';

export const moderationFeature: Feature = {};
