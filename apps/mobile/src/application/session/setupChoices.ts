import { z } from 'zod';

import { createDeviceValue, type DeviceValue } from '@/data/local/deviceValue';
import type { LocalDatabase } from '@/data/local/localDatabase';
import type { Athlete } from '@/domain/records/records';
import { targetRuleSchema } from '@/domain/targets/targetForm';

const lastSetupSchema = z.object({ rosterId: z.string(), protocolId: z.string() });

const rosterChoicesSchema = z.object({
  /** Empty until the coach changes the order. */
  orderedIds: z.array(z.string()),
  /** The unselected athletes are stored, so that a new athlete starts selected. */
  excludedIds: z.array(z.string()),
  targets: z.array(targetRuleSchema),
});

export type RosterChoices = z.infer<typeof rosterChoicesSchema>;

export const DEFAULT_ROSTER_CHOICES: RosterChoices = {
  orderedIds: [],
  excludedIds: [],
  targets: [],
};

/** The roster and protocol with which the last session on this phone started. */
export function openLastSetup(
  database: LocalDatabase,
): DeviceValue<z.infer<typeof lastSetupSchema>> {
  return createDeviceValue(database.deviceStore, 'lastSetup', lastSetupSchema);
}

export function openRosterChoices(
  database: LocalDatabase,
  rosterId: string,
): DeviceValue<RosterChoices> {
  return createDeviceValue(database.deviceStore, `rosterChoices/${rosterId}`, rosterChoicesSchema);
}

/** Athletes who are not in `orderedIds` come last, in their given order. */
export function applyOrder(athletes: readonly Athlete[], orderedIds: readonly string[]): Athlete[] {
  const indexById = new Map(orderedIds.map((id, index) => [id, index]));
  const getIndex = ({ id }: Athlete): number => indexById.get(id) ?? orderedIds.length;
  return [...athletes].sort((left, right) => getIndex(left) - getIndex(right));
}
