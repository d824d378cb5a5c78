import { State } from 'react-native-ble-plx';

import {
  CHRONOPIC,
  CHRONOPIC_BATTERY,
  CHRONOPIC_INPUT,
  GENERIC_EVENTS,
  GENERIC_MAT,
} from './fakePeripherals';
import { connectTestClient, createTestClient, flushPromises } from './testClient';

describe('connect', () => {
  it('connects by id, without a scan', async () => {
    const { client } = createTestClient();

    expect(await client.connect('chronopic')).toEqual({
      id: 'chronopic',
      name: 'CJ-CP4-07',
      firmware: null,
    });
  });

  it('reads the firmware of a generic mat', async () => {
    const { client } = createTestClient();

    expect(await client.connect('generic')).toMatchObject({ firmware: '2.1.0' });
  });

  it('accepts a generic mat without battery and firmware characteristics', async () => {
    const { client } = createTestClient({
      peripherals: [{ ...GENERIC_MAT, values: { [GENERIC_EVENTS]: null } }],
    });

    expect(await client.connect('generic')).toMatchObject({ firmware: null });
  });

  it('never reads the event characteristic', async () => {
    const { ble } = await connectTestClient();

    expect(ble.system.readUuids).toEqual([CHRONOPIC_BATTERY]);
  });

  it('releases a device that is not a mat', async () => {
    const { ble, client } = createTestClient();

    await expect(client.connect('headphones')).rejects.toThrow('no mat profile');

    expect(ble.system.connected).toBeUndefined();
  });

  it('rejects a mat without the event characteristic', async () => {
    const { client } = createTestClient({ peripherals: [{ ...CHRONOPIC, values: {} }] });

    await expect(client.connect('chronopic')).rejects.toThrow('was closed');
  });

  it.each([
    ['the mat is out of range', { isInRange: false }],
    ['service discovery stalls', { isDiscoveryStalled: true }],
  ])('times out after 10 s when %s', async (_condition, systemState) => {
    const { ble, client } = createTestClient();
    Object.assign(ble.system, systemState);

    const attempt = client.connect('chronopic');
    await jest.advanceTimersByTimeAsync(9999);
    jest.advanceTimersByTime(1);

    await expect(attempt).rejects.toThrow('timed out');
  });

  it('keeps an established link past the connection timeout', async () => {
    const { ble } = await connectTestClient();

    await jest.advanceTimersByTimeAsync(60_000);

    expect(ble.system.connected).toBe(CHRONOPIC);
  });

  it('cancels a pending attempt in favor of a new one', async () => {
    const { ble, client } = createTestClient();
    ble.system.isInRange = false;
    const firstAttempt = client.connect('chronopic');
    await flushPromises();
    ble.system.isInRange = true;

    const results = await Promise.allSettled([firstAttempt, client.connect('chronopic')]);

    expect(results.map(result => result.status)).toEqual(['rejected', 'fulfilled']);
  });

  it('delivers each event once after a reconnection', async () => {
    const { ble, client, received } = await connectTestClient();
    ble.dropLink();
    await client.connect('chronopic');

    ble.sendNotifications(CHRONOPIC_INPUT, ['-200000']);

    expect(received.events).toEqual([{ type: 'takeoff', t: 200 }]);
  });
});

describe('onDisconnect', () => {
  it('fires once for a lost link', async () => {
    const { ble, received } = await connectTestClient();

    ble.dropLink();
    await flushPromises();

    expect(received.disconnectCount).toBe(1);
  });

  it('fires when Bluetooth turns off', async () => {
    const { ble, received } = await connectTestClient();

    ble.setAdapterState(State.PoweredOff);

    expect(received.disconnectCount).toBe(1);
  });

  it('fires when the event monitor fails on a live link', async () => {
    const { ble, received } = await connectTestClient();

    ble.failMonitors();
    await flushPromises();

    expect(received.disconnectCount).toBe(1);
  });

  it('fires when verification finds that the link is gone', async () => {
    const { ble, client, received } = await connectTestClient();
    ble.system.connected = undefined;

    await client.verifyLink();

    expect(received.disconnectCount).toBe(1);
  });

  it('does not fire when verification finds the link', async () => {
    const { client, received } = await connectTestClient();

    await client.verifyLink();

    expect(received.disconnectCount).toBe(0);
  });

  it('does not fire for a failed attempt', async () => {
    const { client, received } = createTestClient();

    await Promise.allSettled([client.connect('absent'), jest.advanceTimersByTimeAsync(10_000)]);

    expect(received.disconnectCount).toBe(0);
  });

  it('does not fire for a switch to another mat', async () => {
    const { client, received } = createTestClient();
    await client.connect('chronopic');

    await client.connect('generic');

    expect(received.disconnectCount).toBe(0);
  });
});

describe('disconnect', () => {
  it('reports neither a lost link nor a malformed notification, even when repeated', async () => {
    const { client, received } = await connectTestClient();

    client.disconnect();
    client.disconnect();
    await flushPromises();

    expect(received).toMatchObject({ disconnectCount: 0, malformedCount: 0 });
  });

  it('removes every listener', async () => {
    const { ble, client } = await connectTestClient();

    client.disconnect();
    await flushPromises();

    expect(ble.countLinkListeners()).toBe(0);
  });

  it('drops a notification that was already queued', async () => {
    const { ble, client, received } = await connectTestClient();

    client.disconnect();
    ble.sendNotifications(CHRONOPIC_INPUT, ['500000']);

    expect(received.events).toEqual([]);
  });
});
