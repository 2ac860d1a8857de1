import type { Feature } from '@/app/navigation';

export const weatherFeature: Feature = {};
