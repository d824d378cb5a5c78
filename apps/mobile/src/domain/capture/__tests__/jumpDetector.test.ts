import {
  COUNTERMOVEMENT,
  DEPTH_JUMP,
  HURDLE_HOP,
  REPEATED_JUMPS,
} from '@/domain/protocols/defaultProtocols';

import type { InvalidReason, Outcome } from '../flightRules';
import { detectOutcomes } from './detectOutcomes';

type TestCase = [behavior: string, script: string, expected: Outcome[]];

function buildJump(airMs: number, groundMs: number | null = null): Outcome {
  return { kind: 'jump', airMs, groundMs };
}

function buildUnconfirmed(airMs: number, groundMs: number | null = null): Outcome {
  return { kind: 'unconfirmed', airMs, groundMs };
}

function buildInvalid(reason: InvalidReason): Outcome {
  return { kind: 'invalid', reason };
}

describe('countermovement jumps', () => {
  it.each<TestCase>([
    [
      'gives no ground time after a rest',
      'L0 T3000 L3500 T13500 L14010 T24000 L24520',
      [buildJump(500), buildJump(510), buildJump(520)],
    ],
    [
      'gives a ground time after a short contact',
      'T0 L500 T1300 L1800',
      [buildJump(500), buildJump(500, 800)],
    ],
    [
      'ignores a walk off the mat between reps',
      'T0 L500 T2500 L9000 T14000 L14500',
      [buildJump(500), buildJump(500)],
    ],
    [
      'leaves a preparatory hop unconfirmed',
      'T0 L150 T600 L1100',
      [buildUnconfirmed(150), buildJump(500)],
    ],
    [
      'treats a 3,000 ms contact as a rebound',
      'T0 L500 T3500 L4000',
      [buildJump(500), buildJump(500, 3000)],
    ],
    [
      'treats a 3,001 ms contact as a rest',
      'T0 L500 T3501 L4001',
      [buildJump(500), buildJump(500)],
    ],
    ['leaves a 1,110 ms flight unconfirmed', 'T0 L1110', [buildUnconfirmed(1110)]],
    ['rejects a 1,201 ms flight', 'T0 L1201', [buildInvalid('airTimeAboveMaximum')]],
    ['rejects a 50 ms flight', 'T1000 L1050', [buildInvalid('airTimeBelowMinimum')]],
    [
      'rounds durations to whole milliseconds',
      'T0.2 L500.8 T1301.2 L1801',
      [buildJump(501), buildJump(500, 800)],
    ],
    [
      'treats a jump after a step-off as a first jump',
      'T0 L500 T2500 L9000 T9400 L9900',
      [buildJump(500), buildJump(500)],
    ],
  ])('%s', (_, script, expected) => {
    expect(detectOutcomes(COUNTERMOVEMENT, script)).toEqual(expected);
  });

  it.each([
    [99, 'invalid'],
    [100, 'unconfirmed'],
    [199, 'unconfirmed'],
    [200, 'jump'],
    [900, 'jump'],
    [901, 'unconfirmed'],
    [1200, 'unconfirmed'],
    [3000, 'invalid'],
    [3001, undefined],
  ])('classifies a %d ms flight as %s', (airMs, kind) => {
    expect(detectOutcomes(COUNTERMOVEMENT, `T0 L${airMs}`)[0]?.kind).toBe(kind);
  });
});

describe('changeovers', () => {
  it.each<TestCase>([
    [
      'leaves a quick changeover unconfirmed',
      'T1000 L1500, set B, T4000 L4700 T8000 L8500',
      [buildJump(500), buildUnconfirmed(700), buildJump(500)],
    ],
    [
      'counts the first jump once the last athlete has stepped off',
      'T1000 L1500 T3000 L6500, set B, T9000 L9500',
      [buildJump(500), buildJump(500)],
    ],
    [
      'ignores a flight that took off before the set',
      'T0 L500 T3000, set B, L3900 T7000 L7500',
      [buildJump(500), buildJump(500)],
    ],
    [
      'ignores an expected step-off of 2 s',
      'set A, T0 L500, set B, T3000 L5000 T8000 L8500',
      [buildJump(500), buildJump(500)],
    ],
    [
      'expects no step-off when the same athlete starts a set',
      'set A, T0 L500, set A, T4000 L4500',
      [buildJump(500), buildJump(500)],
    ],
    [
      'still expects the step-off after an athlete is skipped',
      'set A, T0 L500, set B, set C, T4000 L4700',
      [buildJump(500), buildUnconfirmed(700)],
    ],
    [
      'still expects the step-off after a small hop',
      'set A, T0 L500, set B, T2000 L2150 T4000 L4700',
      [buildJump(500), buildUnconfirmed(150), buildUnconfirmed(700)],
    ],
    [
      'expects a step-off from an athlete with only an unconfirmed flight',
      'set A, T0 L950, set B, T4000 L4700',
      [buildUnconfirmed(950), buildUnconfirmed(700)],
    ],
  ])('%s', (_, script, expected) => {
    expect(detectOutcomes(COUNTERMOVEMENT, script)).toEqual(expected);
  });
});

