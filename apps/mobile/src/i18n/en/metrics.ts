export const metrics = {
  fullName: {
    height: 'Jump height',
    rsi: 'Reactive strength index',
    air: 'Time in air',
    ground: 'Time on ground',
  },
  name: { height: 'Height', rsi: 'RSI', air: 'In air', ground: 'On ground' },
  best: {
    height: 'Best height',
    rsi: 'Best RSI',
    air: 'Best time in air',
    ground: 'Best ground time',
  },
  unit: { cm: 'cm', in: 'in', ms: 'ms', seconds: 's', percent: '%', kg: 'kg' },
  missingValue: '–',
  personalBest: 'Personal best',
  personalBestShort: 'PB',
} as const;
