import { buildAthlete, buildCustomProtocol, buildTarget } from '@dev/builders/recordBuilders';
import { seedDatabase } from '@dev/builders/seedRecords';

import { COUNTERMOVEMENT, SQUAT_JUMP } from '@/domain/protocols/defaultProtocols';

import { addWalkIn } from '../addWalkIn';
import { endSession } from '../endSession';
import { restoreJump } from '../jumpOperations';
import {
  listQueue,
  selectAthlete,
  selectNextAthlete,
  selectPreviousAthlete,
} from '../queueOperations';
import { saveTargets } from '../saveTargets';
import type { SessionContext } from '../SessionContext';
import { endSet, redoSet, switchProtocol, undoRedoSet } from '../setOperations';
import { ELENA, MAYA, ROSTER, startTestSession, TESS, THREE_JUMPS } from './testSession';

describe.each<[string, (context: SessionContext) => void]>([
  ['Next', selectNextAthlete],
  ['Previous', selectPreviousAthlete],
  ['End set', endSet],
  ['a protocol switch', context => switchProtocol(context, SQUAT_JUMP)],
  ['End session', endSession],
])('%s', (_, leaveSet) => {
  it('completes a set that has a jump', async () => {
    const session = await startTestSession();
    session.sendEvents('T0 L500');

    leaveSet(session);

    expect(session.listSets()).toMatchObject([{ athleteId: MAYA.id, state: 'complete' }]);
  });

  it('leaves no record of a set whose only jump was deleted', async () => {
    const session = await startTestSession();
    session.sendEvents('T0 L500');
    session.database.jumps.delete(session.listJumps()[0]!.id);

    leaveSet(session);

    expect(session.listSets()).toEqual([]);
  });
});

describe('the queue', () => {
  it('wraps from the first athlete to the last', async () => {
    const session = await startTestSession();

    selectPreviousAthlete(session);

    expect(session.getState().currentSet?.athleteId).toBe(TESS.id);
  });

  it('starts a new set on returning to an athlete', async () => {
    const session = await startTestSession();
    session.sendEvents('T0 L500');

    selectNextAthlete(session);
    selectPreviousAthlete(session);
    session.sendEvents('T8000 L8500');

    expect(session.listSets().map(set => set.athleteId)).toEqual([MAYA.id, MAYA.id]);
  });

  it('keeps the running set when its own athlete is selected', async () => {
    const session = await startTestSession();
    session.sendEvents('T0 L500');

    selectAthlete(session, MAYA.id);

    expect(session.listSets()).toMatchObject([{ state: 'running' }]);
  });

  it('appends a walk-in', async () => {
    const { database, getState } = await startTestSession();

    addWalkIn(database, getState().sessionId!, { firstName: 'Jo', lastName: 'Adams', bib: null });

    expect(listQueue(database, getState().sessionId!)[3]).toMatchObject({
      firstName: 'Jo',
      rosterId: ROSTER.id,
    });
  });

  it('reuses the roster’s athlete for a walk-in of the same name', async () => {
    const { database, getState } = await startTestSession();
    const zoe = buildAthlete({ rosterId: ROSTER.id, firstName: 'Zoë', lastName: 'Brandt' });
    seedDatabase(database, { athletes: [zoe] });

    const walkIn = addWalkIn(database, getState().sessionId!, {
      firstName: 'zoe',
      lastName: 'brandt',
      bib: null,
    });

    expect(walkIn.id).toBe(zoe.id);
  });
});

describe('Redo', () => {
  it('discards the set', async () => {
    const session = await startTestSession();
    session.sendEvents(THREE_JUMPS);

    redoSet(session);

    expect(session.listSets()).toMatchObject([{ state: 'discarded' }]);
  });

  it('starts a new set for the same athlete', async () => {
    const session = await startTestSession();
    session.sendEvents(THREE_JUMPS);

    redoSet(session);

    expect(session.getState()).toMatchObject({
      isSetComplete: false,
      currentSet: { athleteId: MAYA.id },
    });
  });

  it('returns to the summary on undo', async () => {
    const session = await startTestSession();
    session.sendEvents(THREE_JUMPS);
    const discardedSet = redoSet(session)!;

    undoRedoSet(session, discardedSet);

    expect(session.getState()).toMatchObject({ isSetComplete: true, currentSet: discardedSet });
  });

  it('restores the set on undo without leaving the next athlete', async () => {
    const session = await startTestSession();
    session.sendEvents(THREE_JUMPS);
    const discardedSet = redoSet(session)!;
    selectNextAthlete(session);

    undoRedoSet(session, discardedSet);

    expect(session.listSets()).toMatchObject([{ state: 'complete' }]);
    expect(session.getState().currentSet?.athleteId).toBe(ELENA.id);
  });
});

describe('a deleted jump', () => {
  it('does not give its index to the next jump', async () => {
    const session = await startTestSession();
    session.sendEvents('T0 L500');

    session.database.jumps.delete(session.listJumps()[0]!.id);
    session.sendEvents('T8000 L8500');

    expect(session.listJumps()).toMatchObject([{ index: 2 }]);
  });

  it('does not reopen a complete set', async () => {
    const session = await startTestSession();
    session.sendEvents(THREE_JUMPS);

    session.database.jumps.delete(session.listJumps()[0]!.id);
    session.sendEvents('T24000 L24500');

    expect(session.listJumps()).toHaveLength(2);
  });

  it('is restored with its emptied set after Next', async () => {
    const session = await startTestSession();
    session.sendEvents('T0 L500');
    const jump = session.listJumps()[0]!;
    session.database.jumps.delete(jump.id);
    selectNextAthlete(session);

    restoreJump(session, jump);

    expect(session.listSets()).toMatchObject([
      { athleteId: MAYA.id, state: 'complete', jumps: [{ id: jump.id }] },
    ]);
  });
});

it('applies an edit of the protocol from the next set on', async () => {
  const protocol = buildCustomProtocol({ jumpCount: 3 });
  const session = await startTestSession(protocol);
  seedDatabase(session.database, { protocols: [{ ...protocol, jumpCount: 5 }] });

  selectNextAthlete(session);

  expect(session.getState().currentSet?.protocol.jumpCount).toBe(5);
});

it('replaces the session’s targets', async () => {
  const heightTarget = buildTarget({ metric: 'height', value: 30 });
  const { database, getState } = await startTestSession(COUNTERMOVEMENT, [
    heightTarget,
    buildTarget({ metric: 'air', value: 500 }),
  ]);
  const sessionId = getState().sessionId!;

  saveTargets(database, sessionId, [{ ...heightTarget, value: 35 }]);

  expect(database.targets.listBy('sessionId', sessionId)).toMatchObject([
    { metric: 'height', value: 35 },
  ]);
});
