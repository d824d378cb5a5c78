import { State } from 'react-native-ble-plx';

import { createTestClient, flushPromises } from './testClient';

describe('on iOS', () => {
  it('creates no manager before Bluetooth is needed', async () => {
    const { client, createManager } = createTestClient();

    client.onBluetoothStateChange(jest.fn());
    client.disconnect();
    await client.verifyLink();

    expect(createManager).not.toHaveBeenCalled();
  });

  it.each([
    [State.PoweredOn, 'ready'],
    [State.PoweredOff, 'poweredOff'],
    [State.Resetting, 'poweredOff'],
    [State.Unauthorized, 'permissionDenied'],
    [State.Unsupported, 'unsupported'],
  ])('reports adapter state %s as %s', async (adapterState, expectedState) => {
    const { ble, client } = createTestClient();
    ble.setAdapterState(adapterState);

    expect(await client.getBluetoothState()).toBe(expectedState);
  });

  it('waits for the answer to the permission prompt', async () => {
    const { ble, client } = createTestClient();
    ble.setAdapterState(State.Unknown);

    const request = client.requestPermission();
    await jest.advanceTimersByTimeAsync(20_000);
    ble.setAdapterState(State.PoweredOn);

    expect(await request).toBe('ready');
  });

  it('stops waiting for an unknown adapter state after 5 s', async () => {
    const { ble, client } = createTestClient();
    ble.setAdapterState(State.Unknown);

    const state = client.getBluetoothState();
    await jest.advanceTimersByTimeAsync(5000);

    expect(await state).toBe('poweredOff');
  });

  it('reports each change of the adapter state', async () => {
    const { ble, client } = createTestClient();
    const listener = jest.fn();
    client.onBluetoothStateChange(listener);
    await client.getBluetoothState();

    ble.setAdapterState(State.PoweredOff);
    ble.setAdapterState(State.PoweredOn);
    await flushPromises();

    expect(listener.mock.calls).toEqual([['poweredOff'], ['ready']]);
  });
});

describe('on Android 12 and later', () => {
  it('requests the scan and connect permissions, and no location', async () => {
    const { client, permissions } = createTestClient({ androidApiLevel: 31 });

    await client.requestPermission();

    expect(permissions.requested).toEqual([
      'android.permission.BLUETOOTH_SCAN',
      'android.permission.BLUETOOTH_CONNECT',
    ]);
  });

  it('is ready once the prompt is accepted', async () => {
    const { client } = createTestClient({ androidApiLevel: 31 });

    expect(await client.requestPermission()).toBe('ready');
  });

  it('reports a denial although the adapter is on', async () => {
    const { client, permissions } = createTestClient({ androidApiLevel: 31 });
    permissions.isPromptAccepted = false;

    expect(await client.requestPermission()).toBe('permissionDenied');
  });

  it('reads the state without a prompt', async () => {
    const { client, permissions } = createTestClient({ androidApiLevel: 31 });

    await client.getBluetoothState();

    expect(permissions.requested).toEqual([]);
  });
});

describe('on Android 11 and older', () => {
  it('requests fine location', async () => {
    const { client, permissions } = createTestClient({ androidApiLevel: 30 });

    await client.requestPermission();

    expect(permissions.requested).toEqual(['android.permission.ACCESS_FINE_LOCATION']);
  });

  it('is ready to connect without the location permission', async () => {
    const { client } = createTestClient({ androidApiLevel: 30 });

    expect(await client.getBluetoothState()).toBe('ready');
  });
});
