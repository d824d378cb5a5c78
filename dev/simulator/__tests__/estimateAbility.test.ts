import { createSeededRandom } from '@dev/demo/seededRandom';

import { computeStandardDeviation } from '@/domain/metrics/statistics';

import { estimateAbility } from '../estimateAbility';

it('varies by about 5 cm between athletes without a history', () => {
  const { nextUuid } = createSeededRandom(1);

  const heightsCm = Array.from(
    { length: 200 },
    () => estimateAbility(nextUuid(), undefined).heightCm,
  );

  expect(computeStandardDeviation(heightsCm)).toBeCloseTo(5, 0);
});

it('is the same for the same athlete', () => {
  const athleteId = createSeededRandom(1).nextUuid();

  expect(estimateAbility(athleteId, undefined)).toEqual(estimateAbility(athleteId, undefined));
});
