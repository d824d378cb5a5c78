import { DEFAULT_PROTOCOLS } from '../defaultProtocols';

it('keeps the ids that stored sets refer to', () => {
  expect(DEFAULT_PROTOCOLS.map(({ name, id }) => [name, id])).toEqual([
    ['Countermovement ×3', 'a1000000-0000-4000-8000-000000000001'],
    ['Squat jump ×3', 'a1000000-0000-4000-8000-000000000002'],
    ['Depth jump 30 cm ×3', 'a1000000-0000-4000-8000-000000000003'],
    ['Hurdle hop ×5', 'a1000000-0000-4000-8000-000000000004'],
    ['Repeated jumps ×10', 'a1000000-0000-4000-8000-000000000005'],
    ['Continuous 15 s', 'a1000000-0000-4000-8000-000000000006'],
    ['Single max jump', 'a1000000-0000-4000-8000-000000000007'],
  ]);
});

it.each([
  ['boxHeightCm', [null, null, 30, null, null, null, null]],
  ['hurdleHeightCm', [null, null, null, 30, null, null, null]],
  ['jumpCount', [3, 3, 3, 5, 10, null, 1]],
  ['durationSec', [null, null, null, null, null, 15, null]],
  ['restSec', [10, 10, 15, 0, 0, 0, 10]],
  ['excludeFirst', [false, false, false, false, true, true, false]],
  ['bestN', [null, null, null, null, 5, null, null]],
  ['showDropOff', [true, true, true, true, true, true, false]],
] as const)('sets %s to %j', (field, expectedValues) => {
  expect(DEFAULT_PROTOCOLS.map(protocol => protocol[field])).toEqual(expectedValues);
});

it('lists the primary metric first', () => {
  expect(DEFAULT_PROTOCOLS.map(protocol => protocol.metrics)).toEqual([
    ['height', 'air'],
    ['height', 'air'],
    ['rsi', 'height', 'ground', 'air'],
    ['rsi', 'ground', 'height', 'air'],
    ['rsi', 'height', 'ground', 'air'],
    ['rsi', 'height', 'ground', 'air'],
    ['height', 'air'],
  ]);
});
