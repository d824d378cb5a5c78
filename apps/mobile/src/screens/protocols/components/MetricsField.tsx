import { Banner, Chip, Field } from '@airmark/ui';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { METRICS } from '@/domain/metrics/metric';
import { isPrimaryMetricUnavailable } from '@/domain/protocols/protocolFieldRules';
import { toggleMetric } from '@/domain/protocols/protocolFormValues';

import type { ProtocolForm } from './useProtocolForm';

type MetricsFieldProps = { form: ProtocolForm };

export function MetricsField({ form }: MetricsFieldProps): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control: form.control, name: 'metrics' });
  const selectedMetrics = field.value;
  const otherMetrics = METRICS.filter(metric => !selectedMetrics.includes(metric));
  return (
    <Field
      label={t('protocols.editor.metrics')}
      error={fieldState.error?.message}
      className="mt-1.5"
    >
      <View className="-my-1 flex-row flex-wrap gap-x-2">
        {[...selectedMetrics, ...otherMetrics].map((metric, index) => {
          const name = t(`metrics.name.${metric}`);
          const isSelected = index < selectedMetrics.length;
          return (
            <Chip
              key={metric}
              role="checkbox"
              label={isSelected ? `${index + 1} ${name}` : name}
              isSelected={isSelected}
              onPress={() => field.onChange(toggleMetric(selectedMetrics, metric))}
            />
          );
        })}
      </View>
      {isPrimaryMetricUnavailable(form.values) && (
        <Banner message={t('protocols.editor.noGroundTime')} />
      )}
    </Field>
  );
}
