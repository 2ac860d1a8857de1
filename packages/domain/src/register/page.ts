import { groupBy } from '../costs/sums';
import { blocksOf } from '../logbook/blocks';
import { cellsOf, type RegisterSettings } from './cells';
import { TREATMENT_COLUMNS } from './sheet';
import type { Use } from './uses';

type Columns = typeof TREATMENT_COLUMNS;

const INPUT_COLUMNS: Columns = [
  ['date'],
  ['type'],
  ['product'],
  ['amount', 'unit'],
  ['crop', 'variety'],
  ['hectares'],
  ['notes'],
];

const STYLE = `
@page { size: A4 landscape; margin: 12mm }
body { font: 8pt/1.3 sans-serif; margin: 0 }
h1 { font-size: 15pt; margin: 0 }
h2 { font-size: 10pt; margin: 12pt 0 4pt; page-break-after: avoid }
section + section { page-break-before: always }
table { width: 100%; border-collapse: collapse }
h2 + table { table-layout: fixed }
tr { page-break-inside: avoid }
th, td { border: 0.5pt solid #888; padding: 2pt 4pt; text-align: left; vertical-align: top }
th { border-bottom: 1.5pt solid #000 }
td { max-width: 32mm; overflow-wrap: break-word; white-space: pre-line }
small { display: block; font-size: inherit; color: #444 }
.amount small, .dose small { display: inline }
.date, .dose { white-space: nowrap }
.missing { font-weight: bold; color: #a00 }`;

export interface PageContents {
  grower: string;
  treatments: readonly Use[];
  /** Fertilisers and seed, when they are to be listed too. */
  inputs?: readonly Use[];
}

const escaped = (text: string): string => text.replace(/[&<>"']/g, (sign) => `&#${sign.charCodeAt(0)};`);
const element = (name: string, text: string): string => `<${name}>${escaped(text)}</${name}>`;

function table(uses: readonly Use[], columns: Columns, settings: RegisterSettings): string {
  const { t, language } = settings;
  const numbers = new Intl.NumberFormat(language, { maximumFractionDigits: 6, useGrouping: false });
  const rows = uses.map((use) => {
    const cells = cellsOf(use, settings);
    return columns.map((group) => {
      const [main = '', aside] = group
        .map((column) => cells[column] ?? '')
        .map((cell) => (typeof cell === 'number' ? numbers.format(cell) : cell));
      return `<td class="${group[0]}">${escaped(main)}${aside ? ` ${element('small', aside)}` : ''}</td>`;
    });
  });
  const headings = columns.map(([column]) => element('th', t(`register.columns.${column}`)));
  const row = (cells: string[]): string => `<tr>${cells.join('')}</tr>`;
  return `<table><thead>${row(headings)}</thead><tbody>${rows.map(row).join('\n')}</tbody></table>`;
}

function tablesByPlot(inputs: readonly Use[], settings: RegisterSettings): string {
  const byPlot = groupBy(inputs, ({ plot }) => plot);
  return blocksOf([...byPlot.keys()])
    .flatMap((block) => block.plots)
    .map((plot) => element('h2', plot.name) + table(byPlot.get(plot) ?? [], INPUT_COLUMNS, settings))
    .join('\n');
}

/** A whole HTML document, which loads nothing. */
export function registerPage(
  { grower, treatments, inputs }: PageContents,
  settings: RegisterSettings,
): string {
  const { t, language, days, isPartial } = settings;
  const section = (title: string, uses: readonly Use[], tables: string): string => `<section>
${element('h1', title)}
${element('p', `${grower} · ${t('register.period', { from: days[0], to: days[1] })}`)}
${isPartial ? `<p class="missing">${escaped(t('register.partial'))}</p>` : ''}
${uses.length > 0 ? tables : element('p', t('register.nothing'))}
</section>`;
  return `<!doctype html>
<html lang="${language}">
<head><meta charset="utf-8">${element('title', t('register.title'))}<style>${STYLE}</style></head>
<body>
${section(t('register.title'), treatments, table(treatments, TREATMENT_COLUMNS, settings))}
${inputs ? section(t('register.inputs'), inputs, tablesByPlot(inputs, settings)) : ''}
</body>
</html>`;
}
