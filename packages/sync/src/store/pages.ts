import { freshName } from './accountStorage';
import { packRows, splitToFit, unpackRows } from './packedRows';
import type { Row } from './rows';
import { firstIndex, newestFirst, patched } from './sortedRows';

export const PAGE_PREFIX = 'page/';

/** How the manifest names a page. Its length in characters tells a cut or swapped value. */
export type PageRef = [key: string, length: number];

/** A page never changes: an edit makes a new one under a new key. */
export interface Page {
  ref: PageRef;
  rows: readonly Row[];
}

export function readPage(ref: PageRef, text: string | null): Page | undefined {
  if (text?.length !== ref[1]) return undefined;
  try {
    const value = JSON.parse(text);
    // Format 1 stored plain rows.
    const rows: Row[] = Array.isArray(value) ? value : unpackRows(value);
    return rows.length > 0 ? { ref, rows } : undefined;
  } catch {
    return undefined;
  }
}

function paginate(sorted: readonly Row[], texts: Map<string, string>): Page[] {
  return splitToFit(sorted, packRows).map(({ rows, text }) => {
    const key = PAGE_PREFIX + freshName();
    texts.set(key, text);
    return { ref: [key, text.length], rows };
  });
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
