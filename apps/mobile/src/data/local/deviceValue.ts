import type { ZodType } from 'zod';
import type { KeyValueStore } from '@/platform/storage/KeyValueStorage';
import { parseJson } from './parseJson';

/** A value that stays on this phone and never syncs. */
export type DeviceValue<T> = {
  /** Returns undefined if the value is absent or does not match the schema. */
  get: () => T | undefined;
  /** Throws if the write fails. */
  set: (value: T) => void;
  clear: () => void;
};

export function createDeviceValue<T>(
  store: KeyValueStore,
  key: string,
  schema: ZodType<T>,
): DeviceValue<T> {
  return {
    get() {
      const text = store.get(key);
      return text === undefined ? undefined : schema.safeParse(parseJson(text)).data;
    },
    set: value => store.set(key, JSON.stringify(value)),
    clear: () => store.remove(key),
  };
}
