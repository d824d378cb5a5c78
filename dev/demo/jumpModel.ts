import { computeHeightCm } from '@/domain/metrics/jumpMetrics';
import {
  CONTINUOUS_JUMPS,
  DEPTH_JUMP,
  HURDLE_HOP,
  REPEATED_JUMPS,
  SINGLE_MAX_JUMP,
  SQUAT_JUMP,
} from '@/domain/protocols/defaultProtocols';
import type { Protocol } from '@/domain/protocols/protocol';

import type { SeededRandom } from './seededRandom';

/** An athlete's countermovement height and rebound ground time on one day. */
export type Ability = { heightCm: number; groundMs: number };

type Flight = { takeoffOffsetMs: number; airMs: number; groundMs: number | null };

/** Each protocol's height relative to a countermovement jump. */
const HEIGHT_RATIOS: Record<string, number> = {
  [SQUAT_JUMP.id]: 0.92,
  [DEPTH_JUMP.id]: 0.9,
  [HURDLE_HOP.id]: 0.82,
  [REPEATED_JUMPS.id]: 0.8,
  [CONTINUOUS_JUMPS.id]: 0.76,
  [SINGLE_MAX_JUMP.id]: 1.1,
};
const FATIGUE_PER_JUMP = 0.007;

/** Simulates one whole set of `protocol`. */
export function simulateFlights(
  random: SeededRandom,
  protocol: Protocol,
  ability: Ability,
): Flight[] {
  const maxJumpCount = protocol.jumpCount ?? Infinity;
  const maxDurationMs = (protocol.durationSec ?? Infinity) * 1000;
  const initialHeightCm = ability.heightCm * (HEIGHT_RATIOS[protocol.id] ?? 1);

  const flights: Flight[] = [];
  let landingOffsetMs = 0;
  for (let index = 0; index < maxJumpCount; index++) {
    const fatigue = index * FATIGUE_PER_JUMP;
    const airMs = computeAirMs(initialHeightCm * random.nextNormal(1 - fatigue, 0.022));
    const groundMs = isRebound(protocol, index)
      ? Math.round(ability.groundMs * random.nextNormal(1 + fatigue, 0.04))
      : null;
    const pauseMs = index === 0 ? 0 : (groundMs ?? 0) + protocol.restSec * 1000;
    const takeoffOffsetMs = landingOffsetMs + pauseMs;
    landingOffsetMs = takeoffOffsetMs + airMs;
    if (landingOffsetMs > maxDurationMs) {
      break;
    }
    flights.push({ takeoffOffsetMs, airMs, groundMs });
  }
  return flights;
}

function isRebound(protocol: Protocol, index: number): boolean {
  return protocol.jumpType === 'depth' || (protocol.restSec === 0 && index > 0);
}

/** Height is proportional to the square of air time. */
function computeAirMs(heightCm: number): number {
  return Math.round(Math.sqrt(heightCm / computeHeightCm(1)));
}
