import type { SessionInput } from '@dev/builders/historyBuilder';
import { spyOnBackButton } from '@dev/testing/backButton';
import { pressButton, pressControl } from '@dev/testing/interactions';
import { listButtonLabels } from '@dev/testing/listButtonLabels';
import { pullRemoteRecords, TOMBSTONE } from '@dev/testing/remoteRecords';
import { screen } from '@testing-library/react-native';

import { DEPTH_JUMP, HURDLE_HOP, SQUAT_JUMP } from '@/domain/protocols/defaultProtocols';
import {
  buildEarlierSessions,
  buildFridaySession,
  maya,
  renderHistory,
} from '@/screens/history/__tests__/renderHistory';

const FRIDAY_SESSION = buildFridaySession([
  { athlete: maya, jumps: [{ airMs: 552 }, { airMs: 584 }] },
]);
const SESSIONS: SessionInput[] = [
  { startedAt: '2026-03-02T15:00', sets: [{ athlete: maya, jumps: [{ airMs: 572 }] }] },
  {
    startedAt: '2026-03-09T15:00',
    sets: [{ athlete: maya, jumps: [{ groundMs: 200 }], protocol: DEPTH_JUMP }],
  },
  FRIDAY_SESSION,
];

async function renderAthleteDetail(sessionInputs: SessionInput[]) {
  const app = await renderHistory(sessionInputs);
  await pressControl('tab', 'Rosters');
  await pressButton(/^Varsity Volleyball/);
  await pressButton(/^Maya Okafor/);
  return app;
}

describe('the athlete', () => {
  it('shows bib, age, mass and roster', async () => {
    await renderAthleteDetail([]);

    expect(screen.getByText('#14 · 17 years · 66 kg · Varsity Volleyball')).toBeOnTheScreen();
  });

  it('shows the notes', async () => {
    await renderAthleteDetail(SESSIONS);

    expect(screen.getByText('Left ankle taped')).toBeOnTheScreen();
  });

  it('has an empty state before the first jump', async () => {
    await renderAthleteDetail([]);

    expect(screen.getByText('No jumps yet')).toBeOnTheScreen();
  });

  it('says so when another phone deletes the athlete', async () => {
    const app = await renderAthleteDetail(SESSIONS);

    await pullRemoteRecords(app, { athletes: [{ ...maya, ...TOMBSTONE }] });

    expect(screen.getByText('This athlete was deleted')).toBeOnTheScreen();
  });
});

describe('best and recent values', () => {
  it('leads with the primary metric of the latest protocol', async () => {
    await renderAthleteDetail(SESSIONS);

    expect(screen.getByLabelText('Best height · Countermovement: 41.8 cm')).toBeOnTheScreen();
    expect(screen.getByText('Recent 41.8 cm · Friday')).toBeOnTheScreen();
  });

  it('names the protocol of each other metric', async () => {
    await renderAthleteDetail(SESSIONS);

    expect(screen.getByLabelText('Best RSI: 1.53, Depth 30 cm, Recent 1.53')).toBeOnTheScreen();
    expect(screen.getByLabelText('In air: 584 ms, CMJ, Recent 584')).toBeOnTheScreen();
    expect(screen.getByLabelText('On ground: 200 ms, Depth 30 cm, Recent 200')).toBeOnTheScreen();
  });

  it('names the protocol of a recent value that is not from that of the best', async () => {
    const todaySession: SessionInput = {
      startedAt: '2026-03-16T09:00',
      sets: [
        { athlete: maya, jumps: [35], protocol: SQUAT_JUMP },
        { athlete: maya, jumps: [{ groundMs: 250 }], protocol: HURDLE_HOP },
      ],
    };

    await renderAthleteDetail([...SESSIONS, todaySession]);

    expect(screen.getByText('Recent 35.0 cm · Squat jump · today')).toBeOnTheScreen();
    expect(
      screen.getByLabelText('On ground: 200 ms, Depth 30 cm, Recent 250, (Hurdle hop)'),
    ).toBeOnTheScreen();
  });

  it('updates after the best jump is deleted', async () => {
    const pressBackButton = spyOnBackButton();
    await renderAthleteDetail(SESSIONS);
    await pressButton(/^Fri, Mar 13/);
    await pressButton('Delete jump 2');
    await pressButton('Delete');
    await pressBackButton();

    await pressButton('Back');

    expect(screen.getByLabelText('Best height · Countermovement: 40.1 cm')).toBeOnTheScreen();
  });
});

describe('the baseline', () => {
  it.each([
    [5, 'Above usual'],
    [4, '1 more session to compare'],
  ])('after %i earlier sessions says "%s"', async (sessionCount, expectedText) => {
    const earlierSessions = buildEarlierSessions(sessionCount, [{ athlete: maya, jumps: [35] }]);

    await renderAthleteDetail([...earlierSessions, FRIDAY_SESSION]);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('sessions', () => {
  it('lists the newest first and marks personal bests', async () => {
    await renderAthleteDetail(SESSIONS);

    expect(listButtonLabels(/, Mar \d/)).toEqual([
      'Fri, Mar 13, Countermovement ×3, 41.8 cm, Personal best',
      'Mon, Mar 9, Depth jump 30 cm ×3, 1.53',
      'Mon, Mar 2, Countermovement ×3, 40.1 cm',
    ]);
  });

  it('opens a session on the athlete’s sets', async () => {
    await renderAthleteDetail(SESSIONS);

    await pressButton(/^Mon, Mar 2/);

    expect(screen.getByLabelText('Jump 1, Height 40.1 cm, In air 572 ms')).toBeOnTheScreen();
  });
});
