import { createCipheriv, createHash } from 'node:crypto';

const BLOCK = Buffer.alloc(4096);

/** The same draws for the same seed, from a cipher's key stream. */
export function seededRandom(seed: number | string) {
  const key = createHash('sha256').update(String(seed)).digest();
  const stream = createCipheriv('aes-256-ctr', key, Buffer.alloc(16));
  let bytes = Buffer.alloc(0);
  function take(count: number) {
    if (bytes.length < count) bytes = stream.update(BLOCK);
    const taken = bytes.subarray(0, count);
    bytes = bytes.subarray(count);
    return taken;
  }
  const next = () => take(6).readUIntBE(0, 6) / 2 ** 48;
  const below = (count: number) => Math.floor(next() * count);
  return {
    /** From 0 up to, but not including, 1. */
    next,
    below,
    between: (low: number, high: number) => low + next() * (high - low),
    chance: (probability: number) => next() < probability,
    pick: <T>(items: readonly T[]): T => items[below(items.length)],
    uuid: () =>
      take(16)
        .toString('hex')
        .replace(/(.{8})(.{4}).(.{3}).(.{3})/, `$1-$2-4$3-${'89ab'[below(4)]}$4-`),
  };
}

export type Random = ReturnType<typeof seededRandom>;
