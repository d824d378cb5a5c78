import { buildAthlete, buildRoster } from '@dev/builders/recordBuilders';
import { advanceTime, pressButton, runAction } from '@dev/testing/interactions';
import { renderApp } from '@dev/testing/renderApp';
import { screen } from '@testing-library/react-native';

function getMatStatus() {
  return screen.getByRole('button', { name: /^Mat:/ });
}

describe('mat status', () => {
  it('offers pairing when no mat is paired', async () => {
    await renderApp({ isMatPaired: false });

    expect(getMatStatus()).toHaveAccessibleName('Mat: Disconnected. Tap to pair a mat');
  });

  it('follows the battery level of the connected mat', async () => {
    const { services } = await renderApp();

    await runAction(() => services.mat.setBatteryPercent(41));

    expect(getMatStatus()).toHaveAccessibleName('Mat: Connected. Gym mat · 41%');
  });

  it('omits a battery level that the mat does not report', async () => {
    await renderApp({ configure: ({ services }) => services.mat.setBatteryPercent(null) });

    expect(getMatStatus()).toHaveAccessibleName('Mat: Connected. Gym mat');
  });

  it('shows a scan that is still running', async () => {
    await renderApp({ isMatPaired: false });
    await pressButton(/^Mat:/);

    await pressButton('Back');

    expect(getMatStatus()).toHaveAccessibleName('Mat: Scanning. Tap to pair a mat');
  });

  it('shows the retries after a lost link', async () => {
    const { services } = await renderApp();

    await runAction(() => services.mat.setInRange(false));

    expect(getMatStatus()).toHaveAccessibleName('Mat: Reconnecting. Gym mat');
  });

  it('offers to connect when the retries have ended', async () => {
    const { services } = await renderApp();
    await runAction(() => services.mat.setInRange(false));

    await advanceTime(30_000);

    expect(getMatStatus()).toHaveAccessibleName('Mat: Disconnected. Tap to connect');
  });

  it('says that Bluetooth is off', async () => {
    await renderApp({ configure: ({ services }) => services.mat.setBluetoothState('poweredOff') });

    expect(getMatStatus()).toHaveAccessibleName('Mat: Disconnected. Bluetooth is off');
  });
});

describe('Start session', () => {
  it('opens Session Setup when a mat is connected', async () => {
    await renderApp();

    await pressButton('Start session');

    expect(screen.getByRole('heading', { name: 'New session' })).toBeOnTheScreen();
  });

  it('continues to Session Setup after pairing', async () => {
    await renderApp({ isMatPaired: false });
    await pressButton('Start session');

    await pressButton(/Gym mat/);

    expect(screen.getByRole('heading', { name: 'New session' })).toBeOnTheScreen();
  });

  it('does not return to pairing when Session Setup is closed', async () => {
    await renderApp({ isMatPaired: false });
    await pressButton('Start session');
    await pressButton(/Gym mat/);

    await pressButton('Close');

    expect(getMatStatus()).toBeOnTheScreen();
  });
});

it('resumes a session that was left open', async () => {
  const roster = buildRoster();
  await renderApp({
    records: { rosters: [roster], athletes: [buildAthlete({ rosterId: roster.id })] },
  });
  await pressButton('Start session');
  await pressButton('Start with 1 athlete');
  await pressButton('End or leave session');
  await pressButton('Leave it open');

  await pressButton('Resume');

  expect(screen.getByRole('button', { name: 'End or leave session' })).toBeOnTheScreen();
});
