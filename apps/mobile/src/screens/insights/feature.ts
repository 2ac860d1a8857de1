import type { Rate } from '@farm/domain/costs/baselines';
import type { MoneyField } from '@farm/domain/costs/blanks';
import type { PeriodChoice } from '@farm/domain/insights/periodChoice';
import type { Feature } from '@/navigation/routes';
import { BaselineEditorScreen } from './baselines/BaselineEditorScreen';
import { BaselinesScreen } from './baselines/BaselinesScreen';
import { BreakdownScreen } from './breakdown/BreakdownScreen';
import type { Figure } from './breakdown/figure';
import { ExportScreen } from './ExportScreen';
import { InsightsScreen } from './InsightsScreen';
import { PricesScreen } from './PricesScreen';

declare module '@/navigation/routes' {
  interface ScreenParams {
    Breakdown: { figure: Figure; period: PeriodChoice };
    Baselines: undefined;
    BaselineEditor: Pick<Rate, 'species' | 'type'> | undefined;
    /** An entry stands for its whole job. */
    Prices: { field: MoneyField; entryIds: string[] };
    Export: undefined;
  }
}

export const insightsFeature: Feature = {
  tabs: { Insights: InsightsScreen },
  screens: {
    Breakdown: BreakdownScreen,
    Baselines: BaselinesScreen,
    BaselineEditor: BaselineEditorScreen,
    Prices: PricesScreen,
    Export: ExportScreen,
  },
};
