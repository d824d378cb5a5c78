import { useAnnouncement } from '@airmark/ui';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { isJumpExcluded } from '@/domain/metrics/countedJumps';
import type { Jump } from '@/domain/records/records';
import { getTargetStatus } from '@/domain/targets/targets';
import { useMetricFormat } from '@/hooks/useMetricFormat';

import type { SetView } from '../useSetView';
import { useJumpText } from './useJumpText';

type JumpAnnouncementProps = { view: SetView; jump: Jump };

/** Reads `jump` to screen reader users whenever it changes. */
export const JumpAnnouncement = memo(function JumpAnnouncement({
  view,
  jump,
}: JumpAnnouncementProps): null {
  const { t } = useTranslation();
  const { units } = useMetricFormat();
  const { description } = useJumpText(jump, view.protocol, {
    targetStatus: getTargetStatus(view.targets, jump, units),
    isPersonalBest: jump.id === view.personalBest?.jumpId,
    isExcluded: isJumpExcluded(jump, view.protocol),
  });
  useAnnouncement(t('live.jumpLabel', { index: jump.index, details: description }));
  return null;
});
