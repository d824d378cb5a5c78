import { Field, ListGroup, SwitchRow } from '@airmark/ui';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getApplicableFields, type ToggleField } from '@/domain/protocols/protocolFieldRules';

import { NumberRow } from './NumberRow';
import type { ProtocolForm } from './useProtocolForm';

type ToggleRowProps = { form: ProtocolForm; name: ToggleField };

function ToggleRow({ form, name }: ToggleRowProps): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ control: form.control, name, rules: { deps: 'bestN' } });
  return (
    <SwitchRow
      title={t(`protocols.fields.${name}`)}
      subtitle={t(`protocols.editor.hints.${name}`)}
      value={field.value}
      onChange={field.onChange}
    />
  );
}

type AdvancedFieldsProps = { form: ProtocolForm };

export function AdvancedFields({ form }: AdvancedFieldsProps): ReactElement | null {
  const { t } = useTranslation();
  const applicableFields = getApplicableFields(form.values);
  // The other toggles need at least as many jumps as `excludeFirst`.
  if (!applicableFields.excludeFirst) return null;
  return (
    <Field label={t('protocols.editor.advanced')} className="mt-1.5">
      <ListGroup>
        <ToggleRow form={form} name="excludeFirst" />
        {applicableFields.hasBestN && <ToggleRow form={form} name="hasBestN" />}
        {applicableFields.bestN && <NumberRow form={form} name="bestN" />}
        {applicableFields.showDropOff && <ToggleRow form={form} name="showDropOff" />}
      </ListGroup>
    </Field>
  );
}
