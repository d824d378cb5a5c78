import { toChanges } from '@dev/builders/seedRecords';
import { createFakeServices, type FakeServices } from '@dev/fakes/fakeServices';
import { storePhoneState, type PhoneState } from '@dev/fakes/phoneState';
import { createMemoryServer, type MemoryServer } from '@dev/fakes/server/memoryServer';
import { render, screen } from '@testing-library/react-native';
import axios from 'axios';

import { App } from '@/App';
import { openLocalDatabase, type LocalDatabase } from '@/data/local/localDatabase';

import { FakeDatePicker } from './FakeDatePicker';
import { waitForUpdates } from './interactions';

export const TEST_ACCOUNT = { email: 'coach@example.com', password: 'correct horse' };

type RenderAppOptions = PhoneState & {
  isSignedIn?: boolean;
  /** Adjusts the fakes before the app launches. */
  configure?: (fakes: { services: FakeServices; server: MemoryServer }) => void;
};

export type RenderedApp = {
  services: FakeServices;
  server: MemoryServer;
  /** Opens the stored records afresh, for assertions. The app does not see writes made through it. */
  readDatabase: () => LocalDatabase;
  /** Quits the app and launches it on the same storage. */
  relaunch: () => Promise<void>;
};

/** Launches the whole app on fakes. By default it is signed in and the mat is connected. */
export async function renderApp({
  isSignedIn = true,
  configure,
  ...phoneState
}: RenderAppOptions = {}): Promise<RenderedApp> {
  const services = { ...createFakeServices(), DatePicker: FakeDatePicker };
  const server = createMemoryServer();
  const authResponse = server.addAccount(TEST_ACCOUNT);
  axios.defaults.adapter = server.adapter;
  server.pushChanges(TEST_ACCOUNT.email, toChanges(phoneState.records ?? {}));
  await storePhoneState(services, isSignedIn ? authResponse : null, phoneState);
  configure?.({ services, server });

  async function launchApp(): Promise<void> {
    render(<App services={services} />);
    await waitForUpdates();
  }

  await launchApp();
  return {
    services,
    server,
    readDatabase: () => openLocalDatabase({ ...services, accountId: authResponse.user.id }),
    async relaunch() {
      screen.unmount();
      await launchApp();
    },
  };
}
