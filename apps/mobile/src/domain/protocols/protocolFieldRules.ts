import { convertFromCm, type LengthUnit } from '@/domain/metrics/units';
import {
  DURATION_SEC_RANGE,
  EQUIPMENT_HEIGHT_CM_RANGE,
  JUMP_COUNT_RANGE,
  REST_SEC_RANGE,
  type NumberRange,
} from '@/domain/records/limits';
import { parseDecimal } from '@/domain/text/parseDecimal';

import { getPrimaryMetric } from './protocol';
import type { ProtocolFormValues } from './protocolFormValues';

export const NUMBER_FIELDS = [
  'boxHeight',
  'hurdleHeight',
  'jumpCount',
  'durationSec',
  'restSec',
  'bestN',
] as const;

export type NumberField = (typeof NUMBER_FIELDS)[number];
export type ToggleField = 'excludeFirst' | 'hasBestN' | 'showDropOff';

type NumberRule = NumberRange & { step: number; isInteger: boolean };

const JUMP_COUNT_RULE: NumberRule = { ...JUMP_COUNT_RANGE, step: 1, isInteger: true };
const HEIGHT_STEPS: Record<LengthUnit, number> = { cm: 5, in: 1 };

/** Returns null if `text` is not a number that `rule` allows. */
export function parseFieldNumber(text: string, rule: NumberRule): number | null {
  const value = parseDecimal(text);
  if (value === null || value < rule.min || value > rule.max) return null;
  return rule.isInteger && !Number.isInteger(value) ? null : value;
}

/** Moves to the next multiple of the rule's step, within its limits. */
export function stepFieldNumber(text: string, direction: 1 | -1, rule: NumberRule): string {
  const stepCount = (parseDecimal(text) ?? 0) / rule.step;
  const nextStepCount = direction === 1 ? Math.floor(stepCount) + 1 : Math.ceil(stepCount) - 1;
  return String(Math.min(rule.max, Math.max(rule.min, nextStepCount * rule.step)));
}

/** A timed set, or a count that is not valid yet, restricts no other field. */
function getMaxJumpCount({ mode, jumpCount }: ProtocolFormValues): number {
  const count = mode === 'count' ? parseFieldNumber(jumpCount, JUMP_COUNT_RULE) : null;
  return count ?? JUMP_COUNT_RANGE.max;
}

function getMaxCountedJumpCount(values: ProtocolFormValues): number {
  const excludedCount = values.mode === 'count' && values.excludeFirst ? 1 : 0;
  return getMaxJumpCount(values) - excludedCount;
}

export function getNumberRule(
  field: NumberField,
  values: ProtocolFormValues,
  units: LengthUnit,
): NumberRule {
  switch (field) {
    case 'boxHeight':
    case 'hurdleHeight':
      // Rounded inward, so that each limit is a whole number and is within the limits in cm.
      return {
        min: Math.ceil(convertFromCm(EQUIPMENT_HEIGHT_CM_RANGE.min, units)),
        max: Math.floor(convertFromCm(EQUIPMENT_HEIGHT_CM_RANGE.max, units)),
        step: HEIGHT_STEPS[units],
        isInteger: false,
      };
    case 'jumpCount':
      return JUMP_COUNT_RULE;
    case 'durationSec':
      return { ...DURATION_SEC_RANGE, step: 5, isInteger: true };
    case 'restSec':
      return { ...REST_SEC_RANGE, step: 5, isInteger: true };
    case 'bestN':
      return { ...JUMP_COUNT_RULE, max: getMaxCountedJumpCount(values) };
  }
}

/** A field that does not apply is not shown, validated or saved. */
export function getApplicableFields(
  values: ProtocolFormValues,
): Record<NumberField | ToggleField, boolean> {
  const hasSeveralJumps = getMaxJumpCount(values) > 1;
  const countedJumpCount = getMaxCountedJumpCount(values);
  return {
    boxHeight: values.jumpType === 'depth',
    hurdleHeight: values.jumpType === 'hurdle',
    jumpCount: values.mode === 'count',
    durationSec: values.mode === 'duration',
    restSec: hasSeveralJumps,
    excludeFirst: hasSeveralJumps,
    hasBestN: countedJumpCount > 1,
    bestN: countedJumpCount > 1 && values.hasBestN,
    showDropOff: countedJumpCount >= 3,
  };
}

/** Whether the primary metric needs a ground time, although the jumps start from standing. */
export function isPrimaryMetricUnavailable(values: ProtocolFormValues): boolean {
  const metric = getPrimaryMetric(values);
  if (values.jumpType === 'depth' || metric === 'height' || metric === 'air') return false;
  return getMaxJumpCount(values) === 1 || (parseDecimal(values.restSec) ?? 0) > 0;
}
