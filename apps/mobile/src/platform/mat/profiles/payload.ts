import { z } from 'zod';

export const batteryPercentSchema = z.int().min(0).max(100);

/** Removes the NUL terminator and line ending that firmware often sends with a string. */
export function trimPayload(payload: string): string {
  return payload.replace(/\0+$/, '').trim();
}
