import { seedDatabase } from '@dev/builders/seedRecords';
import { createFakeServices } from '@dev/fakes/fakeServices';

import { CONTINUOUS_JUMPS } from '@/domain/protocols/defaultProtocols';

import { endSession } from '../endSession';
import { retryUnsavedJumps } from '../jumpOperations';
import { resumeSession } from '../pauseSession';
import { selectNextAthlete } from '../queueOperations';
import { ELENA, launchApp, MAYA, ROSTER, startTestSession, TESS } from './testSession';

describe('full storage', () => {
  async function startWithUnsavedJump() {
    const session = await startTestSession();
    session.services.storage.failWrites();
    session.sendEvents('T0 L500');
    return session;
  }

  it('is reported when a jump lands', async () => {
    const session = await startWithUnsavedJump();

    expect(session.getState().notice).toEqual({ kind: 'saveFailed' });
  });

  it('keeps the order of jumps when the next landing saves both', async () => {
    const session = await startWithUnsavedJump();

    session.services.storage.allowWrites();
    session.sendEvents('T8000 L8510');

    expect(session.listJumps()).toMatchObject([
      { index: 1, airMs: 500 },
      { index: 2, airMs: 510 },
    ]);
  });

  it('refuses to leave a set with an unsaved jump', async () => {
    const session = await startWithUnsavedJump();

    expect(() => selectNextAthlete(session)).toThrow();
    expect(session.getState().pendingFlights).toHaveLength(1);
  });

  it.each(Array.from({ length: 14 }, (_, index) => index))(
    'saves the jump once after failing at write %d',
    async afterCount => {
      const session = await startTestSession();
      session.services.storage.failWrites({ afterCount });
      session.sendEvents('T0 L500');

      session.services.storage.allowWrites();
      retryUnsavedJumps(session);

      expect(session.listJumps()).toMatchObject([{ index: 1, airMs: 500 }]);
    },
  );
});

describe('a relaunch', () => {
  it('reopens the session paused on the same athlete', async () => {
    const session = await startTestSession();
    selectNextAthlete(session);

    session.killApp();
    const { getState } = await launchApp(session.services);

    expect(getState()).toMatchObject({ isPaused: true, currentSet: { athleteId: ELENA.id } });
  });

  it('continues the interrupted set', async () => {
    const session = await startTestSession();
    session.sendEvents('T0 L500 T8000 L8510');
    session.killApp();
    const reopenedSession = await launchApp(session.services);

    resumeSession(reopenedSession);
    reopenedSession.sendEvents('T0 L520');

    expect(reopenedSession.listSets()).toMatchObject([
      { state: 'complete', jumps: [{ index: 1 }, { index: 2 }, { index: 3 }] },
    ]);
  });

  it('continues a timed set with its remaining time', async () => {
    const session = await startTestSession(CONTINUOUS_JUMPS);
    session.sendEvents('T0 L500 T700 L1200');

    session.killApp();
    const { getState } = await launchApp(session.services);

    expect(getState().countdown).toEqual({ status: 'frozen', remainingMs: 13_800 });
  });

  it('does not subtract the contact before the first takeoff of a timed set', async () => {
    const session = await startTestSession({ ...CONTINUOUS_JUMPS, id: 'hops', jumpType: 'hurdle' });
    session.sendEvents('L0 T900 L1400');
    session.killApp();

    const { getState } = await launchApp(session.services);

    expect(getState().countdown).toEqual({ status: 'frozen', remainingMs: 14_500 });
  });

  it('does not reopen an ended session', async () => {
    const session = await startTestSession();
    endSession(session);

    session.killApp();
    const { getState } = await launchApp(session.services);

    expect(getState().sessionId).toBeNull();
  });

  it('does not open a session that another phone is recording', async () => {
    const { database } = await startTestSession();
    const secondPhone = await launchApp(createFakeServices());
    seedDatabase(secondPhone.database, {
      rosters: [ROSTER],
      athletes: [MAYA],
      sessions: database.sessions.listAll(),
    });

    secondPhone.killApp();
    const { getState } = await launchApp(secondPhone.services);

    expect(getState().sessionId).toBeNull();
  });
});

describe('a change from elsewhere', () => {
  it('closes the session when it is deleted', async () => {
    const { database, getState } = await startTestSession();

    database.sessions.delete(getState().sessionId!);

    expect(getState().sessionId).toBeNull();
  });

  it('closes the session when its roster’s tombstone is pulled', async () => {
    const { database, getState } = await startTestSession();
    const deletedAt = '2030-01-01T00:00:00.000Z';

    seedDatabase(database, { rosters: [{ ...ROSTER, deletedAt, updatedAt: deletedAt }] });

    expect(getState().sessionId).toBeNull();
  });

  it('pauses on the next athlete when the current one is deleted', async () => {
    const { database, getState } = await startTestSession();

    database.athletes.delete(MAYA.id);

    expect(getState()).toMatchObject({
      isPaused: true,
      currentSet: { athleteId: ELENA.id },
      notice: { kind: 'athleteDeleted' },
    });
  });

  it('skips a deleted athlete on Next', async () => {
    const session = await startTestSession();
    session.database.athletes.delete(ELENA.id);

    selectNextAthlete(session);

    expect(session.getState().currentSet?.athleteId).toBe(TESS.id);
  });

  it('ends the session when its last athlete is deleted', async () => {
    const { database } = await startTestSession();

    [MAYA, ELENA, TESS].forEach(({ id }) => database.athletes.delete(id));

    expect(database.sessions.listAll()).toMatchObject([{ state: 'ended' }]);
  });
});
