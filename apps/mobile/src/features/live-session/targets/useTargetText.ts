import { useTranslation } from 'react-i18next';

import type { TargetRule } from '@/domain/targets/targets';
import { useMetricFormat } from '@/hooks/useMetricFormat';

type TargetText = {
  /** "38.0 cm or more" */
  formatCondition: (target: TargetRule) => string;
  /** "Height 38.0 cm or more" */
  formatTarget: (target: TargetRule) => string;
};

export function useTargetText(): TargetText {
  const { t } = useTranslation();
  const { formatText } = useMetricFormat();

  function formatCondition({ metric, comparator, value }: TargetRule): string {
    return t(`targets.condition.${comparator}`, { value: formatText(metric, value) });
  }

  function formatTarget(target: TargetRule): string {
    const metric = t(`metrics.name.${target.metric}`);
    return t('targets.description', { metric, condition: formatCondition(target) });
  }

  return { formatCondition, formatTarget };
}
