import { buildJump, buildSession, buildSet, buildTarget } from '@dev/builders/recordBuilders';
import { seedDatabase } from '@dev/builders/seedRecords';

import { updateSettings } from '@/data/local/settings';
import { COUNTERMOVEMENT, DEPTH_JUMP } from '@/domain/protocols/defaultProtocols';

import { countFlight } from '../jumpOperations';
import { pauseSession, resumeSession } from '../pauseSession';
import { selectNextAthlete } from '../queueOperations';
import { MAYA, ROSTER, startTestSession, THREE_JUMPS } from './testSession';

describe('a valid jump', () => {
  it('stores the set with its first jump', async () => {
    const session = await startTestSession();

    session.sendEvents('T1000 L1500');

    expect(session.listSets()).toMatchObject([
      {
        athleteId: MAYA.id,
        state: 'running',
        protocolSnapshot: COUNTERMOVEMENT,
        jumps: [{ index: 1, airMs: 500 }],
      },
    ]);
  });

  it('completes the set at the protocol’s jump count', async () => {
    const session = await startTestSession();

    session.sendEvents(THREE_JUMPS);

    expect(session.listSets()).toMatchObject([{ state: 'complete' }]);
  });

  it('is reported, not recorded, once the set is complete', async () => {
    const session = await startTestSession();

    session.sendEvents(`${THREE_JUMPS} T24000 L24500`);

    expect(session.listJumps()).toHaveLength(3);
    expect(session.getState().notice).toEqual({ kind: 'jumpAfterSet' });
  });

  it('touches no more storage keys after 200 earlier sessions', async () => {
    async function countAccesses(sessionCount: number) {
      const session = await startTestSession();
      const sessions = Array.from({ length: sessionCount }, () =>
        buildSession({ rosterId: ROSTER.id }),
      );
      const sets = sessions.map(({ id }) => buildSet({ sessionId: id, athleteId: MAYA.id }));
      seedDatabase(session.database, {
        sessions,
        sets,
        jumps: sets.map(({ id }) => buildJump({ setId: id })),
      });
      session.services.storage.resetAccessCounts();
      session.sendEvents(THREE_JUMPS);
      return session.services.storage.getAccessCounts();
    }

    expect(await countAccesses(200)).toEqual(await countAccesses(1));
  });
});

describe('an unconfirmed flight', () => {
  it('is not stored', async () => {
    const session = await startTestSession();

    session.sendEvents('T0 L1110');

    expect(session.listSets()).toEqual([]);
  });

  it('can be counted past the jump count', async () => {
    const session = await startTestSession();
    session.sendEvents('T0 L950 T8000 L8500 T16000 L16500 T24000 L24500');

    countFlight(session, session.getState().pendingFlights[0]!.id);

    expect(session.listJumps().at(-1)).toMatchObject({ index: 4, airMs: 950 });
  });

  it('is dropped when the coach leaves the set', async () => {
    const session = await startTestSession();
    session.sendEvents('T0 L1110');

    selectNextAthlete(session);

    expect(session.getState().pendingFlights).toEqual([]);
  });
});

describe('a faulty signal', () => {
  it('pairs nothing across a malformed notification', async () => {
    const session = await startTestSession();

    session.sendEvents('T0');
    session.services.mat.emitMalformedNotification();
    session.sendEvents('L800');

    expect(session.listJumps()).toEqual([]);
  });

  it('reports a malformed notification', async () => {
    const session = await startTestSession();

    session.services.mat.emitMalformedNotification();

    expect(session.getState().notice).toEqual({ kind: 'signalError' });
  });

  it('reports an out-of-order event', async () => {
    const session = await startTestSession();

    session.sendEvents('T1000 L400');

    expect(session.getState().notice).toEqual({ kind: 'signalError' });
  });

  it('continues after a reconnect without pairing across the gap', async () => {
    const session = await startTestSession();
    session.sendEvents('T0');

    session.services.mat.dropLink();
    await jest.advanceTimersByTimeAsync(2000);
    session.sendEvents('L800 T5000 L5500');

    expect(session.listJumps()).toMatchObject([{ airMs: 500 }]);
  });
});

describe('a pause', () => {
  it('reports a jump instead of recording it', async () => {
    const session = await startTestSession();

    pauseSession(session);
    session.sendEvents('T0 L500');

    expect(session.listJumps()).toEqual([]);
    expect(session.getState().notice).toEqual({ kind: 'jumpWhilePaused' });
  });

  it('drops a flight that took off before Resume', async () => {
    const session = await startTestSession();
    pauseSession(session);

    session.sendEvents('T0');
    resumeSession(session);
    session.sendEvents('L500');

    expect(session.listJumps()).toEqual([]);
  });

  it('counts the next depth jump when the athlete rested on the box', async () => {
    const session = await startTestSession(DEPTH_JUMP);
    session.sendEvents('L0 T200 L700 T2200');

    pauseSession(session);
    resumeSession(session);
    session.sendEvents('L30000 T30200 L30700');

    expect(session.listJumps()).toHaveLength(2);
  });

  it('starts when the app goes to the background', async () => {
    const session = await startTestSession();

    session.appState.setStatus('background');

    expect(session.database.sessions.listAll()).toMatchObject([{ state: 'paused' }]);
  });
});

describe('feedback', () => {
  const targets = [buildTarget({ metric: 'height', value: 30 })];

  it.each([
    [500, 'targetMet', 'success'],
    [450, 'targetMissed', 'error'],
  ])(
    'for a %d ms flight is the %s sound with the %s haptic',
    async (airMs, soundName, hapticKind) => {
      const { services, sendEvents } = await startTestSession(COUNTERMOVEMENT, targets);

      sendEvents(`T0 L${airMs}`);

      expect(services.soundPlayer.playedNames).toEqual([soundName]);
      expect(services.haptics.playedKinds).toEqual([hapticKind]);
    },
  );

  it('has no sound when the setting is off', async () => {
    const { services, database, sendEvents } = await startTestSession(COUNTERMOVEMENT, targets);
    updateSettings(database, { soundOn: false });

    sendEvents('T0 L500');

    expect(services.soundPlayer.playedNames).toEqual([]);
  });
});
