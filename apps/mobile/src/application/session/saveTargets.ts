import type { LocalDatabase } from '@/data/local/localDatabase';
import { hasSameScope, type TargetRule } from '@/domain/targets/targets';

/** Makes the session's targets equal to `rules`. It deletes last, so a failed write loses none. */
export function saveTargets(
  database: LocalDatabase,
  sessionId: string,
  rules: readonly TargetRule[],
): void {
  const storedTargets = database.targets.listBy('sessionId', sessionId);
  for (const rule of rules) {
    const { athleteId, metric, comparator, value } = rule;
    const storedTarget = storedTargets.find(target => hasSameScope(target, rule));
    if (!storedTarget) {
      database.targets.create({ sessionId, athleteId, metric, comparator, value });
    } else if (storedTarget.comparator !== comparator || storedTarget.value !== value) {
      database.targets.update(storedTarget.id, { comparator, value });
    }
  }
  storedTargets
    .filter(target => !rules.some(rule => hasSameScope(target, rule)))
    .forEach(target => database.targets.delete(target.id));
}
