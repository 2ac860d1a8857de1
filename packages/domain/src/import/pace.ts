/** Long work awaits this now and then with its progress, from 0 to 1. It may let the screen draw, or throw to stop. */
export type Pace = (fraction: number) => Promise<void> | void;

export const partOf = (pace: Pace, from: number, to: number): Pace => {
  return (fraction) => pace(from + fraction * (to - from));
};

export async function inSteps<T>(
  items: readonly T[],
  pace: Pace,
  work: (item: T) => void,
  step = 50,
): Promise<void> {
  for (let from = 0; from < items.length; from += step) {
    await pace(from / items.length);
    for (const item of items.slice(from, from + step)) work(item);
  }
}

/** A sheet says the same few things thousands of times. */
export function oncePerText<Result>(read: (text: string) => Result): (text: string) => Result {
  const results = new Map<string, Result>();
  return (text) => {
    if (!results.has(text)) results.set(text, read(text));
    return results.get(text) as Result;
  };
}
