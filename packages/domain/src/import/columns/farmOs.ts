import { findSpecies } from '../../species';
import { findUnit, sizeIn } from '../cells/units';
import { phraseOf } from '../cells/words';
import type { Row } from '../file/table';
import { inSteps, oncePerText, type Pace } from '../pace';
import type { Role } from './roles';

/** The header of `quantities.csv` holds either the keys or the labels. */
const FIELDS = {
  log: ['log_id'],
  status: ['status', 'Log status'],
  timestamp: ['timestamp', 'Log timestamp'],
  type: ['log_type'],
  name: ['name', 'Log name'],
  assets: ['asset_target_id', 'Log assets'],
  measure: ['measure', 'Quantity measure'],
  value: ['value', 'Quantity value'],
  units: ['units', 'Quantity units'],
  label: ['label', 'Quantity label'],
};
type Field = keyof typeof FIELDS;

/** The columns that its logs are laid out in, under farmOS's own words. */
export const LOG_COLUMNS = {
  date: 'Timestamp',
  type: 'Log type',
  done: 'Status',
  plot: 'Assets',
  species: 'Plant assets',
  quantity: 'Quantity',
  count: 'Count',
  labour: 'Time',
  money: 'Value',
  notes: 'Name',
} satisfies { [R in Role]?: string };
type Log = { line: number } & { [R in keyof typeof LOG_COLUMNS]?: string };

const indexOf = (headings: readonly string[], field: Field): number =>
  headings.findIndex((heading) => FIELDS[field].map(phraseOf).includes(phraseOf(heading)));

export const isFarmOs = (headings: readonly string[]): boolean =>
  (['timestamp', 'type', 'value', 'units'] as const).every((field) => indexOf(headings, field) >= 0);

function columnFor(measure: string, units: string): 'quantity' | 'count' | 'labour' | 'money' | 'notes' {
  if (measure === 'time' || sizeIn('min', findUnit(units) ?? '')) return 'labour';
  if (measure === 'value') return 'money';
  if (measure === 'count') return 'count';
  return ['', 'weight', 'volume'].includes(measure) ? 'quantity' : 'notes';
}

/** Land and plants share one list, and a plant's name often starts with its season. */
function splitAssets(cell: string): Pick<Log, 'plot' | 'species'> {
  const assets = cell.split(/\s*,\s*/);
  const plants = assets.filter(
    (asset) => findSpecies(asset) && !/\b(bed|field|house|orchard|tunnel)$/i.test(asset),
  );
  return {
    plot: assets.filter((asset) => !plants.includes(asset)).join(', '),
    species: plants.map((plant) => plant.replace(/^\d{4}\s+/, '')).join(', '),
  };
}

/** farmOS writes a row for each quantity of a log. This gives one for the log, with its weight, count and time. */
export async function farmOsLogs(
  headings: readonly string[],
  rows: readonly Row[],
  pace: Pace,
): Promise<Row[]> {
  const at = oncePerText((field) => indexOf(headings, field as Field));
  const assetsOf = oncePerText(splitAssets);
  const logs: Log[] = [];
  const latest = new Map<string, Log>();
  await inSteps(rows, pace, ({ line, cells }) => {
    const cell = (field: Field): string => cells[at(field)] ?? '';
    const key = (['log', 'timestamp', 'type', 'name', 'assets'] as const).map(cell).join('\n');
    const column = columnFor(cell('measure').toLowerCase(), cell('units'));
    let log = latest.get(key);
    // A second weight is a second entry.
    if (!log || (column !== 'notes' && log[column])) {
      const [date, type, done, notes] = (['timestamp', 'type', 'status', 'name'] as const).map(cell);
      log = { line, date, type, done, notes, ...assetsOf(cell('assets')) };
      logs.push(log);
      latest.set(key, log);
    }
    const amount = cell('value') && `${cell('value')} ${cell('units')}`.trim();
    log[column] =
      column === 'notes' ? `${log.notes}\n${cell('label') || cell('measure')}: ${amount}` : amount;
  });
  const roles = Object.keys(LOG_COLUMNS) as (keyof typeof LOG_COLUMNS)[];
  return logs.map((log) => ({ line: log.line, cells: roles.map((role) => log[role] ?? '') }));
}
