import type { Feature } from '@/app/navigation';

export const insightsFeature: Feature = {};
