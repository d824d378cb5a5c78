import type { MatEvent } from '@/domain/capture/matEvent';

/** UUIDs are in the lowercase 128-bit form that react-native-ble-plx reports. */
export type CharacteristicAddress = { serviceUuid: string; characteristicUuid: string };

export type ReadableCharacteristic<T> = CharacteristicAddress & { decode: (payload: string) => T };

/**
 * What differs between the makers of mats. Each `decode` is pure, takes a payload of one character
 * per byte, and throws if the payload is malformed.
 */
export type MatProfile = {
  /** Identifies a mat that does not advertise the service of `events`. */
  namePrefix?: string;
  /** Set if a notification can exceed the 20 bytes that the default MTU allows. */
  requestedMtu?: number;
  events: CharacteristicAddress & {
    /** `previousTimeMs` is `t` of the link's previous event, or 0 for its first. */
    decode: (payload: string, previousTimeMs: number) => MatEvent;
  };
  batteryPercent?: ReadableCharacteristic<number>;
  firmware?: ReadableCharacteristic<string>;
};
