import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Countdown } from '@/domain/capture/countdown';
import type { InvalidReason } from '@/domain/capture/flightRules';
import { createDetectorState, type DetectorState } from '@/domain/capture/jumpDetector';
import type { JumpMeasurements } from '@/domain/metrics/metric';
import type { Protocol } from '@/domain/protocols/protocol';
import type { Timestamp } from '@/domain/records/records';

/** The set on screen. Its record is stored, under `id`, with its first jump. */
export type CurrentSet = {
  id: string;
  sessionId: string;
  /** The position in the queue. It stays the same when the stored set moves to another athlete. */
  athleteId: string;
  protocol: Protocol;
};

/** A flight of the current set that is not stored. */
export type PendingFlight = {
  id: string;
  measurements: JumpMeasurements;
  takeoffAt: Timestamp;
  /** The index of a valid jump whose write failed. Null for an unconfirmed flight. */
  reservedIndex: number | null;
};

export type CaptureNotice =
  | { kind: 'invalidContact'; reason: InvalidReason }
  | { kind: 'saveFailed' }
  | { kind: 'signalError' | 'jumpAfterSet' | 'jumpWhilePaused' | 'athleteDeleted' | 'emptySet' };

type SetProgress = {
  /** Set Summary is open. */
  isSetComplete: boolean;
  /** Includes deleted jumps, whose indexes an undo needs. */
  lastJumpIndex: number;
  pendingFlights: readonly PendingFlight[];
  countdown: Countdown | null;
  restEndsAtMs: number | null;
};

export type LiveSessionState = SetProgress & {
  /** Null, like `currentSet`, when no session is open on this phone. */
  sessionId: string | null;
  currentSet: CurrentSet | null;
  isPaused: boolean;
  detector: DetectorState;
  /** The latest notice. Each occurrence is a new object. */
  notice: CaptureNotice | null;
};

export type LiveSessionStore = StoreApi<LiveSessionState>;

export const INITIAL_SET_PROGRESS: SetProgress = {
  isSetComplete: false,
  lastJumpIndex: 0,
  pendingFlights: [],
  countdown: null,
  restEndsAtMs: null,
};

export function createLiveSessionStore(): LiveSessionStore {
  return createStore<LiveSessionState>(() => ({
    ...INITIAL_SET_PROGRESS,
    sessionId: null,
    currentSet: null,
    isPaused: false,
    detector: createDetectorState(),
    notice: null,
  }));
}
