import { Badge } from '@airmark/ui';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PersonalBest } from '@/domain/history/personalBest';
import { useMetricFormat } from '@/hooks/useMetricFormat';

/** "PB", for rows. */
export function ShortPersonalBestBadge(): ReactElement {
  const { t } = useTranslation();
  return <Badge tone="personalBest" label={t('metrics.personalBestShort')} />;
}

type PersonalBestBadgeProps = { personalBest: PersonalBest };

/** "Personal best +1.4". A better ground time is a shorter one, so it gets a minus sign. */
export function PersonalBestBadge({ personalBest }: PersonalBestBadgeProps): ReactElement {
  const { t } = useTranslation();
  const { formatParts } = useMetricFormat();
  const { metric, improvement } = personalBest;
  const gain = `${metric === 'ground' ? '−' : '+'}${formatParts(metric, improvement).value}`;
  return (
    <Badge tone="personalBest" icon={Trophy} label={t('history.personalBestGain', { gain })} />
  );
}
