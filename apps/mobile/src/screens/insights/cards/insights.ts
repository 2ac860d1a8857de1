import type { Ledger } from '@farm/domain/costs/ledger';
import type { Clock } from '@farm/domain/costs/periods';
import type { PeriodFigures } from '@farm/domain/insights/periodFigures';
import type { Figure } from '../breakdown/figure';
import type { Medians } from '../useMedians';

/** What every card of Insights is given. */
export interface Insights {
  ledger: Ledger;
  clock: Clock;
  figures: PeriodFigures;
  medians: Medians;
  /** Opens the entries and the sum behind a figure. */
  explain(figure: Figure): void;
}
