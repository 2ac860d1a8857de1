import type { Feature } from '@/app/navigation';

export const journalFeature: Feature = {};
