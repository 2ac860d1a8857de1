import { fold } from '../../input/fold';
import { readNumber, type DecimalMark, type Reading } from '../../input/typedNumber';
import { isBlank, isTotal, phraseOf } from '../cells/words';
import { unitOfHeading } from '../columns/headings';
import type { Role } from '../columns/roles';
import type { Sheet } from '../columns/sheet';
import type { Row } from '../file/table';
import { inSteps, type Pace } from '../pace';
import type { Answers, Doubt, Question } from '../questions';
import type { Cause, RowProblem } from '../rowProblems';

const THOUSANDS_OR_DECIMALS = /(\d+)([.,])(\d{3})/;
/** What exports put before a cell that a spreadsheet would take for a formula. */
const FORMULA_GUARD = /^'(?=[=+\-@\t])/;

/** A column that has a role. */
export interface Field {
  index: number;
  role: Role;
  /** Its heading, or its place if it has none. */
  name: string;
  /** Shared by the columns of that heading in every sheet, and so are their answers. */
  key: string;
  unit: string | undefined;
  mark?: DecimalMark;
}

/** What reading sheets finds besides their records. */
export interface Findings {
  questions: Map<string, Question>;
  problems: RowProblem[];
  /** Titles, totals and repeated headings. */
  notEntries: RowProblem[];
  waitingRows: number;
}

/** Walks a sheet. A row that raises a question or has a fault is read on, so that all questions show at once. */
export class SheetReader {
  /** Sheets that differ only by the year in their names share their answers. */
  readonly key: string;
  readonly fields: Field[];
  readonly field: Partial<Record<Role, Field>>;
  private row: Row = { line: 0, cells: [] };
  private problem: RowProblem | undefined;
  private doubts: { key: string; doubt: Doubt }[] = [];

  constructor(
    readonly sheet: Sheet,
    readonly answers: Answers,
    private readonly findings: Findings,
  ) {
    this.key = fold(sheet.name.replace(/(19|20)\d\d/g, ''));
    this.fields = sheet.columns.flatMap(({ heading, role }, index) => {
      const name = heading || `#${index + 1}`;
      return role ? { index, role, name, key: phraseOf(name), unit: unitOfHeading(heading) } : [];
    });
    this.field = Object.fromEntries(this.fields.map((field) => [field.role, field]));
  }

  /** Whether the row has been read so far with no fault and no open question. */
  get isSound(): boolean {
    return !this.problem && this.doubts.length === 0;
  }

  async eachRow(pace: Pace, read: () => void): Promise<void> {
    for (this.row of this.sheet.titles) this.findings.notEntries.push(this.problemOf({ reason: 'title' }));
    const repeated = this.sheet.columns.flatMap(({ repeats }, index) => (repeats ? index : []));
    let above: string[] = [];
    await inSteps(this.sheet.rows, pace, (row) => {
      this.row = row;
      const reason = this.whyNoRecord();
      if (reason) return void this.findings.notEntries.push(this.problemOf({ reason }));
      if (repeated.length > 0) this.row = { ...row, cells: [...row.cells] };
      for (const index of repeated) this.row.cells[index] ||= above[index] ?? '';
      above = this.row.cells;
      if (row.cells.slice(this.sheet.columns.length).some(Boolean)) this.fail({ reason: 'extraCells' });
      read();
      this.closeRow();
    });
  }

  text(field: Field | undefined): string {
    const cell = field && this.row.cells[field.index];
    if (!cell || (this.sheet.source !== 'ownExport' && isBlank(cell))) return '';
    return cell[0] === "'" ? cell.replace(FORMULA_GUARD, '') : cell;
  }

  /** `null` for a blank, and for a number that is at fault or in doubt. */
  number(
    field: Field | undefined,
    text: string = this.text(field),
    read: (text: string, mark: DecimalMark) => Reading = readNumber,
  ): number | null {
    if (!field || !text) return null;
    let reading = read(text, this.sheet.mark);
    if ('problem' in reading && reading.problem === 'ambiguousNumber') {
      const [example = '', , separator] = THOUSANDS_OR_DECIMALS.exec(text) ?? [];
      const meaning =
        separator === this.markShownBy(field)
          ? 'decimal'
          : this.ask(`separator:${field.key}:${separator}`, {
              kind: 'separator',
              column: field.name,
              example,
            });
      if (!meaning) return null;
      reading = read(text.replace(THOUSANDS_OR_DECIMALS, meaning === 'decimal' ? '$&0' : '$1$3'), null);
    }
    if ('value' in reading) return reading.value;
    // A slip in a form, but a cell format in a spreadsheet.
    if (/^\d([.,]\d+)?e[-+]\d\d?$/i.test(text)) return Number(text.replace(',', '.'));
    this.fail(reading, field);
    return null;
  }

  /** The grower's answer. Without one, the row waits. */
  ask(key: string, doubt: Doubt): string | undefined {
    const answer = this.answers[key] || this.answers[doubt.kind];
    if (answer) this.note(key, doubt);
    else this.doubts.push({ key, doubt });
    return answer || undefined;
  }

  /** Lists a question, answered or not, so that its answer can be changed. */
  note(key: string, doubt: Doubt): Question {
    const question = this.findings.questions.get(key) ?? { ...doubt, key, rows: 0 };
    if (question.kind === 'size' && doubt.kind === 'size')
      question.species = [...new Set([...question.species, ...doubt.species])];
    this.findings.questions.set(key, question);
    return question;
  }

  /** A row is listed with its first fault. */
  fail(cause: Cause, field?: Field): undefined {
    this.problem ??= this.problemOf(cause, field);
  }

  private problemOf(cause: Cause, field?: Field): RowProblem {
    const text = this.text(field);
    const cell = field && text ? { column: field.name, text } : undefined;
    return { ...this.row, sheet: this.sheet.name, cause, cell };
  }

  private closeRow(): void {
    if (this.problem) this.findings.problems.push(this.problem);
    else if (this.doubts.length > 0) {
      this.findings.waitingRows++;
      for (const question of new Set(this.doubts.map(({ key, doubt }) => this.note(key, doubt))))
        question.rows++;
    }
    this.problem = undefined;
    this.doubts = [];
  }

  private whyNoRecord(): 'total' | 'headings' | undefined {
    const { columns, source } = this.sheet;
    const { cells } = this.row;
    if (cells.every((cell, index) => cell === (columns[index]?.heading ?? ''))) return 'headings';
    // A plot may be called Somme, but then its row has a date.
    const { date = this.field.harvestedOn ?? this.field.sownOn, species, type } = this.field;
    const isDated = source === 'ownExport' ? this.text(this.field.plotId) : this.text(date);
    const labels = isDated ? [this.text(date), this.text(species), this.text(type)] : cells;
    return labels.some(isTotal) ? 'total' : undefined;
  }

  /** A column that holds 3,5 writes decimals with a comma. */
  private markShownBy(field: Field): DecimalMark {
    if (field.mark === undefined && !this.sheet.isWorkbook) {
      const decimal = /\d([.,])\d\d?(?!\d)|^0([.,])\d/;
      const marks = new Set(
        this.sheet.rows.flatMap(({ cells }) => decimal.exec(cells[field.index] ?? '')?.slice(1)),
      );
      field.mark = marks.has('.') === marks.has(',') ? null : marks.has('.') ? '.' : ',';
    }
    return field.mark ?? null;
  }
}
