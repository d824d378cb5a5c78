import { buildResult } from '@dev/builders/resultBuilders';
import fc from 'fast-check';

import { COUNTERMOVEMENT } from '@/domain/protocols/defaultProtocols';
import type { Protocol } from '@/domain/protocols/protocol';

import { compareWithBaseline, sortByDecline } from '../baseline';

const CONSTANT_HEIGHTS_CM = [40, 40, 40, 40, 40];
/** Mean 40, sample standard deviation 4. */
const VARIABLE_HEIGHTS_CM = [36, 36, 40, 44, 44];

function compareHeights(heightsCm: number[], earlierMeansCm: number[]) {
  const earlierResults = earlierMeansCm.map(meanCm => buildResult([meanCm - 1, meanCm + 1]));
  return compareWithBaseline(buildResult(heightsCm), earlierResults);
}

describe('compareWithBaseline', () => {
  it('compares means, not bests', () => {
    expect(compareHeights([30, 42], CONSTANT_HEIGHTS_CM)).toEqual({
      status: 'worse',
      metric: 'height',
      sessionMean: 36,
      baselineMean: 40,
      improvementPercent: -10,
    });
  });

  it.each([
    [[], 5],
    [[40, 40, 40, 40], 1],
  ])('with earlier means %j needs %i more sessions', (earlierMeansCm, missingSessionCount) => {
    expect(compareHeights([40], earlierMeansCm)).toEqual({
      status: 'insufficientHistory',
      missingSessionCount,
    });
  });

  it.each([
    [42, 'better'],
    [41.9, 'typical'],
    [38.1, 'typical'],
    [38, 'worse'],
  ])('needs a difference of 5 percent: %d cm is %s', (heightCm, status) => {
    expect(compareHeights([heightCm], CONSTANT_HEIGHTS_CM)?.status).toBe(status);
  });

  it.each([
    [44, 'better'],
    [43.9, 'typical'],
    [36.1, 'typical'],
    [36, 'worse'],
  ])('needs a difference of one standard deviation: %d cm is %s', (heightCm, status) => {
    expect(compareHeights([heightCm], VARIABLE_HEIGHTS_CM)?.status).toBe(status);
  });

  it('treats a longer ground time as worse', () => {
    const protocol: Protocol = { ...COUNTERMOVEMENT, metrics: ['ground'] };
    const buildGroundResult = (groundMs: number) => buildResult([{ groundMs }], { protocol });
    const earlierResults = [200, 200, 200, 200, 200].map(buildGroundResult);

    expect(compareWithBaseline(buildGroundResult(220), earlierResults)).toMatchObject({
      status: 'worse',
      improvementPercent: -10,
    });
  });

  it('is null for a result without a counted jump', () => {
    expect(compareHeights([], CONSTANT_HEIGHTS_CM)).toBeNull();
  });

  it('uses exactly the last ten earlier sessions', () => {
    const earlierMeansCm = [90, 30, 40, 40, 40, 40, ...CONSTANT_HEIGHTS_CM];

    expect(compareHeights([40], earlierMeansCm)).toMatchObject({ baselineMean: 39 });
  });

  it('never gives a higher jump a lower status', () => {
    const STATUS_ORDER = ['worse', 'typical', 'better'];
    const heightArbitrary = fc.integer({ min: 20, max: 60 });
    const historyArbitrary = fc.array(heightArbitrary, { minLength: 5, maxLength: 15 });
    const property = fc.property(heightArbitrary, historyArbitrary, (heightCm, earlierMeansCm) => {
      const getStatusIndex = (valueCm: number) =>
        STATUS_ORDER.indexOf(compareHeights([valueCm], earlierMeansCm)!.status);

      expect(getStatusIndex(heightCm + 3)).toBeGreaterThanOrEqual(getStatusIndex(heightCm));
    });
    fc.assert(property, { seed: 5104 });
  });
});

describe('sortByDecline', () => {
  it('puts the largest decline first and a missing baseline last', () => {
    const items = [
      { name: 'new', baseline: compareHeights([40], []) },
      { name: 'up 10%', baseline: compareHeights([44], CONSTANT_HEIGHTS_CM) },
      { name: 'down 5%', baseline: compareHeights([38], CONSTANT_HEIGHTS_CM) },
      { name: 'down 20%', baseline: compareHeights([32], CONSTANT_HEIGHTS_CM) },
    ];

    expect(sortByDecline(items).map(({ name }) => name)).toEqual([
      'down 20%',
      'down 5%',
      'up 10%',
      'new',
    ]);
  });
});
