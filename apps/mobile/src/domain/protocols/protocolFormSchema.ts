import { z } from 'zod';

import { METRICS } from '@/domain/metrics/metric';
import { convertToCm, type LengthUnit } from '@/domain/metrics/units';
import type { NumberRange } from '@/domain/records/limits';
import type { CustomProtocol, RecordFields } from '@/domain/records/records';
import { createNameSchema, type NameMessages } from '@/domain/text/textSchemas';

import { SINGLE_MAX_JUMP } from './defaultProtocols';
import { formatEquipmentHeight } from './equipmentHeight';
import type { Protocol } from './protocol';
import {
  getApplicableFields,
  getNumberRule,
  NUMBER_FIELDS,
  parseFieldNumber,
  type NumberField,
} from './protocolFieldRules';
import {
  getInitialHeightCm,
  JUMP_TYPES,
  MODES,
  type ProtocolFormValues,
} from './protocolFormValues';

export type ProtocolFields = RecordFields<CustomProtocol>;

/** `source` is the protocol from which the form's initial values came. */
type FormContext = { source: Protocol; units: LengthUnit };

type FormMessages = {
  name: NameMessages;
  metricsRequired: string;
  formatOutOfRange: (field: NumberField, range: NumberRange) => string;
};

/** Returns the value to store, or null if the text is not valid. */
function parseStoredNumber(
  field: NumberField,
  values: ProtocolFormValues,
  { source, units }: FormContext,
): number | null {
  const value = parseFieldNumber(values[field], getNumberRule(field, values, units));
  if (field !== 'boxHeight' && field !== 'hurdleHeight') return value;
  // Converting unedited text back would store 30 cm, shown as 11.8 in, as 29.972 cm.
  const initialHeightCm = getInitialHeightCm(source, field);
  if (values[field] === formatEquipmentHeight(initialHeightCm, units)) return initialHeightCm;
  return value === null ? null : convertToCm(value, units);
}

function toProtocolFields(values: ProtocolFormValues, context: FormContext): ProtocolFields {
  const applicableFields = getApplicableFields(values);
  const getNumber = (field: NumberField): number | null =>
    applicableFields[field] ? parseStoredNumber(field, values, context) : null;
  return {
    isDefault: false,
    name: values.name,
    jumpType: values.jumpType,
    boxHeightCm: getNumber('boxHeight'),
    hurdleHeightCm: getNumber('hurdleHeight'),
    mode: values.mode,
    jumpCount: getNumber('jumpCount'),
    durationSec: getNumber('durationSec'),
    // A single jump needs `restSec > 0` too, or a preparatory hop would count as that jump.
    restSec: getNumber('restSec') ?? SINGLE_MAX_JUMP.restSec,
    metrics: values.metrics,
    excludeFirst: applicableFields.excludeFirst && values.excludeFirst,
    bestN: getNumber('bestN'),
    showDropOff: applicableFields.showDropOff && values.showDropOff,
  };
}

export function createProtocolFormSchema(
  context: FormContext,
  messages: FormMessages,
): z.ZodType<ProtocolFields, ProtocolFormValues> {
  return z
    .object({
      name: createNameSchema(messages.name),
      jumpType: z.enum(JUMP_TYPES),
      boxHeight: z.string(),
      hurdleHeight: z.string(),
      mode: z.enum(MODES),
      jumpCount: z.string(),
      durationSec: z.string(),
      restSec: z.string(),
      metrics: z.array(z.enum(METRICS)).min(1, messages.metricsRequired),
      excludeFirst: z.boolean(),
      hasBestN: z.boolean(),
      bestN: z.string(),
      showDropOff: z.boolean(),
    })
    .superRefine((values, refinement) => {
      const applicableFields = getApplicableFields(values);
      for (const field of NUMBER_FIELDS) {
        if (applicableFields[field] && parseStoredNumber(field, values, context) === null) {
          const message = messages.formatOutOfRange(
            field,
            getNumberRule(field, values, context.units),
          );
          refinement.addIssue({ code: 'custom', path: [field], message });
        }
      }
    })
    .transform(values => toProtocolFields(values, context));
}
