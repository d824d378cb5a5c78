import { buildResult } from '@dev/builders/resultBuilders';

import { DEPTH_JUMP, SQUAT_JUMP } from '@/domain/protocols/defaultProtocols';

import { buildMetricOverview, buildPrimaryOverview } from '../metricOverview';

describe('buildMetricOverview', () => {
  it('names the protocol of the best and of the recent value', () => {
    const results = [buildResult([42]), buildResult([35, 37], { protocol: SQUAT_JUMP })];

    expect(buildMetricOverview(results, 'height')).toMatchObject({
      best: { value: 42, result: { protocol: { name: 'Countermovement ×3' } } },
      recent: { value: 37, result: { protocol: { name: 'Squat jump ×3' } } },
    });
  });

  it('takes the recent value from the latest session that measured the metric', () => {
    const results = [
      buildResult([{ groundMs: 181 }], { protocol: DEPTH_JUMP }),
      buildResult([{ groundMs: 192 }], { protocol: DEPTH_JUMP }),
      buildResult([{ groundMs: 900 }]),
    ];

    expect(buildMetricOverview(results, 'ground')?.recent.value).toBe(192);
  });

  it('is null for a metric that was never measured', () => {
    expect(buildMetricOverview([buildResult([42])], 'rsi')).toBeNull();
  });
});

describe('buildPrimaryOverview', () => {
  it('takes the recent value from the protocol of the trend', () => {
    const results = [
      buildResult([30], { sessionId: 'monday', protocol: SQUAT_JUMP }),
      buildResult([40], { sessionId: 'monday' }),
    ];

    expect(buildPrimaryOverview(results)).toMatchObject({ recent: { value: 30 }, trend: [30] });
  });
});
