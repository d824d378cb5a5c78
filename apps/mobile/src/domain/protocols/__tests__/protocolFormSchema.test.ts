import type { LengthUnit } from '@/domain/metrics/units';

import { COUNTERMOVEMENT, DEFAULT_PROTOCOLS, DEPTH_JUMP } from '../defaultProtocols';
import { createProtocolFormSchema } from '../protocolFormSchema';
import { toProtocolFormValues, type ProtocolFormValues } from '../protocolFormValues';

type Edits = Partial<ProtocolFormValues>;

function submitForm(edits: Edits, source = COUNTERMOVEMENT, units: LengthUnit = 'cm') {
  const schema = createProtocolFormSchema(
    { source, units },
    {
      name: { required: 'required', tooLong: 'too long' },
      metricsRequired: 'required',
      formatOutOfRange: (_, { min, max }) => `${min} to ${max}`,
    },
  );
  const { data, error } = schema.safeParse({ ...toProtocolFormValues(source, units), ...edits });
  const errors = error?.issues.map(({ path, message }) => `${path.join()}: ${message}`) ?? [];
  return { fields: data, errors };
}

describe('an unedited form', () => {
  it.each(DEFAULT_PROTOCOLS)('saves $name as an equal custom protocol', protocol => {
    const { id, ...fields } = protocol;

    expect(submitForm({}, protocol).fields).toEqual({ ...fields, isDefault: false });
  });
});

describe('validation', () => {
  it.each<[Edits, string]>([
    [{ name: '  ' }, 'name: required'],
    [{ name: 'x'.repeat(61) }, 'name: too long'],
    [{ metrics: [] }, 'metrics: required'],
    [{ jumpCount: '0' }, 'jumpCount: 1 to 50'],
    [{ jumpCount: '51' }, 'jumpCount: 1 to 50'],
    [{ jumpCount: '2.5' }, 'jumpCount: 1 to 50'],
    [{ jumpCount: 'three' }, 'jumpCount: 1 to 50'],
    [{ mode: 'duration', durationSec: '4' }, 'durationSec: 5 to 60'],
    [{ mode: 'duration', durationSec: '61' }, 'durationSec: 5 to 60'],
    [{ restSec: '' }, 'restSec: 0 to 600'],
    [{ restSec: '-1' }, 'restSec: 0 to 600'],
    [{ restSec: '601' }, 'restSec: 0 to 600'],
    [{ jumpType: 'depth', boxHeight: '4.9' }, 'boxHeight: 5 to 150'],
    [{ jumpType: 'hurdle', hurdleHeight: '150.1' }, 'hurdleHeight: 5 to 150'],
    [{ hasBestN: true, bestN: '4' }, 'bestN: 1 to 3'],
    [{ hasBestN: true, bestN: '3', excludeFirst: true }, 'bestN: 1 to 2'],
    [{ hasBestN: true, bestN: '51', mode: 'duration', excludeFirst: true }, 'bestN: 1 to 50'],
  ])('rejects %j', (edits, expectedError) => {
    expect(submitForm(edits).errors).toEqual([expectedError]);
  });

  it.each<Edits>([
    { jumpCount: '50', restSec: '600', hasBestN: true, bestN: '50' },
    { mode: 'duration', durationSec: '5', restSec: '0' },
    { mode: 'duration', durationSec: '60' },
    { jumpType: 'depth', boxHeight: '5' },
    { jumpType: 'hurdle', hurdleHeight: '150' },
  ])('accepts %j', edits => {
    expect(submitForm(edits).errors).toEqual([]);
  });

  it('reports every invalid field at once', () => {
    expect(submitForm({ name: '', jumpCount: '99' }).errors).toEqual([
      'name: required',
      'jumpCount: 1 to 50',
    ]);
  });
});

describe('fields that do not apply', () => {
  it('ignores the jump count of a timed protocol', () => {
    expect(submitForm({ mode: 'duration', jumpCount: '99' }).fields).toMatchObject({
      jumpCount: null,
      durationSec: 15,
    });
  });

  it('clears the box height when the jump type changes', () => {
    expect(submitForm({ jumpType: 'hurdle' }, DEPTH_JUMP).fields).toMatchObject({
      boxHeightCm: null,
      hurdleHeightCm: 30,
    });
  });

  it('turns off the advanced settings of a single jump', () => {
    const { fields } = submitForm({ jumpCount: '1', excludeFirst: true, hasBestN: true });

    expect(fields).toMatchObject({ excludeFirst: false, bestN: null, showDropOff: false });
  });

  it('gives a single jump the rest that marks a standing start', () => {
    expect(submitForm({ jumpCount: '1', restSec: '0' }).fields?.restSec).toBe(10);
  });

  it('turns off the fatigue index below three counted jumps', () => {
    expect(submitForm({ jumpCount: '3', excludeFirst: true }).fields?.showDropOff).toBe(false);
  });
});

describe('heights', () => {
  it('reads a decimal comma', () => {
    expect(submitForm({ boxHeight: ' 42,5 ' }, DEPTH_JUMP).fields?.boxHeightCm).toBe(42.5);
  });

  it('stores typed inches as centimeters', () => {
    expect(submitForm({ boxHeight: '18' }, DEPTH_JUMP, 'in').fields?.boxHeightCm).toBe(45.72);
  });

  it.each([5, 30, 150])(
    'keeps %d cm exactly when it is shown in inches and not edited',
    boxHeightCm => {
      expect(submitForm({}, { ...DEPTH_JUMP, boxHeightCm }, 'in').fields?.boxHeightCm).toBe(
        boxHeightCm,
      );
    },
  );

  it('states the limits in inches', () => {
    expect(submitForm({ boxHeight: '60' }, DEPTH_JUMP, 'in').errors).toEqual([
      'boxHeight: 2 to 59',
    ]);
  });
});
