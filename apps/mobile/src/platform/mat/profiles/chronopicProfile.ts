import type { MatEvent } from '@/domain/capture/matEvent';

import type { MatProfile } from './MatProfile';
import { batteryPercentSchema, trimPayload } from './payload';

const SERVICE_UUID = '6d4ae2f0-b5f7-4e6e-ba4a-e429e15d9aab';
const MAX_INT32_MAGNITUDE = 2 ** 31;

function parseInteger(payload: string): number {
  const text = trimPayload(payload);
  if (!/^[+-]?\d+$/.test(text))
    throw new Error(`Payload ${JSON.stringify(payload)} is not an integer`);
  return Number(text);
}

/** The payload is the duration, in µs, of the phase that ended. It is negative for a takeoff. */
function decodeEvent(payload: string, previousTimeMs: number): MatEvent {
  const signedDurationUs = parseInteger(payload);
  const durationUs = Math.abs(signedDurationUs);
  if (durationUs === 0 || durationUs > MAX_INT32_MAGNITUDE) {
    throw new Error(`Phase duration ${signedDurationUs} µs is not a non-zero 32-bit integer`);
  }
  return { type: signedDurationUs < 0 ? 'takeoff' : 'land', t: previousTimeMs + durationUs / 1000 };
}

/** Chronojump Chronopic 4, with the mat on input 1. */
export const CHRONOPIC_PROFILE: MatProfile = {
  namePrefix: 'CJ-CP4-',
  events: {
    serviceUuid: SERVICE_UUID,
    characteristicUuid: '588dc235-7184-4550-9053-0e6a82f37cee',
    decode: decodeEvent,
  },
  batteryPercent: {
    serviceUuid: SERVICE_UUID,
    characteristicUuid: 'a2317307-e74a-4efe-b8ae-d615cd3be489',
    decode: payload => batteryPercentSchema.parse(parseInteger(payload)),
  },
};
