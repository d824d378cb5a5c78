import { COUNTERMOVEMENT, DEFAULT_PROTOCOLS } from '../defaultProtocols';
import { isPrimaryMetricUnavailable, stepFieldNumber } from '../protocolFieldRules';
import { toProtocolFormValues } from '../protocolFormValues';

describe('stepFieldNumber', () => {
  const rule = { min: 5, max: 60, step: 5, isInteger: true };

  it.each([
    ['15', 1, '20'],
    ['15', -1, '10'],
    ['17', 1, '20'],
    ['17,5', -1, '15'],
    ['60', 1, '60'],
    ['5', -1, '5'],
    ['999', -1, '60'],
    ['', 1, '5'],
  ] as const)('steps "%s" by %d to %s', (text, direction, expected) => {
    expect(stepFieldNumber(text, direction, rule)).toBe(expected);
  });
});

describe('isPrimaryMetricUnavailable', () => {
  it.each(DEFAULT_PROTOCOLS)('is false for $name', protocol => {
    expect(isPrimaryMetricUnavailable(toProtocolFormValues(protocol, 'cm'))).toBe(false);
  });

  it('is true for RSI with a rest between standard jumps', () => {
    const values = toProtocolFormValues({ ...COUNTERMOVEMENT, metrics: ['rsi', 'height'] }, 'cm');

    expect(isPrimaryMetricUnavailable(values)).toBe(true);
  });
});
