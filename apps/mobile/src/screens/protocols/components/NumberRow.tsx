import { StepperRow } from '@airmark/ui';
import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  getNumberRule,
  stepFieldNumber,
  type NumberField,
} from '@/domain/protocols/protocolFieldRules';

import type { ProtocolForm } from './useProtocolForm';

type NumberRowProps = { form: ProtocolForm; name: NumberField; unit?: string };

export function NumberRow({ form, name, unit }: NumberRowProps): ReactElement {
  const { t } = useTranslation();
  const rule = getNumberRule(name, form.values, form.units);
  return (
    <Controller
      control={form.control}
      name={name}
      rules={{ deps: name === 'jumpCount' ? 'bestN' : undefined }}
      render={({ field, fieldState }) => (
        <StepperRow
          ref={field.ref}
          label={t(`protocols.fields.${name}`)}
          unit={unit}
          inputMode={rule.isInteger ? 'numeric' : 'decimal'}
          value={field.value}
          error={fieldState.error?.message}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
          onStep={direction => field.onChange(stepFieldNumber(field.value, direction, rule))}
        />
      )}
    />
  );
}
