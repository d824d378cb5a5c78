import { buildHistory, type SessionInput } from '@dev/builders/historyBuilder';
import { buildAthlete, buildRoster } from '@dev/builders/recordBuilders';
import type { JumpInput } from '@dev/builders/resultBuilders';
import type { PhoneState } from '@dev/fakes/phoneState';
import { pickDate, pressButton, pressControl } from '@dev/testing/interactions';
import { renderApp } from '@dev/testing/renderApp';
import { screen } from '@testing-library/react-native';

import { COUNTERMOVEMENT, DEPTH_JUMP } from '@/domain/protocols/defaultProtocols';

const roster = buildRoster();
const athlete = buildAthlete({ rosterId: roster.id });

function buildSessionInput(
  date: string,
  jumps: JumpInput[],
  protocol = COUNTERMOVEMENT,
): SessionInput {
  return { startedAt: `${date}T15:00`, sets: [{ athlete, jumps, protocol }] };
}

// The clock of screen tests is at March 16, 2026.
const heightSessions = [
  buildSessionInput('2026-01-15', [28, 30]),
  buildSessionInput('2026-03-06', [31, 35]),
];
const depthSessions = [
  buildSessionInput('2026-03-09', [{ groundMs: 250 }], DEPTH_JUMP),
  buildSessionInput('2026-03-12', [{ groundMs: 200 }], DEPTH_JUMP),
];

async function openCharts(sessions: SessionInput[], phoneState?: PhoneState) {
  await renderApp({
    records: { rosters: [roster], athletes: [athlete], ...buildHistory(sessions) },
    ...phoneState,
  });
  await pressButton(/^Varsity Volleyball/);
  await pressButton(/^Maya/);
  await pressButton('Charts');
}

function getChart() {
  return screen.getByRole('img', { name: /chart/ });
}

describe('filters', () => {
  it('opens on the latest protocol and its primary metric', async () => {
    await openCharts([...heightSessions, ...depthSessions]);

    expect(getChart()).toHaveAccessibleName(
      'Reactive strength index chart, 2 sessions: from 1.23 on Mar 9 to 1.53 on Mar 12',
    );
  });

  it('plots another protocol', async () => {
    await openCharts([...heightSessions, ...depthSessions]);
    await pressButton(/^Protocol: /);

    await pressControl('radio', /Countermovement/);

    expect(getChart()).toHaveAccessibleName(
      'Jump height chart, 2 sessions: from 30.0 cm on Jan 15 to 35.0 cm on Mar 6',
    );
  });

  it('joins all protocols on request', async () => {
    await openCharts([...heightSessions, ...depthSessions]);
    await pressButton(/^Protocol: /);

    await pressControl('radio', /All protocols/);

    expect(getChart()).toHaveAccessibleName(/4 sessions/);
  });

  it('plots the session mean', async () => {
    await openCharts(heightSessions);
    await pressButton('Session best');

    await pressControl('radio', /Session mean/);

    expect(getChart()).toHaveAccessibleName(/from 29.0 cm on Jan 15 to 33.0 cm on Mar 6/);
  });

  it('includes the last day of a custom range', async () => {
    await openCharts(heightSessions);
    await pressControl('radio', 'Custom dates');
    await pressButton(/^To: /);

    await pickDate('2026-01-15');

    expect(getChart()).toHaveAccessibleName('Jump height chart, 1 session: 30.0 cm on Jan 15');
  });
});

describe('figures', () => {
  it('names the personal best', async () => {
    await openCharts(heightSessions);

    expect(screen.getByText('Personal best 35.0 cm · Mar 6')).toBeOnTheScreen();
  });

  it('shows the change in the units of the account', async () => {
    await openCharts(heightSessions, { settings: { units: 'in' } });

    expect(screen.getByText('+2.0 in')).toBeOnTheScreen();
  });

  it('takes the shortest ground time as the best', async () => {
    await openCharts(depthSessions);

    await pressControl('radio', 'On ground');

    expect(screen.getByLabelText('Best: 200 ms')).toBeOnTheScreen();
  });

  it('opens the sets of a session from the list of values', async () => {
    await openCharts(heightSessions);
    await pressButton('Show as a list');

    await pressButton(/Thu, Jan 15/);

    expect(screen.getByLabelText('Mean: 29.0 cm')).toBeOnTheScreen();
  });
});

describe('empty states', () => {
  it('says when the period has no jumps', async () => {
    await openCharts(heightSessions);

    await pressControl('radio', '7 days');

    expect(screen.getByText('No jumps in this period')).toBeOnTheScreen();
  });

  it('offers all dates when the results are older than the period', async () => {
    await openCharts([buildSessionInput('2025-06-02', [30])]);

    await pressButton('Show all dates');

    expect(getChart()).toHaveAccessibleName(/30.0 cm on Jun 2, 2025/);
  });

  it('explains a metric that the protocol does not measure', async () => {
    await openCharts(heightSessions);

    await pressControl('radio', 'RSI');

    expect(screen.getByText('Not measured in this test')).toBeOnTheScreen();
  });
});
