import {
  AIR_MS_RANGE,
  classifyFlight,
  classifyStepOff,
  isPossibleChangeover,
  type CaptureProtocol,
  type Flight,
  type Outcome,
} from './flightRules';
import type { MatEvent } from './matEvent';

export type DetectorEvent =
  MatEvent | { type: 'setStarted'; athleteId: string } | { type: 'captureInterrupted' };

export type DetectorState = {
  /** Null before the first `setStarted`. */
  athleteId: string | null;
  /** Null before the first mat event and after an interruption. */
  lastEvent: MatEvent | null;
  /** The `t` of the landing that began the latest contact. A switch bounce does not change it. */
  contactStartMs: number | null;
  /** The last athlete who jumped, until they leave the mat. */
  jumperOnMat: { athleteId: string | null } | null;
  isFirstJump: boolean;
  isStepOffExpected: boolean;
  isTakeoffBeforeSet: boolean;
};

type DetectorResult = { state: DetectorState; outcome: Outcome };

const NO_OUTCOME: Outcome = { kind: 'none' };

export function createDetectorState(): DetectorState {
  return {
    athleteId: null,
    lastEvent: null,
    contactStartMs: null,
    jumperOnMat: null,
    isFirstJump: true,
    isStepOffExpected: false,
    isTakeoffBeforeSet: false,
  };
}

/** Whether `event` repeats the type of the previous event, or has an earlier timestamp. */
export function isOutOfOrder({ lastEvent }: DetectorState, event: MatEvent): boolean {
  return lastEvent !== null && (event.type === lastEvent.type || event.t < lastEvent.t);
}

/** Records that the current set's jumps were made by `athleteId`, who may still be on the mat. */
export function reassignJumper(state: DetectorState, athleteId: string): DetectorState {
  const isJumperOnMat = state.jumperOnMat?.athleteId === state.athleteId;
  return isJumperOnMat ? { ...state, jumperOnMat: { athleteId } } : state;
}

function applyDiscontinuity(state: DetectorState): DetectorState {
  return { ...state, lastEvent: null, contactStartMs: null, isFirstJump: true };
}

function applySetStarted(state: DetectorState, athleteId: string): DetectorState {
  const isMatClear = state.lastEvent?.type === 'takeoff';
  const jumperOnMat = isMatClear ? null : state.jumperOnMat;
  return {
    ...state,
    athleteId,
    jumperOnMat,
    isFirstJump: true,
    isStepOffExpected: jumperOnMat !== null && jumperOnMat.athleteId !== athleteId,
    isTakeoffBeforeSet: isMatClear,
  };
}

function applyStepOff(state: DetectorState): DetectorState {
  return { ...state, jumperOnMat: null, isFirstJump: true, isStepOffExpected: false };
}

function applyFlight(
  state: DetectorState,
  flight: Flight,
  protocol: CaptureProtocol,
): DetectorResult {
  const outcome = classifyFlight(flight, protocol);
  const jumperOnMat = { athleteId: state.athleteId };
  if (outcome.kind === 'jump') {
    const isStepOffExpected = protocol.jumpType === 'depth';
    return { state: { ...state, jumperOnMat, isFirstJump: false, isStepOffExpected }, outcome };
  }
  if (state.isStepOffExpected && !isPossibleChangeover(flight)) return { state, outcome };
  // Whether the flight was a changeover or a jump, the set's athlete is now on the mat.
  return { state: { ...state, jumperOnMat, isStepOffExpected: false }, outcome };
}

function applyLanding(
  state: DetectorState,
  landing: MatEvent,
  protocol: CaptureProtocol,
): DetectorResult {
  const { lastEvent: takeoff, contactStartMs, isFirstJump, isStepOffExpected } = state;
  const landedState = { ...state, lastEvent: landing, contactStartMs: landing.t };
  if (takeoff === null) return { state: landedState, outcome: NO_OUTCOME };
  if (state.isTakeoffBeforeSet) return { state: applyStepOff(landedState), outcome: NO_OUTCOME };

  const airMs = Math.round(landing.t - takeoff.t);
  const contactMs = contactStartMs === null ? null : Math.round(takeoff.t - contactStartMs);
  const flight = { airMs, contactMs, isFirstJump, isStepOffExpected };
  if (airMs < AIR_MS_RANGE.min) {
    const outcome: Outcome = { kind: 'invalid', reason: 'airTimeBelowMinimum' };
    return { state: { ...landedState, contactStartMs }, outcome };
  }
  if (airMs > AIR_MS_RANGE.max) {
    return { state: applyStepOff(landedState), outcome: classifyStepOff(flight) };
  }
  return applyFlight(landedState, flight, protocol);
}

/** A pure reducer. Only a landing has an outcome other than `none`. */
export function applyMatEvent(
  state: DetectorState,
  event: DetectorEvent,
  protocol: CaptureProtocol,
): DetectorResult {
  if (event.type === 'setStarted') {
    return { state: applySetStarted(state, event.athleteId), outcome: NO_OUTCOME };
  }
  if (event.type === 'captureInterrupted') {
    return { state: applyDiscontinuity(state), outcome: NO_OUTCOME };
  }
  const orderedState = isOutOfOrder(state, event) ? applyDiscontinuity(state) : state;
  if (event.type === 'land') return applyLanding(orderedState, event, protocol);
  return {
    state: { ...orderedState, lastEvent: event, isTakeoffBeforeSet: false },
    outcome: NO_OUTCOME,
  };
}
