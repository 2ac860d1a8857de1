import type { Feature } from '@/app/navigation';

export const challengesFeature: Feature = {};
