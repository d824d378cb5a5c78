import { buildJump, buildTarget } from '@dev/builders/recordBuilders';

import { evaluateTarget, getTargetStatus, resolveTargets, upsertTarget } from '../targets';

const HEIGHT_TARGET = buildTarget({ metric: 'height', comparator: 'gte', value: 30 });
const GROUND_TARGET = buildTarget({ metric: 'ground', comparator: 'lte', value: 200 });
const PERSONAL_TARGET = buildTarget({ athleteId: 'maya', metric: 'height', value: 42 });

describe('evaluateTarget', () => {
  it.each([
    [28, 'missed'],
    [29.94, 'missed'],
    [29.96, 'met'],
    [31, 'met'],
  ])('marks %d cm as %s against at least 30 cm', (heightCm, expected) => {
    expect(evaluateTarget(HEIGHT_TARGET, buildJump({ heightCm }), 'cm')?.status).toBe(expected);
  });

  it.each([
    [200, 'met'],
    [201, 'missed'],
  ])('marks %d ms as %s against at most 200 ms', (groundMs, expected) => {
    expect(evaluateTarget(GROUND_TARGET, buildJump({ groundMs }), 'cm')?.status).toBe(expected);
  });

  it('meets a target that is displayed alike in inches', () => {
    expect(evaluateTarget(HEIGHT_TARGET, buildJump({ heightCm: 29.9 }), 'in')?.status).toBe('met');
  });

  it('is neither met nor missed by a jump without the metric', () => {
    expect(evaluateTarget(GROUND_TARGET, buildJump({ groundMs: null }), 'cm')).toBeNull();
  });
});

describe('getTargetStatus', () => {
  const targets = [HEIGHT_TARGET, GROUND_TARGET];

  it('is missed when one of two targets is missed', () => {
    expect(getTargetStatus(targets, buildJump({ groundMs: 250 }), 'cm')).toBe('missed');
  });

  it('ignores a target whose metric the jump lacks', () => {
    expect(getTargetStatus(targets, buildJump({ groundMs: null }), 'cm')).toBe('met');
  });

  it('is null without targets', () => {
    expect(getTargetStatus([], buildJump(), 'cm')).toBeNull();
  });
});

describe('resolveTargets', () => {
  const targets = [HEIGHT_TARGET, GROUND_TARGET, PERSONAL_TARGET];

  it('replaces only the shared target on the personal target’s metric', () => {
    expect(resolveTargets(targets, 'maya')).toEqual([PERSONAL_TARGET, GROUND_TARGET]);
  });

  it('ignores another athlete’s target', () => {
    expect(resolveTargets(targets, 'elena')).toEqual([HEIGHT_TARGET, GROUND_TARGET]);
  });
});

it('replaces the target with the same athlete and metric', () => {
  const raisedTarget = { ...HEIGHT_TARGET, value: 35 };

  expect(upsertTarget([HEIGHT_TARGET, PERSONAL_TARGET], raisedTarget)).toEqual([
    PERSONAL_TARGET,
    raisedTarget,
  ]);
});
