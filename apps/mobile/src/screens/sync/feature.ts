import type { Feature } from '@/navigation/routes';
import { RecentlyDeletedScreen } from './RecentlyDeletedScreen';
import { SyncScreen } from './SyncScreen';

declare module '@/navigation/routes' {
  interface ScreenParams {
    RecentlyDeleted: undefined;
  }
}

export const syncFeature: Feature = {
  screens: { Sync: SyncScreen, RecentlyDeleted: RecentlyDeletedScreen },
  tiles: [{ screen: 'RecentlyDeleted', label: 'deleted.title', icon: 'delete-restore', color: '#FFAB91' }],
};
