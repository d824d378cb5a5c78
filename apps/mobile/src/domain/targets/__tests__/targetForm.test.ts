import type { Metric } from '@/domain/metrics/metric';
import type { LengthUnit } from '@/domain/metrics/units';

import { createTargetFormSchema } from '../targetForm';

function parseTarget(metric: Metric, value: string, units: LengthUnit = 'cm') {
  const schema = createTargetFormSchema(units, {
    notPositive: 'not positive',
    formatOutOfRange: (_, { min, max }) => `${min} to ${max}`,
  });
  return schema.safeParse({ athleteId: null, metric, comparator: 'gte', value });
}

it.each(['38.5', '38,5', ' 38.5 '])('reads "%s" as 38.5 cm', text => {
  expect(parseTarget('height', text).data?.value).toBe(38.5);
});

it('stores a height typed in inches as centimetres', () => {
  expect(parseTarget('height', '15', 'in').data?.value).toBeCloseTo(38.1);
});

it('does not convert an RSI when the units are inches', () => {
  expect(parseTarget('rsi', '1.5', 'in').data?.value).toBe(1.5);
});

it.each(['', '0', '-3', 'high'])('rejects "%s"', text => {
  expect(parseTarget('height', text).error?.issues[0]?.message).toBe('not positive');
});

it.each(['1,200', '1.200'])('reads "%s" as 1200 ms', text => {
  expect(parseTarget('ground', text).data?.value).toBe(1200);
});

it('reads "1,200" as an RSI of 1.2', () => {
  expect(parseTarget('rsi', '1,200').data?.value).toBe(1.2);
});

it('rejects a ground time typed in seconds', () => {
  expect(parseTarget('ground', '0.25').error?.issues[0]?.message).toBe('80 to 3000');
});

it('states the height limit in the display unit', () => {
  expect(parseTarget('height', '90', 'in').error?.issues[0]?.message).toBe('0.1 to 69.5');
});
