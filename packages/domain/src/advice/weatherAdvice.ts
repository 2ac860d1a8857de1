import { groupBy } from '../costs/sums';
import { period } from '../weather/alerts';
import { centreOf, placeKey } from '../weather/forecast';
import type { WeatherFormats } from '../weather/formats';
import { enclosing } from '../weather/hours';
import { localDay, toInstant } from '../weather/localTime';
import { coverCrops, frostRisk } from './coldRules';
import { plotNames, type Finding, type PlotRule } from './findings';
import { standingCauses, type Cause, type Outlook, type WeatherRule } from './outlook';
import { plotStates, type AdviceRecords } from './plotState';
import type { Advice } from './recommendation';
import { holdInputs, skipWatering, water } from './waterRules';

const PLOT_RULES: Record<WeatherRule, PlotRule> = {
  cover_crops: coverCrops,
  frost_risk: frostRisk,
  hold_inputs: holdInputs,
  skip_watering: skipWatering,
  water,
};

export interface WeatherAdvice extends Advice {
  /** By place key. They are kept with the advice, so that it outlasts a spell of unknown weather. */
  causes: Record<string, Cause>;
}

export interface AdviceContext {
  /** By place key; a place whose forecast is unavailable has none. */
  outlooks: ReadonlyMap<string, Outlook | undefined>;
  /** The grower's advice as it stood. */
  earlier: readonly Partial<WeatherAdvice>[];
  now: number;
  formats: WeatherFormats;
}

const placeOf = ({ plot }: Pick<Finding, 'plot'>): string => placeKey(centreOf(plot));
const sentences = (list: (string | false)[]): string => list.filter(Boolean).join(' ');

function adviceAbout(findings: Finding[], now: number, formats: WeatherFormats): WeatherAdvice {
  const causes = findings.map(({ cause }) => cause);
  const whole = enclosing(causes);
  const today = localDay(whole, toInstant(now));
  const { text, reason, task, cropIds } = PLOT_RULES[whole.rule].word(
    {
      findings,
      today,
      date: whole.date,
      plots: plotNames(findings, formats),
      period: period(whole, now, formats),
    },
    formats,
  );
  return {
    rule: whole.rule,
    event: whole.date,
    plotIds: findings.map(({ plot }) => plot.id),
    cropId: (cropIds?.length === 1 && cropIds[0]) || null,
    text: sentences(text),
    reason: sentences([whole.isSample && formats.t('advice.sample'), ...reason]),
    expiresAt: whole.endsAt,
    task,
    causes: Object.fromEntries(findings.map((finding) => [placeOf(finding), finding.cause])),
  };
}

/** One piece of advice for each rule and event, over all the plots that share them. */
export function weatherAdvice(
  records: AdviceRecords,
  { outlooks, earlier, now, formats }: AdviceContext,
): WeatherAdvice[] {
  const findings = plotStates(records).flatMap((state) => {
    const place = placeOf(state);
    const causes = standingCauses(
      outlooks.get(place),
      earlier.flatMap((advice) => advice.causes?.[place] ?? []),
      now,
    );
    return causes
      .map((cause) => ({ ...state, cause }))
      .filter((finding) => PLOT_RULES[finding.cause.rule].appliesTo(finding, causes));
  });
  const byEvent = groupBy(findings, ({ cause }) => `${cause.rule} ${cause.date}`);
  return [...byEvent.values()].map((shared) => adviceAbout(shared, now, formats));
}
