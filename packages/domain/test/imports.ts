import { randomBytes, randomUUID } from 'node:crypto';
import { openSheets } from '../src/import/columns/sheet';
import { placedRecords } from '../src/import/placement';
import { planImport } from '../src/import/plan';
import { explainProblem } from '../src/import/rowProblems';
import { changesOf, newImportId, pastImports } from '../src/import/undo';
import { RESOURCES } from '../src/logbook/resources';
import { translatorFor } from '../src/texts/translations';

export const CLOCK = { now: Date.parse('2026-08-15T10:00:00Z'), timeZone: 'Europe/Paris' };
export const unpaced = () => {};

export function fileOf(contents, name = 'log.csv') {
  const bytes =
    typeof contents === 'string' ? new TextEncoder().encode(contents.replace(/^ +/gm, '')) : contents;
  return { name, size: bytes.length, bytes: async () => bytes };
}

export const sheetsOf = (...contents) =>
  openSheets(
    contents.map((file, at) => fileOf(file, `file ${at}`)),
    unpaced,
  );

/** A logbook in memory. Its imports take a file's contents, or sheets. */
export function aLogbook(held = {}) {
  const rows = new Map();
  const purged = new Set();
  const growerId = randomUUID();
  let imports = 0;
  const save = (resource, ...records) =>
    records.forEach((record) => rows.set(record.id, { resource, record }));
  for (const [resource, records] of Object.entries(held)) save(resource, ...records);

  const live = (wanted) =>
    [...rows.values()]
      .flatMap(({ resource, record }) => (resource === wanted && !record.deleted ? record : []))
      .sort((a, b) => b.at?.localeCompare(a.at) ?? 0);
  const records = () => Object.fromEntries(RESOURCES.map((resource) => [resource, live(resource)]));

  async function preview(file, answers = {}) {
    const plan = await planImport(
      Array.isArray(file) ? file : await sheetsOf(file),
      answers,
      {
        ...CLOCK,
        growerId,
        records: records(),
        importId: newImportId(CLOCK.now + imports++, randomBytes(16)),
        find: (_, id) => rows.get(id)?.record,
        isPurged: (_, id) => purged.has(id),
      },
      unpaced,
    );
    return {
      ...plan,
      open: plan.questions.filter((question) => question.rows > 0),
      causes: plan.problems.map((problem) => [problem.line, explainProblem(problem, translatorFor('en'))]),
    };
  }

  return {
    save,
    records,
    preview,
    async import(file, answers = {}) {
      const plan = await preview(file, answers);
      for (const { resource, record } of changesOf(placedRecords(plan, [], live('plots'))))
        save(resource, record);
      return plan;
    },
    undoLatest() {
      for (const { resource, record } of changesOf(pastImports(records())[0]))
        save(resource, { ...record, deleted: true });
    },
    purge() {
      for (const [id, { record }] of rows) if (record.deleted && purged.add(id)) rows.delete(id);
    },
  };
}

export const preview = (file, answers?) => aLogbook().preview(file, answers);
