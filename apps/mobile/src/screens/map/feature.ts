import type { Feature } from '@/app/navigation';

export const mapFeature: Feature = {};
