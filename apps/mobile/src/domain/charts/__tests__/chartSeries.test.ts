import { buildResult } from '@dev/builders/resultBuilders';

import type { AthleteResult } from '@/domain/history/athleteResult';
import {
  COUNTERMOVEMENT,
  DEPTH_JUMP,
  REPEATED_JUMPS,
  SQUAT_JUMP,
} from '@/domain/protocols/defaultProtocols';

import {
  buildChartSeries,
  computeChange,
  findNearestPoint,
  listTestedProtocols,
  type ChartFilter,
} from '../chartSeries';

/** One session per element, at 100 ms, 200 ms and so on. */
function buildResults(...heightsCmBySession: number[][]) {
  return heightsCmBySession.map((heightsCm, index) =>
    buildResult(heightsCm, { startedAtMs: (index + 1) * 100 }),
  );
}

function buildSeries(results: AthleteResult[], overrides: Partial<ChartFilter> = {}) {
  return buildChartSeries(
    results,
    { metric: 'height', protocol: COUNTERMOVEMENT, aggregate: 'best', range: null, ...overrides },
    'cm',
  );
}

function listValues(results: AthleteResult[], overrides?: Partial<ChartFilter>) {
  return buildSeries(results, overrides)?.points.map(point => point.value);
}

describe('points', () => {
  const mixedResults = [...buildResults([30]), buildResult([25], { protocol: SQUAT_JUMP })];

  it('plots the best of each session', () => {
    expect(listValues(buildResults([30, 34], [31, 33]))).toEqual([34, 33]);
  });

  it('plots the mean of each session', () => {
    expect(listValues(buildResults([30, 34], [31, 35]), { aggregate: 'mean' })).toEqual([32, 33]);
  });

  it('omits other protocols', () => {
    expect(listValues(mixedResults)).toEqual([30]);
  });

  it('joins every protocol when none is selected', () => {
    expect(listValues(mixedResults, { protocol: null })).toEqual([30, 25]);
  });

  it('omits an excluded first jump', () => {
    const results = [buildResult([40, 30], { protocol: REPEATED_JUMPS })];

    expect(listValues(results, { protocol: REPEATED_JUMPS })).toEqual([30]);
  });

  it('summarizes only the jumps in the range', () => {
    const series = buildSeries(buildResults([50], [30, 32], [37]), {
      range: { startMs: 200, endMs: 300 },
    });

    expect(series?.summary).toEqual({ best: 37, mean: 33, jumpCount: 3 });
  });

  it('returns null when no session is in the range', () => {
    expect(buildSeries(buildResults([30]), { range: { startMs: 101, endMs: 200 } })).toBeNull();
  });
});

describe('allTimeBest', () => {
  it('is the first session that reached the displayed best', () => {
    const series = buildSeries(buildResults([30], [35.01], [35.04]));

    expect(series?.allTimeBest).toMatchObject({ timeMs: 200, isPersonalBest: true });
  });

  it('can be outside the range', () => {
    const series = buildSeries(buildResults([30], [40], [35]), {
      range: { startMs: 300, endMs: 300 },
    });

    expect(series?.allTimeBest?.value).toBe(40);
  });

  it('is not a personal best when it had no earlier session to beat', () => {
    expect(buildSeries(buildResults([40], [35]))?.allTimeBest?.isPersonalBest).toBe(false);
  });

  it('is not a personal best on a metric other than the primary one', () => {
    const results = [500, 520].map(airMs => buildResult([{ airMs }]));

    expect(buildSeries(results, { metric: 'air' })?.allTimeBest?.isPersonalBest).toBe(false);
  });

  it('is absent with one session', () => {
    expect(buildSeries(buildResults([40]))?.allTimeBest).toBeNull();
  });

  it('is the shortest ground time', () => {
    const results = [220, 180, 200].map(groundMs =>
      buildResult([{ groundMs }], { protocol: DEPTH_JUMP }),
    );

    expect(
      buildSeries(results, { metric: 'ground', protocol: DEPTH_JUMP })?.allTimeBest?.value,
    ).toBe(180);
  });
});

it('computes the change between displayed values', () => {
  expect(computeChange(buildSeries(buildResults([30.04], [31.06]))!, 'cm')).toBeCloseTo(1.1);
});

it('finds the point nearest in time', () => {
  expect(findNearestPoint(buildSeries(buildResults([30], [31], [32]))!, 249).value).toBe(31);
});

it('lists a renamed protocol once, under its latest name', () => {
  const results = [
    buildResult([30]),
    buildResult([30], { protocol: { ...COUNTERMOVEMENT, name: 'Renamed' } }),
  ];

  expect(listTestedProtocols(results).map(protocol => protocol.name)).toEqual(['Renamed']);
});
