import '@expo/metro-runtime';

import { blockOfflineRequests } from '@dev/fakes/blockOfflineRequests';
import type { FakeServices } from '@dev/fakes/fakeServices';
import { storePhoneState } from '@dev/fakes/phoneState';
import { createSimulator, type Simulator } from '@dev/simulator/simulator';
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { emulateFontScale } from './emulateFontScale';
import { PreviewFrame } from './PreviewFrame';
import { createPreviewServices } from './previewServices';

const MIN_FRAMED_WINDOW_WIDTH = 820;
const MAT_CONNECT_DELAY_MS = 700;
const LARGE_FONT_SCALE = 2;

const parameters = new URLSearchParams(window.location.search);

async function launchApp(services: FakeServices, simulator?: Simulator): Promise<void> {
  blockOfflineRequests(services.connectivity);
  // Skia's modules use CanvasKit as they load, so the app is imported afterwards.
  await LoadSkiaWeb({ locateFile: () => canvasKitUrl });
  const { PreviewApp } = await import('./PreviewApp');
  if (parameters.has('largeText')) await emulateFontScale(LARGE_FONT_SCALE);
  registerRootComponent(() => createElement(PreviewApp, { services, simulator }));
}

async function startPreview(): Promise<void> {
  if (parameters.has('framed')) return launchApp(window.parent.airmarkPreview.services);

  const services = await createPreviewServices(!parameters.has('memoryStorage'));
  window.airmarkPreview = { services, storePhoneState, launchApp: () => launchApp(services) };
  // Tests and benchmarks prepare the storage, then launch the app themselves.
  if (parameters.has('automated')) return;

  services.mat.setConnectDelayMs(MAT_CONNECT_DELAY_MS);
  const simulator = createSimulator(services);
  if (window.innerWidth < MIN_FRAMED_WINDOW_WIDTH) return launchApp(services, simulator);
  registerRootComponent(() => createElement(PreviewFrame, { simulator }));
}

void startPreview();
