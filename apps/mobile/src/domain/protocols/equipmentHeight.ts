import { roundForDisplay, type LengthUnit } from '@/domain/metrics/units';

/** Formats a box or hurdle height without a trailing zero: "30" in cm, "11.8" in inches. */
export function formatEquipmentHeight(heightCm: number, units: LengthUnit): string {
  return String(roundForDisplay('height', heightCm, units));
}
