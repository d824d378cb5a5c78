import {
  CONTINUOUS_JUMPS,
  COUNTERMOVEMENT,
  DEPTH_JUMP,
  HURDLE_HOP,
  REPEATED_JUMPS,
  SINGLE_MAX_JUMP,
  SQUAT_JUMP,
} from '@/domain/protocols/defaultProtocols';
import type { Protocol } from '@/domain/protocols/protocol';
import type { Target } from '@/domain/records/records';

export type RosterPlan = {
  name: string;
  athleteCount: number;
  firstBib: number;
  isMixedSex: boolean;
  ageYears: { min: number; max: number };
  /** The women's mean countermovement height at the start of the season. */
  meanHeightCm: number;
  meanGroundMs: number;
  sessionCount: number;
  sessionIntervalDays: number;
  daysSinceLastSession: number;
  startHour: number;
  /** The probability that an athlete misses a session other than the latest. */
  absenceRate: number;
  /** The protocols of each session, from the latest session backwards. The list repeats. */
  protocolCycle: Protocol[][];
  targets: Pick<Target, 'metric' | 'comparator' | 'value'>[];
};

const VARSITY_VOLLEYBALL: RosterPlan = {
  name: 'Varsity Volleyball',
  athleteCount: 24,
  firstBib: 1,
  isMixedSex: false,
  ageYears: { min: 18, max: 23 },
  meanHeightCm: 34,
  meanGroundMs: 225,
  sessionCount: 26,
  sessionIntervalDays: 7,
  daysSinceLastSession: 1,
  startHour: 16,
  absenceRate: 0.08,
  protocolCycle: [
    [COUNTERMOVEMENT, DEPTH_JUMP],
    [COUNTERMOVEMENT],
    [COUNTERMOVEMENT, SQUAT_JUMP],
    [COUNTERMOVEMENT, DEPTH_JUMP],
    [COUNTERMOVEMENT, REPEATED_JUMPS],
    [COUNTERMOVEMENT],
    [COUNTERMOVEMENT, DEPTH_JUMP],
    [COUNTERMOVEMENT, SQUAT_JUMP],
    [COUNTERMOVEMENT],
  ],
  targets: [{ metric: 'height', comparator: 'gte', value: 32 }],
};

const SPRINT_GROUP: RosterPlan = {
  name: 'Sprint Group',
  athleteCount: 18,
  firstBib: 31,
  isMixedSex: true,
  ageYears: { min: 17, max: 27 },
  meanHeightCm: 36,
  meanGroundMs: 185,
  sessionCount: 26,
  sessionIntervalDays: 7,
  daysSinceLastSession: 3,
  startHour: 9,
  absenceRate: 0.1,
  protocolCycle: [
    [COUNTERMOVEMENT, HURDLE_HOP],
    [COUNTERMOVEMENT, DEPTH_JUMP],
    [COUNTERMOVEMENT],
    [HURDLE_HOP],
    [COUNTERMOVEMENT, CONTINUOUS_JUMPS],
    [COUNTERMOVEMENT, DEPTH_JUMP],
    [COUNTERMOVEMENT],
    [HURDLE_HOP],
    [COUNTERMOVEMENT],
    [COUNTERMOVEMENT, DEPTH_JUMP],
    [COUNTERMOVEMENT],
  ],
  targets: [{ metric: 'rsi', comparator: 'gte', value: 1.8 }],
};

const WINTER_COMBINE: RosterPlan = {
  name: 'Winter Combine',
  athleteCount: 60,
  firstBib: 101,
  isMixedSex: true,
  ageYears: { min: 15, max: 19 },
  meanHeightCm: 29,
  meanGroundMs: 245,
  sessionCount: 3,
  sessionIntervalDays: 56,
  daysSinceLastSession: 12,
  startHour: 10,
  absenceRate: 0.15,
  protocolCycle: [[COUNTERMOVEMENT, SINGLE_MAX_JUMP]],
  targets: [],
};

export const DEMO_ROSTER_PLANS = [VARSITY_VOLLEYBALL, SPRINT_GROUP, WINTER_COMBINE];

/** Plans one roster that makes at least `jumpCount` jumps, weekly or more often, in two years. */
export function planLargeRoster(athleteCount: number, jumpCount: number): RosterPlan {
  const protocols = [COUNTERMOVEMENT, DEPTH_JUMP];
  const jumpsPerAthlete = protocols.reduce((sum, protocol) => sum + (protocol.jumpCount ?? 0), 0);
  const sessionCount = Math.ceil(jumpCount / (athleteCount * jumpsPerAthlete));
  return {
    ...SPRINT_GROUP,
    name: 'Academy',
    athleteCount,
    sessionCount,
    sessionIntervalDays: Math.min(7, 730 / sessionCount),
    absenceRate: 0,
    protocolCycle: [protocols],
  };
}
