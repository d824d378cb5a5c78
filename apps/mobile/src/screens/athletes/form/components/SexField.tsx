import { Field, SegmentedControl } from '@airmark/ui';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Athlete } from '@/domain/records/records';

const SEX_VALUES: Athlete['sex'][] = ['F', 'M', 'X', null];

type SexFieldProps = { value: Athlete['sex']; onChange: (value: Athlete['sex']) => void };

export function SexField(props: SexFieldProps): ReactElement {
  const { t } = useTranslation();
  const label = t('athletes.form.sex');
  const options = SEX_VALUES.map(value => ({
    value,
    label: t(`athletes.form.sexes.${value ?? 'none'}`),
  }));
  return (
    <Field label={label}>
      <SegmentedControl label={label} options={options} {...props} />
    </Field>
  );
}
