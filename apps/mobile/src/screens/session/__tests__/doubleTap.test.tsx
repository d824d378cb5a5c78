import { buildSquad } from '@dev/builders/buildSquad';
import {
  advanceTime,
  doubleTapButton,
  pressButton,
  pressControl,
  runAction,
  typeText,
} from '@dev/testing/interactions';
import { renderApp, type RenderedApp } from '@dev/testing/renderApp';
import { fireEvent, screen } from '@testing-library/react-native';

import { deleteJump, listJumpRows, renderLiveSession, THREE_JUMPS } from './sessionSteps';

function readSessionRecords(app: RenderedApp) {
  const database = app.readDatabase();
  const session = database.sessions.listAll()[0]!;
  return {
    session,
    sets: database.sets.listBy('sessionId', session.id),
    targets: database.targets.listBy('sessionId', session.id),
  };
}

async function renderWithEvents(events: string) {
  const app = await renderLiveSession();
  await app.sendEvents(events);
  return app;
}

async function renderFilledTargetForm() {
  const app = await renderWithEvents('T0 L500');
  await pressButton('Set a target');
  await typeText('Target value', '32');
  return app;
}

describe('a double tap during a set', () => {
  it.each(['End set', 'Next: Elena Petrov', 'Previous athlete'])(
    'on %s stores one complete set',
    async name => {
      const app = await renderWithEvents('T0 L500');

      await doubleTapButton(name);

      expect(readSessionRecords(app).sets).toMatchObject([{ state: 'complete' }]);
    },
  );

  it('on another protocol stores one complete set', async () => {
    const app = await renderWithEvents('T0 L500');
    await pressButton(/^Protocol: /);
    const option = screen.getByRole('radio', { name: /Squat jump/ });

    await runAction(() => {
      fireEvent.press(option);
      fireEvent.press(option);
    });

    expect(readSessionRecords(app).sets).toMatchObject([{ state: 'complete' }]);
  });

  it('on Undo restores one jump', async () => {
    await renderWithEvents('T0 L500');
    await deleteJump(1);

    await doubleTapButton('Undo');

    expect(listJumpRows()).toHaveLength(1);
  });

  it('on Save again stores one jump', async () => {
    const { services, sendEvents } = await renderLiveSession();
    services.storage.failWrites();
    await sendEvents('T0 L500');
    services.storage.allowWrites();

    await doubleTapButton('Save again');

    expect(listJumpRows()).toHaveLength(1);
  });

  it('on Save target stores one target', async () => {
    const app = await renderFilledTargetForm();

    await doubleTapButton('Save target');

    expect(readSessionRecords(app).targets).toMatchObject([{ value: 32 }]);
  });

  it('on Remove target deletes the target without an error', async () => {
    const app = await renderFilledTargetForm();
    await pressButton('Save target');
    await pressButton('Change targets');
    await pressButton(/Everyone/);

    await doubleTapButton('Remove target');

    expect(readSessionRecords(app).targets).toEqual([]);
    expect(screen.queryByText(/Couldn’t save/)).toBeNull();
  });

  it('on Add to queue appends one athlete', async () => {
    const app = await renderLiveSession();
    await pressButton('Queue');
    await pressButton('Add athlete');
    await typeText('Name', 'Jo Adams');

    await doubleTapButton('Add to queue');

    expect(readSessionRecords(app).session.athleteIds).toHaveLength(4);
  });

  it('on a suggested athlete of the roster appends them once', async () => {
    const app = await renderApp({ records: buildSquad() });
    await pressButton('Start session');
    await pressControl('checkbox', /Tess/);
    await pressButton('Start with 2 athletes');
    await pressButton('Queue');
    await pressButton('Add athlete');

    await doubleTapButton(/Tess Whitford/);

    expect(readSessionRecords(app).session.athleteIds).toHaveLength(3);
  });

  it('on an athlete of the queue stores one complete set', async () => {
    const app = await renderWithEvents('T0 L500');
    await pressButton('Queue');

    await doubleTapButton(/Tess Whitford/);

    expect(readSessionRecords(app).sets).toMatchObject([{ state: 'complete' }]);
  });

  it('on Leave it open stores a paused session', async () => {
    const app = await renderLiveSession();
    await pressButton('End or leave session');

    await doubleTapButton('Leave it open');

    expect(readSessionRecords(app).session.state).toBe('paused');
  });

  it('on Reconnect makes one attempt', async () => {
    const { services } = await renderLiveSession();
    await runAction(() => services.mat.setInRange(false));
    await advanceTime(31_000);
    const connectSpy = jest.spyOn(services.matClient, 'connect');

    await doubleTapButton('Reconnect');

    expect(connectSpy).toHaveBeenCalledTimes(1);
  });
});

describe('a double tap in Set Summary', () => {
  it('on Another set keeps the complete set', async () => {
    const app = await renderWithEvents(THREE_JUMPS);
    await pressButton('More actions');

    await doubleTapButton(/Another set/);

    expect(readSessionRecords(app).sets).toMatchObject([{ state: 'complete' }]);
  });

  it('on Undo after Redo restores one complete set', async () => {
    const app = await renderWithEvents(THREE_JUMPS);
    await pressButton('Redo');

    await doubleTapButton('Undo');

    expect(readSessionRecords(app).sets).toMatchObject([{ state: 'complete' }]);
  });

  it('on Undo after a move returns the set to its athlete', async () => {
    await renderWithEvents(THREE_JUMPS);
    await pressButton('More actions');
    await pressButton('Move set to another athlete');
    await pressButton(/Tess Whitford/);

    await doubleTapButton('Undo');

    expect(screen.getByRole('heading', { name: 'Maya Okafor' })).toBeOnTheScreen();
  });

  it('on the recipient of a moved set can be undone', async () => {
    await renderWithEvents(THREE_JUMPS);
    await pressButton('More actions');
    await pressButton('Move set to another athlete');

    await doubleTapButton(/Tess Whitford/);
    await pressButton('Undo');

    expect(screen.getByRole('heading', { name: 'Maya Okafor' })).toBeOnTheScreen();
  });
});
