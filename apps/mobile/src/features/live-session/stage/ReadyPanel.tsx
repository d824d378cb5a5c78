import { StatusDot, Text } from '@airmark/ui';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProtocolIllustration } from '@/components/protocols/ProtocolIllustration';
import { useProtocolText } from '@/components/protocols/useProtocolText';
import type { Protocol } from '@/domain/protocols/protocol';
import { useLiveSessionState } from '@/hooks/useLiveSessionState';

import { HideableView } from '../HideableView';
import { useLiveLayout } from '../useLiveLayout';

const ILLUSTRATION_CLASS_NAMES = {
  compact: 'max-h-40 min-h-16 w-full flex-1',
  regular: 'mb-3 max-h-46 min-h-16 w-full flex-1',
  large: 'mb-3 max-h-80 min-h-16 w-full flex-1',
};

/** Empty until the first event, because a mat reports only changes. */
function MatContactStatus(): ReactElement | null {
  const { t } = useTranslation();
  const lastEventType = useLiveSessionState(state => state.detector.lastEvent?.type);
  if (!lastEventType) return null;
  return (
    <View className="min-h-8 flex-row items-center gap-2 rounded-full bg-surface px-3">
      <StatusDot color={lastEventType === 'land' ? 'accent-text' : 'success'} />
      <Text variant="captionStrong">{t(`mat.pairing.contact.${lastEventType}`)}</Text>
    </View>
  );
}

type InstructionProps = { protocol: Protocol };

const Instruction = memo(function Instruction({ protocol }: InstructionProps): ReactElement {
  const { scale, isShort } = useLiveLayout();
  const { getReadyTitle, getInstruction } = useProtocolText();
  return (
    <>
      <ProtocolIllustration protocol={protocol} className={ILLUSTRATION_CLASS_NAMES[scale]} />
      <Text
        role="heading"
        variant={scale === 'compact' ? 'subheading' : 'heading'}
        className="text-center"
      >
        {getReadyTitle(protocol)}
      </Text>
      <Text variant={isShort ? 'caption' : 'body'} color="muted" className="max-w-80 text-center">
        {getInstruction(protocol)}
      </Text>
    </>
  );
});

type ReadyPanelProps = {
  protocol: Protocol;
  /** The hidden panel stays mounted, so that the next set need not render the illustration. */
  isVisible: boolean;
};

export const ReadyPanel = memo(function ReadyPanel({
  protocol,
  isVisible,
}: ReadyPanelProps): ReactElement {
  const { scale } = useLiveLayout();
  return (
    <HideableView isVisible={isVisible} className="grow items-center justify-center gap-1.5">
      <Instruction protocol={protocol} />
      <View className={scale === 'compact' ? undefined : 'mt-2 min-h-8'}>
        {isVisible && <MatContactStatus />}
      </View>
    </HideableView>
  );
});
