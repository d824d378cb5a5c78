import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { formatMetricValue } from '@/domain/metrics/units';
import {
  createTargetFormSchema,
  getDefaultComparator,
  type TargetFormValues,
} from '@/domain/targets/targetForm';
import type { TargetRule, TargetScope } from '@/domain/targets/targets';
import { useMetricFormat } from '@/hooks/useMetricFormat';

export type TargetForm = UseFormReturn<TargetFormValues, unknown, TargetRule>;

export function useTargetForm(
  { athleteId, metric }: TargetScope,
  editedTarget: TargetRule | undefined,
): TargetForm {
  const { t } = useTranslation();
  const { units, getUnit } = useMetricFormat();
  return useForm({
    defaultValues: {
      athleteId,
      metric,
      comparator: editedTarget?.comparator ?? getDefaultComparator(metric),
      value: editedTarget ? formatMetricValue(metric, editedTarget.value, units) : '',
    },
    resolver: zodResolver(
      createTargetFormSchema(units, {
        notPositive: t('targets.form.notPositive'),
        formatOutOfRange(selectedMetric, range) {
          const unit = getUnit(selectedMetric);
          return t('targets.form.outOfRange', { ...range, unit: unit ? ` ${unit}` : '' });
        },
      }),
    ),
  });
}