describe('repeated jumps', () => {
  it.each<TestCase>([
    [
      'gives ground times from the second jump',
      'L0 T2000 L2500 T2700 L3180 T3390 L3850',
      [buildJump(500), buildJump(480, 200), buildJump(460, 210)],
    ],
    ['accepts a 3,000 ms contact', 'T0 L500 T3500 L4000', [buildJump(500), buildJump(500, 3000)]],
    [
      'rejects a 3,001 ms contact',
      'T0 L500 T3501 L4001',
      [buildJump(500), buildInvalid('groundTimeAboveMaximum')],
    ],
    ['counts a 150 ms hop', 'T0 L150', [buildJump(150)]],
    [
      'pairs nothing across a disconnect',
      'T0 L400 T600, interrupt, L1600 T1800 L2200',
      [buildJump(400), buildJump(400)],
    ],
    [
      'pairs nothing across two takeoffs',
      'T0 L400 T600 T1200 L1600',
      [buildJump(400), buildJump(400)],
    ],
    [
      'pairs nothing across two landings',
      'T0 L400 L900 T1100 L1500',
      [buildJump(400), buildJump(400)],
    ],
    [
      'pairs nothing across a clock restart',
      'T5000 L5400 T5600 L100 T300 L700',
      [buildJump(400), buildJump(400)],
    ],
    [
      'leaves the last athlete’s extra rebounds unconfirmed',
      'set A, T0 L400, set B, T600 L1000 T1200 L1600',
      [buildJump(400), buildUnconfirmed(400), buildUnconfirmed(400)],
    ],
  ])('%s', (_, script, expected) => {
    expect(detectOutcomes(REPEATED_JUMPS, script)).toEqual(expected);
  });
});

describe('depth jumps', () => {
  it.each<TestCase>([
    [
      'ignores the walk back to the box',
      'L0 T200 L700 T2200 L12000 T12200 L12700',
      [buildJump(500, 200), buildJump(500, 200)],
    ],
    [
      'leaves a step across the mat unconfirmed',
      'L0 T200 L700 T2200 L3000 T3600 L12000 T12200 L12700',
      [buildJump(500, 200), buildUnconfirmed(800, 1500), buildJump(500, 200)],
    ],
    [
      'continues the contact through a bounce on landing',
      'L0 T8 L14 T200 L700',
      [buildInvalid('airTimeBelowMinimum'), buildJump(500, 200)],
    ],
    [
      'continues the contact through a bounce on takeoff',
      'L0 T200 L206 T212 L700',
      [buildInvalid('airTimeBelowMinimum'), buildJump(488, 212)],
    ],
    ['rejects a 79 ms contact', 'L0 T79 L579', [buildInvalid('groundTimeBelowMinimum')]],
    ['accepts an 80 ms contact', 'L0 T80 L580', [buildJump(500, 80)]],
    ['rejects a jump without a drop', 'T0 L500', [buildInvalid('groundTimeMissing')]],
  ])('%s', (_, script, expected) => {
    expect(detectOutcomes(DEPTH_JUMP, script)).toEqual(expected);
  });
});

describe('hurdle hops', () => {
  it.each<TestCase>([
    [
      'gives no ground time after standing',
      'L0 T5000 L5450 T5650 L6100',
      [buildJump(450), buildJump(450, 200)],
    ],
    ['gives a ground time after a hop onto the mat', 'L0 T180 L630', [buildJump(450, 180)]],
    ['treats a first contact of 1,000 ms as a rebound', 'L0 T1000 L1450', [buildJump(450, 1000)]],
    ['treats a first contact of 1,001 ms as standing', 'L0 T1001 L1451', [buildJump(450)]],
  ])('%s', (_, script, expected) => {
    expect(detectOutcomes(HURDLE_HOP, script)).toEqual(expected);
  });
});
