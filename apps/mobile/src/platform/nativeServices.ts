import { getStringAsync } from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import { openSettings } from 'expo-linking';
import { Platform } from 'react-native';

import type { AppServices } from './AppServices';
import { nativeConnectivity } from './connectivity/nativeConnectivity';
import { AndroidDatePicker } from './date-picker/AndroidDatePicker';
import { IosDatePicker } from './date-picker/IosDatePicker';
import { nativeHaptics } from './haptics/nativeHaptics';
import { createNativeKeepAwake } from './keep-awake/nativeKeepAwake';
import { createNativeMatClient } from './mat/nativeMatClient';
import { nativeCsvSharing } from './sharing/nativeCsvSharing';
import { createNativeSoundPlayer } from './sound/nativeSoundPlayer';
import { createMmkvStorage } from './storage/mmkvStorage';
import { secureTokenStorage } from './tokens/secureTokenStorage';

export function createNativeServices(
  apiBaseUrl: string | undefined = process.env.EXPO_PUBLIC_API_URL,
): AppServices {
  if (!apiBaseUrl) throw new Error('EXPO_PUBLIC_API_URL is not set. See docs/building.md.');
  return {
    apiBaseUrl,
    matClient: createNativeMatClient(),
    storage: createMmkvStorage(),
    tokenStorage: secureTokenStorage,
    connectivity: nativeConnectivity,
    clock: { now: () => Date.now() },
    generateId: randomUUID,
    csvSharing: nativeCsvSharing,
    soundPlayer: createNativeSoundPlayer(),
    haptics: nativeHaptics,
    keepAwake: createNativeKeepAwake(),
    systemSettings: { openAppSettings: openSettings },
    clipboard: { readText: () => getStringAsync() },
    DatePicker: Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker,
  };
}
