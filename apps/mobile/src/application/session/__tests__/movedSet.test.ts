import { CONTINUOUS_JUMPS } from '@/domain/protocols/defaultProtocols';

import { selectNextAthlete } from '../queueOperations';
import { redoSet, switchProtocol, undoRedoSet } from '../setOperations';
import { MAYA, startTestSession, TESS } from './testSession';

/** Tess has jumped once in Maya's turn, and is still on the mat. */
async function startWithMovedSet() {
  const session = await startTestSession();
  session.sendEvents('T0 L500');
  session.database.sets.update(session.listSets()[0]!.id, { athleteId: TESS.id });
  return session;
}

it('adds no jump to a running set that was moved', async () => {
  const session = await startWithMovedSet();

  session.sendEvents('T8000 L8510');

  expect(session.listSets()).toMatchObject([
    { athleteId: TESS.id, state: 'complete', jumps: [{ airMs: 500 }] },
  ]);
});

it('makes the athlete whose set was moved the next one', async () => {
  const session = await startWithMovedSet();

  selectNextAthlete(session);

  expect(session.getState()).toMatchObject({
    isSetComplete: false,
    currentSet: { athleteId: MAYA.id },
  });
});

it('does not count the changeover to that athlete as a jump', async () => {
  const session = await startWithMovedSet();
  selectNextAthlete(session);

  session.sendEvents('T8000 L8700');

  expect(session.listJumps()).toMatchObject([{ airMs: 500 }]);
});

it('records a redo under the new owner', async () => {
  const session = await startWithMovedSet();

  redoSet(session);
  session.sendEvents('T8000 L8510');

  expect(session.listSets().filter(set => set.state === 'running')).toMatchObject([
    { athleteId: TESS.id, jumps: [{ airMs: 510 }] },
  ]);
});

it('returns to the summary when that redo is undone', async () => {
  const session = await startWithMovedSet();

  undoRedoSet(session, redoSet(session)!);

  expect(session.getState().isSetComplete).toBe(true);
});

it('stays on the new owner after a protocol switch', async () => {
  const session = await startWithMovedSet();

  switchProtocol(session, CONTINUOUS_JUMPS);

  expect(session.getState().currentSet?.athleteId).toBe(TESS.id);
});
