import { buildHistory } from '@dev/builders/historyBuilder';
import { buildCustomProtocol } from '@dev/builders/recordBuilders';
import { seedDatabase } from '@dev/builders/seedRecords';
import { createFakeServices } from '@dev/fakes/fakeServices';
import { GYM_MAT } from '@dev/fakes/mat/fakeMat';
import { ELENA, MAYA, startMatSession } from '@dev/testing/startMatSession';

import { startNextSet } from '@/application/session/setLifecycle';
import { computeMean } from '@/domain/metrics/statistics';
import {
  CONTINUOUS_JUMPS,
  COUNTERMOVEMENT,
  DEFAULT_PROTOCOLS,
  DEPTH_JUMP,
  HURDLE_HOP,
  REPEATED_JUMPS,
  SINGLE_MAX_JUMP,
  SQUAT_JUMP,
} from '@/domain/protocols/defaultProtocols';
import type { Protocol } from '@/domain/protocols/protocol';

import { buildFlightScript, CHANGEOVER_SCRIPT } from '../scripts';
import { createSimulator } from '../simulator';

beforeEach(() => jest.useFakeTimers({ now: new Date('2026-03-16T10:00:00Z') }));

async function startSimulation(protocol: Protocol) {
  const services = createFakeServices();
  const session = await startMatSession(services, GYM_MAT.id, protocol);
  const simulator = createSimulator(services);

  function playToEnd(startPlayback: () => void) {
    startPlayback();
    while (simulator.player.store.getState().isPlaying) jest.advanceTimersToNextTimer();
  }

  return { ...session, simulator, playToEnd };
}

describe.each(['quick', 'realTime'] as const)('at speed %s', speed => {
  it.each([
    { protocol: COUNTERMOVEMENT, expectedCount: 3 },
    { protocol: SQUAT_JUMP, expectedCount: 3 },
    { protocol: DEPTH_JUMP, expectedCount: 3 },
    { protocol: HURDLE_HOP, expectedCount: 5 },
    { protocol: REPEATED_JUMPS, expectedCount: 10 },
    { protocol: CONTINUOUS_JUMPS, expectedCount: 22 },
    { protocol: SINGLE_MAX_JUMP, expectedCount: 1 },
    {
      protocol: buildCustomProtocol({
        name: 'Timed depth jumps',
        jumpType: 'depth',
        boxHeightCm: 40,
        mode: 'duration',
        jumpCount: null,
        durationSec: 30,
      }),
      expectedCount: 3,
    },
  ])(
    'completes $protocol.name with $expectedCount jumps and no notice',
    async ({ protocol, expectedCount }) => {
      const { simulator, liveSession, listJumps, noticeKinds, playToEnd } =
        await startSimulation(protocol);
      simulator.player.store.setState({ speed });

      playToEnd(simulator.playSet);

      expect(listJumps()).toHaveLength(expectedCount);
      expect(liveSession.store.getState()).toMatchObject({
        isSetComplete: true,
        pendingFlights: [],
      });
      expect(noticeKinds).toEqual([]);
    },
  );
});

it.each(DEFAULT_PROTOCOLS)('raises no notice for a changeover during $name', async protocol => {
  const { simulator, liveSession, noticeKinds, playToEnd } = await startSimulation(protocol);
  playToEnd(simulator.playJump);
  startNextSet(liveSession, { athleteId: ELENA.id });

  playToEnd(() => simulator.player.play(CHANGEOVER_SCRIPT));
  playToEnd(simulator.playSet);

  expect(liveSession.store.getState()).toMatchObject({ isSetComplete: true, pendingFlights: [] });
  expect(noticeKinds).toEqual([]);
});

it('plays only the jumps that a set still needs', async () => {
  const { simulator, listJumps, noticeKinds, playToEnd } = await startSimulation(DEPTH_JUMP);
  playToEnd(simulator.playJump);

  playToEnd(simulator.playSet);

  expect(listJumps()).toHaveLength(3);
  expect(noticeKinds).toEqual([]);
});

it('plays consecutive single jumps as rebounds', async () => {
  const { simulator, listJumps, playToEnd } = await startSimulation(REPEATED_JUMPS);

  playToEnd(simulator.playJump);
  playToEnd(simulator.playJump);

  expect(listJumps()).toMatchObject([{ rsi: null }, { rsi: expect.any(Number) }]);
});

it('stays within 4 cm of an athlete’s earlier 60 cm set', async () => {
  const { simulator, liveSession, listJumps, playToEnd } = await startSimulation(COUNTERMOVEMENT);
  seedDatabase(
    liveSession.database,
    buildHistory([
      { startedAt: '2026-03-09T10:00:00Z', sets: [{ athlete: MAYA, jumps: [{ airMs: 700 }] }] },
    ]),
  );

  playToEnd(simulator.playSet);

  expect(Math.abs(computeMean(listJumps().map(jump => jump.heightCm)) - 60)).toBeLessThan(4);
});

it('sends an invalid contact', async () => {
  const { simulator, noticeKinds, playToEnd } = await startSimulation(COUNTERMOVEMENT);

  playToEnd(() => simulator.player.play(buildFlightScript(50)));

  expect(noticeKinds).toEqual(['invalidContact']);
});

it('emits nothing after it is stopped', async () => {
  const { simulator, listJumps } = await startSimulation(COUNTERMOVEMENT);
  simulator.playSet();

  simulator.player.stop();
  jest.advanceTimersByTime(60_000);

  expect(listJumps()).toEqual([]);
});

it('explains that a complete set takes no more jumps', async () => {
  const { simulator, playToEnd } = await startSimulation(SINGLE_MAX_JUMP);
  playToEnd(simulator.playSet);

  simulator.playSet();

  expect(simulator.messageStore.getState()).toBe('This set is complete. Tap Next in the app.');
});

it('explains that no session is open', () => {
  const simulator = createSimulator(createFakeServices());

  simulator.playSet();

  expect(simulator.messageStore.getState()).toBe('No session is open. Start one in the app first.');
});
