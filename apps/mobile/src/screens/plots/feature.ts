import type { Feature } from '@/navigation/routes';
import { AddBedsScreen } from './AddBedsScreen';
import { BlockEditorScreen } from './BlockEditorScreen';
import { CropFormScreen } from './CropFormScreen';
import { MoveCropScreen } from './MoveCropScreen';
import { PlotDetailScreen } from './PlotDetailScreen';
import { PlotEditorScreen } from './PlotEditorScreen';
import { PlotsScreen } from './PlotsScreen';

declare module '@/navigation/routes' {
  interface ScreenParams {
    AddBeds: { block: string } | undefined;
    BlockEditor: { block: string };
    MoveCrop: { cropId: string };
  }
}

export const plotsFeature: Feature = {
  tabs: { Plots: PlotsScreen },
  screens: {
    PlotDetail: PlotDetailScreen,
    PlotEditor: PlotEditorScreen,
    AddBeds: AddBedsScreen,
    BlockEditor: BlockEditorScreen,
    CropForm: CropFormScreen,
    MoveCrop: MoveCropScreen,
  },
};
