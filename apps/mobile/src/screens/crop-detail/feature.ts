import type { Feature } from '@/navigation/routes';
import { CropDetailScreen } from './CropDetailScreen';
import { PhotoNoteScreen } from './PhotoNoteScreen';

declare module '@/navigation/routes' {
  interface ScreenParams {
    PhotoNote: { plotId: string; cropId: string };
  }
}

export const cropDetailFeature: Feature = {
  screens: { CropDetail: CropDetailScreen, PhotoNote: PhotoNoteScreen },
};
