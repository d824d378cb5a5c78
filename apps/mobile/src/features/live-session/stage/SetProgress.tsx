import { Measurement, type MeasurementSize } from '@airmark/ui';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Protocol } from '@/domain/protocols/protocol';
import { useLiveSessionState } from '@/hooks/useLiveSessionState';

import { useRemainingMs } from '../useRemainingMs';

const COUNTDOWN_STEP_MS = 100;

type CountdownTimerProps = { durationSec: number; size: MeasurementSize };

function CountdownTimer({ durationSec, size }: CountdownTimerProps): ReactElement {
  const { t } = useTranslation();
  const countdown = useLiveSessionState(state => state.countdown);
  const endsAtMs = countdown && countdown.status !== 'frozen' ? countdown.endsAtMs : null;
  const runningMs = useRemainingMs(endsAtMs, COUNTDOWN_STEP_MS);
  const stoppedMs = countdown?.status === 'frozen' ? countdown.remainingMs : durationSec * 1000;
  const value = ((endsAtMs === null ? stoppedMs : runningMs) / 1000).toFixed(1);
  const unit = t('live.progress.secondsLeft');
  return (
    <View accessible role="timer" aria-label={`${value} ${unit}`}>
      <Measurement value={value} unit={unit} size={size} />
    </View>
  );
}

type SetProgressProps = { protocol: Protocol; jumpCount: number; size: MeasurementSize };

/** The rep counter, or the countdown of a timed set. */
export function SetProgress({ protocol, jumpCount, size }: SetProgressProps): ReactElement {
  const { t } = useTranslation();
  if (protocol.durationSec !== null)
    return <CountdownTimer durationSec={protocol.durationSec} size={size} />;

  const count = protocol.jumpCount ?? 0;
  return (
    <View accessible role="group" aria-label={t('live.progress.label', { jumpCount, count })}>
      <Measurement
        value={`${jumpCount}/${count}`}
        unit={t('live.progress.jumps', { count })}
        size={size}
      />
    </View>
  );
}
