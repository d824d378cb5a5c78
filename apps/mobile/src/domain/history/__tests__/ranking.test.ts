import { buildResult } from '@dev/builders/resultBuilders';
import fc from 'fast-check';

import { roundForDisplay, type LengthUnit } from '@/domain/metrics/units';
import { DEPTH_JUMP } from '@/domain/protocols/defaultProtocols';

import { rankResults } from '../ranking';

function rankHeights(heightsCm: number[], units: LengthUnit = 'cm') {
  const results = heightsCm.map(heightCm => buildResult([heightCm]));
  return rankResults(results, 'height', units);
}

describe('rankResults', () => {
  it('ranks by the best jump, not the mean', () => {
    const results = [buildResult([39, 39]), buildResult([20, 40])];

    expect(rankResults(results, 'height', 'cm')).toMatchObject([
      { rank: 1, best: 40 },
      { rank: 2, best: 39 },
    ]);
  });

  it('gives values that are displayed alike one rank, and skips the next', () => {
    expect(rankHeights([30, 35.04, 40, 34.96]).map(({ rank }) => rank)).toEqual([1, 2, 2, 4]);
  });

  it('finds ties in the display unit', () => {
    expect(rankHeights([38.0, 38.2], 'in').map(({ rank }) => rank)).toEqual([1, 1]);
  });

  it('ranks the lowest ground time first', () => {
    const results = [220, 180].map(groundMs =>
      buildResult([{ groundMs }], { protocol: DEPTH_JUMP }),
    );

    expect(rankResults(results, 'ground', 'cm').map(({ best }) => best)).toEqual([180, 220]);
  });

  it('omits a result without a value of the metric', () => {
    const result = buildResult([{ groundMs: null }], { protocol: DEPTH_JUMP });

    expect(rankResults([result], 'rsi', 'cm')).toEqual([]);
  });

  it('makes every rank one more than the number of better displayed values', () => {
    const heightsArbitrary = fc.array(
      fc.integer({ min: 3000, max: 3100 }).map(hundredths => hundredths / 100),
    );
    const unitsArbitrary = fc.constantFrom<LengthUnit>('cm', 'in');
    const property = fc.property(heightsArbitrary, unitsArbitrary, (heightsCm, units) => {
      const roundHeight = (heightCm: number) => roundForDisplay('height', heightCm, units);

      for (const { rank, best } of rankHeights(heightsCm, units)) {
        const betterHeights = heightsCm.filter(other => roundHeight(other) > roundHeight(best));
        expect(rank).toBe(betterHeights.length + 1);
      }
    });
    fc.assert(property, { seed: 5102 });
  });
});
