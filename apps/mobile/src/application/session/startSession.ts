import type { Protocol } from '@/domain/protocols/protocol';
import type { TargetRule } from '@/domain/targets/targets';

import { saveTargets } from './saveTargets';
import type { SessionContext } from './SessionContext';
import { buildNextSet, openSet, savePosition } from './setLifecycle';

type SessionPlan = {
  rosterId: string;
  /** In queue order. */
  athleteIds: string[];
  protocol: Protocol;
  targets: readonly TargetRule[];
};

/** Does nothing while another session is open on this phone. */
export function startSession(context: SessionContext, plan: SessionPlan): void {
  const { services, database, mat, store } = context;
  const { rosterId, athleteIds, protocol, targets } = plan;
  const [athleteId] = athleteIds;
  if (athleteId === undefined) throw new Error('startSession requires at least one athleteId');
  if (store.getState().sessionId !== null) return;

  const sessionId = services.generateId();
  const firstSet = buildNextSet(context, { sessionId, athleteId, protocol });
  // The session is written last: until it exists, reads ignore its position and targets.
  savePosition(database, firstSet);
  saveTargets(database, sessionId, targets);
  const startedAt = new Date(services.clock.now()).toISOString();
  const matId = mat.store.getState().mat?.id ?? null;
  database.sessions.create(
    { rosterId, athleteIds, startedAt, endedAt: null, state: 'live', matId },
    sessionId,
  );
  openSet(context, firstSet);
}
