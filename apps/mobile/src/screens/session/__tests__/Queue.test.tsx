import { buildSquad } from '@dev/builders/buildSquad';
import { doubleTapButton, pressButton, pressControl, typeText } from '@dev/testing/interactions';
import { screen } from '@testing-library/react-native';

import { renderLiveSession, switchProtocol } from './sessionSteps';

function listAthleteNames() {
  return screen.queryAllByText(/^(Maya|Elena|Tess) /).map(name => String(name.props.children));
}

/** Maya has jumped 30.7 cm and Elena 33.2 cm. */
async function renderWithTwoResults() {
  const { sendEvents } = await renderLiveSession();
  await sendEvents('T0 L500 T2000');
  await pressButton('Next: Elena Petrov');
  await sendEvents('L8000 T10000 L10520');
}

it.each([
  ['All', ['Maya Okafor', 'Elena Petrov', 'Tess Whitford']],
  ['Not tested', ['Tess Whitford']],
  ['Ranking', ['Elena Petrov', 'Maya Okafor']],
])('lists the athletes of %s', async (filter, expectedNames) => {
  await renderWithTwoResults();

  await pressButton('Queue');
  await pressControl('radio', filter);

  expect(listAthleteNames()).toEqual(expectedNames);
});

it('counts only results under the current protocol as tested', async () => {
  await renderWithTwoResults();
  await switchProtocol(/Squat jump/);

  await pressButton('Queue');

  expect(screen.getByText('0 of 3 tested')).toBeOnTheScreen();
});

it('goes to an athlete who was found by search', async () => {
  await renderLiveSession(buildSquad(60));
  await pressButton('Queue');

  await typeText('Search name or bib', '58');
  await pressButton(/Yilmaz-058/);

  expect(screen.getByText('#58 · Athlete 58 of 60')).toBeOnTheScreen();
});

describe('a walk-in', () => {
  async function typeWalkIn(name: string) {
    await renderLiveSession();
    await pressButton('Queue');
    await pressButton('Add athlete');
    await typeText('Name', name);
  }

  it('is added once after a double tap', async () => {
    await typeWalkIn('41 Jo Adams');

    await doubleTapButton('Test now');

    expect(screen.getByText('#41 · Athlete 4 of 4')).toBeOnTheScreen();
  });

  it('can wait at the end of the queue', async () => {
    await typeWalkIn('Jo Adams');

    await pressButton('Add to queue');

    expect(screen.getByText('#1 · Athlete 1 of 4')).toBeOnTheScreen();
  });

  it('is refused when the name is already in the queue', async () => {
    await typeWalkIn('Petrov, Elena');

    await pressButton('Add to queue');

    expect(screen.getByText(/^Already in the queue/)).toBeOnTheScreen();
  });
});
