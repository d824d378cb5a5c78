import { COUNTERMOVEMENT } from '@/domain/protocols/defaultProtocols';
import type { Protocol } from '@/domain/protocols/protocol';
import type { Athlete, Jump, JumpSet, Session } from '@/domain/records/records';

import { buildSession } from './recordBuilders';
import { buildRecordedSet, type JumpInput } from './resultBuilders';

const SET_INTERVAL_MS = 60_000;

type SetInput = {
  athlete: Athlete;
  jumps: readonly JumpInput[];
  protocol?: Protocol;
  state?: JumpSet['state'];
};

export type SessionInput = { startedAt: string; sets: readonly [SetInput, ...SetInput[]] };

type History = { sessions: Session[]; sets: JumpSet[]; jumps: Jump[] };

/** Builds ended sessions, each on the roster of its first athlete, with sets a minute apart. */
export function buildHistory(sessionInputs: readonly SessionInput[]): History {
  const history: History = { sessions: [], sets: [], jumps: [] };
  for (const { startedAt, sets } of sessionInputs) {
    const getSetStart = (setIndex: number): string =>
      new Date(Date.parse(startedAt) + setIndex * SET_INTERVAL_MS).toISOString();
    const session = buildSession({
      rosterId: sets[0].athlete.rosterId,
      athleteIds: [...new Set(sets.map(({ athlete }) => athlete.id))],
      startedAt: getSetStart(0),
      endedAt: getSetStart(sets.length),
    });
    history.sessions.push(session);
    sets.forEach((input, setIndex) => {
      const { jumps, ...set } = buildRecordedSet(input.jumps, {
        sessionId: session.id,
        athleteId: input.athlete.id,
        protocolSnapshot: input.protocol ?? COUNTERMOVEMENT,
        startedAt: getSetStart(setIndex),
        state: input.state ?? 'complete',
      });
      history.sets.push(set);
      history.jumps.push(...jumps);
    });
  }
  return history;
}
