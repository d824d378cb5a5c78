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
  compact: { name: 'heading', longName: 'bodyStrong', progress: 'statistic' },
  regular: { name: 'headline', longName: 'subheading', progress: 'large' },
  large: { name: 'display', longName: 'title', progress: 'hero' },
} as const;

/** In characters: what fits on one line beside the set's progress, at the name's full size. */
const NAME_LINE_LENGTH = 12;

function isLongName(name: string): boolean {
  const hasLongWord = name.split(/[ -]/).some(word => word.length > NAME_LINE_LENGTH);
  return hasLongWord || name.length > 2 * NAME_LINE_LENGTH;
}

type SetHeaderProps = { view: SetView; isSetComplete: boolean; openOverlay: OpenOverlay };

export const SetHeader = memo(function SetHeader({
  view,
  isSetComplete,
  openOverlay,
}: SetHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { scale, isSplit } = useLiveLayout();
  const typography = TYPOGRAPHY[scale];
  const { athlete, currentSet, protocol, jumps } = view;
  const queue = useQueue(currentSet.sessionId);
  const name = athlete ? formatAthleteName(athlete) : '';
  const position = queue.findIndex(({ id }) => id === athlete?.id) + 1;
  const status = isSetComplete
    ? t('live.summary.complete')
    : t('live.position', { position, athleteCount: queue.length });
  useAnnouncement(name);

  return (
    <View className={`flex-row items-center gap-2 ${scale === 'large' && !isSplit ? 'py-3' : ''}`}>
      <View className="flex-1">
        <Text
          role="heading"
          variant={isLongName(name) ? typography.longName : typography.name}
          numberOfLines={3}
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
        <SetProgress protocol={protocol} jumpCount={jumps.length} size={typography.progress} />
      )}
    </View>
  );
});
