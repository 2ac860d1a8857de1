import type { Measure } from '@farm/domain/costs/baselines';
import type { FigureName } from '@farm/domain/insights/comparison';
import type { Input } from '@farm/domain/insights/impact';
import type { Column } from '@farm/domain/insights/margins';
import type { InterventionType } from '@farm/domain/logbook/interventionTypes';

/** Names a figure rather than holding it, so that its breakdown follows an entry that is edited from there. */
export type Figure =
  | { kind: 'cost'; type?: InterventionType }
  | { kind: 'harvest'; cropId?: string }
  | { kind: 'costPerKg' }
  | { kind: 'water' }
  | { kind: 'saved'; measure: Measure }
  | { kind: 'baseline'; measure: Measure; species: string; type: InterventionType }
  | { kind: 'crop'; cropId: string }
  | { kind: 'margin'; column: Column; year: number; species?: string; cropId?: string; awaited?: boolean }
  | { kind: 'outside'; year: number }
  | { kind: 'practice'; species: string; type: InterventionType; product: string | null }
  | { kind: 'prediction'; cropId: string }
  | { kind: 'impact' }
  | { kind: 'input'; input: Input }
  | { kind: 'own'; species: string; name: FigureName };

export type FigureOf<Kind extends Figure['kind']> = Extract<Figure, { kind: Kind }>;
