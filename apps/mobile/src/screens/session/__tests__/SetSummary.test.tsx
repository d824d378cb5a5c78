import { buildSquad } from '@dev/builders/buildSquad';
import { buildHistory, type SessionInput } from '@dev/builders/historyBuilder';
import { buildCustomProtocol } from '@dev/builders/recordBuilders';
import { doubleTapButton, pressButton } from '@dev/testing/interactions';
import { screen } from '@testing-library/react-native';

import {
  deleteJump,
  listJumpRows,
  renderLiveSession,
  switchProtocol,
  THREE_JUMPS,
} from './sessionSteps';

/** One earlier session per air time, each with one jump by Maya. */
function buildEarlierSessions(airTimesMs: number[]) {
  const squad = buildSquad();
  const sessions = airTimesMs.map((airMs, index): SessionInput => ({
    startedAt: `2026-03-0${index + 1}T15:00:00.000Z`,
    sets: [{ athlete: squad.athletes[0]!, jumps: [{ airMs }] }],
  }));
  return { ...squad, ...buildHistory(sessions) };
}

it('shows the best, the mean and the fatigue index', async () => {
  const { sendEvents } = await renderLiveSession();

  await sendEvents(THREE_JUMPS);

  expect(screen.getByTestId('live-value')).toHaveTextContent('33.2 cm');
  expect(screen.getByLabelText('Mean: 31.9 cm')).toBeOnTheScreen();
  expect(screen.getByLabelText('Fatigue index: 3.8 %')).toBeOnTheScreen();
});

it('shows no air time in the position of a standing start’s missing ground time', async () => {
  const { sendEvents } = await renderLiveSession();
  await switchProtocol(/Repeated jumps/);

  await sendEvents('T0 L500 T700 L1220');
  await pressButton('End set');

  expect(screen.getByLabelText(/^Jump 1:/)).toHaveTextContent('1–30.7 cmExcluded');
});

it('ranks the athlete among those tested', async () => {
  const { sendEvents } = await renderLiveSession();
  await sendEvents('T0 L600 T2000');
  await pressButton('Next: Elena Petrov');

  await sendEvents('L8000 T10000 L10500');
  await pressButton('End set');

  expect(screen.getByText('2nd of 2')).toBeOnTheScreen();
});

it('offers the athlete’s turn again after their set is moved', async () => {
  const { sendEvents } = await renderLiveSession();
  await sendEvents(THREE_JUMPS);

  await pressButton('More actions');
  await pressButton('Move set to another athlete');
  await pressButton(/Tess Whitford/);

  expect(screen.getByRole('heading', { name: 'Tess Whitford' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Next: Maya Okafor' })).toBeOnTheScreen();
});

it('undoes a double tap on Redo', async () => {
  const { sendEvents } = await renderLiveSession();
  await sendEvents(THREE_JUMPS);

  await doubleTapButton('Redo');
  await pressButton('Undo');

  expect(listJumpRows()).toHaveLength(3);
});

describe('without a result', () => {
  it('says that the only jump is excluded', async () => {
    const { sendEvents } = await renderLiveSession();
    await switchProtocol(/^Repeated jumps/);
    await sendEvents('T0 L500');

    await pressButton('End set');

    expect(screen.getByText(/^This protocol doesn’t count the first jump/)).toBeOnTheScreen();
  });

  it('says that the set has no rebound', async () => {
    const { sendEvents } = await renderLiveSession({
      ...buildSquad(),
      protocols: [
        buildCustomProtocol({ name: 'Pogo', metrics: ['rsi'], restSec: 0, excludeFirst: false }),
      ],
    });
    await switchProtocol(/^Pogo/);
    await sendEvents('T0 L500');

    await pressButton('End set');

    expect(screen.getByText(/^This protocol measures rebounds/)).toBeOnTheScreen();
  });

  it('says that the jumps were deleted', async () => {
    const { sendEvents } = await renderLiveSession();
    await sendEvents('T0 L500');
    await pressButton('End set');

    await deleteJump(1);

    expect(screen.getByText(/^All of its jumps were deleted/)).toBeOnTheScreen();
  });
});

describe('with earlier sessions', () => {
  it('shows the best and last result before the first jump', async () => {
    await renderLiveSession(buildEarlierSessions([520, 500]));

    expect(screen.getByLabelText('Best: 33.2 cm')).toBeOnTheScreen();
    expect(screen.getByLabelText('Last time: 30.7 cm')).toBeOnTheScreen();
  });

  it('marks a personal best when it lands', async () => {
    const { sendEvents } = await renderLiveSession(buildEarlierSessions([500]));

    await sendEvents('T0 L510');

    expect(screen.getByText('Personal best +1.2')).toBeOnTheScreen();
  });

  it('compares the set with the athlete’s usual', async () => {
    const { sendEvents } = await renderLiveSession(buildEarlierSessions([560, 562, 558, 561, 559]));

    await sendEvents(THREE_JUMPS);

    expect(screen.getByText('Below usual')).toBeOnTheScreen();
  });

  it('says how many sessions a comparison still needs', async () => {
    const { sendEvents } = await renderLiveSession(buildEarlierSessions([560, 562]));

    await sendEvents(THREE_JUMPS);

    expect(screen.getByText('3 more sessions needed')).toBeOnTheScreen();
  });
});
