import { buildResult } from '@dev/builders/resultBuilders';
import fc from 'fast-check';

import { METRICS } from '@/domain/metrics/metric';
import { roundForDisplay, type LengthUnit } from '@/domain/metrics/units';
import { COUNTERMOVEMENT } from '@/domain/protocols/defaultProtocols';
import type { Protocol } from '@/domain/protocols/protocol';

import { findPersonalBest } from '../personalBest';

describe('findPersonalBest', () => {
  it('gives the improvement on the best of all earlier sessions', () => {
    const earlierResults = [buildResult([40.4]), buildResult([38])];

    const personalBest = findPersonalBest(buildResult([41.8]), earlierResults, 'cm');

    expect(personalBest?.improvement).toBeCloseTo(1.4, 9);
  });

  it('marks the first jump that reached the best displayed value', () => {
    const result = buildResult([41, { id: 'second', heightCm: 41.78 }, 41.82]);

    expect(findPersonalBest(result, [buildResult([40])], 'cm')?.jumpId).toBe('second');
  });

  it('needs an earlier session', () => {
    expect(findPersonalBest(buildResult([30, 40]), [], 'cm')).toBeNull();
  });

  it('is null for a value that is displayed like the earlier best', () => {
    expect(findPersonalBest(buildResult([40.04]), [buildResult([39.96])], 'cm')).toBeNull();
  });

  it('gives the difference between the displayed values', () => {
    const personalBest = findPersonalBest(buildResult([40.06]), [buildResult([40.04])], 'cm');

    expect(personalBest?.improvement).toBeCloseTo(0.1, 9);
  });

  it('stores an improvement of one inch as 2.54 cm', () => {
    const personalBest = findPersonalBest(buildResult([40.64]), [buildResult([38.1])], 'in');

    expect(personalBest?.improvement).toBe(2.54);
  });

  it('counts a shorter ground time as an improvement', () => {
    const protocol: Protocol = { ...COUNTERMOVEMENT, metrics: ['ground'] };
    const earlierResult = buildResult([{ groundMs: 200 }], { protocol });
    const result = buildResult([{ groundMs: 188 }], { protocol });

    expect(findPersonalBest(result, [earlierResult], 'cm')?.improvement).toBe(12);
  });

  it('ignores an excluded jump', () => {
    const result = buildResult([50, 30], { protocol: { ...COUNTERMOVEMENT, excludeFirst: true } });

    expect(findPersonalBest(result, [buildResult([40])], 'cm')).toBeNull();
  });

  it('compares on the current primary metric after a protocol edit', () => {
    const result = buildResult([{ airMs: 520 }], {
      protocol: { ...COUNTERMOVEMENT, metrics: ['air'] },
    });

    expect(findPersonalBest(result, [buildResult([{ airMs: 500 }])], 'cm')).toMatchObject({
      metric: 'air',
      improvement: 20,
    });
  });

  it('never gives an improvement that is displayed as zero', () => {
    const jumpArbitrary = fc.record({
      airMs: fc.integer({ min: 300, max: 305 }),
      groundMs: fc.integer({ min: 200, max: 205 }),
    });
    const inputArbitrary = fc.record({
      jump: jumpArbitrary,
      earlierJump: jumpArbitrary,
      metric: fc.constantFrom(...METRICS),
      units: fc.constantFrom<LengthUnit>('cm', 'in'),
    });
    const property = fc.property(inputArbitrary, ({ jump, earlierJump, metric, units }) => {
      const protocol = { ...COUNTERMOVEMENT, metrics: [metric] };
      const earlierResults = [buildResult([earlierJump], { protocol })];

      const personalBest = findPersonalBest(
        buildResult([jump], { protocol }),
        earlierResults,
        units,
      );

      fc.pre(personalBest !== null);
      expect(roundForDisplay(metric, personalBest.improvement, units)).toBeGreaterThan(0);
    });
    fc.assert(property, { seed: 5103 });
  });
});
