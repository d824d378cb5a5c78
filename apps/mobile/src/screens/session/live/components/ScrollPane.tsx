import { useCallback, useEffect, useRef, type PropsWithChildren, type ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { useSetStates } from '../SetStateProvider';

type ResetTriggerProps = { onReset: () => void };

/** A separate component, so that a landing does not render the scroll view. */
function ResetTrigger({ onReset }: ResetTriggerProps): null {
  const { view, phase } = useSetStates().current;
  const jumpId = phase === 'result' ? view.jumps.at(-1)?.id : undefined;
  useEffect(() => onReset(), [onReset, view.currentSet, phase, jumpId]);
  return null;
}

/** Scrolls back to its top for a new set, phase or jump. */
export function ScrollPane({ children }: PropsWithChildren): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const isScrolledRef = useRef(false);
  const scrollToTop = useCallback(() => {
    if (isScrolledRef.current) scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, []);
  return (
    <ScrollView
      ref={scrollViewRef}
      onScroll={event => {
        isScrolledRef.current = event.nativeEvent.contentOffset.y !== 0;
      }}
      scrollEventThrottle={16}
      tabIndex={0}
      showsVerticalScrollIndicator={false}
      alwaysBounceVertical={false}
      className="flex-1"
      contentContainerClassName="grow gap-3"
    >
      <ResetTrigger onReset={scrollToTop} />
      {children}
    </ScrollView>
  );
}
