import { groupBy } from '../costs/sums';
import type { Plot } from '../logbook/records';
import { oldestOf } from '../weather/certainty';
import { centreOf, placeKey } from '../weather/forecast';
import type { WeatherFormats } from '../weather/formats';
import { enclosing } from '../weather/hours';
import { localDay, toInstant } from '../weather/localTime';
import { oldNote, period } from '../weather/wording';
import { coverCrops, frostRisk } from './coldRules';
import { plotNames, type Finding, type Occasion, type PlotRule } from './findings';
import { standingCauses, type Cause, type Outlook, type WeatherRule } from './outlook';
import { plotStates } from './plotState';
import type { RuleRecords } from './reads';
import type { Advice } from './recommendation';
import { holdInputs, skipWatering, water } from './waterRules';

export const PLOT_RULES: Record<WeatherRule, PlotRule> = {
  cover_crops: coverCrops,
  frost_risk: frostRisk,
  hold_inputs: holdInputs,
  skip_watering: skipWatering,
  water,
};

export const WEATHER_RULES = Object.keys(PLOT_RULES) as WeatherRule[];

export interface WeatherAdvice extends Advice {
  /** By place key. They are kept with the advice, so that it outlasts a spell of unknown weather. */
  causes: Record<string, Cause>;
}

export interface AdviceRecords {
  plots: readonly Plot[];
  /** What each rule `reads`. One that is left out gives no advice. */
  byRule: Partial<Record<WeatherRule, RuleRecords>>;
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
const sentences = (list: (string | false | null)[]): string => list.filter(Boolean).join(' ');

function adviceAbout(
  { date, findings }: Occasion,
  occasions: readonly Occasion[],
  { now, formats }: AdviceContext,
): WeatherAdvice {
  const causes = findings.map(({ cause }) => cause);
  const whole = enclosing(causes);
  const { rule, startsAt, endsAt } = whole;
  const { text, reason, task, cropIds, ...wording } = PLOT_RULES[rule].word(
    {
      date,
      findings,
      occasions,
      today: localDay(whole, toInstant(now)),
      hours: { startsAt, endsAt },
      plots: plotNames(findings, formats),
      period: period(whole, now, formats),
    },
    formats,
  );
  const plots = findings.map(({ plot }) => ({ id: plot.id, lowC: null }));
  const scope = { rule, event: date, hours: null, lowC: null, plots, ...wording.scope };
  const fetchedAt = oldestOf(causes.map((cause) => ({ fetchedAt: cause.fetchedAt ?? toInstant(now) })));
  return {
    rule,
    event: date,
    plotIds: scope.plots.map(({ id }) => id),
    cropId: (cropIds?.length === 1 && cropIds[0]) || null,
    text: sentences(text),
    reason: sentences([
      whole.isSample && formats.t('advice.sample'),
      ...reason,
      oldNote({ fetchedAt }, now, formats),
    ]),
    expiresAt: endsAt,
    task,
    scope,
    causes: Object.fromEntries(findings.map((finding) => [placeOf(finding), finding.cause])),
  };
}

function causesByPlace(
  plots: readonly Plot[],
  { outlooks, earlier, now }: AdviceContext,
): Map<string, Cause[]> {
  const places = new Set(plots.map((plot) => placeOf({ plot })));
  return new Map(
    [...places].map((place) => {
      const stood = earlier.flatMap((advice) => advice.causes?.[place] ?? []);
      return [place, standingCauses(outlooks.get(place), stood, now)];
    }),
  );
}

/** The rules whose weather has come to these plots. Only their records need reading. */
export function rulesInPlay(plots: readonly Plot[], context: AdviceContext): Set<WeatherRule> {
  return new Set([...causesByPlace(plots, context).values()].flat().map(({ rule }) => rule));
}

/** One piece of advice for each rule and event, over all the plots that share them. */
export function weatherAdvice({ plots, byRule }: AdviceRecords, context: AdviceContext): WeatherAdvice[] {
  const byPlace = causesByPlace(plots, context);
  return WEATHER_RULES.flatMap((name) => {
    const [rule, records] = [PLOT_RULES[name], byRule[name]];
    if (!records) return [];
    const findings = plotStates(plots, records).flatMap((state) => {
      const causes = byPlace.get(placeOf(state)) ?? [];
      return causes
        .filter((cause) => cause.rule === name)
        .map((cause) => ({ ...state, cause }))
        .filter((finding) => rule.appliesTo(finding, causes));
    });
    const byDate = groupBy(findings, ({ cause }) => cause.date);
    const occasions = [...byDate].map(([date, same]) => ({ date, findings: same }));
    const chosen = rule.choose?.(occasions) ?? occasions;
    return chosen.map((occasion) => adviceAbout(occasion, occasions, context));
  });
}
