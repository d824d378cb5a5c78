import { createSeededRandom } from '@dev/demo/seededRandom';
import fc from 'fast-check';

import { applyEvents } from '@/domain/capture/__tests__/detectOutcomes';
import { computeMean } from '@/domain/metrics/statistics';
import { CONTINUOUS_JUMPS, COUNTERMOVEMENT } from '@/domain/protocols/defaultProtocols';
import type { Protocol } from '@/domain/protocols/protocol';

import { buildSetScript } from '../scripts';

function buildScript(protocol: Protocol, seed = 1, ability = { heightCm: 38, groundMs: 210 }) {
  return buildSetScript({ protocol, ability, random: createSeededRandom(seed) });
}

function detectOutcomes(protocol: Protocol, script = buildScript(protocol)) {
  let t = 0;
  const events = script.map(({ type, delayMs }) => {
    t += delayMs;
    return { type, t };
  });
  return applyEvents(protocol, events).filter(outcome => outcome.kind !== 'none');
}

it('gives exactly the jumps of any counted protocol, for any ability', () => {
  const protocolFields = fc.record({
    jumpType: fc.constantFrom('standard', 'depth', 'hurdle'),
    jumpCount: fc.integer({ min: 1, max: 50 }),
    restSec: fc.constantFrom(0, 1, 2, 3, 10, 600),
  });
  const abilities = fc.record({
    heightCm: fc.integer({ min: 20, max: 70 }),
    groundMs: fc.integer({ min: 120, max: 400 }),
  });

  fc.assert(
    fc.property(protocolFields, abilities, fc.integer(), (fields, ability, seed) => {
      const protocol = { ...COUNTERMOVEMENT, ...fields };

      const outcomes = detectOutcomes(protocol, buildScript(protocol, seed, ability));

      expect(outcomes.map(outcome => outcome.kind)).toEqual(Array(fields.jumpCount).fill('jump'));
    }),
    { seed: 1, numRuns: 300 },
  );
});

it('rests between the jumps of a protocol that has a rest', () => {
  const rests = buildScript(COUNTERMOVEMENT).filter(step => step.delayMs >= 10_000);

  expect(rests).toHaveLength(2);
});

it('ends with a step-off', () => {
  expect(buildScript(COUNTERMOVEMENT).at(-1)).toEqual({ type: 'takeoff', delayMs: 1500 });
});

it('reduces the air time with fatigue', () => {
  const airTimesMs = detectOutcomes(CONTINUOUS_JUMPS).flatMap(outcome =>
    outcome.kind === 'jump' ? outcome.airMs : [],
  );

  expect(computeMean(airTimesMs.slice(-5))).toBeLessThan(computeMean(airTimesMs.slice(0, 5)));
});
