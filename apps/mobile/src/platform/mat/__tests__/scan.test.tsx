import { BleErrorCode } from 'react-native-ble-plx';

import type { DiscoveredMat } from '../MatClient';
import { listMatProfiles } from '../profiles/listMatProfiles';
import { CHRONOPIC, CHRONOPIC_SERVICE, GENERIC_MAT, HEADPHONES } from './fakePeripherals';
import { createTestClient, flushPromises } from './testClient';

async function startScan(options?: Parameters<typeof createTestClient>[0]) {
  const { ble, client } = createTestClient(options);
  const mats: DiscoveredMat[] = [];
  const onFailure = jest.fn();
  const stopScan = client.scan({ onDiscover: mat => mats.push(mat), onFailure });
  await flushPromises();
  return { ble, client, mats, onFailure, stopScan };
}

it('finds a Chronopic by its name when it advertises no service', async () => {
  const { mats } = await startScan({ peripherals: [CHRONOPIC] });

  expect(mats).toEqual([{ id: 'chronopic', name: 'CJ-CP4-07', rssi: -60 }]);
});

it('finds a mat by its service when it has no name', async () => {
  const { mats } = await startScan({
    peripherals: [{ ...CHRONOPIC, name: null, advertisedServiceUuids: [CHRONOPIC_SERVICE] }],
  });

  expect(mats).toEqual([{ id: 'chronopic', name: null, rssi: -60 }]);
});

it('prefers the advertised name to the cached one', async () => {
  const { mats } = await startScan({
    peripherals: [{ ...CHRONOPIC, name: 'ESP32', localName: 'CJ-CP4-12' }],
  });

  expect(mats).toMatchObject([{ name: 'CJ-CP4-12' }]);
});

it('ignores a device that matches no profile', async () => {
  const { mats } = await startScan({ peripherals: [HEADPHONES] });

  expect(mats).toEqual([]);
});

it('finds a generic mat by its configured service', async () => {
  const { mats } = await startScan({ peripherals: [GENERIC_MAT] });

  expect(mats).toMatchObject([{ id: 'generic' }]);
});

it.each([{}, { serviceUuid: 'FFF0' }, { serviceUuid: '', characteristicUuid: '' }])(
  'ignores a generic mat with the configuration %j',
  async configuration => {
    const { mats } = await startScan({
      peripherals: [GENERIC_MAT],
      profiles: listMatProfiles(configuration),
    });

    expect(mats).toEqual([]);
  },
);

it.each([
  [BleErrorCode.LocationServicesDisabled, 'locationOff'],
  [BleErrorCode.BluetoothUnauthorized, 'locationPermissionDenied'],
  [BleErrorCode.ScanStartFailed, 'scanFailed'],
])('reports error code %d as %s', async (errorCode, expectedFailure) => {
  const { ble, onFailure } = await startScan({ androidApiLevel: 30 });

  ble.failScan(errorCode);

  expect(onFailure.mock.calls).toEqual([[expectedFailure]]);
});

it('stops a scan before it starts another', async () => {
  const { ble, client } = await startScan();

  client.scan({ onDiscover: jest.fn(), onFailure: jest.fn() });

  expect(ble.countScanListeners()).toBe(1);
});

it('keeps a scan running when an earlier one is stopped again', async () => {
  const { ble, client, stopScan } = await startScan();
  client.scan({ onDiscover: jest.fn(), onFailure: jest.fn() });

  stopScan();

  expect(ble.countScanListeners()).toBe(1);
});
