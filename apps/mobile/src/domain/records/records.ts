import type { Metric } from '@/domain/metrics/metric';
import type { LengthUnit } from '@/domain/metrics/units';
import type { Protocol } from '@/domain/protocols/protocol';

/** RFC 3339 in UTC. The number of decimals can vary, so compare with `Date.parse`, not as text. */
export type Timestamp = string;

export type SyncFields = {
  id: string;
  updatedAt: Timestamp;
  deletedAt: Timestamp | null;
  /** A new random UUID per write. It breaks ties between equal `updatedAt` values. */
  changeId: string;
};

export type Roster = SyncFields & {
  name: string;
  createdAt: Timestamp;
};

export type Athlete = SyncFields & {
  rosterId: string;
  /** Either name may be empty, but not both. */
  firstName: string;
  lastName: string;
  bib: string | null;
  /** YYYY-MM-DD. */
  birthDate: string | null;
  sex: 'F' | 'M' | 'X' | null;
  massKg: number | null;
  notes: string | null;
};

export type CustomProtocol = SyncFields & Protocol;

export type Target = SyncFields & {
  sessionId: string;
  /** Null for a target that applies to every athlete. */
  athleteId: string | null;
  metric: Metric;
  comparator: 'gte' | 'lte';
  /** In the metric's stored unit: cm for height, ms for air and ground. */
  value: number;
};

export type Session = SyncFields & {
  rosterId: string;
  /** In queue order. */
  athleteIds: string[];
  startedAt: Timestamp;
  endedAt: Timestamp | null;
  state: 'draft' | 'live' | 'paused' | 'ended';
  matId: string | null;
};

export type JumpSet = SyncFields & {
  sessionId: string;
  athleteId: string;
  protocolId: string;
  protocolSnapshot: Protocol;
  startedAt: Timestamp;
  state: 'running' | 'complete' | 'discarded';
};

export type Jump = SyncFields & {
  setId: string;
  /** Starts at 1 and never changes, even when an earlier jump is deleted. */
  index: number;
  groundMs: number | null;
  airMs: number;
  heightCm: number;
  rsi: number | null;
  takeoffAt: Timestamp;
};

export type Settings = SyncFields & {
  units: LengthUnit;
  soundOn: boolean;
};

export type RecordByType = {
  roster: Roster;
  athlete: Athlete;
  protocol: CustomProtocol;
  target: Target;
  session: Session;
  set: JumpSet;
  jump: Jump;
  settings: Settings;
};

export type RecordType = keyof RecordByType;

/** The fields of a record that a caller supplies; storage adds the sync fields. */
export type RecordFields<T extends SyncFields> = Omit<T, keyof SyncFields>;
