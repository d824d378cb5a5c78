import type { MatEvent } from '@/domain/capture/matEvent';
import type { Unsubscribe } from '@/platform/Unsubscribe';

import type { BluetoothState } from './MatClient';

type Emitter<T> = {
  subscribe: (listener: (value: T) => void) => Unsubscribe;
  emit: (value: T) => void;
};

/** One emitter for each subscription of `MatClient`. */
export type MatEmitters = {
  bluetoothState: Emitter<BluetoothState>;
  event: Emitter<MatEvent>;
  malformedNotification: Emitter<void>;
  disconnect: Emitter<void>;
  batteryLevel: Emitter<number>;
};

function createEmitter<T>(): Emitter<T> {
  const listeners = new Set<(value: T) => void>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emit: value => listeners.forEach(listener => listener(value)),
  };
}

export function createMatEmitters(): MatEmitters {
  return {
    bluetoothState: createEmitter(),
    event: createEmitter(),
    malformedNotification: createEmitter(),
    disconnect: createEmitter(),
    batteryLevel: createEmitter(),
  };
}
