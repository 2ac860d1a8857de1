import { findSpecies } from '../../species';
import { readDate, readTime } from '../cells/dates';
import { findUnit, sizeIn, splitAmount } from '../cells/units';
import { findWorkType } from '../cells/workTypes';
import { keyFinder } from '../cells/words';
import { hintsOf, isAboutSomethingElse, meaningsOf } from './headings';
import {
  DATE_ROLES,
  EXPORT_ROLES,
  isShared,
  ROLES,
  type CommonRole,
  type Contents,
  type Role,
} from './roles';

export interface Column {
  heading: string;
  /** Some of its cells, all different and none blank. */
  samples: string[];
  /** `null` leaves it out. */
  role: Role | null;
  /** An empty cell stands for the one above, as under a merged cell. */
  repeats?: boolean;
}

type Test = (cell: string) => unknown;

const isNumeric: Test = (cell) => /^[-\d\s.,]*$/.test(cell) && !/\d([-.])\d+\1\d/.test(cell);
const isFullDate: Test = (cell) => !isNumeric(cell) && readDate(cell)?.year;
const isAmount: Test = (cell) =>
  /^(?:[-€$£~]|eur)?\s*[.,]?\d/i.test(cell) && (isNumeric(cell) || !readDate(cell));
const isMoney: Test = (cell) => isAmount(cell) && /[€$£]/.test(cell);
const unitIn = (cell: string): string => findUnit(splitAmount(cell).word) ?? '';

const FITS: Record<Contents, Test> = {
  date: (cell) => !isAmount(cell) && readDate(cell),
  // Work of an hour or two is written the same way, and nobody gardens at 1:30.
  time: (cell) => (readTime(cell) ?? '') >= '05',
  number: isAmount,
  text: (cell) => !isNumeric(cell) && !(isAmount(cell) && (unitIn(cell) || readTime(cell))),
  any: () => true,
};

const TOLD_BY_CONTENTS: [CommonRole, Test][] = [
  ['date', isFullDate],
  ['type', (cell) => cell.length < 30 && findWorkType(cell)],
  ['species', (cell) => cell.length < 40 && findSpecies(cell)],
  ['unit', findUnit],
  ['labour', (cell) => sizeIn('min', unitIn(cell))],
  ['quantity', unitIn],
  ['money', isMoney],
  ['plot', (cell) => /^(bed|planche|plot|parcelle|field|tunnel|serre)\b/i.test(cell) && cell.length < 30],
];

const mostly = ({ samples }: Column, test: Test): boolean => samples.filter(test).length * 2 > samples.length;

const exportColumnNamed = keyFinder((texts) => texts.export.columns);

/** The app's own export is known by its ids. */
export function isOwnExport(headings: readonly string[]): boolean {
  const keys = headings.map(exportColumnNamed);
  return (
    keys.includes('plotId') && keys.some((key) => key === 'entryId' || key === 'cropId' || key === 'outline')
  );
}

function exportRole(heading: string): Role | null {
  const key = exportColumnNamed(heading) ?? '';
  if (key === 'crops') return 'species';
  return key in ROLES || EXPORT_ROLES.some((role) => role === key) ? (key as Role) : null;
}

/** Gives each column its role: by its whole heading, then by a word of it, then by its contents alone. */
export function matchColumns(unmatched: readonly Omit<Column, 'role'>[]): Column[] {
  if (isOwnExport(unmatched.map(({ heading }) => heading)))
    return unmatched.map((column) => ({ ...column, role: exportRole(column.heading) }));

  const columns = unmatched.map((column): Column => ({ ...column, role: null }));
  const has = (role: Role): boolean => columns.some((column) => column.role === role);
  const fits = (column: Column, role: CommonRole): boolean => mostly(column, FITS[ROLES[role].holds]);
  const offer = (column: Column, role: Role): void => {
    if (!column.role && (isShared(role) || !has(role))) column.role = role;
  };

  const named = columns
    .flatMap((column) => meaningsOf(column.heading).map((meaning) => ({ column, ...meaning })))
    .sort((a, b) => a.rank - b.rank);
  const namesNoCrop = !named.some(({ role }) => role === 'species');
  for (const { column, role } of named) {
    // A harvest log may call its crops its products, its varieties or its types.
    const isLoose =
      role === 'product' || role === 'variety' || (role === 'type' && !mostly(column, findWorkType));
    if (namesNoCrop && isLoose && mostly(column, findSpecies)) offer(column, 'species');
    if (role === 'quantity' && mostly(column, isMoney)) offer(column, 'money');
    if (fits(column, role)) offer(column, role);
  }
  // Cells that do not fit a known heading are then listed one by one, with their cause.
  for (const { column, role } of named) offer(column, role === 'area' && column.samples[0] ? 'plot' : role);
  for (const column of columns)
    for (const role of hintsOf(column.heading)) if (fits(column, role)) offer(column, role);

  const others = columns.filter(({ role, heading }) => !role && !isAboutSomethingElse(heading));
  for (const [role, test] of TOLD_BY_CONTENTS)
    if (role !== 'date' || !DATE_ROLES.some(has))
      for (const column of others) if (!has(role) && mostly(column, test)) offer(column, role);
  if (!has('species'))
    for (const column of others)
      if (findSpecies(column.heading) && mostly(column, isAmount)) offer(column, 'cropHarvest');
  return columns;
}

/** The columns once the grower has changed one. The column that had its role gives it up. */
export function withColumn(columns: readonly Column[], index: number, changed: Column): Column[] {
  const isDisplaced = ({ role }: Column): boolean =>
    role === changed.role && role !== null && !isShared(role);
  return columns.map((column, at) => {
    if (at === index) return changed;
    return isDisplaced(column) ? { ...column, role: null } : column;
  });
}
