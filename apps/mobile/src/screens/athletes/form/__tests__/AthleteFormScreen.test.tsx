import {
  doubleTapButton,
  pickDate,
  pressButton,
  pressControl,
  typeText,
} from '@dev/testing/interactions';
import { pullRemoteRecords, TOMBSTONE } from '@dev/testing/remoteRecords';
import { screen } from '@testing-library/react-native';

import {
  listAddedAthletes,
  maya,
  renderRosterDetail,
} from '@/screens/rosters/__tests__/renderRosters';

async function renderNewAthlete(firstName: string) {
  const app = await renderRosterDetail();
  await pressButton('Add athlete');
  await typeText('First name', firstName);
  return app;
}

async function renderEditMaya() {
  const app = await renderRosterDetail();
  await pressButton('Edit athletes');
  await pressButton('Edit Maya Okafor');
  return app;
}

describe('a new athlete', () => {
  it('saves every field', async () => {
    const app = await renderNewAthlete('Sam');
    await typeText('Last name', 'Reed');
    await typeText('Bib number', '02');
    await typeText('Body mass (kg)', '72,5');
    await pressButton(/^Date of birth/);
    await pickDate('2008-11-02');
    await pressControl('radio', 'Male');
    await typeText('Notes', 'Left knee');

    await pressButton('Save athlete');

    expect(listAddedAthletes(app)).toMatchObject([
      {
        firstName: 'Sam',
        lastName: 'Reed',
        bib: '02',
        massKg: 72.5,
        birthDate: '2008-11-02',
        sex: 'M',
        notes: 'Left knee',
      },
    ]);
  });

  it('saves once on a double tap', async () => {
    const app = await renderNewAthlete('Sam');

    await doubleTapButton('Save athlete');

    expect(listAddedAthletes(app)).toHaveLength(1);
  });

  it('appears on the roster after saving', async () => {
    await renderNewAthlete('Sam');

    await pressButton('Save athlete');

    expect(screen.getByRole('button', { name: 'Sam' })).toBeOnTheScreen();
  });

  it('requires a name', async () => {
    await renderNewAthlete('');

    await pressButton('Save athlete');

    expect(screen.getByText('Enter a first or last name.')).toBeOnTheScreen();
  });

  it('states the range of the body mass', async () => {
    await renderNewAthlete('Sam');
    await typeText('Body mass (kg)', '725');

    await pressButton('Save athlete');

    expect(screen.getByText('Enter 20 to 250 kg.')).toBeOnTheScreen();
  });

  it('rejects a birth date in the future', async () => {
    await renderNewAthlete('Sam');
    await pressButton(/^Date of birth/);
    await pickDate('2026-03-17');

    await pressButton('Save athlete');

    expect(screen.getByText('A date of birth can’t be in the future.')).toBeOnTheScreen();
  });

  it('keeps the form when storage is full', async () => {
    const app = await renderNewAthlete('Sam');
    app.services.storage.failWrites();

    await pressButton('Save athlete');

    expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
    expect(screen.getByLabelText('First name')).toHaveDisplayValue('Sam');
  });

  it('asks before discarding edits', async () => {
    await renderNewAthlete('Sam');

    await pressButton('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('an existing athlete', () => {
  it('changes only the edited field', async () => {
    const app = await renderEditMaya();
    await typeText('Bib number', '15');

    await pressButton('Save athlete');

    expect(app.readDatabase().athletes.get(maya.id)).toMatchObject({
      lastName: 'Okafor',
      bib: '15',
      birthDate: '2009-05-17',
    });
  });

  it('returns by one screen after a double tap on Save athlete', async () => {
    await renderEditMaya();
    await typeText('Bib number', '15');

    await doubleTapButton('Save athlete');

    expect(screen.getByRole('button', { name: 'Edit Maya Okafor' })).toBeOnTheScreen();
  });

  it('shows the birth date without a time zone shift', async () => {
    await renderEditMaya();

    expect(screen.getByText('May 17, 2009')).toBeOnTheScreen();
  });

  it('clears the birth date', async () => {
    const app = await renderEditMaya();

    await pressButton('Clear date of birth');
    await pressButton('Save athlete');

    expect(app.readDatabase().athletes.get(maya.id)?.birthDate).toBeNull();
  });

  it('returns past Athlete Detail to the roster after deleting, also with unsaved edits', async () => {
    await renderRosterDetail();
    await pressButton(/^Maya Okafor/);
    await pressButton('Edit athlete');
    await typeText('Bib number', '15');
    await pressButton('Delete Maya Okafor');
    await typeText('Type “DELETE” to confirm', 'DELETE');

    await doubleTapButton('Delete athlete');

    expect(screen.getByRole('heading', { name: 'Varsity Volleyball' })).toBeOnTheScreen();
    expect(screen.getByText('2 athletes · tested Friday')).toBeOnTheScreen();
  });

  it('says so when another phone deletes the athlete', async () => {
    const app = await renderEditMaya();

    await pullRemoteRecords(app, { athletes: [{ ...maya, ...TOMBSTONE }] });

    expect(screen.getByText('This athlete was deleted')).toBeOnTheScreen();
  });
});
