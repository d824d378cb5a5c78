import { measureFlight } from '../measureFlight';

it.each([
  [150, '2.8'],
  [400, '19.6'],
  [450, '24.8'],
  [488, '29.2'],
  [500, '30.7'],
  [510, '31.9'],
  [520, '33.2'],
  [700, '60.1'],
  [800, '78.5'],
  [1110, '151.1'],
])('measures a %d ms flight as %s cm', (airMs, expected) => {
  expect(measureFlight({ airMs, groundMs: null }).heightCm.toFixed(1)).toBe(expected);
});

it.each([
  [500, 200, '1.53'],
  [480, 200, '1.41'],
  [460, 210, '1.24'],
  [488, 212, '1.38'],
  [450, 200, '1.24'],
  [450, 180, '1.38'],
])('measures a %d ms flight after a %d ms contact as RSI %s', (airMs, groundMs, expected) => {
  expect(measureFlight({ airMs, groundMs }).rsi?.toFixed(2)).toBe(expected);
});

it('gives no RSI without a ground time', () => {
  expect(measureFlight({ airMs: 500, groundMs: null }).rsi).toBeNull();
});
