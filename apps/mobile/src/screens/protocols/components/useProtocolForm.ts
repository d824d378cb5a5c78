import { zodResolver } from '@hookform/resolvers/zod';
import type { TFunction } from 'i18next';
import { useState } from 'react';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { LengthUnit } from '@/domain/metrics/units';
import type { Protocol } from '@/domain/protocols/protocol';
import type { NumberField } from '@/domain/protocols/protocolFieldRules';
import {
  createProtocolFormSchema,
  type ProtocolFields,
} from '@/domain/protocols/protocolFormSchema';
import {
  toProtocolFormValues,
  type ProtocolFormValues,
} from '@/domain/protocols/protocolFormValues';
import { MAX_NAME_LENGTH, type NumberRange } from '@/domain/records/limits';
import { useMetricFormat } from '@/hooks/useMetricFormat';

export type ProtocolForm = UseFormReturn<ProtocolFormValues, unknown, ProtocolFields> & {
  values: ProtocolFormValues;
  units: LengthUnit;
};

function formatOutOfRange(
  t: TFunction,
  field: NumberField,
  { min, max }: NumberRange,
  units: LengthUnit,
): string {
  switch (field) {
    case 'boxHeight':
    case 'hurdleHeight':
      return t('protocols.editor.errors.heightRange', {
        min,
        max,
        unit: t(`metrics.unit.${units}`),
      });
    case 'bestN':
      return t('protocols.editor.errors.bestNRange', { min, max });
    default:
      return t('protocols.editor.errors.integerRange', { min, max });
  }
}

export function useProtocolForm(source: Protocol): ProtocolForm {
  const { t } = useTranslation();
  // Fixed while the form is open: a synced change of units must not reinterpret typed heights.
  const [units] = useState(useMetricFormat().units);
  const schema = createProtocolFormSchema(
    { source, units },
    {
      name: {
        required: t('protocols.editor.errors.nameRequired'),
        tooLong: t('protocols.editor.errors.nameTooLong', { max: MAX_NAME_LENGTH }),
      },
      metricsRequired: t('protocols.editor.errors.metricsRequired'),
      formatOutOfRange: (field, range) => formatOutOfRange(t, field, range, units),
    },
  );
  const defaultValues = toProtocolFormValues(source, units);
  const form = useForm({ resolver: zodResolver(schema), defaultValues });
  const values = { ...defaultValues, ...useWatch({ control: form.control }) };
  return { ...form, values, units };
}
