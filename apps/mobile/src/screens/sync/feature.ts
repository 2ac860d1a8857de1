import type { Feature } from '@/navigation/routes';
import { SyncScreen } from './SyncScreen';

export const syncFeature: Feature = { screens: { Sync: SyncScreen } };
