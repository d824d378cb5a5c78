import { simulateFlights, type Ability } from '@dev/demo/jumpModel';
import type { SeededRandom } from '@dev/demo/seededRandom';

import type { FlightTimes } from '@/domain/capture/flightRules';
import type { MatEvent } from '@/domain/capture/matEvent';
import type { Protocol } from '@/domain/protocols/protocol';

/** A mat event that comes `delayMs` after the previous one. */
export type ScriptStep = { type: MatEvent['type']; delayMs: number };

type ScriptInput = { protocol: Protocol; ability: Ability; random: SeededRandom };

/** Longer than 3 s, so that the detector takes the empty mat for a walk, not a flight. */
const STEP_ON_DELAY_MS = 4000;
const STANDING_START_MS = 2000;

export const STEP_OFF: ScriptStep = { type: 'takeoff', delayMs: 1500 };

/** The player first takes whoever is on the mat off it. */
export const CHANGEOVER_SCRIPT: ScriptStep[] = [{ type: 'land', delayMs: STEP_ON_DELAY_MS }];

function buildFlightSteps(contactMs: number, airMs: number): ScriptStep[] {
  return [
    { type: 'takeoff', delayMs: contactMs },
    { type: 'land', delayMs: airMs },
  ];
}

/** A flight of `airMs` after a contact that is valid under every protocol. */
export function buildFlightScript(airMs: number): ScriptStep[] {
  return [...CHANGEOVER_SCRIPT, ...buildFlightSteps(400, airMs)];
}

/** Athletes start a little after the rest timer ends. */
function simulateRestMs({ protocol, random }: ScriptInput): number {
  return Math.round(protocol.restSec * 1000 + random.nextBetween(200, 1200));
}

function buildFirstJump({ airMs, groundMs }: FlightTimes): ScriptStep[] {
  return [...CHANGEOVER_SCRIPT, ...buildFlightSteps(groundMs ?? STANDING_START_MS, airMs)];
}

function buildLaterJump({ airMs, groundMs }: FlightTimes, input: ScriptInput): ScriptStep[] {
  const flightSteps = buildFlightSteps(groundMs ?? simulateRestMs(input), airMs);
  if (input.protocol.jumpType !== 'depth') return flightSteps;
  // The athlete steps off, rests on the box and drops onto the mat again.
  return [
    STEP_OFF,
    { type: 'land', delayMs: Math.max(STEP_ON_DELAY_MS, simulateRestMs(input)) },
    ...flightSteps,
  ];
}

function sumDelaysMs(steps: readonly ScriptStep[]): number {
  return steps.reduce((sumMs, step) => sumMs + step.delayMs, 0);
}

/** One jump, after which the athlete stays on the mat. */
export function buildJumpScript(input: ScriptInput, isOnMat: boolean): ScriptStep[] {
  const { protocol, ability, random } = input;
  const [firstFlight, laterFlight] = simulateFlights(
    random,
    { ...protocol, jumpCount: 2, durationSec: null },
    ability,
  );
  if (!firstFlight || !laterFlight)
    throw new Error('simulateFlights returned fewer than 2 flights');
  return isOnMat ? buildLaterJump(laterFlight, input) : buildFirstJump(firstFlight);
}

/** A whole set, from the step-on to the step-off. */
export function buildSetScript(input: ScriptInput): ScriptStep[] {
  const { protocol, ability, random } = input;
  const [firstFlight, ...laterFlights] = simulateFlights(random, protocol, ability);
  if (!firstFlight) throw new Error(`Protocol ${protocol.id} has no jump to simulate`);

  const steps = buildFirstJump(firstFlight);
  let remainingMs = (protocol.durationSec ?? Infinity) * 1000 - firstFlight.airMs;
  for (const flight of laterFlights) {
    const jumpSteps = buildLaterJump(flight, input);
    if (sumDelaysMs(jumpSteps) > remainingMs) break;
    remainingMs -= sumDelaysMs(jumpSteps);
    steps.push(...jumpSteps);
  }
  // In a timed set the athlete stays on the mat until the countdown has ended.
  const waitMs = protocol.durationSec === null ? 0 : remainingMs;
  return [...steps, { ...STEP_OFF, delayMs: waitMs + STEP_OFF.delayMs }];
}
