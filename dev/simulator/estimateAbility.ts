import { simulateFlights, type Ability } from '@dev/demo/jumpModel';
import { createSeededRandom } from '@dev/demo/seededRandom';

import type { FlightTimes } from '@/domain/capture/flightRules';
import type { RecordedSet } from '@/domain/metrics/countedJumps';
import { computeHeightCm } from '@/domain/metrics/jumpMetrics';
import { computeMean } from '@/domain/metrics/statistics';
import type { NumberRange } from '@/domain/records/limits';

/** These ranges keep every simulated flight within what the detector counts without confirmation. */
const HEIGHT_CM_RANGE: NumberRange = { min: 20, max: 70 };
const GROUND_MS_RANGE: NumberRange = { min: 120, max: 400 };

function clampToRange(value: number, { min, max }: NumberRange): number {
  return Math.min(Math.max(value, min), max);
}

function listHeightsCm(flights: readonly FlightTimes[]): number[] {
  return flights.map(flight => computeHeightCm(flight.airMs));
}

function listGroundTimesMs(flights: readonly FlightTimes[]): number[] {
  return flights.flatMap(flight => flight.groundMs ?? []);
}

function computeScale(recordedValues: number[], simulatedValues: number[]): number {
  if (recordedValues.length === 0 || simulatedValues.length === 0) return 1;
  return computeMean(recordedValues) / computeMean(simulatedValues);
}

/** Derives an ability from the UUID `athleteId`, and scales it to reproduce `referenceSet`. */
export function estimateAbility(athleteId: string, referenceSet: RecordedSet | undefined): Ability {
  const random = createSeededRandom(Number.parseInt(athleteId.slice(0, 8), 16));
  const ability = { heightCm: random.nextNormal(38, 5), groundMs: random.nextNormal(210, 20) };
  if (!referenceSet) return ability;

  const { jumps, protocolSnapshot } = referenceSet;
  const flights = simulateFlights(random, protocolSnapshot, ability);
  const heightScale = computeScale(listHeightsCm(jumps), listHeightsCm(flights));
  const groundScale = computeScale(listGroundTimesMs(jumps), listGroundTimesMs(flights));
  return {
    heightCm: clampToRange(ability.heightCm * heightScale, HEIGHT_CM_RANGE),
    groundMs: clampToRange(ability.groundMs * groundScale, GROUND_MS_RANGE),
  };
}
