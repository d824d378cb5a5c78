import { measureFlight } from '@/domain/capture/measureFlight';
import { COUNTERMOVEMENT } from '@/domain/protocols/defaultProtocols';
import type {
  Athlete,
  CustomProtocol,
  Jump,
  JumpSet,
  Roster,
  Session,
  SyncFields,
  Target,
} from '@/domain/records/records';

const DEFAULT_TIMESTAMP = '2026-03-02T15:00:00.000Z';

function generateId(): string {
  return globalThis.crypto.randomUUID();
}

function buildSyncFields(): SyncFields {
  return {
    id: generateId(),
    updatedAt: DEFAULT_TIMESTAMP,
    deletedAt: null,
    changeId: generateId(),
  };
}

export function buildRoster(overrides: Partial<Roster> = {}): Roster {
  return {
    ...buildSyncFields(),
    name: 'Varsity Volleyball',
    createdAt: DEFAULT_TIMESTAMP,
    ...overrides,
  };
}

export function buildAthlete(overrides: Partial<Athlete> = {}): Athlete {
  return {
    ...buildSyncFields(),
    rosterId: generateId(),
    firstName: 'Maya',
    lastName: 'Okafor',
    bib: null,
    birthDate: null,
    sex: null,
    massKg: null,
    notes: null,
    ...overrides,
  };
}

export function buildCustomProtocol(overrides: Partial<CustomProtocol> = {}): CustomProtocol {
  return {
    ...COUNTERMOVEMENT,
    ...buildSyncFields(),
    isDefault: false,
    name: 'Approach jump ×3',
    ...overrides,
  };
}

export function buildSession(overrides: Partial<Session> = {}): Session {
  const startedAt = overrides.startedAt ?? DEFAULT_TIMESTAMP;
  return {
    ...buildSyncFields(),
    rosterId: generateId(),
    athleteIds: [],
    startedAt,
    endedAt: startedAt,
    state: 'ended',
    matId: null,
    ...overrides,
  };
}

export function buildTarget(overrides: Partial<Target> = {}): Target {
  return {
    ...buildSyncFields(),
    sessionId: generateId(),
    athleteId: null,
    metric: 'height',
    comparator: 'gte',
    value: 30,
    ...overrides,
  };
}

/** `protocolId` follows `protocolSnapshot`. */
export function buildSet(overrides: Partial<JumpSet> = {}): JumpSet {
  const { protocolSnapshot = COUNTERMOVEMENT } = overrides;
  return {
    ...buildSyncFields(),
    sessionId: generateId(),
    athleteId: generateId(),
    protocolId: protocolSnapshot.id,
    protocolSnapshot,
    startedAt: DEFAULT_TIMESTAMP,
    state: 'complete',
    ...overrides,
  };
}

/** `heightCm` and `rsi` follow `airMs` and `groundMs`. */
export function buildJump(overrides: Partial<Jump> = {}): Jump {
  const { airMs = 500, groundMs = null } = overrides;
  return {
    ...buildSyncFields(),
    setId: generateId(),
    index: 1,
    ...measureFlight({ airMs, groundMs }),
    takeoffAt: DEFAULT_TIMESTAMP,
    ...overrides,
  };
}
