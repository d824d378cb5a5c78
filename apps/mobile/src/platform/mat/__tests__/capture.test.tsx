import { createFakeServices } from '@dev/fakes/fakeServices';
import { startMatSession } from '@dev/testing/startMatSession';

import { DEPTH_JUMP, REPEATED_JUMPS, SINGLE_MAX_JUMP } from '@/domain/protocols/defaultProtocols';
import type { Protocol } from '@/domain/protocols/protocol';

import { CHRONOPIC_INPUT, GENERIC_EVENTS } from './fakePeripherals';
import { createTestClient } from './testClient';

async function startCapture(matId: string, protocol: Protocol) {
  const { ble, client } = createTestClient();
  const session = await startMatSession(
    { ...createFakeServices(), matClient: client },
    matId,
    protocol,
  );
  return { ble, ...session };
}

it('stores a jump from JSON notifications', async () => {
  const { ble, listJumps } = await startCapture('generic', SINGLE_MAX_JUMP);

  ble.sendNotifications(GENERIC_EVENTS, [
    '{"type":"takeoff","t":1000}',
    '{"type":"land","t":1500}',
  ]);

  expect(listJumps()).toMatchObject([{ airMs: 500, heightCm: expect.closeTo(30.7, 1) }]);
});

it('stores a depth jump from Chronopic notifications', async () => {
  const { ble, listJumps } = await startCapture('chronopic', DEPTH_JUMP);

  ble.sendNotifications(CHRONOPIC_INPUT, ['8123456', '-200000', '500000']);

  expect(listJumps()).toMatchObject([{ groundMs: 200, airMs: 500, rsi: expect.closeTo(1.53, 2) }]);
});

it('absorbs a Chronopic event whose sign overflowed', async () => {
  const { ble, listJumps } = await startCapture('chronopic', SINGLE_MAX_JUMP);

  ble.sendNotifications(CHRONOPIC_INPUT, ['-1500000', '-2100000000', '-2000000', '500000']);

  expect(listJumps()).toMatchObject([{ airMs: 500 }]);
});

it('pairs no events across a malformed notification', async () => {
  const { ble, listJumps } = await startCapture('generic', REPEATED_JUMPS);

  ble.sendNotifications(GENERIC_EVENTS, [
    '{"type":"takeoff","t":0}',
    '{"type":"la',
    '{"type":"ta',
    '{"type":"land","t":800}',
  ]);

  expect(listJumps()).toEqual([]);
});

it('raises a notice for a malformed notification', async () => {
  const { ble, noticeKinds } = await startCapture('chronopic', REPEATED_JUMPS);

  ble.sendNotifications(CHRONOPIC_INPUT, ['5000?0']);

  expect(noticeKinds).toEqual(['signalError']);
});

it('reconnects a lost link through the library', async () => {
  const { ble, liveSession } = await startCapture('chronopic', REPEATED_JUMPS);
  ble.system.isInRange = false;
  ble.dropLink();
  await jest.advanceTimersByTimeAsync(9000);

  ble.system.isInRange = true;
  await jest.advanceTimersByTimeAsync(6000);

  expect(liveSession.mat.store.getState()).toMatchObject({
    status: 'connected',
    batteryPercent: 82,
  });
});
