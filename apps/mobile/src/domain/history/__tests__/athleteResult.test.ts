import { buildSession } from '@dev/builders/recordBuilders';
import { buildRecordedSet, buildResult } from '@dev/builders/resultBuilders';

import { COUNTERMOVEMENT, SQUAT_JUMP } from '@/domain/protocols/defaultProtocols';

import { buildResults, listEarlierResults, summarizeResults } from '../athleteResult';

const athleteId = 'maya';

describe('buildResults', () => {
  it('pools the jumps of an athlete’s sets under one protocol', () => {
    const sets = [
      buildRecordedSet([30, 32, 34], { athleteId }),
      buildRecordedSet([40], { athleteId }),
    ];

    const results = buildResults(buildSession(), sets);

    expect(results.map(result => summarizeResults([result], 'height'))).toEqual([
      { best: 40, mean: 34, jumpCount: 4 },
    ]);
  });

  it('groups by athlete and protocol', () => {
    const sets = [
      buildRecordedSet([30], { athleteId }),
      buildRecordedSet([30], { athleteId, protocolSnapshot: SQUAT_JUMP }),
      buildRecordedSet([30], { athleteId: 'elena' }),
    ];

    const results = buildResults(buildSession(), sets);

    expect(results.map(result => [result.athleteId, result.protocol.name])).toEqual([
      ['maya', 'Countermovement ×3'],
      ['maya', 'Squat jump ×3'],
      ['elena', 'Countermovement ×3'],
    ]);
  });

  it('takes the snapshot of the latest set, comparing timestamps as numbers', () => {
    const protocolSnapshot = { ...COUNTERMOVEMENT, name: 'Renamed' };
    const sets = [
      buildRecordedSet([30], { athleteId, startedAt: '2026-03-02T15:00:00.5Z', protocolSnapshot }),
      buildRecordedSet([30], { athleteId, startedAt: '2026-03-02T15:00:00Z' }),
    ];

    expect(buildResults(buildSession(), sets)[0]?.protocol.name).toBe('Renamed');
  });
});

describe('listEarlierResults', () => {
  it('keeps only earlier sessions of the same athlete and protocol', () => {
    const earlierResult = buildResult([30], { athleteId, startedAtMs: 1 });
    const result = buildResult([30], { athleteId, startedAtMs: 2 });
    const results = [
      earlierResult,
      buildResult([30], { athleteId, startedAtMs: 1, protocol: SQUAT_JUMP }),
      buildResult([30], { athleteId: 'elena', startedAtMs: 1 }),
      result,
      buildResult([30], { athleteId, startedAtMs: 3 }),
    ];

    expect(listEarlierResults(results, result)).toEqual([earlierResult]);
  });
});
