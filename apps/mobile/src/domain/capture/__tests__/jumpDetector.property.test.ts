import fc from 'fast-check';

import { DEFAULT_PROTOCOLS } from '@/domain/protocols/defaultProtocols';
import type { Protocol } from '@/domain/protocols/protocol';

import type { FlightTimes } from '../flightRules';
import type { DetectorEvent } from '../jumpDetector';
import { applyEvents } from './detectOutcomes';

const stepArbitrary = fc.record({
  kind: fc.oneof(
    { weight: 12, arbitrary: fc.constant('next') },
    { weight: 3, arbitrary: fc.constantFrom('repeat', 'rewind', 'interrupt', 'A', 'B') },
  ),
  delayMs: fc.oneof(
    { weight: 4, arbitrary: fc.integer({ min: 0, max: 1300 }) },
    { weight: 1, arbitrary: fc.integer({ min: 0, max: 8000 }) },
  ),
});

/** Mostly alternating events, mixed with every kind of discontinuity and with new sets. */
const eventsArbitrary = fc.array(stepArbitrary, { minLength: 20, maxLength: 60 }).map(steps => {
  let t = 0;
  let isOnMat = false;
  return steps.map(({ kind, delayMs }): DetectorEvent => {
    if (kind === 'interrupt') return { type: 'captureInterrupted' };
    if (kind === 'A' || kind === 'B') return { type: 'setStarted', athleteId: kind };
    if (kind !== 'repeat') isOnMat = !isOnMat;
    t += kind === 'rewind' ? -delayMs : delayMs;
    return { type: isOnMat ? 'land' : 'takeoff', t };
  });
});

type DetectedFlight = FlightTimes & {
  kind: 'jump' | 'unconfirmed';
  protocol: Protocol;
  landingMs: number;
  /** The events before the landing. */
  earlierEvents: DetectorEvent[];
};

function assertForEveryFlight(assertFlight: (flight: DetectedFlight) => void) {
  expect.hasAssertions();
  const property = fc.property(
    fc.constantFrom(...DEFAULT_PROTOCOLS),
    eventsArbitrary,
    (protocol, events) => {
      applyEvents(protocol, events).forEach((outcome, index) => {
        const event = events[index]!;
        if (outcome.kind === 'none' || outcome.kind === 'invalid') return;
        if (event.type !== 'land') throw new Error(`A ${event.type} event produced a flight`);
        assertFlight({
          ...outcome,
          protocol,
          landingMs: event.t,
          earlierEvents: events.slice(0, index),
        });
      });
    },
  );
  fc.assert(property, { seed: 20260316, numRuns: 400 });
}

it('keeps every air time within 100 to 1,200 ms', () => {
  assertForEveryFlight(({ airMs }) => {
    expect(airMs).toBeGreaterThanOrEqual(100);
    expect(airMs).toBeLessThanOrEqual(1200);
  });
});

it('keeps every ground time within 80 to 3,000 ms', () => {
  assertForEveryFlight(({ groundMs }) => {
    if (groundMs === null) return;
    expect(groundMs).toBeGreaterThanOrEqual(80);
    expect(groundMs).toBeLessThanOrEqual(3000);
  });
});

it('never counts a flight over 900 ms without confirmation', () => {
  assertForEveryFlight(({ kind, airMs }) => {
    if (airMs > 900) expect(kind).toBe('unconfirmed');
  });
});

it('gives every depth jump a ground time', () => {
  assertForEveryFlight(({ protocol, groundMs }) => {
    if (protocol.jumpType === 'depth') expect(groundMs).not.toBeNull();
  });
});

it('measures every flight from the event directly before its landing', () => {
  assertForEveryFlight(({ airMs, landingMs, earlierEvents }) => {
    expect(earlierEvents.at(-1)).toEqual({ type: 'takeoff', t: landingMs - airMs });
  });
});

it('measures every ground time from a landing after the last interruption', () => {
  assertForEveryFlight(({ airMs, groundMs, landingMs, earlierEvents }) => {
    if (groundMs === null) return;
    const startIndex = earlierEvents.findLastIndex(({ type }) => type === 'captureInterrupted') + 1;
    const contactStart = { type: 'land', t: landingMs - airMs - groundMs };
    expect(earlierEvents.slice(startIndex)).toContainEqual(contactStart);
  });
});
