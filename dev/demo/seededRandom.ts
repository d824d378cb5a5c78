export type SeededRandom = {
  /** Uniform in [min, max). */
  nextBetween: (min: number, max: number) => number;
  /** Close to normal, and within three standard deviations. */
  nextNormal: (mean: number, standardDeviation: number) => number;
  nextUuid: () => string;
};

/** Mulberry32. Equal seeds give equal sequences. */
export function createSeededRandom(seed: number): SeededRandom {
  let state = seed;

  function nextUint32(): number {
    state = (state + 0x6d2b79f5) | 0;
    let bits = Math.imul(state ^ (state >>> 15), state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return (bits ^ (bits >>> 14)) >>> 0;
  }

  function nextBetween(min: number, max: number): number {
    return min + (nextUint32() / 2 ** 32) * (max - min);
  }

  function nextNormal(mean: number, standardDeviation: number): number {
    const unitDeviate = nextBetween(-1, 1) + nextBetween(-1, 1) + nextBetween(-1, 1);
    return mean + unitDeviate * standardDeviation;
  }

  function nextHex(digitCount: number): string {
    return nextUint32().toString(16).padStart(8, '0').slice(0, digitCount);
  }

  function nextUuid(): string {
    return `${nextHex(8)}-${nextHex(4)}-4${nextHex(3)}-8${nextHex(3)}-${nextHex(4)}${nextHex(8)}`;
  }

  return { nextBetween, nextNormal, nextUuid };
}
