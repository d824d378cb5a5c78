import type { AthleteResult } from '@/domain/history/athleteResult';
import type { RecordedSet } from '@/domain/metrics/countedJumps';
import { COUNTERMOVEMENT } from '@/domain/protocols/defaultProtocols';
import type { Jump, JumpSet } from '@/domain/records/records';

import { buildJump, buildSet } from './recordBuilders';

/** A number stands for a jump of that height in cm. */
export type JumpInput = number | Partial<Jump>;

/** Numbers the jumps from 1. */
export function buildRecordedSet(
  jumpInputs: readonly JumpInput[],
  overrides: Partial<JumpSet> = {},
): RecordedSet {
  const set = buildSet(overrides);
  const jumps = jumpInputs.map((input, index) =>
    buildJump({
      setId: set.id,
      index: index + 1,
      ...(typeof input === 'number' ? { heightCm: input } : input),
    }),
  );
  return { ...set, jumps };
}

/** A result of one set, by default in a session of its own. */
export function buildResult(
  jumpInputs: readonly JumpInput[],
  overrides: Partial<AthleteResult> = {},
): AthleteResult {
  const { protocol = COUNTERMOVEMENT } = overrides;
  const set = buildRecordedSet(jumpInputs, { protocolSnapshot: protocol });
  const { athleteId, sessionId, startedAt } = set;
  const startedAtMs = Date.parse(startedAt);
  return { athleteId, sessionId, startedAtMs, protocol, sets: [set], ...overrides };
}
