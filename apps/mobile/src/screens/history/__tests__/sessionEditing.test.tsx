import { parseMatEvents } from '@dev/builders/parseMatEvents';
import { spyOnBackButton } from '@dev/testing/backButton';
import {
  doubleTapButton,
  pressButton,
  pressControl,
  runAction,
  typeText,
} from '@dev/testing/interactions';
import { renderApp } from '@dev/testing/renderApp';
import { screen } from '@testing-library/react-native';

import { SQUAT_JUMP } from '@/domain/protocols/defaultProtocols';

import {
  buildFridaySession,
  elena,
  hana,
  maya,
  renderFridaySession,
  volleyball,
} from './renderHistory';

const FRIDAY_SESSION = buildFridaySession([
  { athlete: maya, jumps: [30, 44] },
  { athlete: elena, jumps: [40] },
]);
const SAVE_FAILED_MESSAGE = /^Couldn’t save/;

describe('deleting a jump', () => {
  async function renderDeleteJumpDialog() {
    const app = await renderFridaySession([FRIDAY_SESSION]);
    await pressButton(/Maya Okafor/);
    await pressButton('Delete jump 2');
    return app;
  }

  it('updates the summary of the set', async () => {
    await renderDeleteJumpDialog();

    await pressButton('Delete');

    expect(screen.getByLabelText('Best: 30.0 cm')).toBeOnTheScreen();
  });

  it('updates the ranking', async () => {
    const pressBackButton = spyOnBackButton();
    await renderDeleteJumpDialog();

    await pressButton('Delete');
    await pressBackButton();

    expect(screen.getByLabelText('Rank 2, Maya Okafor, 30.0 cm')).toBeOnTheScreen();
  });

  it('keeps the jump on cancel', async () => {
    await renderDeleteJumpDialog();

    await pressButton('Cancel');

    expect(screen.getByLabelText('Best: 44.0 cm')).toBeOnTheScreen();
  });

  it('deletes one jump on a double tap', async () => {
    const { readDatabase, sets } = await renderDeleteJumpDialog();

    await doubleTapButton('Delete');

    expect(readDatabase().jumps.listBy('setId', sets[0]!.id)).toMatchObject([{ index: 1 }]);
  });

  it('keeps the jump and says why when storage is full', async () => {
    const { services } = await renderDeleteJumpDialog();
    services.storage.failWrites();

    await pressButton('Delete');

    expect(screen.getAllByText(SAVE_FAILED_MESSAGE)[0]).toBeOnTheScreen();
    expect(screen.getByLabelText('Best: 44.0 cm')).toBeOnTheScreen();
  });

  it('shows an empty session after its last jump', async () => {
    await renderFridaySession([buildFridaySession([{ athlete: maya, jumps: [30] }])]);
    await pressButton(/Maya Okafor/);
    await pressButton('Delete jump 1');

    await pressButton('Delete');

    expect(screen.getByText('No jumps in this session')).toBeOnTheScreen();
  });

  it('leads from an empty session back to History', async () => {
    await renderFridaySession([buildFridaySession([{ athlete: maya, jumps: [30] }])]);
    await pressButton(/Maya Okafor/);
    await pressButton('Delete jump 1');
    await pressButton('Delete');

    await pressButton('Go back');

    expect(screen.getByRole('heading', { name: 'No sessions yet' })).toBeOnTheScreen();
  });
});

describe('deleting a session', () => {
  async function renderDeleteSessionDialog() {
    const app = await renderFridaySession([FRIDAY_SESSION]);
    await pressButton('More actions');
    await pressButton('Delete session');
    return app;
  }

  it('says how many jumps it removes', async () => {
    await renderDeleteSessionDialog();

    expect(screen.getByText(/^Its 3 jumps will be removed/)).toBeOnTheScreen();
  });

  it('returns to a history without the session, also on a double tap', async () => {
    await renderDeleteSessionDialog();

    await doubleTapButton('Delete');

    expect(screen.getByText('No sessions yet')).toBeOnTheScreen();
  });

  it('keeps the session and says why when storage is full', async () => {
    const { services } = await renderDeleteSessionDialog();
    services.storage.failWrites();

    await pressButton('Delete');

    expect(screen.getAllByText(SAVE_FAILED_MESSAGE)[0]).toBeOnTheScreen();
    expect(screen.getByLabelText('Athletes: 2')).toBeOnTheScreen();
  });
});

describe('moving a set', () => {
  async function renderMoveSetSheet() {
    const app = await renderFridaySession([FRIDAY_SESSION]);
    await pressButton(/Maya Okafor/);
    await pressButton('Move set to another athlete');
    return app;
  }

  it('does not offer the athlete who has the set', async () => {
    await renderMoveSetSheet();

    expect(screen.queryByRole('button', { name: /Okafor/ })).not.toBeOnTheScreen();
  });

  it('searches the other athletes', async () => {
    await renderMoveSetSheet();

    await typeText('Search name or bib', 'ito');

    expect(screen.getByRole('button', { name: /Hana Ito/ })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Petrov/ })).not.toBeOnTheScreen();
  });

  it('ranks the set under the new athlete', async () => {
    await renderMoveSetSheet();

    await pressButton(/Hana Ito/);

    expect(screen.getByLabelText('Rank 1, Hana Ito, 44.0 cm')).toBeOnTheScreen();
  });

  it('keeps the displayed protocol when another becomes the most used', async () => {
    await renderFridaySession([
      buildFridaySession([
        { athlete: maya, jumps: [44] },
        { athlete: elena, jumps: [40] },
        { athlete: elena, jumps: [30], protocol: SQUAT_JUMP },
        { athlete: hana, jumps: [30], protocol: SQUAT_JUMP },
      ]),
    ]);
    await pressButton(/Maya Okafor/);
    await pressButton('Move set to another athlete');

    await pressButton(/Elena Petrov/);

    expect(screen.getByLabelText('Rank 1, Elena Petrov, 44.0 cm')).toBeOnTheScreen();
  });

  it('returns the set on undo, also after a double tap', async () => {
    await renderMoveSetSheet();
    await doubleTapButton(/Hana Ito/);

    await pressButton('Undo');

    expect(screen.getByLabelText('Rank 1, Maya Okafor, 44.0 cm')).toBeOnTheScreen();
  });

  it('stays open and says why when storage is full', async () => {
    const { services } = await renderMoveSetSheet();
    services.storage.failWrites();

    await pressButton(/Hana Ito/);

    expect(screen.getAllByText(SAVE_FAILED_MESSAGE)[0]).toBeOnTheScreen();
    expect(screen.getByText('2 jumps recorded under Maya Okafor')).toBeOnTheScreen();
  });
});

describe('the open session', () => {
  async function renderOpenSession() {
    const { services } = await renderApp({ records: { rosters: [volleyball], athletes: [maya] } });
    await pressButton('Start session');
    await pressButton(/^Start with/);
    await runAction(() => services.mat.emitEvents(parseMatEvents('T0 L500')));
    await pressButton('End or leave session');
    await pressButton(/^Leave/);
    await pressControl('tab', 'History');
    await pressButton(/In progress$/);
  }

  it('cannot be deleted', async () => {
    await renderOpenSession();

    await pressButton('More actions');
    await pressButton('Delete session');

    expect(screen.getByText('This session is still running')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Delete' })).not.toBeOnTheScreen();
  });

  it('does not offer to move the current set', async () => {
    await renderOpenSession();

    await pressButton(/Maya Okafor/);

    expect(screen.getByLabelText('Best: 30.7 cm')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Move set/ })).not.toBeOnTheScreen();
  });
});
