import { SegmentedControl, Text } from '@airmark/ui';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/forms/FormTextField';
import { METRICS } from '@/domain/metrics/metric';
import type { Athlete } from '@/domain/records/records';
import { getDefaultComparator } from '@/domain/targets/targetForm';
import { hasSameScope, type TargetRule } from '@/domain/targets/targets';
import { useMetricFormat } from '@/hooks/useMetricFormat';

import { TargetAthleteField } from './TargetAthleteField';
import type { TargetForm } from './useTargetForm';
import { useTargetText } from './useTargetText';

const COMPARATORS = ['gte', 'lte'] as const;

type TargetFieldsProps = {
  control: TargetForm['control'];
  athletes: readonly Athlete[];
  otherTargets: readonly TargetRule[];
  onSubmit: () => void;
};

export function TargetFields({
  control,
  athletes,
  otherTargets,
  onSubmit,
}: TargetFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { getUnit } = useMetricFormat();
  const { formatCondition } = useTargetText();
  const { value: athleteId, onChange: setAthleteId } = useController({
    control,
    name: 'athleteId',
  }).field;
  const { value: metric, onChange: setMetric } = useController({ control, name: 'metric' }).field;
  const { value: comparator, onChange: setComparator } = useController({
    control,
    name: 'comparator',
  }).field;
  const replacedTarget = otherTargets.find(target => hasSameScope(target, { athleteId, metric }));

  return (
    <>
      <TargetAthleteField athletes={athletes} athleteId={athleteId} onChange={setAthleteId} />
      <SegmentedControl
        label={t('targets.form.metric')}
        options={METRICS.map(value => ({ value, label: t(`metrics.name.${value}`) }))}
        value={metric}
        onChange={selectedMetric => {
          setMetric(selectedMetric);
          setComparator(getDefaultComparator(selectedMetric));
        }}
      />
      <SegmentedControl
        label={t('targets.form.comparator')}
        options={COMPARATORS.map(value => ({
          value,
          label: t(`targets.form.comparators.${value}`),
        }))}
        value={comparator}
        onChange={setComparator}
      />
      <FormTextField
        control={control}
        name="value"
        label={t('targets.form.value')}
        hint={
          replacedTarget &&
          t('targets.form.replaces', { condition: formatCondition(replacedTarget) })
        }
        inputMode="decimal"
        enterKeyHint="done"
        selectTextOnFocus
        trailing={<Text color="muted">{getUnit(metric)}</Text>}
        onSubmitEditing={onSubmit}
      />
    </>
  );
}
