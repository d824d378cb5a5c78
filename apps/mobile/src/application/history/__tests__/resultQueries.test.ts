import { buildJump } from '@dev/builders/recordBuilders';

import { createDeferredQuery } from '@/data/local/deferredQuery';
import type { LocalDatabase } from '@/data/local/localDatabase';
import { runInSlices } from '@/data/local/runInSlices';
import { summarizeResults, type AthleteResult } from '@/domain/history/athleteResult';
import { COUNTERMOVEMENT, SQUAT_JUMP } from '@/domain/protocols/defaultProtocols';

import {
  getAthleteResult,
  listSessionResults,
  loadAthleteResults,
  loadEarlierResults,
  loadRosterTrend,
} from '../resultQueries';
import { buildDailySessions, elena, maya, roster, seedHistory } from './seedHistory';

function listBestHeights(results: readonly AthleteResult[]) {
  return results.map(result => summarizeResults([result], 'height')?.best);
}

function buildResultKey(sessionId: string) {
  return { sessionId, athleteId: maya.id, protocolId: COUNTERMOVEMENT.id };
}

describe('listSessionResults', () => {
  it('omits an athlete whose only set is discarded', () => {
    const { database, sessions } = seedHistory([
      {
        startedAt: '2026-03-02T15:00',
        sets: [
          { athlete: maya, jumps: [50], state: 'discarded' },
          { athlete: elena, jumps: [30] },
        ],
      },
    ]);

    expect(listBestHeights(listSessionResults(database, sessions[0]!.id))).toEqual([30]);
  });

  it('orders jumps by index, not by arrival', () => {
    const { database, sessions } = seedHistory([
      {
        startedAt: '2026-03-02T15:00',
        sets: [{ athlete: maya, jumps: [{ index: 3 }, { index: 1 }] }],
      },
    ]);

    const [result] = listSessionResults(database, sessions[0]!.id);

    expect(result?.sets[0]?.jumps.map(jump => jump.index)).toEqual([1, 3]);
  });
});

describe('getAthleteResult', () => {
  it('reads one athlete under one protocol', () => {
    const { database, sessions } = seedHistory([
      {
        startedAt: '2026-03-02T15:00',
        sets: [
          { athlete: elena, jumps: [50] },
          { athlete: maya, jumps: [40], protocol: SQUAT_JUMP },
          { athlete: maya, jumps: [30] },
        ],
      },
    ]);

    const result = getAthleteResult(database, buildResultKey(sessions[0]!.id));

    expect(listBestHeights([result!])).toEqual([30]);
  });
});

describe('loadAthleteResults', () => {
  it('orders results by the start of the session, not by arrival', async () => {
    const { database } = seedHistory(buildDailySessions([30, 31, 32]).reverse());

    const results = await runInSlices(loadAthleteResults(database, maya.id));

    expect(listBestHeights(results)).toEqual([30, 31, 32]);
  });

  it('omits a deleted session', async () => {
    const { database, sessions } = seedHistory(buildDailySessions([30, 31, 32]));
    database.sessions.delete(sessions[1]!.id);

    const results = await runInSlices(loadAthleteResults(database, maya.id));

    expect(listBestHeights(results)).toEqual([30, 32]);
  });
});

describe('loadEarlierResults', () => {
  afterEach(() => jest.useRealTimers());

  it('omits the session itself and later sessions', async () => {
    const { database, sessions } = seedHistory(buildDailySessions([30, 31, 32, 33]));

    const results = await runInSlices(
      loadEarlierResults(database, buildResultKey(sessions[2]!.id)),
    );

    expect(listBestHeights(results)).toEqual([30, 31]);
  });

  it('omits other protocols', async () => {
    const { database, sessions } = seedHistory([
      {
        startedAt: '2026-02-01T15:00',
        sets: [{ athlete: maya, jumps: [50], protocol: SQUAT_JUMP }],
      },
      ...buildDailySessions([30, 31]),
    ]);

    const results = await runInSlices(
      loadEarlierResults(database, buildResultKey(sessions[2]!.id)),
    );

    expect(listBestHeights(results)).toEqual([30]);
  });

  it('does not run again when a set of the session gains a jump', async () => {
    jest.useFakeTimers();
    const { database, sessions, sets } = seedHistory(buildDailySessions([30, 31]));
    const query = jest.fn((source: LocalDatabase) =>
      loadEarlierResults(source, buildResultKey(sessions[1]!.id)),
    );
    createDeferredQuery(database, query).subscribe(jest.fn());
    await jest.runAllTimersAsync();

    database.jumps.create(buildJump({ setId: sets[1]!.id, index: 2 }));
    await jest.runAllTimersAsync();

    expect(query).toHaveBeenCalledTimes(1);
  });
});

describe('loadRosterTrend', () => {
  it('follows the last eight sessions that have a jump', async () => {
    const { database, jumps } = seedHistory(
      buildDailySessions([30, 31, 32, 33, 34, 35, 36, 37, 38, 39]),
    );
    database.jumps.delete(jumps[9]!.id);

    const trend = await runInSlices(loadRosterTrend(database, roster.id));

    expect(trend?.teamMeans).toEqual([31, 32, 33, 34, 35, 36, 37, 38]);
  });
});
