import type { Plot } from '../logbook/records';
import { contentsOf, type Sheet } from './columns/sheet';
import { CropBook, sharersOf } from './cropBook';
import { Destination, type ImportTarget } from './destination';
import { lookalikes, unimportedRows } from './newRows';
import { partOf, type Pace } from './pace';
import { PlotBook } from './plotBook';
import { inOrder, LEAVE_OUT, type Answers, type Question } from './questions';
import { dayReader } from './rows/days';
import { EntryReader, type EntryRow } from './rows/entryRows';
import { readCropRow, readPlotRow } from './rows/listRows';
import { SheetReader, type Findings } from './rows/sheetReader';
import { IMPORTED, type ImportedRecords } from './undo';

/** What importing would add. Every row is in it, or is counted or listed as left out. */
export interface Plan extends ImportedRecords, Omit<Findings, 'questions'> {
  /** Those that have been answered have no rows waiting. */
  questions: Question[];
  /** How many rows the logbook has already. */
  alreadyThere: number;
  /** The new plots that the grower must place. */
  unplaced: { plot: Plot; hasArea: boolean }[];
  /** By the id of a new crop with no area, how many crops share its plot. */
  sharers: ReadonlyMap<string, number>;
}

interface Books {
  destination: Destination;
  plots: PlotBook;
  crops: CropBook;
  rows: EntryRow[];
  /** The rows of plots and crops that the logbook has already. */
  heldParents: number;
}

async function readSheet(reader: SheetReader, books: Books, pace: Pace): Promise<void> {
  const { destination, plots, crops, rows } = books;
  const context = { reader, plots, destination, dayIn: await dayReader(reader, partOf(pace, 0, 0.1)) };
  const entries = new EntryReader(context);
  const readers = {
    plots: () => {
      if (destination.holds(readPlotRow(context)?.id ?? '')) books.heldParents++;
    },
    crops: () => {
      const { field } = reader;
      const written = reader.text(field.cropId) || reader.fields.map((any) => reader.text(any)).join();
      const id = destination.idOfExported('crops', written);
      if (destination.holds(id)) books.heldParents++;
      const crop = !destination.holds(id) && readCropRow(context, id);
      if (crop) crops.made.set(id, crop);
    },
    interventions: () => rows.push(...entries.read()),
  };
  const contents = contentsOf(reader.sheet);
  await reader.eachRow(
    partOf(pace, 0.1, 1),
    contents ? readers[contents] : () => reader.fail({ reason: 'noDateColumn' }),
  );
}

/** A plot that only rows left out have named is not made. */
function newPlots({ destination, plots, crops }: Books, added: readonly EntryRow[]): Plot[] {
  const named = new Set(
    [...crops.made.values(), ...added.map(({ entry }) => entry)].map(({ plotId }) => plotId),
  );
  return [...plots.byId.values()].filter(
    (plot) => !destination.holds(plot.id) && (named.has(plot.id) || plots.listed.has(plot)),
  );
}

/** Works out what the sheets add to a logbook. It changes no record that is already there. */
export async function planImport(
  sheets: readonly Sheet[],
  answers: Answers,
  target: ImportTarget,
  pace: Pace,
): Promise<Plan> {
  const destination = new Destination(target);
  const books: Books = {
    destination,
    plots: new PlotBook(destination),
    crops: new CropBook(destination),
    rows: [],
    heldParents: 0,
  };
  const findings: Findings = { questions: new Map(), problems: [], notEntries: [], waitingRows: 0 };

  const rank = (sheet: Sheet): number => IMPORTED.indexOf(contentsOf(sheet) ?? 'interventions');
  const parentsFirst = sheets.filter(({ isLeftOut }) => !isLeftOut).sort((a, b) => rank(a) - rank(b));
  const share = 0.6 / parentsFirst.length;
  for (const [index, sheet] of parentsFirst.entries())
    await readSheet(
      new SheetReader(sheet, answers, findings),
      books,
      partOf(pace, index * share, (index + 1) * share),
    );

  let added = await unimportedRows(books.rows, destination, partOf(pace, 0.6, 0.85));
  const alike = await lookalikes(added, books.rows, destination, partOf(pace, 0.85, 0.9));
  const [first] = alike;
  const undecided = answers.lookalikes ? 0 : alike.size;
  const questions = [...findings.questions.values()];
  if (first) questions.push({ kind: 'lookalikes', key: 'lookalikes', example: first.entry, rows: undecided });
  if (undecided || answers.lookalikes === LEAVE_OUT) added = added.filter((row) => !alike.has(row));

  await books.crops.link(added, partOf(pace, 0.9, 1));
  const plots = newPlots(books, added);
  return {
    ...findings,
    plots,
    crops: [...books.crops.made.values()],
    interventions: added.map(({ entry }) => entry),
    questions: inOrder(questions),
    waitingRows: findings.waitingRows + undecided,
    alreadyThere: books.heldParents + books.rows.length - added.length - undecided,
    unplaced: plots.flatMap((plot) => {
      const lacking = books.plots.unplaced.get(plot);
      return lacking ? { plot, ...lacking } : [];
    }),
    sharers: sharersOf(books.crops.stays),
  };
}
