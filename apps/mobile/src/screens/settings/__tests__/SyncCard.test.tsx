import { buildAthlete, buildRoster } from '@dev/builders/recordBuilders';
import { toChanges } from '@dev/builders/seedRecords';
import { countRequests } from '@dev/testing/countRequests';
import {
  advanceTime,
  doubleTapButton,
  pressButton,
  pressControl,
  runAction,
} from '@dev/testing/interactions';
import { TEST_ACCOUNT, type RenderedApp } from '@dev/testing/renderApp';
import { screen } from '@testing-library/react-native';

import { renderSettings } from './renderSettings';

const ROSTER = buildRoster();

function buildAthletes(count: number) {
  return Array.from({ length: count }, () => buildAthlete({ rosterId: ROSTER.id }));
}

async function relaunchWithPendingAthletes(app: RenderedApp, count: number) {
  app.readDatabase().athletes.createMany(buildAthletes(count));
  await app.relaunch();
  await pressControl('tab', 'Settings');
}

it('shows the time of the last sync', async () => {
  await renderSettings();

  expect(screen.getByText('Up to date')).toBeOnTheScreen();
  expect(screen.getByText('Synced today at 3:30 PM')).toBeOnTheScreen();
});

it('counts the changes that wait offline', async () => {
  const { services } = await renderSettings();
  await runAction(() => services.connectivity.setOnline(false));

  await pressControl('radio', 'in');

  expect(screen.getByText('1 change waiting')).toBeOnTheScreen();
  expect(screen.getByText('Offline · saved on this phone')).toBeOnTheScreen();
});

it.each([
  ['unreachable', 'Can’t reach Airmark'],
  ['internal_error', 'Sync is having trouble'],
] as const)('explains the failure %s', async (failure, expectedTitle) => {
  const { server } = await renderSettings();
  server.setFailure(failure);

  await pressButton('Sync now');

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});

it('explains that storage is full', async () => {
  const { services } = await renderSettings();
  services.storage.failWrites();

  await pressButton('Sync now');

  expect(screen.getByText('This phone is full')).toBeOnTheScreen();
});

it('syncs once for a double tap on Sync now', async () => {
  const { server } = await renderSettings();
  const launchRequestCount = countRequests(server, '/sync');

  await doubleTapButton('Sync now');

  expect(countRequests(server, '/sync') - launchRequestCount).toBe(1);
});

it('counts the records of a first sync as they arrive', async () => {
  await renderSettings({
    configure({ server }) {
      server.pushChanges(TEST_ACCOUNT.email, toChanges({ athletes: buildAthletes(1001) }));
      server.setDelayMs(5000);
    },
  });

  await advanceTime(6000);

  expect(screen.getByText('Getting your data')).toBeOnTheScreen();
  expect(screen.getByText('1,000 changes received')).toBeOnTheScreen();
});

it('shows the progress of a push of several pages', async () => {
  const app = await renderSettings();
  app.server.setDelayMs(5000);
  await relaunchWithPendingAthletes(app, 1250);

  await advanceTime(6000);

  expect(screen.getByRole('progressbar', { name: 'Sync progress' })).toHaveAccessibilityValue({
    now: 80,
  });
});

describe('a rejected record', () => {
  async function renderFailedRecords() {
    const app = await renderSettings({ records: { rosters: [ROSTER] } });
    app.server.rejectRecords(() => ({ field: 'massKg', reason: 'must be at most 250' }));
    await relaunchWithPendingAthletes(app, 1);
    await pressButton('1 change couldn’t sync');
    return app;
  }

  it('is listed by name and reason', async () => {
    await renderFailedRecords();

    expect(screen.getByText('Maya Okafor')).toBeOnTheScreen();
    expect(screen.getByText('The body mass is out of range.')).toBeOnTheScreen();
  });

  it('is pushed once for a double tap on Try again', async () => {
    const { server } = await renderFailedRecords();
    const earlierRequestCount = countRequests(server, '/sync');

    await doubleTapButton('Try again');

    expect(countRequests(server, '/sync') - earlierRequestCount).toBe(1);
  });

  it('is pushed again by Try again', async () => {
    const { server } = await renderFailedRecords();
    server.rejectRecords(() => undefined);

    await pressButton('Try again');

    expect(screen.getByText('Up to date')).toBeOnTheScreen();
  });
});
