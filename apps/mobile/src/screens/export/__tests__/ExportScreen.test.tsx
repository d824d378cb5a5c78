import { buildHistory } from '@dev/builders/historyBuilder';
import { buildAthlete, buildRoster } from '@dev/builders/recordBuilders';
import type { PhoneState } from '@dev/fakes/phoneState';
import { doubleTapButton, pickDate, pressButton, pressControl } from '@dev/testing/interactions';
import { pullRemoteRecords, TOMBSTONE } from '@dev/testing/remoteRecords';
import { renderApp } from '@dev/testing/renderApp';
import { screen } from '@testing-library/react-native';

const roster = buildRoster();
const maya = buildAthlete({ rosterId: roster.id });
const elena = buildAthlete({ rosterId: roster.id, firstName: 'Elena', lastName: 'Petrov' });
const untestedAthlete = buildAthlete({ rosterId: roster.id, firstName: 'Hana', lastName: 'Ito' });
const history = buildHistory([
  {
    startedAt: '2026-01-05T15:00',
    sets: [
      { athlete: maya, jumps: [30, 31] },
      { athlete: elena, jumps: [25] },
    ],
  },
  { startedAt: '2026-03-02T15:00', sets: [{ athlete: maya, jumps: [35] }] },
]);

async function renderAthleteExport(phoneState?: PhoneState) {
  const records = { rosters: [roster], athletes: [maya, elena, untestedAthlete], ...history };
  const app = await renderApp({ records, ...phoneState });
  await pressButton(/^Varsity Volleyball/);
  await pressButton(/^Maya/);
  await pressButton('Export');
  return app;
}

async function openAthleteExport(phoneState?: PhoneState) {
  return (await renderAthleteExport(phoneState)).services.csvSharing;
}

describe('the preview', () => {
  it('counts the rows of the athlete', async () => {
    await openAthleteExport();

    expect(screen.getByLabelText('Jumps: 3')).toBeOnTheScreen();
  });

  it('switches to the roster of the athlete', async () => {
    await openAthleteExport();

    await pressControl('radio', 'Roster');

    expect(screen.getByLabelText('Jumps: 4')).toBeOnTheScreen();
  });

  it('asks for a choice while no session is chosen', async () => {
    await openAthleteExport();

    await pressControl('radio', 'Session');

    expect(screen.getByText('Nothing chosen yet')).toBeOnTheScreen();
  });

  it('applies the period to a chosen session', async () => {
    await openAthleteExport();
    await pressControl('radio', 'Session');
    await pressButton('Choose a session');
    await pressButton(/Jan 5/);

    await pressControl('radio', '7 days');

    expect(screen.getByText(/no jumps on these dates/)).toBeOnTheScreen();
  });

  it('names the file after a chosen session', async () => {
    await openAthleteExport();
    await pressControl('radio', 'Session');
    await pressButton('Choose a session');

    await pressButton(/Jan 5/);

    expect(screen.getByText('varsity-volleyball-2026-01-05.csv')).toBeOnTheScreen();
  });

  it('includes the last day of a custom range', async () => {
    await openAthleteExport();
    await pressControl('radio', 'Custom dates');
    await pressButton(/^To: /);

    await pickDate('2026-01-05');

    expect(screen.getByLabelText('Jumps: 2')).toBeOnTheScreen();
  });

  it('has nothing to share in a period without jumps', async () => {
    await openAthleteExport();

    await pressControl('radio', '7 days');

    expect(screen.getByText(/no jumps on these dates/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Share CSV' })).toBeDisabled();
  });

  it('says that a chosen athlete has no jumps', async () => {
    await openAthleteExport();
    await pressButton(/Maya Okafor/);

    await pressButton(/Hana/);

    expect(
      screen.getByText('This athlete has no jumps yet. Choose another, or run a session first.'),
    ).toBeOnTheScreen();
  });
});

describe('sharing', () => {
  it('omits a jump that another phone deleted after the screen opened', async () => {
    const app = await renderAthleteExport();
    await pullRemoteRecords(app, { jumps: [{ ...history.jumps[0]!, ...TOMBSTONE }] });

    await pressButton('Share CSV');

    expect(app.services.csvSharing.sharedFiles[0]?.text.match(/^Maya/gm)).toHaveLength(2);
  });

  it('shares one named file after a double tap', async () => {
    const { sharedFiles } = await openAthleteExport();

    await doubleTapButton('Share CSV');

    expect(sharedFiles).toMatchObject([{ fileName: 'maya-okafor-2026-01-05-to-2026-03-02.csv' }]);
  });

  it('writes only the rows of the period', async () => {
    const { sharedFiles } = await openAthleteExport();
    await pressControl('radio', '30 days');

    await pressButton('Share CSV');

    expect(sharedFiles[0]?.text.match(/,2026-..-..,/g)).toEqual([',2026-03-02,']);
  });

  it('writes centimeters for an account in inches', async () => {
    const { sharedFiles } = await openAthleteExport({ settings: { units: 'in' } });

    await pressButton('Share CSV');

    expect(sharedFiles[0]?.text).toContain(',1,35.0,');
  });

  it('explains a failed write and shares no partial file', async () => {
    const csvSharing = await openAthleteExport();
    csvSharing.setWriteFailure(true);

    await pressButton('Share CSV');

    expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t write the file/);
    expect(csvSharing.sharedFiles).toEqual([]);
  });

  it('succeeds on a second attempt after a failed write', async () => {
    const csvSharing = await openAthleteExport();
    csvSharing.setWriteFailure(true);
    await pressButton('Share CSV');
    csvSharing.setWriteFailure(false);

    await pressButton('Share CSV');

    expect(screen.queryByRole('alert')).toBeNull();
    expect(csvSharing.sharedFiles).toHaveLength(1);
  });

  it('explains a share sheet that does not open', async () => {
    const csvSharing = await openAthleteExport();
    jest.spyOn(csvSharing, 'createFile').mockReturnValue({
      appendText: () => undefined,
      openShareSheet: () => Promise.reject(new Error('Sharing is unavailable')),
    });

    await pressButton('Share CSV');

    expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t share the file/);
  });
});
