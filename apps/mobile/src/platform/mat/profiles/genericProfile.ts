import { fullUUID } from 'react-native-ble-plx';
import { z } from 'zod';

import type { CharacteristicAddress, MatProfile } from './MatProfile';
import { batteryPercentSchema, trimPayload } from './payload';

const eventSchema = z.object({ type: z.enum(['takeoff', 'land']), t: z.number().nonnegative() });

/** A mat that sends each event as JSON. The UUIDs of `eventAddress` may be 16-bit or uppercase. */
export function createGenericProfile(eventAddress: CharacteristicAddress): MatProfile {
  return {
    requestedMtu: 185,
    events: {
      serviceUuid: fullUUID(eventAddress.serviceUuid),
      characteristicUuid: fullUUID(eventAddress.characteristicUuid),
      decode: payload => eventSchema.parse(JSON.parse(trimPayload(payload))),
    },
    batteryPercent: {
      serviceUuid: fullUUID('180F'),
      characteristicUuid: fullUUID('2A19'),
      decode: payload => batteryPercentSchema.parse(payload.charCodeAt(0)),
    },
    firmware: {
      serviceUuid: fullUUID('180A'),
      characteristicUuid: fullUUID('2A26'),
      decode: trimPayload,
    },
  };
}
