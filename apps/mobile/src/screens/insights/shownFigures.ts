import { periodOf, type PeriodChoice } from '@farm/domain/insights/periodChoice';
import { periodFigures, type PeriodFigures } from '@farm/domain/insights/periodFigures';
import type { LogbookView } from '@farm/sync';
import { localDay } from '@/i18n/formats';
import type { ShownLogbook } from '@/hooks/useShownLogbook';

const lastFigures = new WeakMap<LogbookView, { key: string; figures: PeriodFigures }>();

/** A period's figures, worked out once for Insights and the breakdowns that are opened from it. */
export function shownFigures({ view, clock }: ShownLogbook, choice: PeriodChoice): PeriodFigures {
  const key = `${choice} ${localDay(clock.now)}`;
  const last = lastFigures.get(view);
  const figures = last?.key === key ? last.figures : periodFigures(view, periodOf(choice, clock), clock);
  lastFigures.set(view, { key, figures });
  return figures;
}
