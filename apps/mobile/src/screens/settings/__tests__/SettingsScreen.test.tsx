import { buildAthlete, buildRoster } from '@dev/builders/recordBuilders';
import { countRequests } from '@dev/testing/countRequests';
import {
  doubleTapButton,
  pressButton,
  pressControl,
  pressRapidly,
  runAction,
  typeText,
} from '@dev/testing/interactions';
import { TEST_ACCOUNT } from '@dev/testing/renderApp';
import { screen } from '@testing-library/react-native';

import { getSettings } from '@/data/local/settings';

import { renderSettings } from './renderSettings';

it('shows the account’s email', async () => {
  await renderSettings();

  expect(screen.getByText('coach@example.com')).toBeOnTheScreen();
});

it('shows the app version', async () => {
  await renderSettings();

  expect(screen.getByText(/^Airmark \d+\.\d+\.\d+$/)).toBeOnTheScreen();
});

describe('preferences', () => {
  it('stores the units', async () => {
    const { readDatabase } = await renderSettings();

    await pressControl('radio', 'in');

    expect(getSettings(readDatabase()).units).toBe('in');
  });

  it('stores the feedback sound', async () => {
    const { readDatabase } = await renderSettings();

    await pressControl('switch', 'Feedback sound');

    expect(getSettings(readDatabase()).soundOn).toBe(false);
  });

  it('stores the units after a double tap', async () => {
    const { readDatabase } = await renderSettings();

    await pressRapidly('radio', ['in', 'in']);

    expect(getSettings(readDatabase()).units).toBe('in');
  });

  it('turns the sound off and on again for a double tap, like a system switch', async () => {
    const { readDatabase } = await renderSettings();

    await pressRapidly('switch', ['Feedback sound', 'Feedback sound']);

    expect(screen.getByRole('switch', { name: 'Feedback sound' })).toBeChecked();
    expect(getSettings(readDatabase()).soundOn).toBe(true);
  });

  it('keeps the units and explains why when storage is full', async () => {
    const { services } = await renderSettings();
    services.storage.failWrites();

    await pressControl('radio', 'in');

    expect(screen.getByRole('radio', { name: 'cm' })).toBeChecked();
    expect(screen.getAllByText(/Couldn’t save/)).not.toHaveLength(0);
  });
});

describe('preferred mat', () => {
  it('is named', async () => {
    await renderSettings();

    expect(screen.getByRole('button', { name: /Preferred mat/ })).toHaveTextContent(/Gym mat/);
  });

  it('is forgotten after a double tap on the confirmation', async () => {
    await renderSettings();

    await pressButton('Forget this mat');
    await doubleTapButton('Forget mat');

    expect(screen.getByRole('button', { name: /Preferred mat/ })).toHaveTextContent(/Pair a mat/);
  });
});

describe('Sign out', () => {
  it('says that everything is synced', async () => {
    await renderSettings();

    await pressButton('Sign out');

    expect(screen.getByText(/Everything is synced/)).toBeOnTheScreen();
  });

  it('says how many changes are waiting', async () => {
    const { services } = await renderSettings();
    await runAction(() => services.connectivity.setOnline(false));
    await pressControl('radio', 'in');

    await pressButton('Sign out');

    expect(screen.getByText(/^1 change hasn’t synced yet/)).toBeOnTheScreen();
  });

  it('returns to Sign in', async () => {
    await renderSettings();
    await pressButton('Sign out');

    await pressButton('Yes, sign out');

    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });

  it('sends one request for a double tap', async () => {
    const { server } = await renderSettings();
    await pressButton('Sign out');

    await doubleTapButton('Yes, sign out');

    expect(countRequests(server, '/auth/logout')).toBe(1);
  });

  it('removes the toasts of the account', async () => {
    const { services } = await renderSettings();
    services.storage.failWrites({ failureCount: 1 });
    await pressControl('radio', 'in');
    await pressButton('Sign out');

    await pressButton('Yes, sign out');

    expect(screen.queryByText(/Couldn’t save/)).toBeNull();
  });

  it('leads to an open session instead', async () => {
    const roster = buildRoster();
    await renderSettings({
      records: { rosters: [roster], athletes: [buildAthlete({ rosterId: roster.id })] },
    });
    await pressButton('Start session');
    await pressButton('Start with 1 athlete');
    await pressButton('End or leave session');
    await pressButton('Leave it open');

    await pressButton('Sign out');
    await pressButton('Go to session');

    expect(screen.getByRole('button', { name: 'End or leave session' })).toBeOnTheScreen();
  });
});

describe('Delete account', () => {
  async function renderFilledDialog(password = TEST_ACCOUNT.password) {
    const app = await renderSettings();
    await pressButton('Delete account');
    await typeText('Password', password);
    return app;
  }

  it('returns to Sign in with a confirmation', async () => {
    await renderFilledDialog();

    await pressButton('Delete everything');

    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
    expect(screen.getByText('Your account was deleted')).toBeOnTheScreen();
  });

  it('sends one request for a double tap', async () => {
    const { server } = await renderFilledDialog();

    await doubleTapButton('Delete everything');

    expect(countRequests(server, '/account')).toBe(1);
  });

  it('reports a wrong password', async () => {
    await renderFilledDialog('wrong');

    await pressButton('Delete everything');

    expect(screen.getByRole('alert')).toHaveTextContent('That password isn’t right.');
  });

  it('reports an unreachable server', async () => {
    const { server } = await renderFilledDialog();
    server.setFailure('unreachable');

    await pressButton('Delete everything');

    expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t reach Airmark/);
  });
});
