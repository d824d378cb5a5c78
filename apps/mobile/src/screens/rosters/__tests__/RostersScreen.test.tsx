import { toChanges } from '@dev/builders/seedRecords';
import { spyOnBackButton } from '@dev/testing/backButton';
import {
  advanceTime,
  doubleTapButton,
  pressButton,
  typeText,
  waitForUpdates,
} from '@dev/testing/interactions';
import { renderApp, TEST_ACCOUNT, type RenderedApp } from '@dev/testing/renderApp';
import { screen } from '@testing-library/react-native';

import { listRosters } from '@/application/rosters/rosterQueries';

import { RECORDS, renderWithOpenSession } from './renderRosters';

function listStoredNames(app: RenderedApp) {
  return listRosters(app.readDatabase()).map(roster => roster.name);
}

async function renderRosterAction(action: string) {
  const app = await renderApp({ records: RECORDS });
  await pressButton('More actions for Varsity Volleyball');
  await pressButton(action);
  return app;
}

describe('the list', () => {
  it('totals the rosters and athletes', async () => {
    await renderApp({ records: RECORDS });

    expect(screen.getByText('2 rosters · 3 athletes')).toBeOnTheScreen();
  });

  it('says when a roster was last tested', async () => {
    await renderApp({ records: RECORDS });

    expect(screen.getByText('3 athletes · tested Friday')).toBeOnTheScreen();
  });

  it('shows the latest team result in the chosen units', async () => {
    await renderApp({ records: RECORDS, settings: { units: 'in' } });

    expect(screen.getByText('12.1 in')).toBeOnTheScreen();
  });

  it('prompts for the first roster of a new account', async () => {
    await renderApp();

    expect(screen.getByText('Create your first roster')).toBeOnTheScreen();
  });
});

describe('the first sync', () => {
  function renderSlowFirstSync() {
    return renderApp({
      configure({ server }) {
        server.pushChanges(TEST_ACCOUNT.email, toChanges(RECORDS));
        server.setDelayMs(3000);
      },
    });
  }

  it('shows progress instead of the empty state', async () => {
    await renderSlowFirstSync();

    expect(screen.getByText('Getting your rosters')).toBeOnTheScreen();
    expect(screen.queryByText('Create your first roster')).toBeNull();
  });

  it('shows the rosters when they arrive', async () => {
    await renderSlowFirstSync();

    await advanceTime(3000);
    await waitForUpdates();

    expect(screen.getByText('Varsity Volleyball')).toBeOnTheScreen();
  });

  it('explains the empty list while offline', async () => {
    await renderApp({ configure: ({ services }) => services.connectivity.setOnline(false) });

    expect(screen.getByText('This phone hasn’t synced yet')).toBeOnTheScreen();
  });
});

describe('creating a roster', () => {
  async function renderNewRoster(name: string) {
    const app = await renderApp();
    await pressButton('New roster');
    await typeText('Roster name', name);
    return app;
  }

  it('opens the new roster', async () => {
    await renderNewRoster('Winter Combine');

    await pressButton('Create roster');

    expect(screen.getByRole('heading', { name: 'Winter Combine' })).toBeOnTheScreen();
  });

  it('saves once on a double tap', async () => {
    const app = await renderNewRoster('Winter Combine');

    await doubleTapButton('Create roster');

    expect(listStoredNames(app)).toEqual(['Winter Combine']);
  });

  it('requires a name', async () => {
    await renderNewRoster('  ');

    await pressButton('Create roster');

    expect(screen.getByText('Give the roster a name.')).toBeOnTheScreen();
  });

  it('keeps the typed name when storage is full', async () => {
    const app = await renderNewRoster('Winter Combine');
    app.services.storage.failWrites();

    await pressButton('Create roster');

    expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Roster name')).toHaveDisplayValue('Winter Combine');
  });

  it('asks before discarding a typed name', async () => {
    const pressBackButton = spyOnBackButton();
    await renderNewRoster('Winter Combine');

    await pressBackButton();

    expect(
      screen.getByText('Discard your changes?', { includeHiddenElements: true }),
    ).toBeOnTheScreen();
  });
});

describe('renaming a roster', () => {
  it('replaces the name, also on a double tap', async () => {
    const app = await renderRosterAction('Rename roster');
    await typeText('Roster name', 'Varsity 2026');

    await doubleTapButton('Save');

    expect(listStoredNames(app)).toEqual(['Sprint Group', 'Varsity 2026']);
  });
});

describe('deleting a roster', () => {
  it('says how many athletes and jumps go with it', async () => {
    await renderRosterAction('Delete roster');

    expect(screen.getByText(/also deletes its 3 athletes and 3 jumps/)).toBeOnTheScreen();
  });

  it('is disabled until the word is typed', async () => {
    await renderRosterAction('Delete roster');

    await typeText('Type “DELETE” to confirm', 'DELET');

    expect(screen.getByRole('button', { name: 'Delete roster' })).toBeDisabled();
  });

  it('accepts the word in any case', async () => {
    const app = await renderRosterAction('Delete roster');
    await typeText('Type “DELETE” to confirm', 'Delete ');

    await pressButton('Delete roster');

    expect(listStoredNames(app)).toEqual(['Sprint Group']);
  });

  it('keeps the roster when storage is full', async () => {
    const app = await renderRosterAction('Delete roster');
    await typeText('Type “DELETE” to confirm', 'DELETE');
    app.services.storage.failWrites();

    await pressButton('Delete roster');

    app.services.storage.allowWrites();
    expect(listStoredNames(app)).toEqual(['Sprint Group', 'Varsity Volleyball']);
  });

  it('is refused while the roster is in the open session', async () => {
    await renderWithOpenSession();

    await pressButton('More actions for Varsity Volleyball');
    await pressButton('Delete roster');

    expect(screen.getByText('Varsity Volleyball is in the open session')).toBeOnTheScreen();
  });
});
