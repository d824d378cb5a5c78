const kinds = {
  countermovement: {
    shortName: 'Countermovement',
    readyTitle: 'Ready on the mat',
    instruction: 'Hands on hips. Dip quickly, then jump straight up as high as you can.',
    purpose:
      'Explosive leg power, with the help of a quick dip. It is easy to repeat, which makes it the usual weekly check on form and tiredness.',
    technique:
      'Legs stay straight in the air. Tucked knees add time in air and inflate the height.',
  },
  squat: {
    shortName: 'Squat jump',
    readyTitle: 'Ready in a half squat',
    instruction: 'Hands on hips. Hold a half squat for two seconds, then jump without dipping.',
    purpose:
      'Leg drive from a dead stop. Set beside the countermovement jump, it shows how much an athlete gains from the dip.',
    technique: 'The hips only move up. Delete a jump that starts with a small dip, and repeat it.',
  },
  depth: {
    shortName: 'Depth 30 cm',
    readyTitle: 'Ready on the box',
    instruction: 'Drop onto the mat, then jump as high and as fast as you can.',
    purpose:
      'Reactive strength: how well an athlete turns a hard landing into height. More height in less time on the ground gives a higher RSI.',
    technique:
      'Put the box beside the mat, not on it. The athlete steps off without jumping up, and lands on the mat both times.',
  },
  hurdle: {
    shortName: 'Hurdle hop',
    readyTitle: 'Ready at the hurdle',
    instruction: 'Hop over the hurdle and back on both feet, landing on the mat every time.',
    purpose:
      'Quick, springy contacts with an obstacle to clear. It shows whether an athlete stays fast off the ground from hop to hop.',
    technique:
      'Use a light hurdle that tips over, and stand it across the mat with its feet on the floor. A knee tuck inflates the height, so watch the time on ground too.',
  },
  repeated: {
    shortName: 'Repeated jumps',
    readyTitle: 'Ready to rebound',
    instruction: 'Hands on hips. Bounce as high as you can, and get off the mat fast each time.',
    purpose:
      'Spring in the ankles and calves over a run of rebounds. It measures reactive strength without a box.',
    technique:
      'Knees stay almost straight and heels stay off the mat. The first jump starts from standing, so it has no RSI.',
  },
  continuous: {
    shortName: 'Continuous',
    readyTitle: 'Ready for the clock',
    instruction: 'Jump high and fast until time is up. The clock starts at your first takeoff.',
    purpose:
      'How well an athlete holds their power as they tire, from the first jumps to the last.',
    technique:
      'Ask for full effort from the start. An athlete who paces the set hides the drop-off.',
  },
  single: {
    shortName: 'Max jump',
    readyTitle: 'Ready for one big jump',
    instruction: 'Swing your arms and jump as high as you can. Land where you took off.',
    purpose:
      'The highest jump an athlete has today. One jump each keeps a long line moving at a combine or a tryout.',
    technique:
      'No run-up or step in. The athlete lands on the balls of the feet with straight legs.',
  },
  standing: {
    shortName: 'Standing jumps',
    readyTitle: 'Ready to jump',
    instruction: 'Jump as high as you can. Land on the mat and reset before the next jump.',
    purpose:
      'Leg power in separate, full-effort jumps. The rest between them keeps tiredness out of the result.',
    technique:
      'Keep the arms and the depth of the dip the same in every test, so that results compare.',
  },
} as const;

export const protocols = {
  kinds,
  quantity: '{{value}} {{unit}}',
  seconds: '{{seconds}} s',
  description: {
    rest: '{{seconds}} s rest',
    noRest: 'no rest',
    bestN: 'best {{count}}',
    dropOff: 'fatigue index',
  },
  illustration: { dip: 'Dip', hold: 'Hold 2 s', max: 'Max' },
  jumpTypes: { standard: 'Standard', depth: 'Depth', hurdle: 'Hurdle' },
  modes: { count: 'Count', duration: 'Duration' },
  fields: {
    name: 'Protocol name',
    jumpType: 'Jump type',
    boxHeight: 'Box height',
    hurdleHeight: 'Hurdle height',
    mode: 'Ends by',
    jumpCount: 'Jumps',
    durationSec: 'Time limit',
    restSec: 'Rest between reps',
    excludeFirst: 'Exclude the first jump',
    hasBestN: 'Average the best jumps',
    bestN: 'Jumps to average',
    showDropOff: 'Fatigue index',
  },
  list: {
    subtitle_zero: '{{defaultCount}} built in · tap + to add your own',
    subtitle_one: '{{defaultCount}} built in · {{count}} of your own',
    subtitle_other: '{{defaultCount}} built in · {{count}} of your own',
    create: 'New protocol',
    custom: 'Your protocols',
    defaults: 'Built in',
  },
  detail: {
    default: 'Built in',
    custom: 'Your protocol',
    start: 'Start with this protocol',
    resume: 'Resume the open session',
    duplicate: 'Duplicate',
    delete: 'Delete protocol',
    measures: 'What it measures',
    primaryMetric: 'Main result',
    metrics: {
      height: 'Worked out from the time in air',
      rsi: 'Height ÷ time on ground',
      air: 'From takeoff to landing',
      ground: 'From landing to takeoff. Shorter is better',
    },
    technique: 'What to watch for',
    settings: 'Settings',
    setLength: 'Ends after',
    noRest: 'None',
    bestN: 'Best {{count}}',
    on: 'On',
    readOnly: 'Built-in protocols can’t be changed. Duplicate this one to make your own version.',
  },
  deletion: {
    title: 'Delete “{{name}}”?',
    message: 'Sets already recorded with it stay in History, charts and exports.',
    done: 'Protocol deleted',
  },
  missing: {
    title: 'This protocol was deleted',
    message: 'Sets recorded with it are still in History.',
  },
  editor: {
    createTitle: 'New protocol',
    editTitle: 'Edit protocol',
    namePlaceholder: 'Such as Pogo ×10',
    copySuffix: ' copy',
    metrics: 'Metrics shown · first is largest',
    advanced: 'Advanced',
    hints: {
      excludeFirst: 'Kept, but left out of results',
      hasBestN: 'Mean of the top few',
      showDropOff: 'Drop-off from best to last 3',
    },
    noGroundTime:
      'A jump from standing has no time on the ground and no RSI. Put Height first to see a result for every jump.',
    historyUnchanged: 'Changes apply to new sets. Sets already recorded stay as they are.',
    errors: {
      nameRequired: 'Give the protocol a name.',
      nameTooLong: 'Use {{max}} characters or fewer.',
      metricsRequired: 'Choose at least one metric.',
      integerRange: 'Enter a whole number from {{min}} to {{max}}.',
      heightRange: 'Enter a height from {{min}} to {{max}} {{unit}}.',
      bestNRange: 'Enter a whole number from {{min}} to {{max}}, the most jumps that can count.',
    },
  },
} as const;
