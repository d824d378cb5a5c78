import { buildSquad } from '@dev/builders/buildSquad';
import { parseMatEvents } from '@dev/builders/parseMatEvents';
import { toChanges } from '@dev/builders/seedRecords';
import { spyOnBackButton } from '@dev/testing/backButton';
import {
  advanceTime,
  doubleTapButton,
  pressButton,
  runAction,
  typeText,
} from '@dev/testing/interactions';
import { TEST_ACCOUNT } from '@dev/testing/renderApp';
import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { deleteJump, listJumpRows, renderLiveSession, switchProtocol } from './sessionSteps';

describe('a landing', () => {
  it('shows the height of a standing start under an RSI protocol', async () => {
    const { sendEvents } = await renderLiveSession();
    await switchProtocol(/Repeated jumps/);

    await sendEvents('T0 L500');

    expect(screen.getByTestId('live-value')).toHaveTextContent('30.7 cm');
  });

  it('shows its number a frame before its row', async () => {
    const { services } = await renderLiveSession();

    act(() => services.mat.emitEvents(parseMatEvents('T0 L500')));

    expect(screen.getByTestId('live-value')).toHaveTextContent('30.7 cm');
    expect(listJumpRows()).toHaveLength(0);
  });

  it('is announced to screen readers', async () => {
    const { sendEvents } = await renderLiveSession();

    await sendEvents('T0 L500');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Jump 1: Height 30.7 cm, In air 500 ms',
    );
  });

  it('is judged by a target that is added afterwards', async () => {
    const { sendEvents } = await renderLiveSession();
    await sendEvents('T0 L500');

    await pressButton('Set a target');
    await typeText('Target value', '32');
    await pressButton('Save target');

    expect(screen.getByText('1.3 cm under target')).toBeOnTheScreen();
  });

  it('is counted once after a double tap on Count it', async () => {
    const { sendEvents } = await renderLiveSession();
    await sendEvents('T0 L950');

    await doubleTapButton('Count it');

    expect(listJumpRows()).toHaveLength(1);
  });
});

it('shows no contact status before the first event', async () => {
  await renderLiveSession();

  expect(screen.queryByText(/^(Mat is clear|On the mat)$/)).toBeNull();
});

it('shows a step onto the mat', async () => {
  const { sendEvents } = await renderLiveSession();

  await sendEvents('L0');

  expect(screen.getByText('On the mat')).toBeOnTheScreen();
});

it.each([
  ['rest timer', /Squat jump/],
  ['countdown', /Continuous/],
])('re-renders only the %s on a tick', async (_, protocolName) => {
  const { sendEvents, services } = await renderLiveSession();
  await runAction(() => services.connectivity.setOnline(false));
  await switchProtocol(protocolName);
  await sendEvents('T0 L500');
  const elements = screen.root.findAll(element => typeof element.type === 'string');
  const earlierProps = elements.map(element => element.props);

  await advanceTime(1000);

  const timerElements = screen.getByRole('timer').findAll(() => true);
  const renderedElements = elements.filter(
    (element, index) => element.props !== earlierProps[index],
  );
  expect(renderedElements.length).toBeGreaterThan(0);
  expect(renderedElements.every(element => timerElements.includes(element))).toBe(true);
});

describe('Undo', () => {
  async function deleteJumpAndWait(durationMs: number) {
    const { sendEvents } = await renderLiveSession();
    await sendEvents('T0 L500');
    const deletedAtMs = Date.now();
    await deleteJump(1);
    await advanceTime(deletedAtMs + durationMs - Date.now());
  }

  it('is still offered just before 5 s', async () => {
    await deleteJumpAndWait(4900);

    expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
  });

  it('is no longer offered just after 5 s', async () => {
    await deleteJumpAndWait(5300);

    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });

  it('restores a jump after moving to the next athlete', async () => {
    const { sendEvents } = await renderLiveSession();
    await sendEvents('T0 L500');
    await deleteJump(1);
    await pressButton('Next: Elena Petrov');

    await pressButton('Undo');
    await pressButton('Queue');

    expect(screen.getByRole('button', { name: /Maya Okafor/ })).toHaveTextContent(/30\.7 cm/);
  });

  it('restores two jumps that were deleted in a row', async () => {
    const { sendEvents } = await renderLiveSession();
    await sendEvents('T0 L500 T8000 L8510');
    await deleteJump(1);
    await deleteJump(2);

    await pressButton('Undo');

    expect(listJumpRows()).toHaveLength(2);
  });
});

