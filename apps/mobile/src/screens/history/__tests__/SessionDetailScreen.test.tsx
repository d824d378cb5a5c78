import { pressButton, pressControl } from '@dev/testing/interactions';
import { listButtonLabels } from '@dev/testing/listButtonLabels';
import { pullRemoteRecords, TOMBSTONE } from '@dev/testing/remoteRecords';
import { screen } from '@testing-library/react-native';

import { DEPTH_JUMP, HURDLE_HOP, REPEATED_JUMPS } from '@/domain/protocols/defaultProtocols';

import {
  buildEarlierSessions,
  buildFridaySession,
  elena,
  hana,
  maya,
  renderFridaySession,
} from './renderHistory';

const FRIDAY_SESSION = buildFridaySession([
  { athlete: maya, jumps: [35, 37] },
  { athlete: elena, jumps: [42] },
  { athlete: hana, jumps: [42] },
  { athlete: maya, jumps: [{ airMs: 500, groundMs: 200 }], protocol: DEPTH_JUMP },
]);
const EARLIER_SESSIONS = buildEarlierSessions(5, [
  { athlete: maya, jumps: [40] },
  { athlete: elena, jumps: [40] },
]);

describe('the ranking', () => {
  it('shows the roster and the times', async () => {
    await renderFridaySession([FRIDAY_SESSION]);

    expect(screen.getByText('Varsity Volleyball · 3:30 to 3:34 PM')).toBeOnTheScreen();
  });

  it('shows the totals of the most used protocol', async () => {
    await renderFridaySession([...EARLIER_SESSIONS, FRIDAY_SESSION]);

    expect(screen.getByLabelText('Athletes: 3')).toBeOnTheScreen();
    expect(screen.getByLabelText('Team mean: 39.0 cm')).toBeOnTheScreen();
    expect(screen.getByLabelText('New bests: 1')).toBeOnTheScreen();
  });

  it('lists athletes by rank, with ties and personal bests', async () => {
    await renderFridaySession([...EARLIER_SESSIONS, FRIDAY_SESSION]);

    expect(listButtonLabels(/^Rank \d/)).toEqual([
      'Rank 1, Elena Petrov, 42.0 cm, Personal best',
      'Rank 1, Hana Ito, 42.0 cm',
      'Rank 3, Maya Okafor, 37.0 cm',
    ]);
  });

  it('ranks another protocol on its own primary metric', async () => {
    await renderFridaySession([FRIDAY_SESSION]);

    await pressButton('Protocol: Countermovement ×3');
    await pressControl('radio', /Depth jump/);

    expect(listButtonLabels(/^Rank \d/)).toEqual(['Rank 1, Maya Okafor, 1.53']);
  });

  it('shows heights in inches', async () => {
    await renderFridaySession([FRIDAY_SESSION], { settings: { units: 'in' } });

    expect(screen.getByLabelText('Rank 3, Maya Okafor, 14.6 in')).toBeOnTheScreen();
  });

  it('lists an athlete whose jumps lack the primary metric, without a rank', async () => {
    await renderFridaySession([
      buildFridaySession([{ athlete: maya, jumps: [25], protocol: HURDLE_HOP }]),
    ]);

    expect(screen.getByRole('button', { name: 'Maya Okafor, No result' })).toBeOnTheScreen();
  });

  it('says so when another phone deletes the session', async () => {
    const app = await renderFridaySession([FRIDAY_SESSION]);

    await pullRemoteRecords(app, { sessions: [{ ...app.sessions[0]!, ...TOMBSTONE }] });

    expect(screen.getByText('This session was deleted')).toBeOnTheScreen();
  });
});

describe('the baseline view', () => {
  // FlashList positions recycled rows by layout, so an end-to-end test covers their order.
  it.each([
    'Maya Okafor, Below usual, −10.0%, Mean 36.0 · usual 40.0 cm',
    'Elena Petrov, Above usual, +5.0%, Mean 42.0 · usual 40.0 cm',
    'Hana Ito, 5 more sessions needed',
  ])('has the row "%s"', async name => {
    await renderFridaySession([...EARLIER_SESSIONS, FRIDAY_SESSION]);

    await pressControl('radio', 'Compared with usual');

    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });
});

describe('an athlete’s sets', () => {
  it('shows all four metrics of a jump under any protocol of the session', async () => {
    await renderFridaySession([FRIDAY_SESSION]);

    await pressButton(/Maya Okafor/);

    expect(
      screen.getByLabelText('Jump 1, Height 30.7 cm, RSI 1.53, In air 500 ms, On ground 200 ms'),
    ).toBeOnTheScreen();
  });

  it('marks an excluded jump', async () => {
    await renderFridaySession([
      buildFridaySession([{ athlete: maya, jumps: [38], protocol: REPEATED_JUMPS }]),
    ]);

    await pressButton(/Maya Okafor/);

    expect(screen.getByLabelText(/^Jump 1, .*, Excluded$/)).toBeOnTheScreen();
  });

  it('shows the improvement of a personal best', async () => {
    await renderFridaySession([...EARLIER_SESSIONS, FRIDAY_SESSION]);

    await pressButton(/Elena Petrov/);

    expect(screen.getByText('Personal best +2.0')).toBeOnTheScreen();
  });
});
