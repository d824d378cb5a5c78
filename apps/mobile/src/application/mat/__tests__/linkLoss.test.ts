import { advanceTime, launchConnection } from './testConnection';

beforeEach(() => jest.useFakeTimers({ now: 0 }));

async function launchAndLoseLink() {
  const testConnection = await launchConnection();
  const connect = jest.spyOn(testConnection.matClient, 'connect');
  testConnection.mat.setInRange(false);
  return { ...testConnection, connect };
}

/** The mat is back in range, but the retries have ended. */
async function launchAndFailReconnecting() {
  const testConnection = await launchAndLoseLink();
  await advanceTime(30_000);
  testConnection.mat.setInRange(true);
  return testConnection;
}

it('publishes the deadline of the retries', async () => {
  const { getState } = await launchAndLoseLink();

  expect(getState()).toMatchObject({
    status: 'reconnecting',
    reconnectDeadlineMs: 30_000,
    batteryPercent: null,
  });
});

it('retries every 2 s', async () => {
  const { connect } = await launchAndLoseLink();

  await advanceTime(10_000);

  expect(connect).toHaveBeenCalledTimes(5);
});

it('reconnects a mat that returns just before the deadline', async () => {
  const { mat, getState } = await launchAndLoseLink();
  await advanceTime(27_000);

  mat.setInRange(true);
  await advanceTime(10_000);

  expect(getState()).toMatchObject({
    status: 'connected',
    reconnectDeadlineMs: null,
    batteryPercent: 82,
  });
});

it('lets an attempt run for longer than the retry interval', async () => {
  const { mat, getState } = await launchConnection();
  mat.setConnectDelayMs(5000);

  mat.dropLink();
  await advanceTime(7000);

  expect(getState().status).toBe('connected');
});

it('cancels the attempt that is pending at the deadline', async () => {
  const { mat } = await launchConnection();
  mat.setConnectDelayMs(40_000);

  mat.dropLink();
  await advanceTime(60_000);

  expect(mat.store.getState().connectedMatId).toBeNull();
});

it('stops retrying after 30 s', async () => {
  const { getState } = await launchAndFailReconnecting();

  await advanceTime(60_000);

  expect(getState()).toMatchObject({ status: 'reconnectFailed', reconnectDeadlineMs: null });
});

it('reconnects manually after the retries have ended', async () => {
  const { connection, getState } = await launchAndFailReconnecting();

  connection.reconnect();
  await advanceTime();

  expect(getState().status).toBe('connected');
});

it('gives a manual reconnection another 30 s', async () => {
  const { connection, getState } = await launchAndLoseLink();
  await advanceTime(45_000);

  connection.reconnect();

  expect(getState()).toMatchObject({ status: 'reconnecting', reconnectDeadlineMs: 75_000 });
});

it('makes no attempt while Bluetooth is off', async () => {
  const { mat, connect } = await launchAndLoseLink();

  mat.setBluetoothState('poweredOff');
  await advanceTime(30_000);

  expect(connect).not.toHaveBeenCalled();
});

it.each([10_000, 120_000])('reconnects when Bluetooth turns on after %d ms', async offMs => {
  const { mat, getState } = await launchConnection();
  mat.setBluetoothState('poweredOff');
  await advanceTime(offMs);

  mat.setBluetoothState('ready');
  await advanceTime(2000);

  expect(getState().status).toBe('connected');
});

it('verifies the link on return from the background', async () => {
  const { appState, matClient } = await launchConnection();
  const verifyLink = jest.spyOn(matClient, 'verifyLink');

  appState.setStatus('active');
  await advanceTime();

  expect(verifyLink).toHaveBeenCalledTimes(1);
});

it('reconnects on return from the background', async () => {
  const { appState, getState } = await launchAndFailReconnecting();

  appState.setStatus('active');
  await advanceTime();

  expect(getState().status).toBe('connected');
});

it('reconnects when a scan finds the preferred mat', async () => {
  const { connection, getState } = await launchAndFailReconnecting();

  connection.startScan();
  await advanceTime();

  expect(getState().status).toBe('connected');
});
