import { GYM_MAT, TRACK_MAT } from '@dev/fakes/mat/fakeMat';

import { openPreferredMat } from '../preferredMat';
import { advanceTime, launchConnection } from './testConnection';

beforeEach(() => jest.useFakeTimers({ now: new Date('2026-03-16T10:00:00Z') }));

describe('at launch', () => {
  it('connects the preferred mat', async () => {
    const { getState } = await launchConnection();

    expect(getState()).toMatchObject({
      status: 'connected',
      mat: { name: 'Gym mat' },
      batteryPercent: 82,
    });
  });

  it('does not prompt for permission', async () => {
    const { matClient } = await launchConnection({
      configure: services => jest.spyOn(services.matClient, 'requestPermission'),
    });

    expect(matClient.requestPermission).not.toHaveBeenCalled();
  });

  it('does not use Bluetooth without a preferred mat', async () => {
    const { getState } = await launchConnection({ isPaired: false });

    expect(getState().bluetoothState).toBe('unknown');
  });

  it('connects a mat that is switched on within 30 s', async () => {
    const { mat, getState } = await launchConnection({
      configure: services => services.mat.setInRange(false),
    });
    await advanceTime(20_000);

    mat.setInRange(true);
    await advanceTime(2000);

    expect(getState().status).toBe('connected');
  });

  it('reports an absent mat as disconnected, not as a failure', async () => {
    const { getState } = await launchConnection({
      configure: services => services.mat.setInRange(false),
    });

    await advanceTime(30_000);

    expect(getState().status).toBe('disconnected');
  });
});

describe('connect', () => {
  it('stores the mat as the preferred mat', async () => {
    const { connection, storage } = await launchConnection();

    await connection.connect(TRACK_MAT);

    expect(openPreferredMat(storage).get()).toEqual({
      id: 'track-mat',
      name: 'Track mat',
      firmware: '1.4.2',
      lastConnectedAt: '2026-03-16T10:00:00.000Z',
    });
  });

  it('keeps the preferred mat when the attempt fails', async () => {
    const { connection, mat, getState } = await launchConnection();
    mat.setConnectionFailure(true);

    await connection.connect(TRACK_MAT);

    expect(getState()).toMatchObject({ status: 'connectFailed', preferredMat: { id: 'gym-mat' } });
  });

  it('connects the later of two mats', async () => {
    const { connection, getState } = await launchConnection({ isPaired: false });

    await Promise.all([connection.connect(GYM_MAT), connection.connect(TRACK_MAT)]);

    expect(getState()).toMatchObject({ status: 'connected', mat: { id: 'track-mat' } });
  });

  it('makes one attempt for a double tap', async () => {
    const { connection, matClient } = await launchConnection({ isPaired: false });
    const connect = jest.spyOn(matClient, 'connect');

    await Promise.all([connection.connect(GYM_MAT), connection.connect(GYM_MAT)]);

    expect(connect).toHaveBeenCalledTimes(1);
  });

  it('connects although storage is full', async () => {
    const { connection, storage, getState } = await launchConnection({ isPaired: false });
    storage.failWrites();

    await connection.connect(GYM_MAT);

    expect(getState().status).toBe('connected');
  });

  it('does not show the battery level of the previous mat', async () => {
    const { connection, mat, getState } = await launchConnection();
    mat.setBatteryPercent(null);

    await connection.connect(TRACK_MAT);

    expect(getState().batteryPercent).toBeNull();
  });
});

describe('forgetMat', () => {
  it('removes the stored mat', async () => {
    const { connection, storage } = await launchConnection();

    connection.forgetMat();

    expect(openPreferredMat(storage).get()).toBeUndefined();
  });

  it('closes the link and does not reopen it', async () => {
    const { connection, mat, appState } = await launchConnection();

    connection.forgetMat();
    appState.setStatus('active');
    await advanceTime(30_000);

    expect(mat.store.getState().connectedMatId).toBeNull();
  });

  it('changes nothing when the write fails', async () => {
    const { connection, storage, getState } = await launchConnection();
    storage.failWrites();

    expect(connection.forgetMat).toThrow('write failure');

    expect(getState()).toMatchObject({ status: 'connected', preferredMat: { id: 'gym-mat' } });
  });
});

describe('stop', () => {
  it('leaves no timer running', async () => {
    const { connection, mat } = await launchConnection();
    connection.startScan();
    mat.setInRange(false);

    connection.stop();

    expect(jest.getTimerCount()).toBe(0);
  });

  it('keeps a pending foreground check from connecting', async () => {
    const { connection, mat, appState } = await launchConnection();
    appState.setStatus('active');

    connection.stop();
    await advanceTime();

    expect(mat.store.getState().connectedMatId).toBeNull();
  });
});
