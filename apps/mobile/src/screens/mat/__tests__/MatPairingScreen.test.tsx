import { GYM_MAT, type FakeMat } from '@dev/fakes/mat/fakeMat';
import { advanceTime, pressButton, runAction } from '@dev/testing/interactions';
import { renderApp } from '@dev/testing/renderApp';
import { screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

async function openPairing(configureMat?: (mat: FakeMat) => void) {
  const { services } = await renderApp({
    isMatPaired: false,
    configure: fakes => configureMat?.(fakes.services.mat),
  });
  await pressButton(/^Mat:/);
  return services;
}

function getHeading(name: string) {
  return screen.getByRole('heading', { name });
}

describe('before scanning', () => {
  it('explains the permission while the prompt is open', async () => {
    await openPairing(mat => mat.setPermissionDelayMs(5000));

    expect(getHeading('Allow Bluetooth')).toBeOnTheScreen();
  });

  it('links to the system settings after a denial', async () => {
    const { systemSettings } = await openPairing(mat => mat.setBluetoothState('permissionDenied'));

    await pressButton('Open settings');

    expect(systemSettings.getOpenCount()).toBe(1);
  });

  it('shows a banner while Bluetooth is off', async () => {
    await openPairing(mat => mat.setBluetoothState('poweredOff'));

    expect(screen.getByRole('alert')).toHaveTextContent(/Bluetooth is off/);
  });

  it('scans as soon as Bluetooth turns on', async () => {
    const { mat } = await openPairing(fakeMat => fakeMat.setBluetoothState('poweredOff'));

    await runAction(() => mat.setBluetoothState('ready'));

    expect(screen.getByRole('button', { name: /Gym mat/ })).toBeOnTheScreen();
  });

  it('says so if the device has no Bluetooth', async () => {
    await openPairing(mat => mat.setBluetoothState('unsupported'));

    expect(getHeading('This device can’t use a mat')).toBeOnTheScreen();
  });
});

describe('scanning', () => {
  it('lists the mats with their signal strength', async () => {
    await openPairing();

    expect(screen.getByRole('button', { name: /Gym mat/ })).toHaveTextContent(/Strong signal/);
    expect(screen.getByRole('button', { name: /Track mat/ })).toHaveTextContent(/Weak signal/);
  });

  it('lists a mat that has no name', async () => {
    await openPairing(mat => mat.setNearbyMats([{ ...GYM_MAT, name: null }]));

    expect(screen.getByRole('button', { name: /Jump mat/ })).toBeOnTheScreen();
  });

  it.each([
    ['locationPermissionDenied', 'Allow location to find mats'],
    ['locationOff', 'Turn on Location'],
    ['scanFailed', 'Couldn’t look for mats'],
  ] as const)('explains the failure %s', async (failure, expectedTitle) => {
    await openPairing(mat => mat.setScanFailure(failure));

    expect(getHeading(expectedTitle)).toBeOnTheScreen();
  });

  it('scans again on return from the system settings', async () => {
    const { mat } = await openPairing(fakeMat => fakeMat.setScanFailure('locationOff'));
    const [, reportAppState] = jest.mocked(AppState.addEventListener).mock.lastCall!;
    mat.setScanFailure(null);

    await runAction(() => reportAppState('active'));

    expect(screen.getByRole('button', { name: /Gym mat/ })).toBeOnTheScreen();
  });

  it('says that no mat was found when the scan ends', async () => {
    await openPairing(mat => mat.setInRange(false));

    await advanceTime(12_000);

    expect(getHeading('No mats found')).toBeOnTheScreen();
  });

  it('finds a mat on a second search', async () => {
    const { mat } = await openPairing(fakeMat => fakeMat.setInRange(false));
    await advanceTime(12_000);
    mat.setInRange(true);

    await pressButton('Search again');

    expect(screen.getByRole('button', { name: /Gym mat/ })).toBeOnTheScreen();
  });

  it('still finds a mat when Pairing is opened six times in 30 s', async () => {
    const { mat } = await openPairing(fakeMat => fakeMat.setInRange(false));
    for (let openCount = 2; openCount <= 6; openCount += 1) {
      await pressButton('Back');
      await advanceTime(4500);
      await pressButton(/^Mat:/);
    }

    await runAction(() => mat.setInRange(true));

    expect(screen.getByRole('button', { name: /Gym mat/ })).toBeOnTheScreen();
  });

  it('names the Chronopic input in the help', async () => {
    await openPairing();

    await pressButton('Can’t find your mat?');

    expect(screen.getByText(/Plug the mat into input 1/)).toBeOnTheScreen();
  });
});

describe('with full storage', () => {
  const NOT_REMEMBERED_TEXT = /can’t remember this mat/;

  it('says that the connected mat is not remembered', async () => {
    const { storage } = await openPairing();
    storage.failWrites();

    await pressButton(/Gym mat/);

    expect(screen.getByText(NOT_REMEMBERED_TEXT)).toBeOnTheScreen();
  });

  it('also says so when Pairing continues to Session Setup', async () => {
    const { services } = await renderApp({ isMatPaired: false });
    await pressButton('Start session');
    services.storage.failWrites();

    await pressButton(/Gym mat/);

    expect(screen.getByRole('alert')).toHaveTextContent(NOT_REMEMBERED_TEXT);
  });

  it('does not warn about a mat that was stored earlier', async () => {
    const { services, relaunch } = await renderApp();
    services.storage.failWrites();
    await relaunch();

    await pressButton(/^Mat:/);

    expect(screen.getByText('Next time, Airmark connects by itself.')).toBeOnTheScreen();
  });
});

describe('connecting', () => {
  it('shows the attempt', async () => {
    await openPairing(mat => mat.setConnectDelayMs(5000));

    await pressButton(/Gym mat/);

    expect(getHeading('Connecting to Gym mat')).toBeOnTheScreen();
  });

  it('shows the connected mat with its battery level', async () => {
    await openPairing();

    await pressButton(/Gym mat/);

    expect(getHeading('Gym mat is ready')).toBeOnTheScreen();
    expect(screen.getByText('Battery 82%')).toBeOnTheScreen();
  });

  it('explains a failed attempt', async () => {
    await openPairing(mat => mat.setConnectionFailure(true));

    await pressButton(/Gym mat/);

    expect(getHeading('Couldn’t connect to Gym mat')).toBeOnTheScreen();
  });

  it('connects on a second attempt', async () => {
    const { mat } = await openPairing(fakeMat => fakeMat.setConnectionFailure(true));
    await pressButton(/Gym mat/);
    mat.setConnectionFailure(false);

    await pressButton('Try again');

    expect(getHeading('Gym mat is ready')).toBeOnTheScreen();
  });

  it('offers another attempt when the link stays lost', async () => {
    const { mat } = await openPairing();
    await pressButton(/Gym mat/);

    await runAction(() => mat.setInRange(false));
    await advanceTime(30_000);

    expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });

  it('shows a step onto the connected mat', async () => {
    const { mat } = await openPairing();
    await pressButton(/Gym mat/);

    await runAction(() => mat.emitEvents([{ type: 'land', t: 0 }]));

    expect(screen.getByText('On the mat')).toBeOnTheScreen();
  });

  it('lists a mat that connected before the scan', async () => {
    await renderApp();

    await pressButton(/^Mat:/);

    expect(screen.getByText('Gym mat')).toBeOnTheScreen();
  });

  it('returns to the previous screen when done', async () => {
    await openPairing();
    await pressButton(/Track mat/);

    await pressButton('Done');

    expect(
      screen.getByRole('button', { name: 'Mat: Connected. Track mat · 82%' }),
    ).toBeOnTheScreen();
  });
});
