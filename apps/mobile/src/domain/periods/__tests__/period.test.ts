import { changePeriodKind, isInRange, moveRangeBound, resolvePeriod } from '../period';

// Jest runs in America/New_York, whose clocks change on March 8 and November 1, 2026.
function buildRange(start: string, end: string) {
  return { startMs: Date.parse(start), endMs: Date.parse(end) };
}

const nowMs = Date.parse('2026-08-20T15:30-04:00');

describe('resolvePeriod', () => {
  it.each([
    ['7d', '2026-08-14T00:00-04:00'],
    ['30d', '2026-07-22T00:00-04:00'],
    ['90d', '2026-05-23T00:00-04:00'],
    ['1y', '2025-08-21T00:00-04:00'],
  ] as const)('resolves %s to whole days from %s through today', (kind, expectedStart) => {
    expect(resolvePeriod({ kind }, nowMs)).toEqual(
      buildRange(expectedStart, '2026-08-20T23:59:59.999-04:00'),
    );
  });

  it('has no limits for all dates', () => {
    expect(resolvePeriod({ kind: 'all' }, nowMs)).toBeNull();
  });

  it('uses the local day just before midnight, when the UTC date is already the next', () => {
    expect(resolvePeriod({ kind: '7d' }, Date.parse('2026-08-20T23:59:59.999-04:00'))).toEqual(
      buildRange('2026-08-14T00:00-04:00', '2026-08-20T23:59:59.999-04:00'),
    );
  });

  it('advances by one day at local midnight', () => {
    expect(resolvePeriod({ kind: '7d' }, Date.parse('2026-08-21T00:00-04:00'))).toEqual(
      buildRange('2026-08-15T00:00-04:00', '2026-08-21T23:59:59.999-04:00'),
    );
  });

  it('spans seven days when daylight saving starts in the period', () => {
    expect(resolvePeriod({ kind: '7d' }, Date.parse('2026-03-10T00:30-04:00'))).toEqual(
      buildRange('2026-03-04T00:00-05:00', '2026-03-10T23:59:59.999-04:00'),
    );
  });

  it('spans seven days when daylight saving ends in the period', () => {
    expect(resolvePeriod({ kind: '7d' }, Date.parse('2026-11-03T23:30-05:00'))).toEqual(
      buildRange('2026-10-28T00:00-04:00', '2026-11-03T23:59:59.999-05:00'),
    );
  });

  it('expands a custom range to all 25 hours of the day on which daylight saving ends', () => {
    const range = buildRange('2026-11-01T09:00-05:00', '2026-11-01T10:00-05:00');

    expect(resolvePeriod({ kind: 'custom', range }, nowMs)).toEqual(
      buildRange('2026-11-01T00:00-04:00', '2026-11-01T23:59:59.999-05:00'),
    );
  });
});

describe('isInRange', () => {
  it.each([
    [99, false],
    [100, true],
    [200, true],
    [201, false],
  ])('for %d in 100 to 200 is %s', (timeMs, expected) => {
    expect(isInRange(timeMs, { startMs: 100, endMs: 200 })).toBe(expected);
  });
});

describe('changePeriodKind', () => {
  it('starts a custom period with the days of the previous period', () => {
    expect(changePeriodKind({ kind: '7d' }, 'custom', nowMs)).toEqual({
      kind: 'custom',
      range: buildRange('2026-08-14T00:00-04:00', '2026-08-20T23:59:59.999-04:00'),
    });
  });

  it('starts a custom period with the last 90 days after all dates', () => {
    const period = changePeriodKind({ kind: 'all' }, 'custom', nowMs);

    expect(resolvePeriod(period, nowMs)).toEqual(
      buildRange('2026-05-23T00:00-04:00', '2026-08-20T23:59:59.999-04:00'),
    );
  });
});

describe('moveRangeBound', () => {
  const range = { startMs: 100, endMs: 200 };

  it('keeps the other bound', () => {
    expect(moveRangeBound(range, 'startMs', 150)).toEqual({ startMs: 150, endMs: 200 });
  });

  it('moves the end with a start that passes it', () => {
    expect(moveRangeBound(range, 'startMs', 300)).toEqual({ startMs: 300, endMs: 300 });
  });

  it('moves the start with an end that passes it', () => {
    expect(moveRangeBound(range, 'endMs', 50)).toEqual({ startMs: 50, endMs: 50 });
  });
});
