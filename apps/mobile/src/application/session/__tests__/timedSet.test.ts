import { CONTINUOUS_JUMPS } from '@/domain/protocols/defaultProtocols';

import { pauseSession, resumeSession } from '../pauseSession';
import { startTestSession } from './testSession';

const FIVE_SECONDS = { ...CONTINUOUS_JUMPS, id: 'five-seconds', durationSec: 5 };

it('does not count down before the first takeoff', async () => {
  const session = await startTestSession(FIVE_SECONDS);

  session.sendEvents('L0');

  expect(session.getState().countdown).toBeNull();
});

it.each([
  ['invalid', 'T0 L50'],
  ['a walk off the mat', 'T0 L4000'],
])('starts over when the first flight is %s', async (_, events) => {
  const session = await startTestSession(FIVE_SECONDS);

  session.sendEvents(events);

  expect(session.getState().countdown).toBeNull();
});

it('starts over when the first takeoff never lands', async () => {
  const session = await startTestSession(FIVE_SECONDS);

  session.sendEvents('T0');
  jest.advanceTimersByTime(10_000);

  expect(session.getState()).toMatchObject({ countdown: null, isSetComplete: false });
});

it.each([
  [5000, 3],
  [5001, 2],
])('has, after a landing at %d ms, %d jumps', async (landingMs, expectedCount) => {
  const session = await startTestSession(FIVE_SECONDS);

  session.sendEvents(`T0 L500 T2000 L2500 T4500 L${landingMs}`);

  expect(session.listJumps()).toHaveLength(expectedCount);
});

it('counts a timely landing whose notification arrives after zero', async () => {
  const session = await startTestSession(FIVE_SECONDS);
  session.sendEvents('T0 L500 T2000 L2500 T4500');

  jest.advanceTimersByTime(5200);
  session.sendEvents('L4990');

  expect(session.listJumps()).toHaveLength(3);
});

it('completes without a further landing', async () => {
  const session = await startTestSession(FIVE_SECONDS);
  session.sendEvents('T0 L500');

  jest.advanceTimersByTime(5500);

  expect(session.listSets()).toMatchObject([{ state: 'complete' }]);
});

it('freezes during a pause', async () => {
  const session = await startTestSession(FIVE_SECONDS);
  session.sendEvents('T0 L500');
  jest.advanceTimersByTime(2000);

  pauseSession(session);
  jest.advanceTimersByTime(60_000);

  expect(session.getState().countdown).toEqual({ status: 'frozen', remainingMs: 3000 });
});

it('allows only the remaining time after a pause', async () => {
  const session = await startTestSession(FIVE_SECONDS);
  session.sendEvents('T0 L500');
  jest.advanceTimersByTime(2000);
  pauseSession(session);

  resumeSession(session);
  session.sendEvents('T60000 L60510 T62600 L63120');

  expect(session.listJumps()).toMatchObject([{ airMs: 500 }, { airMs: 510 }]);
});

it('waits for Resume after the mat reconnects', async () => {
  const session = await startTestSession(FIVE_SECONDS);
  session.sendEvents('T0 L500');

  session.services.mat.dropLink();
  await jest.advanceTimersByTimeAsync(10_000);

  expect(session.getState()).toMatchObject({ isPaused: true, countdown: { remainingMs: 5000 } });
});

it('keeps its deadline when the mat’s clock restarts', async () => {
  const session = await startTestSession(FIVE_SECONDS);
  session.sendEvents('T90000 L90500');
  jest.advanceTimersByTime(4000);

  session.sendEvents('T0 L510 T700 L1220');

  expect(session.listJumps()).toMatchObject([{ airMs: 500 }, { airMs: 510 }]);
});
