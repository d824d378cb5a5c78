import {
  Button,
  IconButton,
  MAX_ROW_FONT_SCALE,
  Measurement,
  Text,
  useAnnouncement,
} from '@airmark/ui';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { countFlight, retryUnsavedJumps } from '@/application/session/jumpOperations';
import { dismissFlight } from '@/application/session/saveJump';
import { useAccount } from '@/hooks/useAccount';
import { useMetricFormat } from '@/hooks/useMetricFormat';
import { useSave } from '@/hooks/useSave';
import type { PendingFlight } from '@/stores/liveSessionStore';

type PendingFlightRowProps = { flight: PendingFlight };

/** Shows the height under every protocol, because the coach judges a flight by its height. */
export function PendingFlightRow({ flight }: PendingFlightRowProps): ReactElement {
  const { t } = useTranslation();
  const { liveSession } = useAccount();
  const { formatParts, formatText } = useMetricFormat();
  const save = useSave();
  const { heightCm } = flight.measurements;
  const isUnconfirmed = flight.reservedIndex === null;
  const status = t(isUnconfirmed ? 'live.jumps.unconfirmed' : 'live.jumps.unsaved');
  useAnnouncement(`${formatText('height', heightCm)}. ${status}`);

  return (
    <View className="min-h-14.5 flex-row items-center py-1.5 pl-4">
      <View accessible className="flex-1 gap-0.5">
        <Measurement {...formatParts('height', heightCm)} color="muted" />
        <Text
          variant="caption"
          color={isUnconfirmed ? 'muted' : 'danger'}
          maxFontSizeMultiplier={MAX_ROW_FONT_SCALE}
        >
          {status}
        </Text>
      </View>
      <Button
        variant="soft"
        size="small"
        label={t(isUnconfirmed ? 'live.jumps.count' : 'live.jumps.saveAgain')}
        onPress={() =>
          save(() =>
            isUnconfirmed ? countFlight(liveSession, flight.id) : retryUnsavedJumps(liveSession),
          )
        }
      />
      <IconButton
        variant="plain"
        icon={X}
        label={t('live.jumps.dismiss')}
        onPress={() => dismissFlight(liveSession, flight.id)}
      />
    </View>
  );
}
