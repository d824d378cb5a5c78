import { buildRecordedSet, type JumpInput } from '@dev/builders/resultBuilders';
import fc from 'fast-check';

import { COUNTERMOVEMENT } from '@/domain/protocols/defaultProtocols';
import type { Protocol } from '@/domain/protocols/protocol';

import { computeImprovement, METRICS } from '../metric';
import { summarizeSet } from '../setSummary';

function summarizeJumps(jumps: JumpInput[], protocol: Partial<Protocol> = {}) {
  return summarizeSet(
    buildRecordedSet(jumps, { protocolSnapshot: { ...COUNTERMOVEMENT, ...protocol } }),
  );
}

const GROUND_TIMES = [{ groundMs: 200 }, { groundMs: 220 }, { groundMs: 240 }];

describe('summarizeSet', () => {
  it('gives the best and the mean of the primary metric', () => {
    expect(summarizeJumps([30, 40, 38])).toMatchObject({ metric: 'height', best: 40, mean: 36 });
  });

  it('takes the lowest ground time as the best', () => {
    expect(summarizeJumps(GROUND_TIMES, { metrics: ['ground'] })?.best).toBe(200);
  });

  it('averages the RSI of each jump, not the times', () => {
    const jumps = [
      { airMs: 500, groundMs: 200 },
      { airMs: 400, groundMs: 400 },
    ];

    expect(summarizeJumps(jumps, { metrics: ['rsi'] })?.mean).toBeCloseTo(1.011656, 6);
  });

  it('returns null when no jump has the primary metric', () => {
    expect(summarizeJumps([{ groundMs: null }], { metrics: ['rsi'] })).toBeNull();
  });
});

describe('best-N', () => {
  it('is a figure beside the mean', () => {
    expect(summarizeJumps([30, 40, 38], { bestN: 2 })).toMatchObject({ bestNMean: 39, mean: 36 });
  });

  it('averages the lowest ground times', () => {
    expect(summarizeJumps(GROUND_TIMES, { metrics: ['ground'], bestN: 2 })?.bestNMean).toBe(210);
  });

  it('is null with fewer than N counted values', () => {
    expect(summarizeJumps([30, 40], { bestN: 3 })?.bestNMean).toBeNull();
  });
});

describe('drop-off', () => {
  it('compares the best with the mean of the last three', () => {
    expect(summarizeJumps([20, 40, 38, 36, 34])?.dropOffPercent).toBe(10);
  });

  it('is positive when ground time increases', () => {
    expect(summarizeJumps(GROUND_TIMES, { metrics: ['ground'] })?.dropOffPercent).toBe(10);
  });

  it('needs three counted values', () => {
    expect(summarizeJumps([40, 38, 36], { excludeFirst: true })?.dropOffPercent).toBeNull();
  });

  it('is null when the protocol does not show it', () => {
    expect(summarizeJumps([40, 38, 36], { showDropOff: false })?.dropOffPercent).toBeNull();
  });
});

describe('properties', () => {
  const PARAMETERS = { seed: 5101 };
  const metricArbitrary = fc.constantFrom(...METRICS);
  const jumpArbitrary = fc.record({
    airMs: fc.integer({ min: 100, max: 1200 }),
    groundMs: fc.integer({ min: 80, max: 3000 }),
  });
  const jumpsArbitrary = fc.array(jumpArbitrary, { minLength: 3, maxLength: 50 });

  it('puts best-N between the mean and the best', () => {
    const property = fc.property(jumpsArbitrary, metricArbitrary, (jumps, metric) => {
      const { best, bestNMean, mean } = summarizeJumps(jumps, { metrics: [metric], bestN: 2 })!;

      expect(computeImprovement(metric, best, bestNMean!)).toBeGreaterThan(-1e-9);
      expect(computeImprovement(metric, bestNMean!, mean)).toBeGreaterThan(-1e-9);
    });
    fc.assert(property, PARAMETERS);
  });

  it('gives equal jumps a drop-off of exactly zero', () => {
    const property = fc.property(jumpArbitrary, metricArbitrary, (jump, metric) => {
      expect(summarizeJumps([jump, jump, jump], { metrics: [metric] })?.dropOffPercent).toBe(0);
    });
    fc.assert(property, PARAMETERS);
  });

  it('does not depend on an excluded first jump', () => {
    const property = fc.property(jumpsArbitrary, metricArbitrary, (jumps, metric) => {
      expect(summarizeJumps(jumps, { metrics: [metric], excludeFirst: true })).toEqual(
        summarizeJumps(jumps.slice(1), { metrics: [metric] }),
      );
    });
    fc.assert(property, PARAMETERS);
  });
});
