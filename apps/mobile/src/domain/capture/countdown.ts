import { AIR_MS_RANGE, type Outcome } from './flightRules';
import type { MatEvent } from './matEvent';

/** How long a timed set waits for a notification that Bluetooth delayed. */
const NOTIFICATION_GRACE_MS = 500;

/** The started countdown of a timed set. */
export type Countdown =
  | { status: 'frozen'; remainingMs: number }
  | {
      /** `provisional` until the flight that started the countdown has landed. */
      status: 'provisional' | 'running';
      /** On the phone's clock. It drives the display. */
      endsAtMs: number;
      /** On the mat's clock. It decides whether a landing is late. The next event sets a null. */
      matDeadlineMs: number | null;
    };

type CountdownInput = {
  event: MatEvent;
  outcome: Outcome;
  /** The mat's clock may have restarted. */
  isOutOfOrder: boolean;
  durationMs: number;
  nowMs: number;
};

/** Applies a mat event. Null is a countdown that waits for its first takeoff. */
export function advanceCountdown(
  countdown: Countdown | null,
  { event, outcome, isOutOfOrder, durationMs, nowMs }: CountdownInput,
): Countdown | null {
  if (countdown?.status === 'frozen') return countdown;
  if (countdown?.status === 'running') {
    if (countdown.matDeadlineMs !== null && !isOutOfOrder) return countdown;
    return { ...countdown, matDeadlineMs: event.t + countdown.endsAtMs - nowMs };
  }
  if (event.type === 'takeoff') {
    return {
      status: 'provisional',
      endsAtMs: nowMs + durationMs,
      matDeadlineMs: event.t + durationMs,
    };
  }
  const isFlightAccepted = outcome.kind === 'jump' || outcome.kind === 'unconfirmed';
  return countdown && isFlightAccepted ? { ...countdown, status: 'running' } : null;
}

export function isAfterDeadline(countdown: Countdown | null, event: MatEvent): boolean {
  if (countdown?.status !== 'running' || countdown.matDeadlineMs === null) return false;
  return event.t > countdown.matDeadlineMs;
}

function getRemainingMs(countdown: Countdown, nowMs: number): number {
  if (countdown.status === 'frozen') return countdown.remainingMs;
  return Math.max(0, countdown.endsAtMs - nowMs);
}

/** The delay after which no valid landing can arrive. Null while the countdown is not running. */
export function getExpiryDelayMs(countdown: Countdown | null, nowMs: number): number | null {
  if (countdown === null || countdown.status === 'frozen') return null;
  if (countdown.status === 'provisional') return AIR_MS_RANGE.max + NOTIFICATION_GRACE_MS;
  return countdown.endsAtMs - nowMs + NOTIFICATION_GRACE_MS;
}

/** A provisional countdown starts over, because its flight can no longer be measured. */
export function freezeCountdown(countdown: Countdown | null, nowMs: number): Countdown | null {
  if (countdown === null || countdown.status === 'provisional') return null;
  return { status: 'frozen', remainingMs: getRemainingMs(countdown, nowMs) };
}

export function resumeCountdown(countdown: Countdown | null, nowMs: number): Countdown | null {
  if (countdown?.status !== 'frozen') return countdown;
  return { status: 'running', endsAtMs: nowMs + countdown.remainingMs, matDeadlineMs: null };
}
