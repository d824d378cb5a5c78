import { formatLocalDate } from '@/domain/periods/localDate';

import { buildTimeAxis, computeValueDomain } from '../chartAxes';

function describeTimeAxis(start: string, end: string, labelScale = 1) {
  const range = { startMs: Date.parse(start), endMs: Date.parse(end) };
  const { ticksMs, precision } = buildTimeAxis(range, labelScale);
  return { dates: ticksMs.map(formatLocalDate), precision };
}

describe('computeValueDomain', () => {
  it('adds a tenth of the range at each end', () => {
    expect(computeValueDomain('height', [20, 40])).toEqual([18, 42]);
  });

  it('centers a single value', () => {
    expect(computeValueDomain('air', [500])).toEqual([495, 505]);
  });

  it('never starts below zero', () => {
    expect(computeValueDomain('height', [2, 52])).toEqual([0, 57]);
  });
});

describe('buildTimeAxis', () => {
  it('has one tick for one session', () => {
    expect(describeTimeAxis('2026-03-02T15:00', '2026-03-02T15:00').dates).toEqual(['2026-03-02']);
  });

  it('shows the hour for two sessions on one day', () => {
    expect(describeTimeAxis('2026-03-02T09:00', '2026-03-02T15:00').precision).toBe('hour');
  });

  it('repeats no day in a short range', () => {
    expect(describeTimeAxis('2026-03-02T09:00', '2026-03-03T15:00').dates).toEqual([
      '2026-03-02',
      '2026-03-03',
    ]);
  });

  it('spaces ticks by whole days across a daylight-saving change', () => {
    expect(describeTimeAxis('2026-03-01T23:30', '2026-03-22T23:30').dates).toEqual([
      '2026-03-01',
      '2026-03-08',
      '2026-03-15',
      '2026-03-22',
    ]);
  });

  it('has fewer ticks for larger labels', () => {
    expect(describeTimeAxis('2026-03-01T15:00', '2026-03-21T15:00', 1.5).dates).toEqual([
      '2026-03-01',
      '2026-03-11',
      '2026-03-21',
    ]);
  });

  it('shows months for a range of years', () => {
    expect(describeTimeAxis('2024-03-02T15:00', '2026-03-02T15:00')).toEqual({
      dates: ['2024-03-02', '2025-03-02', '2026-03-02'],
      precision: 'month',
    });
  });
});
