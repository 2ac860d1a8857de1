export function sumOf<T>(list: readonly T[], valueOf: (element: T) => number): number {
  return list.reduce((sum, element) => sum + valueOf(element), 0);
}

/** The sum of the values that are known, or `null` when none is. */
export function knownSumOf<T>(list: readonly T[], valueOf: (element: T) => number | null): number | null {
  return list.some((element) => valueOf(element) !== null)
    ? sumOf(list, (element) => valueOf(element) ?? 0)
    : null;
}

export function groupBy<T, Key>(list: Iterable<T>, keyOf: (element: T) => Key): Map<Key, T[]> {
  const groups = new Map<Key, T[]>();
  for (const element of list) {
    const key = keyOf(element);
    const group = groups.get(key);
    if (group) group.push(element);
    else groups.set(key, [element]);
  }
  return groups;
}

export function median(values: readonly number[]): number | null {
  const sorted = Float64Array.from(values).sort();
  const lower = sorted[Math.floor((sorted.length - 1) / 2)];
  const upper = sorted[Math.floor(sorted.length / 2)];
  return lower === undefined || upper === undefined ? null : (lower + upper) / 2;
}
