import { Chip, useIsNarrowWindow } from '@airmark/ui';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { changePeriodKind, PERIOD_KINDS, type Period } from '@/domain/periods/period';
import { useServices } from '@/hooks/useServices';

import { DateRangeFields } from './DateRangeFields';

type PeriodPickerProps = { period: Period; onChange: (period: Period) => void };

export function PeriodPicker({ period, onChange }: PeriodPickerProps): ReactElement {
  const { t } = useTranslation();
  const { clock } = useServices();
  // Four quarters and their gaps exceed a row, so the six chips wrap into two rows of three.
  const chipClassName = useIsNarrowWindow() ? 'grow basis-1/4' : 'grow';
  return (
    <>
      <View
        role="radiogroup"
        aria-label={t('charts.periods.label')}
        className="-my-1 flex-row flex-wrap gap-x-1.5"
      >
        {PERIOD_KINDS.map(kind => (
          <View key={kind} className={chipClassName}>
            <Chip
              isCompact
              role="radio"
              label={t(`charts.periods.short.${kind}`)}
              accessibilityLabel={t(`charts.periods.long.${kind}`)}
              isSelected={kind === period.kind}
              onPress={() => onChange(changePeriodKind(period, kind, clock.now()))}
            />
          </View>
        ))}
      </View>
      {period.kind === 'custom' && (
        <DateRangeFields
          range={period.range}
          onChange={range => onChange({ kind: 'custom', range })}
        />
      )}
    </>
  );
}
