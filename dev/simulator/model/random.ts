/** Returns the next pseudorandom number in [0, 1). */
export type Random = () => number;

/** A Weyl sequence with an integer hash, so that consecutive seeds give unrelated numbers. */
export function createRandom(seed: number): Random {
  const { imul } = Math;
  let state = seed;
  return () => {
    state = (state + 0x9e3779b9) | 0;
    let hash = imul(state ^ (state >>> 16), 0x85ebca6b);
    hash = imul(hash ^ (hash >>> 13), 0xc2b2ae35);
    return ((hash ^ (hash >>> 16)) >>> 0) / 2 ** 32;
  };
}

/** Returns a number between `-amplitude` and `amplitude`. */
export function drawNoise(random: Random, amplitude: number): number {
  return (2 * random() - 1) * amplitude;
}
