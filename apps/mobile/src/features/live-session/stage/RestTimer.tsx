import { Measurement, Text } from '@airmark/ui';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useLiveSessionState } from '@/hooks/useLiveSessionState';

import { useLiveLayout } from '../useLiveLayout';
import { useRemainingMs } from '../useRemainingMs';

function formatMinutesAndSeconds(totalSeconds: number): string {
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, '0')}`;
}

export function RestTimer(): ReactElement | null {
  const { t } = useTranslation();
  const { statisticSize } = useLiveLayout();
  const restEndsAtMs = useLiveSessionState(state => state.restEndsAtMs);
  const remainingSec = useRemainingMs(restEndsAtMs, 1000) / 1000;
  if (restEndsAtMs === null) return null;

  const isResting = remainingSec > 0;
  const label = t(isResting ? 'live.rest.resting' : 'live.rest.over');
  const value = isResting ? formatMinutesAndSeconds(remainingSec) : t('live.rest.go');
  return (
    <View accessible role="timer" aria-label={`${label} ${value}`} className="items-end gap-1">
      <Text variant="overline" color="muted" maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
      <Measurement value={value} size={statisticSize} color={isResting ? 'muted' : 'accent-text'} />
    </View>
  );
}
