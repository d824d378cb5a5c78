import { Button } from '@airmark/ui';
import type { LucideIcon } from 'lucide-react-native';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { pauseSession, resumeSession } from '@/application/session/pauseSession';
import { endSet } from '@/application/session/setOperations';
import { HideableView } from '@/features/live-session/HideableView';
import { useLiveLayout } from '@/features/live-session/useLiveLayout';
import { useAccount } from '@/hooks/useAccount';
import { useLiveSessionState } from '@/hooks/useLiveSessionState';
import { useMatState } from '@/hooks/useMatState';
import { useSave } from '@/hooks/useSave';

import type { OpenOverlay } from '../Overlay';

type ControlButtonProps = {
  icon: LucideIcon;
  label: string;
  isPrimary?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
};

function ControlButton({
  icon,
  isPrimary = false,
  ...buttonProps
}: ControlButtonProps): ReactElement {
  const { isNarrow } = useLiveLayout();
  return (
    <Button
      {...buttonProps}
      size="medium"
      variant={isPrimary ? 'primary' : 'surface'}
      icon={isNarrow ? undefined : icon}
      numberOfLines={1}
      className="shrink grow px-1"
    />
  );
}

type CaptureButtonsProps = { openOverlay: OpenOverlay };

const CaptureButtons = memo(function CaptureButtons({
  openOverlay,
}: CaptureButtonsProps): ReactElement {
  const { t } = useTranslation();
  const { liveSession } = useAccount();
  const save = useSave();
  const isPaused = useLiveSessionState(state => state.isPaused);
  const isMatConnected = useMatState(state => state.status === 'connected');
  return (
    <>
      {isPaused || !isMatConnected ? (
        <ControlButton
          icon={Play}
          label={t('live.controls.resume')}
          isPrimary={isMatConnected}
          isDisabled={!isMatConnected}
          onPress={() => resumeSession(liveSession)}
        />
      ) : (
        <ControlButton
          icon={Pause}
          label={t('live.controls.pause')}
          onPress={() => pauseSession(liveSession)}
        />
      )}
      <ControlButton
        icon={Square}
        label={t('live.controls.endSet')}
        onPress={() => save(() => endSet(liveSession))}
      />
      <ControlButton
        icon={ListOrdered}
        label={t('live.queue.title')}
        onPress={() => openOverlay('queue')}
      />
    </>
  );
});

type CaptureControlsProps = CaptureButtonsProps & { isVisible: boolean };

export const CaptureControls = memo(function CaptureControls({
  isVisible,
  openOverlay,
}: CaptureControlsProps): ReactElement {
  return (
    <HideableView isVisible={isVisible} className="flex-row gap-2">
      <CaptureButtons openOverlay={openOverlay} />
    </HideableView>
  );
});
