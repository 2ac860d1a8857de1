import { isOutdoors } from '../weather/events';
import type { WeatherFormats } from '../weather/formats';
import { datedHeadline, oldNote, peakOf, period, plotLows, severity } from '../weather/wording';
import type { Alert } from './alerting';
import { cropsLine } from './checklist';

export interface AlertMail {
  subject: string;
  /** Plain text, so that nothing a grower has typed is read as markup. */
  text: string;
}

interface Sending {
  now: number;
  /** The grower has had a mail about this night or day already. */
  isUpdate: boolean;
  turnOffUrl?: string;
}

/** A name may hold line breaks, which would pass for lines of the mail's own. */
const oneLine = (text: string): string => text.replace(/[\p{Cc}\u2028\u2029]+/gu, ' ');

function plotLines({ kind, rows, plots }: Alert, formats: WeatherFormats): string[] {
  const { t, celsius } = formats;
  if (rows.length === 0)
    return plots.map(({ plot, peak }) =>
      t('alertMail.row', { plot: plot.name, peak: peakOf({ kind, peak }, formats) }),
    );
  return rows.map((row) =>
    t('alertMail.rowWithCrops', {
      plot: isOutdoors(row.plot) ? row.plot.name : t('alertMail.underGlass', { plot: row.plot.name }),
      peak: celsius(row.lowC),
      crops: cropsLine(row, formats),
    }),
  );
}

export function alertMail(
  alert: Alert,
  { now, isUpdate, turnOffUrl }: Sending,
  formats: WeatherFormats,
): AlertMail {
  const { t } = formats;
  const { kind, rows } = alert;
  const headline = datedHeadline(alert, formats);
  const named = rows.length > 0 ? rows.map(({ plot, lowC }) => ({ plot, kind, peak: lowC })) : alert.plots;
  const paragraphs = [
    [
      `${headline}. ${severity(alert, formats)}, ${period(alert, now, formats)}.`,
      isUpdate && t('alertMail.changed'),
      oldNote(alert, now, formats),
    ],
    [t(kind === 'frost' && rows.length === 0 ? 'alertMail.harmless' : `alertMail.${kind}`)],
    plotLines(alert, formats).map((line) => `- ${oneLine(line)}`),
    [t('alertMail.turnOff'), turnOffUrl && `${t('alertMail.turnOffLink')}\n${turnOffUrl}`],
    [t('weather.credit')],
  ];
  return {
    subject: oneLine(t('alertMail.subject', { headline, plots: plotLows({ plots: named }, formats) })),
    text: paragraphs.map((lines) => lines.filter(Boolean).join('\n')).join('\n\n'),
  };
}
