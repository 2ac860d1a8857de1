import type { Feature } from '@/app/navigation';

export const plannerFeature: Feature = {};
