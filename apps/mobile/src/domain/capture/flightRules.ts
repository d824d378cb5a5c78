import type { Protocol } from '@/domain/protocols/protocol';
import type { NumberRange } from '@/domain/records/limits';

export const AIR_MS_RANGE: NumberRange = { min: 100, max: 1200 };
export const GROUND_MS_RANGE: NumberRange = { min: 80, max: 3000 };

/** 5 cm to 99 cm. A shorter flight may be a preparatory hop, and a longer one a step-off. */
const TYPICAL_AIR_MS_RANGE: NumberRange = { min: 200, max: 900 };
/** A mat that is empty for longer than this was left, not jumped on. */
const WALK_AWAY_AIR_MS = 3000;
/** A longer contact is standing, not a rebound. */
const STANDING_CONTACT_MS = 1000;

export type CaptureProtocol = Pick<Protocol, 'jumpType' | 'restSec'>;

export type FlightTimes = { airMs: number; groundMs: number | null };

export type InvalidReason =
  | 'airTimeBelowMinimum'
  | 'airTimeAboveMaximum'
  | 'groundTimeBelowMinimum'
  | 'groundTimeAboveMaximum'
  | 'groundTimeMissing';

export type Outcome =
  | ({ kind: 'jump' | 'unconfirmed' } & FlightTimes)
  | { kind: 'invalid'; reason: InvalidReason }
  | { kind: 'none' };

export type Flight = {
  airMs: number;
  /** The time on the mat before the takeoff. Null if the start of that contact is unknown. */
  contactMs: number | null;
  isFirstJump: boolean;
  isStepOffExpected: boolean;
};

/** Returns null for a standing start. */
function getGroundMs({ contactMs, isFirstJump }: Flight, protocol: CaptureProtocol): number | null {
  if (contactMs === null || protocol.jumpType === 'depth') return contactMs;
  if (isFirstJump && protocol.jumpType === 'standard') return null;
  if (isFirstJump && contactMs > STANDING_CONTACT_MS) return null;
  if (protocol.restSec > 0 && contactMs > GROUND_MS_RANGE.max) return null;
  return contactMs;
}

function findGroundError(groundMs: number | null, protocol: CaptureProtocol): InvalidReason | null {
  if (groundMs === null) return protocol.jumpType === 'depth' ? 'groundTimeMissing' : null;
  if (groundMs < GROUND_MS_RANGE.min) return 'groundTimeBelowMinimum';
  if (groundMs > GROUND_MS_RANGE.max) return 'groundTimeAboveMaximum';
  return null;
}

/** Classifies a flight whose `airMs` is within `AIR_MS_RANGE`. */
export function classifyFlight(flight: Flight, protocol: CaptureProtocol): Outcome {
  const { airMs } = flight;
  const groundMs = getGroundMs(flight, protocol);
  const reason = findGroundError(groundMs, protocol);
  if (reason) return { kind: 'invalid', reason };

  const isPreparatoryHop = protocol.restSec > 0 && airMs < TYPICAL_AIR_MS_RANGE.min;
  const isDoubtful =
    isPreparatoryHop || airMs > TYPICAL_AIR_MS_RANGE.max || flight.isStepOffExpected;
  return { kind: isDoubtful ? 'unconfirmed' : 'jump', airMs, groundMs };
}

/** Classifies a flight whose `airMs` is above `AIR_MS_RANGE`. */
export function classifyStepOff({ airMs, isStepOffExpected }: Flight): Outcome {
  if (isStepOffExpected || airMs > WALK_AWAY_AIR_MS) return { kind: 'none' };
  return { kind: 'invalid', reason: 'airTimeAboveMaximum' };
}

/** Whether the flight may be one athlete stepping off the mat and the next one stepping on. */
export function isPossibleChangeover({ airMs, contactMs }: Flight): boolean {
  return airMs >= TYPICAL_AIR_MS_RANGE.min && contactMs !== null && contactMs > STANDING_CONTACT_MS;
}
