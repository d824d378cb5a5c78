import fc from 'fast-check';

import {
  CHRONOPIC,
  CHRONOPIC_BATTERY,
  CHRONOPIC_INPUT,
  GENERIC_EVENTS,
  GENERIC_MAT,
} from './fakePeripherals';
import { connectTestClient } from './testClient';

describe('Chronopic', () => {
  it('sums the phase durations into timestamps', async () => {
    const { ble, received } = await connectTestClient(CHRONOPIC);

    ble.sendNotifications(CHRONOPIC_INPUT, ['7000000', '-200000', '500250']);

    expect(received.events).toEqual([
      { type: 'land', t: 7000 },
      { type: 'takeoff', t: 7200 },
      { type: 'land', t: 7700.25 },
    ]);
  });

  it.each(['500000\0', '500000\r\n', '+500000'])('decodes the payload %j', async payload => {
    const { ble, received } = await connectTestClient(CHRONOPIC);

    ble.sendNotifications(CHRONOPIC_INPUT, [payload]);

    expect(received.events).toEqual([{ type: 'land', t: 500 }]);
  });

  it.each([null, '', ' ', '-', '0', '12.5', '5e5', '0x1F', '500000abc', '500 000', '2147483649'])(
    'reports the payload %j as malformed',
    async payload => {
      const { ble, received } = await connectTestClient(CHRONOPIC);

      ble.sendNotifications(CHRONOPIC_INPUT, [payload]);

      expect(received).toMatchObject({ events: [], malformedCount: 1 });
    },
  );

  it('reports the battery level on connection and on each change', async () => {
    const { ble, received } = await connectTestClient(CHRONOPIC);

    ble.sendNotifications(CHRONOPIC_BATTERY, ['81', '0']);

    expect(received.batteryLevels).toEqual([82, 81, 0]);
  });

  it('ignores a malformed battery level', async () => {
    const { ble, received } = await connectTestClient(CHRONOPIC);

    ble.sendNotifications(CHRONOPIC_BATTERY, ['101', '-1', 'low', null]);

    expect(received).toMatchObject({ batteryLevels: [82], malformedCount: 0 });
  });
});

describe('generic mat', () => {
  it('decodes an event that is longer than the default MTU allows', async () => {
    const { ble, received } = await connectTestClient(GENERIC_MAT);

    ble.sendNotifications(GENERIC_EVENTS, ['{"type":"takeoff","t":123456}']);

    expect(received.events).toEqual([{ type: 'takeoff', t: 123456 }]);
  });

  it('ignores unknown fields', async () => {
    const { ble, received } = await connectTestClient(GENERIC_MAT);

    ble.sendNotifications(GENERIC_EVENTS, ['{"type":"land","t":0,"sequence":7}']);

    expect(received.events).toEqual([{ type: 'land', t: 0 }]);
  });

  it.each([
    'null',
    '{"type":"land","t":12',
    '{"type":"land"}',
    '{"type":"hop","t":1}',
    '{"type":"land","t":"1"}',
    '{"type":"land","t":-1}',
    '{"type":"land","t":1e999}',
  ])('reports the payload %s as malformed', async payload => {
    const { ble, received } = await connectTestClient(GENERIC_MAT);

    ble.sendNotifications(GENERIC_EVENTS, [payload]);

    expect(received).toMatchObject({ events: [], malformedCount: 1 });
  });

  it('reads the battery level as one byte', async () => {
    const { received } = await connectTestClient(GENERIC_MAT);

    expect(received.batteryLevels).toEqual([64]);
  });
});

it.each([
  { peripheral: CHRONOPIC, uuid: CHRONOPIC_INPUT },
  { peripheral: GENERIC_MAT, uuid: GENERIC_EVENTS },
])(
  'reports any bytes from $peripheral.id as one event or as malformed',
  async ({ peripheral, uuid }) => {
    const { ble, received } = await connectTestClient(peripheral);
    const payloads = fc
      .sample(fc.uint8Array(), { seed: 1, numRuns: 500 })
      .map(bytes => String.fromCharCode(...bytes));

    ble.sendNotifications(uuid, payloads);

    expect(received.events.length + received.malformedCount).toBe(500);
  },
);
