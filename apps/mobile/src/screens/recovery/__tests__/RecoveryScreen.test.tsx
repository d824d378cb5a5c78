import { buildRoster } from '@dev/builders/recordBuilders';
import { doubleTapButton, pressButton, pressControl } from '@dev/testing/interactions';
import { renderApp } from '@dev/testing/renderApp';
import { screen } from '@testing-library/react-native';

import { FORMAT_VERSION_KEY } from '@/data/local/keys';

/** Without a server, the roster can come only from the phone's own files. */
function renderOfflineApp() {
  return renderApp({
    records: { rosters: [buildRoster({ name: 'Sprint Group' })] },
    configure: ({ server }) => server.setFailure('unreachable'),
  });
}

describe('a render error', () => {
  async function causeRenderError() {
    const { services } = await renderOfflineApp();
    // React logs each error that a boundary catches.
    const consoleSpy = jest.spyOn(console, 'error').mockImplementation();
    const subscribeSpy = jest.spyOn(services.connectivity, 'subscribe').mockImplementation(() => {
      throw new Error('Simulated failure');
    });
    await pressControl('tab', 'Settings');
    await pressButton('Change password');
    subscribeSpy.mockRestore();
    consoleSpy.mockRestore();
  }

  it('shows the recovery screen', async () => {
    await causeRenderError();

    expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();
  });

  it('leaves the data intact after Try again', async () => {
    await causeRenderError();

    await pressButton('Try again');

    expect(screen.getByText('Sprint Group')).toBeOnTheScreen();
  });
});

describe('files that need a repair while storage is full', () => {
  async function launchWithFullStorage() {
    const app = await renderOfflineApp();
    const { storage } = app.services;
    storage.corruptStore(`${app.readDatabase().accountId}.outbox`);
    storage.failWrites();
    await app.relaunch();
    return storage;
  }

  it('are reported', async () => {
    await launchWithFullStorage();

    expect(screen.getByRole('heading', { name: 'Couldn’t open your data' })).toBeOnTheScreen();
  });

  it('open once there is space', async () => {
    const storage = await launchWithFullStorage();
    storage.allowWrites();

    await pressButton('Try again');

    expect(screen.getByText('Sprint Group')).toBeOnTheScreen();
  });
});

describe('files of a newer release', () => {
  async function launchOnNewerFiles() {
    const app = await renderOfflineApp();
    app.services.storage
      .openStore(`${app.readDatabase().accountId}.records`)
      .set(FORMAT_VERSION_KEY, '999');
    await app.relaunch();
  }

  it('ask for an update', async () => {
    await launchOnNewerFiles();

    expect(screen.getByRole('heading', { name: 'Update Airmark' })).toBeOnTheScreen();
  });

  it('do not keep another account from signing in, also after a double tap', async () => {
    await launchOnNewerFiles();

    await doubleTapButton('Use another account');

    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });
});
