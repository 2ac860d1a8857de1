import type { Rate } from '@farm/domain/costs/baselines';
import type { PeriodChoice } from '@farm/domain/insights/periodChoice';
import type { Feature } from '@/navigation/routes';
import { BaselineEditorScreen } from './baselines/BaselineEditorScreen';
import { BaselinesScreen } from './baselines/BaselinesScreen';
import { BreakdownScreen } from './breakdown/BreakdownScreen';
import type { Figure } from './breakdown/figure';
import { ExportScreen } from './ExportScreen';
import { InsightsScreen } from './InsightsScreen';

declare module '@/navigation/routes' {
  interface ScreenParams {
    Breakdown: { figure: Figure; period: PeriodChoice };
    Baselines: undefined;
    BaselineEditor: Pick<Rate, 'species' | 'type'> | undefined;
    Export: undefined;
  }
}

export const insightsFeature: Feature = {
  tabs: { Insights: InsightsScreen },
  screens: {
    Breakdown: BreakdownScreen,
    Baselines: BaselinesScreen,
    BaselineEditor: BaselineEditorScreen,
    Export: ExportScreen,
  },
};
