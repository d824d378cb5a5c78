import { buildResult } from '@dev/builders/resultBuilders';

import { REPEATED_JUMPS } from '@/domain/protocols/defaultProtocols';

import { computeTotals } from '../resultTotals';

it('does not count a deleted jump', () => {
  const result = buildResult([30, { deletedAt: '2026-03-02T16:00:00.000Z' }]);

  expect(computeTotals([result]).jumpCount).toBe(1);
});

it('counts an excluded jump', () => {
  expect(computeTotals([buildResult([30, 31], { protocol: REPEATED_JUMPS })]).jumpCount).toBe(2);
});

it('counts an athlete with two results once', () => {
  const results = [30, 31].map(heightCm => buildResult([heightCm], { athleteId: 'maya' }));

  expect(computeTotals(results).athleteCount).toBe(1);
});
