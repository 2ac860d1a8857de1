/** Two newest-first lists without the old end that they share. A save seldom changes more than the first few places. */
export function changedHeads<T>(before: readonly T[], after: readonly T[]): [gone: T[], added: T[]] {
  let endBefore = before.length;
  let endAfter = after.length;
  while (endBefore > 0 && endAfter > 0 && before[endBefore - 1] === after[endAfter - 1]) {
    endBefore--;
    endAfter--;
  }
  return [before.slice(0, endBefore), after.slice(0, endAfter)];
}
