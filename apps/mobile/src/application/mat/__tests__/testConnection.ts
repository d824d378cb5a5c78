import { createFakeAppState } from '@dev/fakes/fakeAppState';
import { createFakeServices, type FakeServices } from '@dev/fakes/fakeServices';
import { pairGymMat } from '@dev/fakes/mat/pairGymMat';

import { createMatConnection } from '../matConnection';

type LaunchOptions = { isPaired?: boolean; configure?: (services: FakeServices) => void };

export function advanceTime(durationMs = 0) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

export async function launchConnection({ isPaired = true, configure }: LaunchOptions = {}) {
  const services = createFakeServices();
  const appState = createFakeAppState();
  if (isPaired) pairGymMat(services.storage);
  configure?.(services);
  const connection = createMatConnection({ ...services, appState });
  await advanceTime();
  return { ...services, appState, connection, getState: connection.store.getState };
}
