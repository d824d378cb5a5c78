import type { Metric } from '@/domain/metrics/metric';
import type { LengthUnit } from '@/domain/metrics/units';
import { MAX_NAME_LENGTH } from '@/domain/records/limits';

import { CONTINUOUS_JUMPS, COUNTERMOVEMENT, DEPTH_JUMP, HURDLE_HOP } from './defaultProtocols';
import { formatEquipmentHeight } from './equipmentHeight';
import type { JumpType, Protocol } from './protocol';

export const JUMP_TYPES = ['standard', 'depth', 'hurdle'] as const;
export const MODES = ['count', 'duration'] as const;

/** Numbers are the text as typed, heights in the account's units. Hidden fields keep their values. */
export type ProtocolFormValues = {
  name: string;
  jumpType: JumpType;
  boxHeight: string;
  hurdleHeight: string;
  mode: Protocol['mode'];
  jumpCount: string;
  durationSec: string;
  restSec: string;
  metrics: Metric[];
  excludeFirst: boolean;
  hasBestN: boolean;
  bestN: string;
  showDropOff: boolean;
};

export type SetFormat = Pick<ProtocolFormValues, 'jumpType' | 'mode'>;

/** Shown in a field that starts to apply, when the protocol had no value for it. */
const INITIAL_NUMBERS = { heightCm: 30, jumpCount: 3, durationSec: 15, bestN: 2 };

export function getInitialHeightCm(
  protocol: Protocol,
  field: 'boxHeight' | 'hurdleHeight',
): number {
  return protocol[`${field}Cm`] ?? INITIAL_NUMBERS.heightCm;
}

export function toProtocolFormValues(protocol: Protocol, units: LengthUnit): ProtocolFormValues {
  return {
    name: protocol.name,
    jumpType: protocol.jumpType,
    boxHeight: formatEquipmentHeight(getInitialHeightCm(protocol, 'boxHeight'), units),
    hurdleHeight: formatEquipmentHeight(getInitialHeightCm(protocol, 'hurdleHeight'), units),
    mode: protocol.mode,
    jumpCount: String(protocol.jumpCount ?? INITIAL_NUMBERS.jumpCount),
    durationSec: String(protocol.durationSec ?? INITIAL_NUMBERS.durationSec),
    restSec: String(protocol.restSec),
    metrics: protocol.metrics,
    excludeFirst: protocol.excludeFirst,
    hasBestN: protocol.bestN !== null,
    bestN: String(protocol.bestN ?? INITIAL_NUMBERS.bestN),
    showDropOff: protocol.showDropOff,
  };
}

function getClosestDefault({ jumpType, mode }: SetFormat): Protocol {
  if (jumpType === 'depth') return DEPTH_JUMP;
  if (jumpType === 'hurdle') return HURDLE_HOP;
  return mode === 'duration' ? CONTINUOUS_JUMPS : COUNTERMOVEMENT;
}

/** The rest and the metrics follow the new format, unless they differed from the old one's default. */
export function changeSetFormat(
  values: ProtocolFormValues,
  change: Partial<SetFormat>,
): ProtocolFormValues {
  const previousDefault = getClosestDefault(values);
  const nextDefault = getClosestDefault({ ...values, ...change });
  const hasDefaultRest = values.restSec === String(previousDefault.restSec);
  const hasDefaultMetrics = values.metrics.join() === previousDefault.metrics.join();
  return {
    ...values,
    ...change,
    restSec: hasDefaultRest ? String(nextDefault.restSec) : values.restSec,
    metrics: hasDefaultMetrics ? nextDefault.metrics : values.metrics,
  };
}

/** Removes `metric`, or appends it, so the order of selection is the order of display. */
export function toggleMetric(metrics: readonly Metric[], metric: Metric): Metric[] {
  return metrics.includes(metric)
    ? metrics.filter(candidate => candidate !== metric)
    : [...metrics, metric];
}

/** Appends `suffix`, and shortens `name` so that the result is within the length limit. */
export function buildCopyName(name: string, suffix: string): string {
  return [...name].slice(0, MAX_NAME_LENGTH - suffix.length).join('') + suffix;
}
