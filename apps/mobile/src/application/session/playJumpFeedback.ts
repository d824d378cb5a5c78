import { getSettings } from '@/data/local/settings';
import type { JumpMeasurements } from '@/domain/metrics/metric';
import { getTargetStatus, resolveTargets } from '@/domain/targets/targets';
import type { CurrentSet } from '@/stores/liveSessionStore';

import type { SessionContext } from './SessionContext';

const FEEDBACK_BY_STATUS = {
  met: { hapticKind: 'success', soundName: 'targetMet' },
  missed: { hapticKind: 'error', soundName: 'targetMissed' },
} as const;

export function playJumpFeedback(
  { services, database }: SessionContext,
  { sessionId, athleteId }: CurrentSet,
  jump: JumpMeasurements,
): void {
  const { units, soundOn } = getSettings(database);
  const targets = resolveTargets(database.targets.listBy('sessionId', sessionId), athleteId);
  const status = getTargetStatus(targets, jump, units);
  const feedback = status && FEEDBACK_BY_STATUS[status];
  services.haptics.playHaptic(feedback?.hapticKind ?? 'impact');
  if (feedback && soundOn) services.soundPlayer.playSound(feedback.soundName);
}
