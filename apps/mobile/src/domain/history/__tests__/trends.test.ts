import { buildResult } from '@dev/builders/resultBuilders';

import { HURDLE_HOP, SQUAT_JUMP } from '@/domain/protocols/defaultProtocols';

import {
  buildRosterTrend,
  findLatestProtocol,
  listRecentBests,
  listSessionPoints,
} from '../trends';

describe('listSessionPoints', () => {
  it('pools the results of one session into one point', () => {
    const session = { sessionId: 'monday', startedAtMs: 1000 };
    const results = [
      buildResult([30, 32], session),
      buildResult([40], { ...session, protocol: SQUAT_JUMP }),
    ];

    expect(listSessionPoints(results, 'height')).toEqual([
      { sessionId: 'monday', startedAtMs: 1000, best: 40, mean: 34, jumpCount: 3 },
    ]);
  });

  it('has no point for a session without the metric', () => {
    expect(listSessionPoints([buildResult([30])], 'rsi')).toEqual([]);
  });
});

describe('listRecentBests', () => {
  it('keeps the last eight sessions', () => {
    const results = [31, 32, 33, 34, 35, 36, 37, 38, 39].map(heightCm => buildResult([heightCm]));

    expect(listRecentBests(results, 'height')).toEqual([32, 33, 34, 35, 36, 37, 38, 39]);
  });
});

describe('findLatestProtocol', () => {
  it('takes the protocol that most athletes did in the latest session', () => {
    const results = [
      buildResult([30], { sessionId: 'monday' }),
      buildResult([30], { sessionId: 'monday' }),
      buildResult([30], { sessionId: 'friday' }),
      buildResult([30], { sessionId: 'friday', protocol: SQUAT_JUMP }),
      buildResult([30], { sessionId: 'friday', protocol: SQUAT_JUMP }),
    ];

    expect(findLatestProtocol(results)?.name).toBe('Squat jump ×3');
  });

  it('skips a result without a value of its primary metric', () => {
    const results = [
      buildResult([30]),
      buildResult([{ groundMs: null }], { protocol: HURDLE_HOP }),
    ];

    expect(findLatestProtocol(results)?.name).toBe('Countermovement ×3');
  });
});

describe('buildRosterTrend', () => {
  const results = [
    buildResult([30, 32], { sessionId: 'monday', athleteId: 'maya' }),
    buildResult([40], { sessionId: 'monday', athleteId: 'elena' }),
    buildResult([20], { sessionId: 'tuesday', athleteId: 'maya', protocol: SQUAT_JUMP }),
    buildResult([35, 37], { sessionId: 'friday', athleteId: 'maya' }),
  ];

  it('gives the mean of all jumps in each session of the latest protocol', () => {
    expect(buildRosterTrend(results)?.teamMeans).toEqual([34, 36]);
  });

  it('gives each athlete’s session bests under that protocol', () => {
    expect(Object.fromEntries(buildRosterTrend(results)!.bestsByAthleteId)).toEqual({
      maya: [32, 37],
      elena: [40],
    });
  });

  it('is null without results', () => {
    expect(buildRosterTrend([])).toBeNull();
  });
});