describe('a fault', () => {
  async function renderWithLostLink() {
    const app = await renderLiveSession();
    await app.sendEvents('T0 L500');
    await runAction(() => app.services.mat.setInRange(false));
    return app;
  }

  it('shows how long reconnecting continues', async () => {
    await renderWithLostLink();

    await advanceTime(6000);

    expect(screen.getByText(/its jump is saved\. Trying for another 24 s/)).toBeOnTheScreen();
  });

  it('continues the set after a link that was lost for over 30 s is reconnected by hand', async () => {
    const { services, sendEvents } = await renderWithLostLink();
    await advanceTime(31_000);
    services.mat.setInRange(true);

    await pressButton('Reconnect');
    await sendEvents('T60000 L60510');

    expect(listJumpRows()).toHaveLength(2);
  });

  it('invents no jump when the mat’s clock restarts mid-flight', async () => {
    const { sendEvents } = await renderLiveSession();

    await sendEvents('T50000 L50500 T58000 L400 T8000 L8510');

    expect(listJumpRows()).toHaveLength(2);
  });

  it('reports an unclear signal when the mat’s clock restarts', async () => {
    const { sendEvents } = await renderLiveSession();

    await sendEvents('T58000 L400');

    expect(screen.getByText('Unclear signal from the mat')).toBeOnTheScreen();
  });

  it('marks a jump as not saved when storage is full', async () => {
    const { services, sendEvents } = await renderLiveSession();
    services.storage.failWrites();

    await sendEvents('T0 L500');

    expect(screen.getByText('Not saved')).toBeOnTheScreen();
  });

  it('saves a jump again once storage has room', async () => {
    const { services, sendEvents } = await renderLiveSession();
    services.storage.failWrites();
    await sendEvents('T0 L500');

    services.storage.allowWrites();
    await pressButton('Save again');

    expect(screen.getByTestId('live-value')).toHaveTextContent('30.7 cm');
  });
});

it('says so when another phone deletes the roster', async () => {
  const squad = buildSquad();
  const { server, sendEvents } = await renderLiveSession(squad);
  const deletedAt = new Date().toISOString();
  const deletedRoster = { ...squad.rosters[0], deletedAt, updatedAt: deletedAt };

  server.pushChanges(TEST_ACCOUNT.email, toChanges({ rosters: [deletedRoster] }));
  await sendEvents('T0 L500');
  await advanceTime(10_000);

  expect(screen.getByText('This session is closed')).toBeOnTheScreen();
});

describe('leaving', () => {
  it('dismisses a capture notice when the session ends', async () => {
    const { sendEvents } = await renderLiveSession();
    await sendEvents('T0 L50');

    await pressButton('End or leave session');
    await pressButton('End session');

    expect(screen.queryByText('Invalid contact')).toBeNull();
  });

  it('asks first on Android’s back button', async () => {
    const pressBackButton = spyOnBackButton();
    await renderLiveSession();

    await pressBackButton();

    expect(screen.getByText('End this session?')).toBeOnTheScreen();
  });

  it('records nothing while the session is left open', async () => {
    const { sendEvents } = await renderLiveSession();
    await pressButton('End or leave session');
    await pressButton('Leave it open');

    await sendEvents('T0 L500');
    await pressButton(/^Resume/);

    expect(screen.getByLabelText('0 of 3 jumps')).toBeOnTheScreen();
  });

  it('lets the screen sleep again', async () => {
    const { services } = await renderLiveSession();
    expect(services.keepAwake.getLockCount()).toBe(1);

    await pressButton('End or leave session');
    await pressButton('Leave it open');

    expect(services.keepAwake.getLockCount()).toBe(0);
  });

  it('returns to Home from a session without jumps', async () => {
    await renderLiveSession();

    await pressButton('End or leave session');
    await pressButton('End session');

    expect(screen.getByRole('button', { name: 'Start session' })).toBeOnTheScreen();
  });

  it('opens Session Detail once after a double tap on End session', async () => {
    const { sendEvents } = await renderLiveSession();
    await sendEvents('T0 L500');
    await pressButton('End or leave session');

    await doubleTapButton('End session');
    expect(screen.getByRole('button', { name: 'Export session' })).toBeOnTheScreen();
    await pressButton('Back');

    expect(screen.getByRole('button', { name: 'Start session' })).toBeOnTheScreen();
  });
});
