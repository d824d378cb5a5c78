import { IconButton, Text, useAnnouncement } from '@airmark/ui';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { joinCaption } from '@/components/results/joinText';
import { formatAthleteName } from '@/domain/rosters/athleteName';
import { useQueue } from '@/features/live-session/queue/useQueue';
import { SetProgress } from '@/features/live-session/stage/SetProgress';
import { useLiveLayout } from '@/features/live-session/useLiveLayout';
import type { SetView } from '@/features/live-session/useSetView';

import type { OpenOverlay } from '../Overlay';

const TYPOGRAPHY = {
  compact: { name: 'heading', progress: 'statistic' },
  regular: { name: 'headline', progress: 'large' },
  large: { name: 'display', progress: 'hero' },
} as const;

type SetHeaderProps = { view: SetView; isSetComplete: boolean; openOverlay: OpenOverlay };

export const SetHeader = memo(function SetHeader({
  view,
  isSetComplete,
  openOverlay,
}: SetHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { scale } = useLiveLayout();
  const { athlete, currentSet, protocol, jumps } = view;
  const queue = useQueue(currentSet.sessionId);
  const name = athlete ? formatAthleteName(athlete) : '';
  const position = queue.findIndex(({ id }) => id === athlete?.id) + 1;
  const status = isSetComplete
    ? t('live.summary.complete')
    : t('live.position', { position, athleteCount: queue.length });
  useAnnouncement(name);

  return (
    <View className="flex-row items-center gap-2">
      <View className="flex-1">
        <Text
          role="heading"
          variant={TYPOGRAPHY[scale].name}
          numberOfLines={2}
          maxFontSizeMultiplier={1.2}
        >
          {name}
        </Text>
        <Text
          variant={scale === 'large' ? 'subheading' : 'caption'}
          color="muted"
          maxFontSizeMultiplier={1.4}
        >
          {joinCaption([athlete?.bib && `#${athlete.bib}`, status])}
        </Text>
      </View>
      {isSetComplete ? (
        <>
          <IconButton
            icon={ListOrdered}
            label={t('live.queue.title')}
            onPress={() => openOverlay('queue')}
          />
          <IconButton
            icon={Ellipsis}
            label={t('common.moreActions')}
            onPress={() => openOverlay('setMenu')}
          />
        </>
      ) : (
        <SetProgress
          protocol={protocol}
          jumpCount={jumps.length}
          size={TYPOGRAPHY[scale].progress}
        />
      )}
    </View>
  );
});
