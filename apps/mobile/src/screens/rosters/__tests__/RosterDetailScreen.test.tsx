import { doubleTapButton, pressButton, typeText } from '@dev/testing/interactions';
import { listButtonLabels } from '@dev/testing/listButtonLabels';
import { pullRemoteRecords, TOMBSTONE } from '@dev/testing/remoteRecords';
import { renderApp } from '@dev/testing/renderApp';
import { screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import {
  listStoredAthletes,
  renderRosterDetail,
  renderWithOpenSession,
  varsity,
} from './renderRosters';

function listRowLabels() {
  return listButtonLabels(/^(Maya|Sofía|Hana)/);
}

describe('the athlete list', () => {
  it('shows each athlete with the latest result, by last name', async () => {
    await renderRosterDetail();

    expect(listRowLabels()).toEqual([
      'Sofía Álvarez, bib 4, 30.7 cm',
      'Hana Ito',
      'Maya Okafor, bib 14, 30.7 cm',
    ]);
  });

  it('filters by the search text', async () => {
    await renderRosterDetail();

    await typeText('Search name or bib', 'alvarez');

    expect(listRowLabels()).toEqual(['Sofía Álvarez, bib 4, 30.7 cm']);
  });

  it('hides the header during a search, so that the matches fit above the keyboard', async () => {
    await renderRosterDetail();

    await typeText('Search name or bib', 'alvarez');

    expect(screen.queryByRole('button', { name: 'Paste names' })).toBeNull();
  });

  it('scrolls to the search field when a search starts', async () => {
    await renderRosterDetail();
    const scrollSpy = jest.spyOn(ScrollView.prototype, 'scrollTo').mockClear();

    await typeText('Search name or bib', 'alvarez');

    expect(scrollSpy).toHaveBeenCalledWith(expect.objectContaining({ y: 0 }));
  });

  it('says when nobody matches', async () => {
    await renderRosterDetail();

    await typeText('Search name or bib', 'zamora');

    expect(screen.getByText('No matches')).toBeOnTheScreen();
  });

  it('shows everyone again when the search is cleared', async () => {
    await renderRosterDetail();
    await typeText('Search name or bib', 'zamora');

    await pressButton('Clear search');

    expect(listRowLabels()).toHaveLength(3);
  });
});

describe('deleting an athlete from the list', () => {
  async function pressDeleteMaya() {
    await pressButton('Edit athletes');
    await pressButton('Delete Maya Okafor');
  }

  it('says how many jumps go with the athlete', async () => {
    await renderRosterDetail();

    await pressDeleteMaya();

    expect(screen.getByText(/also deletes their 2 jumps/)).toBeOnTheScreen();
  });

  it('deletes that athlete only, also on a double tap', async () => {
    const app = await renderRosterDetail();
    await pressDeleteMaya();
    await typeText('Type “DELETE” to confirm', 'DELETE');

    await doubleTapButton('Delete athlete');

    expect(listStoredAthletes(app).map(athlete => athlete.firstName)).toEqual(['Sofía', 'Hana']);
  });

  it('is refused while the athlete is in the open session', async () => {
    await renderWithOpenSession();
    await pressButton(/^Varsity Volleyball/);

    await pressDeleteMaya();

    expect(screen.getByText('Maya Okafor is in the open session')).toBeOnTheScreen();
  });
});

describe('the roster', () => {
  it('opens Export', async () => {
    await renderRosterDetail();

    await pressButton('Export');

    expect(screen.getByText(/^varsity-volleyball.*\.csv$/)).toBeOnTheScreen();
  });

  it('returns to the list once it is deleted, also on a double tap', async () => {
    await renderRosterDetail();
    await pressButton('More actions');
    await pressButton('Delete roster');
    await typeText('Type “DELETE” to confirm', 'DELETE');

    await doubleTapButton('Delete roster');

    expect(screen.getByText('1 roster · 0 athletes')).toBeOnTheScreen();
  });

  it('says so when another phone deletes it', async () => {
    const app = await renderRosterDetail();

    await pullRemoteRecords(app, { rosters: [{ ...varsity, ...TOMBSTONE }] });

    expect(screen.getByText('This roster was deleted')).toBeOnTheScreen();
  });

  it('offers the way back to Rosters after another phone deletes it', async () => {
    const app = await renderRosterDetail();
    await pullRemoteRecords(app, { rosters: [{ ...varsity, ...TOMBSTONE }] });

    await pressButton('Go back');

    expect(screen.getByText('1 roster · 0 athletes')).toBeOnTheScreen();
  });
});

describe('a roster created from Session Setup', () => {
  async function renderNewRosterFromSetup() {
    await renderApp();
    await pressButton('Start session');
    await pressButton('New roster');
    await typeText('Roster name', 'Winter Combine');
    await pressButton('Create roster');
  }

  it('does not offer to continue without athletes', async () => {
    await renderNewRosterFromSetup();

    expect(screen.getByText('No athletes yet')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Continue to session' })).toBeNull();
  });

  it('continues to Session Setup once it has an athlete', async () => {
    await renderNewRosterFromSetup();
    await pressButton('Add athlete');
    await typeText('First name', 'Pelé');
    await pressButton('Save athlete');

    await pressButton('Continue to session');

    expect(screen.getByRole('button', { name: 'Start with 1 athlete' })).toBeEnabled();
  });
});
