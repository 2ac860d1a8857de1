import type { Feature } from '@/navigation/routes';
import { CropDetailScreen } from './CropDetailScreen';

export const cropDetailFeature: Feature = { screens: { CropDetail: CropDetailScreen } };
