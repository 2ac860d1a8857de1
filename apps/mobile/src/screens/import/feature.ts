import { lazy } from 'react';
import type { Feature } from '@/navigation/routes';

declare module '@/navigation/routes' {
  interface ScreenParams {
    Import: undefined;
  }
}

export const importFeature: Feature = {
  // Its readers are large and seldom needed, so they stay out of the first load.
  screens: { Import: lazy(async () => ({ default: (await import('./ImportScreen')).ImportScreen })) },
  tiles: [{ screen: 'Import', label: 'imports.title', icon: 'table-arrow-down', color: '#80DEEA' }],
};
