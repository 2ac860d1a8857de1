import type { Feature } from '@/app/navigation';

export const profileFeature: Feature = {};
