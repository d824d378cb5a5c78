import { createFakeCsvSharing } from '@dev/fakes/fakeCsvSharing';
import { createFakeServices, type FakeServices } from '@dev/fakes/fakeServices';

import { downloadFile } from './standIns/downloadFile';
import { openIndexedDbStorage } from './standIns/indexedDbStorage';
import { playAudioAsset } from './standIns/playAudioAsset';

const DEFAULT_API_URL = 'http://localhost:8080';

export async function createPreviewServices(isPersistent: boolean): Promise<FakeServices> {
  const fakes = createFakeServices(isPersistent ? await openIndexedDbStorage() : undefined);
  return {
    ...fakes,
    apiBaseUrl: process.env.EXPO_PUBLIC_API_URL ?? DEFAULT_API_URL,
    csvSharing: createFakeCsvSharing(downloadFile),
    clipboard: {
      readText: () => navigator.clipboard.readText(),
      setText: text => void navigator.clipboard.writeText(text),
    },
    soundPlayer: {
      ...fakes.soundPlayer,
      playSound(name) {
        fakes.soundPlayer.playSound(name);
        playAudioAsset(name);
      },
    },
    // Stands in for the coach allowing Bluetooth in the system settings.
    systemSettings: {
      ...fakes.systemSettings,
      openAppSettings() {
        fakes.mat.setBluetoothState('ready');
        return fakes.systemSettings.openAppSettings();
      },
    },
  };
}
