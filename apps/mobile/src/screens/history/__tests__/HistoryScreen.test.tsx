import type { SessionInput } from '@dev/builders/historyBuilder';
import { buildCustomProtocol } from '@dev/builders/recordBuilders';
import { pressButton, pressControl } from '@dev/testing/interactions';
import { listButtonLabels } from '@dev/testing/listButtonLabels';
import { pullRemoteRecords, TOMBSTONE } from '@dev/testing/remoteRecords';
import { screen } from '@testing-library/react-native';

import { SQUAT_JUMP } from '@/domain/protocols/defaultProtocols';

import {
  buildEarlierSessions,
  buildFridaySession,
  elena,
  maya,
  renderHistory,
  sam,
  volleyball,
} from './renderHistory';

const SESSIONS: SessionInput[] = [
  { startedAt: '2025-12-31T23:30', sets: [{ athlete: sam, jumps: [40], protocol: SQUAT_JUMP }] },
  buildFridaySession([
    { athlete: maya, jumps: [30, 31] },
    { athlete: elena, jumps: [32] },
  ]),
];
const VOLLEYBALL_ROW = 'Varsity Volleyball, Friday, Mar 13, 2 athletes, 3 jumps';
const SPRINT_ROW = 'Sprint Group, Wed, Dec 31, 2025, 1 athlete, 1 jump';

function listSessionRows() {
  return listButtonLabels(/\d jumps?$/);
}

async function selectFilter(chipName: RegExp, optionName: RegExp) {
  await pressButton(chipName);
  await pressControl('radio', optionName);
}

describe('the session list', () => {
  it('shows each session with its totals, newest first', async () => {
    await renderHistory(SESSIONS);

    expect(listSessionRows()).toEqual([VOLLEYBALL_ROW, SPRINT_ROW]);
  });

  it('groups sessions by local month', async () => {
    await renderHistory(SESSIONS);

    expect(screen.getByRole('heading', { name: 'March' })).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'December 2025' })).toBeOnTheScreen();
  });

  it('counts sessions beyond the first page', async () => {
    await renderHistory(buildEarlierSessions(20, [{ athlete: maya, jumps: [30] }]));

    expect(screen.getByText('20 sessions since February')).toBeOnTheScreen();
  });

  it('omits a session without jumps', async () => {
    await renderHistory([buildFridaySession([{ athlete: maya, jumps: [30], state: 'discarded' }])]);

    expect(screen.getByText('No sessions yet')).toBeOnTheScreen();
  });
});

describe('filters', () => {
  it('filters by roster', async () => {
    await renderHistory(SESSIONS);

    await selectFilter(/^Roster:/, /Varsity Volleyball/);

    expect(listSessionRows()).toEqual([VOLLEYBALL_ROW]);
  });

  it('filters by protocol', async () => {
    await renderHistory(SESSIONS);

    await selectFilter(/^Protocol:/, /Squat jump/);

    expect(listSessionRows()).toEqual([SPRINT_ROW]);
  });

  it('offers a custom protocol that exists only as a snapshot', async () => {
    await renderHistory([
      buildFridaySession([{ athlete: maya, jumps: [30], protocol: buildCustomProtocol() }]),
    ]);

    await pressButton(/^Protocol:/);

    expect(screen.getByRole('radio', { name: /Approach jump ×3/ })).toBeOnTheScreen();
  });

  it('clears both filters from the state without matches', async () => {
    await renderHistory(SESSIONS);
    await selectFilter(/^Roster:/, /Varsity Volleyball/);
    await selectFilter(/^Protocol:/, /Squat jump/);

    await pressButton('Show all sessions');

    expect(listSessionRows()).toHaveLength(2);
  });

  it('stops filtering by a roster that another phone deletes', async () => {
    const app = await renderHistory(SESSIONS);
    await selectFilter(/^Roster:/, /Varsity Volleyball/);

    await pullRemoteRecords(app, { rosters: [{ ...volleyball, ...TOMBSTONE }] });

    expect(listSessionRows()).toEqual([SPRINT_ROW]);
  });
});

describe('the first sync', () => {
  it('says that sessions are downloading', async () => {
    await renderHistory([], { configure: ({ server }) => server.setDelayMs(5000) });

    expect(screen.getByText('Getting your sessions')).toBeOnTheScreen();
  });

  it('warns that sessions may be missing while the server is unreachable', async () => {
    await renderHistory([], { configure: ({ server }) => server.setFailure('unreachable') });

    expect(screen.getByText('This phone hasn’t synced yet')).toBeOnTheScreen();
  });
});
