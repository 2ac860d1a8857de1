interface Sortable {
  id: string;
  at?: string;
  createdAt?: string;
}

/** Entries go by their date, then everything by creation; purged rows, which have neither, come last. */
export function newestFirst(a: Sortable, b: Sortable): number {
  if (a.at !== b.at) return (a.at ?? '') > (b.at ?? '') ? -1 : 1;
  if (a.createdAt !== b.createdAt) return (a.createdAt ?? '') > (b.createdAt ?? '') ? -1 : 1;
  if (a.id === b.id) return 0;
  return a.id > b.id ? -1 : 1;
}

/** The first index that passes a test which, once passed, stays passed; the length if none does. */
export function firstIndex<T>(list: readonly T[], passes: (item: T) => boolean): number {
  let low = 0;
  let high = list.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (passes(list[middle]!)) high = middle;
    else low = middle + 1;
  }
  return low;
}

/** Rebuilds only the stretch that `rows` span. The rest is copied natively, which is quick without a JIT. */
function rewriteStretch<T extends Sortable>(
  list: readonly T[],
  rows: T[],
  rewrite: (stretch: T[], sortedRows: T[]) => T[],
): readonly T[] {
  if (rows.length === 0) return list;
  rows.sort(newestFirst);
  const from = firstIndex(list, (row) => newestFirst(row, rows[0]!) >= 0);
  const to = firstIndex(list, (row) => newestFirst(row, rows[rows.length - 1]!) > 0);
  return list.slice(0, from).concat(rewrite(list.slice(from, to), rows), list.slice(to));
}

function merge<T extends Sortable>(left: T[], right: T[]): T[] {
  const merged: T[] = [];
  let next = 0;
  for (const row of left) {
    while (next < right.length && newestFirst(right[next]!, row) < 0) merged.push(right[next++]!);
    merged.push(row);
  }
  return merged.concat(right.slice(next));
}

/** A sorted list with rows taken out and put in; the same list if there are none. Sorts its arguments. */
export function patched<T extends Sortable>(list: readonly T[], removed: T[], added: T[]): readonly T[] {
  const gone = new Set(removed);
  const kept = rewriteStretch(list, removed, (stretch) => stretch.filter((row) => !gone.has(row)));
  return rewriteStretch(kept, added, merge);
}
