import { freshName, parseJson } from './accountStorage';
import type { Row } from './rows';
import { firstIndex, newestFirst, patched } from './sortedRows';

export const PAGE_PREFIX = 'page/';
const MAX_PAGE_ROWS = 250;
// At three bytes a character this is still far below Android's 2 MB for one value.
const MAX_PAGE_CHARS = 250_000;

/** How the manifest names a page. Its length in characters tells a cut or swapped value. */
export type PageRef = [key: string, length: number];

/** A page never changes: an edit makes a new one under a new key. */
export interface Page {
  ref: PageRef;
  rows: readonly Row[];
}

export function readPage(ref: PageRef, text: string | null): Page | undefined {
  const rows = text?.length === ref[1] ? parseJson(text) : undefined;
  return Array.isArray(rows) && rows.length > 0 ? { ref, rows } : undefined;
}

function paginate(rows: readonly Row[], texts: Map<string, string>): Page[] {
  if (rows.length === 0) return [];
  const text = rows.length <= MAX_PAGE_ROWS ? JSON.stringify(rows) : undefined;
  if (text && (text.length <= MAX_PAGE_CHARS || rows.length === 1)) {
    const key = PAGE_PREFIX + freshName();
    texts.set(key, text);
    return [{ ref: [key, text.length], rows }];
  }
  const half = rows.length >> 1;
  return [...paginate(rows.slice(0, half), texts), ...paginate(rows.slice(half), texts)];
}

/** The pages after a change. The texts of the new ones are added to `texts`, by key. */
export function repage(
  pages: readonly Page[],
  removed: Row[],
  added: Row[],
  texts: Map<string, string>,
): Page[] {
  if (pages.length === 0) return paginate(patched([], [], added), texts);
  const edits = pages.map(() => ({ removed: [] as Row[], added: [] as Row[] }));
  // The last page takes whatever is older than all the others.
  const ends = pages.slice(0, -1).map(({ rows }) => rows[rows.length - 1]!);
  const editFor = (row: Row) => edits[firstIndex(ends, (end) => newestFirst(row, end) <= 0)]!;
  for (const row of removed) editFor(row).removed.push(row);
  for (const row of added) editFor(row).added.push(row);
  return pages.flatMap((page, at) => {
    const rows = patched(page.rows, edits[at]!.removed, edits[at]!.added);
    return rows === page.rows ? page : paginate(rows, texts);
  });
}
