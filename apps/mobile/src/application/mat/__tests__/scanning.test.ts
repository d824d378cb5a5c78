import { GYM_MAT, TRACK_MAT } from '@dev/fakes/mat/fakeMat';

import { advanceTime, launchConnection } from './testConnection';

beforeEach(() => jest.useFakeTimers());

async function launchAndScan() {
  const testConnection = await launchConnection({ isPaired: false });
  await testConnection.connection.requestPermission();
  testConnection.connection.startScan();
  await advanceTime();
  return testConnection;
}

it('lists the nearby mats', async () => {
  const { getState } = await launchAndScan();

  expect(getState()).toMatchObject({ scanStatus: 'scanning', nearbyMats: [GYM_MAT, TRACK_MAT] });
});

it('finishes after 12 s', async () => {
  const { getState } = await launchAndScan();

  await advanceTime(12_000);

  expect(getState().scanStatus).toBe('finished');
});

it('keeps the order of the mats when their signals change', async () => {
  const { mat, getState } = await launchAndScan();

  mat.setNearbyMats([{ ...TRACK_MAT, rssi: -40 }, GYM_MAT]);
  await advanceTime();

  expect(getState().nearbyMats).toEqual([GYM_MAT, { ...TRACK_MAT, rssi: -40 }]);
});

it('keeps a name that a later advertisement lacks', async () => {
  const { mat, getState } = await launchAndScan();

  mat.setNearbyMats([{ ...GYM_MAT, name: null }]);
  await advanceTime();

  expect(getState().nearbyMats[0]?.name).toBe('Gym mat');
});

it('joins a scan that is running', async () => {
  const { connection, matClient } = await launchAndScan();
  const scan = jest.spyOn(matClient, 'scan');

  connection.startScan();

  expect(scan).not.toHaveBeenCalled();
});

it('delays a sixth scan in 30 s until Android allows it', async () => {
  const { connection, mat, getState } = await launchAndScan();
  mat.setNearbyMats([]);
  for (let scanNumber = 2; scanNumber <= 6; scanNumber += 1) {
    await connection.connect(GYM_MAT);
    connection.startScan();
  }

  mat.setNearbyMats([TRACK_MAT]);
  await advanceTime(31_000);

  expect(getState().nearbyMats).toEqual([TRACK_MAT]);
});

it('publishes a scan failure', async () => {
  const { mat, getState } = await launchAndScan();

  mat.setScanFailure('locationOff');
  await advanceTime(12_000);

  expect(getState().scanStatus).toBe('locationOff');
});

it('stops when Bluetooth turns off', async () => {
  const { mat, getState } = await launchAndScan();

  mat.setBluetoothState('poweredOff');

  expect(getState().scanStatus).toBe('idle');
});
