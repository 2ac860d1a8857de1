// Prints what importing files into an empty logbook would save. See docs/import.md.
import { readFile, stat } from 'node:fs/promises';
import { basename, resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { DAY_MS } from '@farm/domain/durations';
import { DATE_ORDERS } from '@farm/domain/import/cells/dates';
import { findUnit } from '@farm/domain/import/cells/units';
import { findWorkType } from '@farm/domain/import/cells/workTypes';
import { openSheets } from '@farm/domain/import/columns/sheet';
import { Refusal } from '@farm/domain/import/file/table';
import { placedRecords } from '@farm/domain/import/placement';
import { planImport } from '@farm/domain/import/plan';
import { sizeKey, type Answers } from '@farm/domain/import/questions';
import { explainProblem } from '@farm/domain/import/rowProblems';
import { readNumber } from '@farm/domain/input/typedNumber';
import { INTERVENTION_TYPES } from '@farm/domain/logbook/interventionTypes';
import { translatorFor } from '@farm/domain/texts/translations';

const USAGE =
  'Usage: npm run --silent import-preview -- FILE... [--type T] [--plot NAME] [--dates dmy|mdy] ' +
  '[--weight MEASURE=KG]... [--answer KEY=VALUE]...';
const OPTIONS = {
  type: { type: 'string' },
  plot: { type: 'string' },
  dates: { type: 'string' },
  weight: { type: 'string', multiple: true },
  answer: { type: 'string', multiple: true },
} as const;

const t = translatorFor('en');
const unpaced = (): void => {};

// Fixed ids and a stamp that holds all day make two runs comparable.
const EMPTY_LOGBOOK = {
  records: { plots: [], crops: [], interventions: [], tasks: [], baselines: [] },
  growerId: '00000000-0000-4000-8000-000000000001',
  importId: '00000000-0000-4000-8000-000000000002',
  now: Math.floor(Date.now() / DAY_MS) * DAY_MS,
  find: () => undefined,
  isPurged: () => false,
};

function sizeAnswers(option: string): [string, string][] {
  const [word, typed = ''] = option.split('=');
  const size = readNumber(typed, '.');
  if (!word || !('value' in size) || !size.value)
    throw new Error(`--weight takes a measure and its kg, such as bunch=0.3, not "${option}".`);
  return (['kg', 'l'] as const).map((unit) => [sizeKey(findUnit(word) ?? word, unit), String(size.value)]);
}

function readArguments(): { paths: string[]; answers: Answers } {
  const { positionals, values } = parseArgs({ options: OPTIONS, allowPositionals: true });
  const { plot, dates, weight = [], answer = [] } = values;
  const type = values.type && findWorkType(values.type);
  if (positionals.length === 0) throw new Error(USAGE);
  if (values.type && !type) throw new Error(`--type takes one of ${INTERVENTION_TYPES.join(', ')}.`);
  if (dates && !DATE_ORDERS.some((order) => order === dates)) throw new Error('--dates takes dmy or mdy.');
  const others = [...weight.flatMap(sizeAnswers), ...answer.map((option) => option.split('='))];
  return {
    // npm runs scripts from the project's root.
    paths: positionals.map((path) => resolve(process.env.INIT_CWD ?? '', path)),
    answers: { type, plot, dates, ...Object.fromEntries(others) },
  };
}

async function preview(): Promise<object> {
  const { paths, answers } = readArguments();
  const files = await Promise.all(
    paths.map(async (path) => ({
      name: basename(path),
      size: (await stat(path)).size,
      bytes: () => readFile(path),
    })),
  );
  const sheets = await openSheets(files, unpaced);
  const plan = await planImport(sheets, answers, EMPTY_LOGBOOK, unpaced);

  for (const { heading, role, samples } of sheets.flatMap(({ columns }) => columns))
    if (!role && samples.length > 0) console.error(`Column "${heading}" is not imported.`);
  for (const row of plan.notEntries) console.error(`Line ${row.line}: ${explainProblem(row, t)}`);
  const named = (sheet: string): string | undefined => (sheets.length > 1 ? sheet : undefined);
  return {
    ...placedRecords(plan, [], []),
    questions: plan.questions
      .filter(({ rows }) => rows > 0)
      .map((question) => ('sheet' in question ? { ...question, sheet: named(question.sheet) } : question)),
    problems: plan.problems.map((row) => ({
      sheet: named(row.sheet),
      line: row.line,
      cause: explainProblem(row, t),
    })),
  };
}

try {
  console.log(JSON.stringify(await preview(), null, 2));
} catch (error) {
  console.error(error instanceof Refusal ? error.explain(t) : (error as Error).message);
  process.exitCode = 1;
}
