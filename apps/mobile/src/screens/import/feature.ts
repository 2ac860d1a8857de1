import type { Feature } from '@/navigation/routes';
import { ImportScreen } from './ImportScreen';

declare module '@/navigation/routes' {
  interface ScreenParams {
    Import: undefined;
  }
}

export const importFeature: Feature = {
  screens: { Import: ImportScreen },
  tiles: [{ screen: 'Import', label: 'imports.title', icon: 'table-arrow-down', color: '#80DEEA' }],
};
