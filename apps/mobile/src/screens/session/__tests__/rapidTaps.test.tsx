import { buildSquad } from '@dev/builders/buildSquad';
import { advanceTime, pressButton, pressRapidly } from '@dev/testing/interactions';
import { renderApp } from '@dev/testing/renderApp';
import { fireEvent, screen } from '@testing-library/react-native';

import { listJumpRows, renderLiveSession, THREE_JUMPS } from './sessionSteps';

const NEXT = /^Next: /;
const PREVIOUS = 'Previous athlete';
const TWO_UNCONFIRMED_FLIGHTS = 'T0 L1050 T8000 L9060';

describe('moving through the queue', () => {
  it('does not delay the first tap', async () => {
    await renderLiveSession();

    fireEvent.press(screen.getByRole('button', { name: NEXT }));

    expect(screen.getByText(/Athlete 2 of 3/)).toBeOnTheScreen();
  });

  it.each([
    [NEXT, /Athlete 2 of 3/],
    [PREVIOUS, /Athlete 3 of 3/],
  ])('moves by one athlete for a double tap on %s after a jump', async (name, expectedText) => {
    const { sendEvents } = await renderLiveSession();
    await sendEvents('T0 L500');

    await pressRapidly('button', [name, name]);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it.each([
    [NEXT, /Athlete 3 of 10/],
    [PREVIOUS, /Athlete 9 of 10/],
  ])('counts each rapid tap on %s while the set is empty', async (name, expectedText) => {
    await renderLiveSession(buildSquad(10));

    await pressRapidly('button', [name, name]);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('wraps a queue of 60 athletes after 60 rapid taps', async () => {
    await renderLiveSession(buildSquad(60));

    await pressRapidly('button', Array<RegExp>(60).fill(NEXT));

    expect(screen.getByText(/Athlete 1 of 60/)).toBeOnTheScreen();
  });

  it('moves by two athletes for two taps that are 300 ms apart after a jump', async () => {
    const { sendEvents } = await renderLiveSession();
    await sendEvents('T0 L500');

    fireEvent.press(screen.getByRole('button', { name: NEXT }));
    await advanceTime(300);
    await pressButton(NEXT);

    expect(screen.getByText(/Athlete 3 of 3/)).toBeOnTheScreen();
  });

  it('moves by one athlete for a double tap in Set Summary', async () => {
    const { sendEvents } = await renderLiveSession();
    await sendEvents(THREE_JUMPS);

    await pressRapidly('button', [NEXT, NEXT]);

    expect(screen.getByText(/Athlete 2 of 3/)).toBeOnTheScreen();
  });
});

describe('the button that replaces the tapped one', () => {
  it('skips no athlete after Start', async () => {
    await renderApp({ records: buildSquad() });
    await pressButton('Start session');

    await pressRapidly('button', [/^Start with/, NEXT]);

    expect(screen.getByText(/Athlete 1 of 3/)).toBeOnTheScreen();
  });

  it.each([PREVIOUS, NEXT])('keeps the athlete after Redo, if it is %s', async name => {
    const { sendEvents } = await renderLiveSession();
    await sendEvents(THREE_JUMPS);

    await pressRapidly('button', ['Redo', name]);

    expect(screen.getByText(/Athlete 1 of 3/)).toBeOnTheScreen();
  });

  it('does not resume after Pause', async () => {
    const { readDatabase } = await renderLiveSession();

    await pressRapidly('button', ['Pause', 'Resume']);

    expect(readDatabase().sessions.listAll()).toMatchObject([{ state: 'paused' }]);
  });

  it('does not pause after Resume', async () => {
    const { readDatabase } = await renderLiveSession();
    await pressButton('Pause');

    await pressRapidly('button', ['Resume', 'Pause']);

    expect(readDatabase().sessions.listAll()).toMatchObject([{ state: 'live' }]);
  });

  it('counts no unconfirmed flight after End set', async () => {
    const { sendEvents } = await renderLiveSession();
    await sendEvents('T0 L500 T8000 L9050');

    await pressRapidly('button', ['End set', 'Count it']);

    expect(listJumpRows()).toHaveLength(1);
  });

  it.each(['Count it', 'Don’t count it'])(
    'keeps the other unconfirmed flight after %s',
    async name => {
      const { sendEvents } = await renderLiveSession();
      await sendEvents(TWO_UNCONFIRMED_FLIGHTS);

      fireEvent.press(screen.getAllByRole('button', { name })[0]!);
      await pressButton(name);

      expect(screen.getByRole('button', { name: 'Count it' })).toBeOnTheScreen();
    },
  );
});
