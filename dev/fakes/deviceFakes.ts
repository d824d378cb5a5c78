import type { Clipboard } from '@/platform/clipboard/Clipboard';
import type { Connectivity } from '@/platform/connectivity/Connectivity';
import type { HapticKind, Haptics } from '@/platform/haptics/Haptics';
import type { KeepAwake } from '@/platform/keep-awake/KeepAwake';
import type { SoundName, SoundPlayer } from '@/platform/sound/SoundPlayer';
import type { KeyValueStorage } from '@/platform/storage/KeyValueStorage';
import type { SystemSettings } from '@/platform/system-settings/SystemSettings';
import type { AuthTokens, TokenStorage } from '@/platform/tokens/TokenStorage';

export type FakeConnectivity = Connectivity & {
  isOnline: () => boolean;
  setOnline: (isOnline: boolean) => void;
};

export function createFakeConnectivity(): FakeConnectivity {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isOnline = true;
  return {
    isOnline: () => isOnline,
    setOnline(value) {
      isOnline = value;
      listeners.forEach(listener => listener(isOnline));
    },
    subscribe(listener) {
      listeners.add(listener);
      listener(isOnline);
      return () => listeners.delete(listener);
    },
  };
}

/** Keeps the tokens, unencrypted, in `storage`. */
export function createFakeTokenStorage(storage: KeyValueStorage): TokenStorage {
  const store = storage.openStore('keychain');
  return {
    loadTokens: () =>
      Promise.resolve(JSON.parse(store.get('tokens') ?? 'null') as AuthTokens | null),
    saveTokens: tokens =>
      new Promise(resolve => resolve(store.set('tokens', JSON.stringify(tokens)))),
    clearTokens: () => new Promise(resolve => resolve(store.remove('tokens'))),
  };
}

export function createFakeClipboard(): Clipboard & { setText: (text: string) => void } {
  let clipboardText = '';
  return {
    readText: () => Promise.resolve(clipboardText),
    setText(text) {
      clipboardText = text;
    },
  };
}

export function createFakeHaptics(): Haptics & { playedKinds: HapticKind[] } {
  const playedKinds: HapticKind[] = [];
  return { playedKinds, playHaptic: kind => playedKinds.push(kind) };
}

export function createFakeSoundPlayer(): SoundPlayer & { playedNames: SoundName[] } {
  const playedNames: SoundName[] = [];
  return { playedNames, playSound: name => playedNames.push(name) };
}

export function createFakeKeepAwake(): KeepAwake & { getLockCount: () => number } {
  let lockCount = 0;
  return {
    getLockCount: () => lockCount,
    acquireWakeLock() {
      lockCount += 1;
      return () => {
        lockCount -= 1;
      };
    },
  };
}

export function createFakeSystemSettings(): SystemSettings & { getOpenCount: () => number } {
  let openCount = 0;
  return {
    getOpenCount: () => openCount,
    openAppSettings() {
      openCount += 1;
      return Promise.resolve();
    },
  };
}
