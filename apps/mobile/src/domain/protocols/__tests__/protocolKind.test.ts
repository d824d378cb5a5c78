import { buildCustomProtocol } from '@dev/builders/recordBuilders';

import { DEFAULT_PROTOCOLS } from '../defaultProtocols';
import { getProtocolKind } from '../protocolKind';

it('gives each default protocol its own kind', () => {
  expect(DEFAULT_PROTOCOLS.map(getProtocolKind)).toEqual([
    'countermovement',
    'squat',
    'depth',
    'hurdle',
    'repeated',
    'continuous',
    'single',
  ]);
});

it.each([
  ['standing', { jumpCount: 5, restSec: 20 }],
  ['single', { jumpCount: 1 }],
  ['repeated', { jumpCount: 5, restSec: 0 }],
  ['continuous', { mode: 'duration', jumpCount: null, durationSec: 30, restSec: 0 }],
  ['depth', { jumpType: 'depth', boxHeightCm: 45, jumpCount: 1 }],
] as const)('derives the kind %s from the fields of a custom protocol', (expected, fields) => {
  expect(getProtocolKind(buildCustomProtocol(fields))).toBe(expected);
});
