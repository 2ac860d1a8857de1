import type { Feature } from '@/navigation/routes';
import { CropFormScreen } from './CropFormScreen';
import { PlotDetailScreen } from './PlotDetailScreen';
import { PlotEditorScreen } from './PlotEditorScreen';
import { PlotsScreen } from './PlotsScreen';

export const plotsFeature: Feature = {
  tabs: { Plots: PlotsScreen },
  screens: { PlotDetail: PlotDetailScreen, PlotEditor: PlotEditorScreen, CropForm: CropFormScreen },
};
