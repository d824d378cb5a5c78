import { buildRecordedSet } from '@dev/builders/resultBuilders';

import { COUNTERMOVEMENT, REPEATED_JUMPS } from '@/domain/protocols/defaultProtocols';

import { listCountedJumps, listCountedValues, listVisibleJumps } from '../countedJumps';

const DELETED_AT = '2026-03-02T16:00:00.000Z';

describe('counted jumps', () => {
  it('omits a deleted jump', () => {
    const set = buildRecordedSet([30, { heightCm: 50, deletedAt: DELETED_AT }, 32]);

    expect(listCountedValues(set, 'height')).toEqual([30, 32]);
  });

  it('omits jump 1 when the protocol excludes it', () => {
    const set = buildRecordedSet([50, 31, 32], { protocolSnapshot: REPEATED_JUMPS });

    expect(listCountedValues(set, 'height')).toEqual([31, 32]);
  });

  it('does not exclude jump 2 after jump 1 is deleted', () => {
    const set = buildRecordedSet([{ deletedAt: DELETED_AT }, 31, 32], {
      protocolSnapshot: REPEATED_JUMPS,
    });

    expect(listCountedValues(set, 'height')).toEqual([31, 32]);
  });

  it('has none in a discarded set', () => {
    expect(listCountedJumps(buildRecordedSet([30], { state: 'discarded' }))).toEqual([]);
  });

  it('has none in a deleted set', () => {
    expect(listCountedJumps(buildRecordedSet([30], { deletedAt: DELETED_AT }))).toEqual([]);
  });

  it('includes the jumps of a running set', () => {
    expect(listCountedValues(buildRecordedSet([30], { state: 'running' }), 'height')).toEqual([30]);
  });
});

describe('contact metrics', () => {
  const jumps = [{ groundMs: null }, { groundMs: 800 }];

  it.each(['ground', 'rsi'] as const)('has no %s when the protocol lists neither', metric => {
    expect(listCountedValues(buildRecordedSet(jumps), metric)).toEqual([]);
  });

  it('has ground times when the protocol lists only RSI', () => {
    const set = buildRecordedSet(jumps, {
      protocolSnapshot: { ...COUNTERMOVEMENT, metrics: ['height', 'rsi'] },
    });

    expect(listCountedValues(set, 'ground')).toEqual([800]);
  });
});

describe('listVisibleJumps', () => {
  it('includes the excluded jump', () => {
    const set = buildRecordedSet([50, 31], { protocolSnapshot: REPEATED_JUMPS });

    expect(listVisibleJumps(set).map(jump => jump.index)).toEqual([1, 2]);
  });
});
