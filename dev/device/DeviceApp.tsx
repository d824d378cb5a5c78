import { blockOfflineRequests } from '@dev/fakes/blockOfflineRequests';
import { createFakeConnectivity } from '@dev/fakes/deviceFakes';
import { createFakeMat } from '@dev/fakes/mat/fakeMat';
import { createSimulator } from '@dev/simulator/simulator';
import { SimulatorTab } from '@dev/simulator/SimulatorTab';
import Constants from 'expo-constants';
import type { ReactElement } from 'react';

import { App } from '@/App';
import { createNativeServices } from '@/platform/nativeServices';

const API_PORT = 8080;

/** The development server runs on the machine that serves this bundle. */
function getApiBaseUrl(): string {
  const hostUri = Constants.expoConfig?.hostUri;
  if (!hostUri) throw new Error('expoConfig.hostUri is not set: load this entry point from Metro');
  return `http://${new URL(`http://${hostUri}`).hostname}:${API_PORT}`;
}

const nativeServices = createNativeServices(getApiBaseUrl());
const mat = createFakeMat();

// Follows the phone's network, and lets the simulator take it away without cutting off Metro.
const connectivity = createFakeConnectivity();
nativeServices.connectivity.subscribe(connectivity.setOnline);
blockOfflineRequests(connectivity);

const services = { ...nativeServices, matClient: mat.client, connectivity };
const simulator = createSimulator({ ...services, mat });

export function DeviceApp(): ReactElement {
  return (
    <>
      <App services={services} />
      <SimulatorTab simulator={simulator} />
    </>
  );
}
