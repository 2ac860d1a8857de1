import type { Feature } from '@/app/navigation';

export const communityFeature: Feature = {};
